import type { SvgIconComponent } from '@mui/icons-material';
import ExploreIcon from '@mui/icons-material/ExploreOutlined';
import GroupIcon from '@mui/icons-material/GroupOutlined';
import HistoryIcon from '@mui/icons-material/HistoryRounded';
import OfferIcon from '@mui/icons-material/LocalOfferOutlined';
import RouteIcon from '@mui/icons-material/RouteOutlined';
import DashboardIcon from '@mui/icons-material/SpaceDashboardOutlined';
import StorefrontIcon from '@mui/icons-material/StorefrontOutlined';
import ImportIcon from '@mui/icons-material/UploadFileOutlined';

export interface NavigationItem {
  path: string;
  label: string;
  Icon: SvgIconComponent;
}

export const NAVIGATION_GROUPS: { title?: string; items: NavigationItem[] }[] = [
  { items: [{ path: '/', label: 'Overview', Icon: DashboardIcon }] },
  {
    title: 'Content',
    items: [
      { path: '/venues', label: 'Venues', Icon: StorefrontIcon },
      { path: '/offers', label: 'Offers', Icon: OfferIcon },
      { path: '/trails', label: 'Trails', Icon: RouteIcon },
      { path: '/hunts', label: 'Hunts', Icon: ExploreIcon },
    ],
  },
  {
    title: 'Manage',
    items: [
      { path: '/import', label: 'Import and export', Icon: ImportIcon },
      { path: '/history', label: 'History', Icon: HistoryIcon },
      { path: '/editors', label: 'Editors', Icon: GroupIcon },
    ],
  },
];
