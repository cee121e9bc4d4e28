import ExploreIcon from '@mui/icons-material/ExploreOutlined';
import HourglassIcon from '@mui/icons-material/HourglassBottomRounded';
import OfferIcon from '@mui/icons-material/LocalOfferOutlined';
import PhotoIcon from '@mui/icons-material/PhotoCameraOutlined';
import PinIcon from '@mui/icons-material/PinDropOutlined';
import RouteIcon from '@mui/icons-material/RouteOutlined';
import ClockIcon from '@mui/icons-material/ScheduleRounded';
import StorefrontIcon from '@mui/icons-material/StorefrontOutlined';
import LostStopIcon from '@mui/icons-material/WrongLocationOutlined';
import type { Overview } from '@rambla/core';
import type { FigureCardProps } from './FigureCard';

const VENUE_GAPS = [
  { detail: 'hours', Icon: ClockIcon, name: 'opening hours', pronoun: 'them' },
  { detail: 'photo', Icon: PhotoIcon, name: 'photo', pronoun: 'one' },
  { detail: 'threeWordAddress', Icon: PinIcon, name: 'three-word address', pronoun: 'one' },
] as const;

function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

function formatDrafts(count: number): string {
  return count > 0 ? ` (+${count} ${pluralizeNoun(count, 'draft')})` : '';
}

function getTone(count: number): FigureCardProps['tone'] {
  return count > 0 ? 'warning' : 'success';
}

export function getVenueGapFigures({ venues }: Overview): FigureCardProps[] {
  return VENUE_GAPS.map(({ detail, Icon, name, pronoun }) => {
    const count = venues.missing[detail];
    const completedPercentage = Math.floor(((venues.total - count) / venues.total) * 100);
    return {
      path: `/venues?missing=${detail}`,
      Icon,
      count,
      label: `with no ${name}`,
      note: `${completedPercentage}% of venues have ${pronoun}`,
      tone: getTone(count),
      completedPercentage,
    };
  });
}

export function getUrgentFigures({ offers, trails }: Overview): FigureCardProps[] {
  return [
    {
      path: '/offers?status=endingSoon',
      Icon: HourglassIcon,
      count: offers.endingSoon,
      label: `${pluralizeNoun(offers.endingSoon, 'offer')} ending this week`,
      tone: getTone(offers.endingSoon),
    },
    {
      path: '/trails?status=missingVenue',
      Icon: LostStopIcon,
      count: trails.stopsWithMissingVenue,
      label: `trail ${pluralizeNoun(trails.stopsWithMissingVenue, 'stop')} whose venue is gone`,
      tone: getTone(trails.stopsWithMissingVenue),
    },
  ];
}

export function getPublishedFigures({
  venues,
  offers,
  trails,
  hunts,
}: Overview): FigureCardProps[] {
  return [
    {
      path: '/venues',
      Icon: StorefrontIcon,
      count: venues.total,
      label: pluralizeNoun(venues.total, 'venue'),
    },
    {
      path: '/offers?status=live',
      Icon: OfferIcon,
      count: offers.live,
      label: pluralizeNoun(offers.live, 'live offer'),
    },
    {
      path: '/trails',
      Icon: RouteIcon,
      count: trails.published,
      label: pluralizeNoun(trails.published, 'trail') + formatDrafts(trails.drafts),
    },
    {
      path: '/hunts',
      Icon: ExploreIcon,
      count: hunts.published,
      label: pluralizeNoun(hunts.published, 'hunt') + formatDrafts(hunts.drafts),
    },
  ];
}
