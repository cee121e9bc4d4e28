import type { SvgIconComponent } from '@mui/icons-material';
import PhotoIcon from '@mui/icons-material/ImageOutlined';
import PlaceIcon from '@mui/icons-material/PlaceOutlined';
import ClockIcon from '@mui/icons-material/ScheduleRounded';
import { styled } from '@mui/material';
import { isVenueDetailMissing, VENUE_DETAILS, type Venue, type VenueDetail } from '@rambla/core';
import { memo, type ReactElement } from 'react';
import { toRem } from '../../theme/units';

const DETAILS: Record<VenueDetail, { label: string; Icon: SvgIconComponent }> = {
  hours: { label: 'opening hours', Icon: ClockIcon },
  photo: { label: 'photo', Icon: PhotoIcon },
  threeWordAddress: { label: 'three-word address', Icon: PlaceIcon },
};

const IconRow = styled('div')(({ theme: { vars } }) => ({
  display: 'flex',
  alignItems: 'center',
  gap: 4,
  height: '100%',
  '& svg': { width: toRem(28), height: toRem(28), padding: toRem(5), borderRadius: '50%' },
  '& .is-present': { color: vars.palette.primary.main, background: vars.palette.action.selected },
  '& .is-missing': { color: vars.palette.outline, opacity: 0.55 },
}));

export const VenueDetailIcons = memo(function VenueDetailIcons({
  venue,
}: Readonly<{ venue: Venue }>): ReactElement {
  return (
    <IconRow>
      {VENUE_DETAILS.map((detail) => {
        const { label, Icon } = DETAILS[detail];
        const isMissing = isVenueDetailMissing(venue, detail);
        return (
          <Icon
            key={detail}
            titleAccess={`${isMissing ? 'No' : 'Has'} ${label}`}
            className={isMissing ? 'is-missing' : 'is-present'}
          />
        );
      })}
    </IconRow>
  );
});
