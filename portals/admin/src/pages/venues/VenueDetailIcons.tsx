import type { SvgIconComponent } from '@mui/icons-material';
import PhotoIcon from '@mui/icons-material/ImageOutlined';
import PlaceIcon from '@mui/icons-material/PlaceOutlined';
import ClockIcon from '@mui/icons-material/ScheduleRounded';
import { Stack } from '@mui/material';
import { isVenueDetailMissing, VENUE_DETAILS, type Venue, type VenueDetail } from '@rambla/core';
import type { ReactElement } from 'react';

const DETAILS: Record<VenueDetail, { label: string; Icon: SvgIconComponent }> = {
  hours: { label: 'opening hours', Icon: ClockIcon },
  photo: { label: 'photo', Icon: PhotoIcon },
  threeWordAddress: { label: 'three-word address', Icon: PlaceIcon },
};

const iconStyle = { width: 28, height: 28, p: '5px', borderRadius: '50%' };
const presentStyle = { ...iconStyle, color: 'primary.main', bgcolor: 'action.selected' };
const missingStyle = { ...iconStyle, color: 'outline', opacity: 0.55 };

export function VenueDetailIcons({ venue }: Readonly<{ venue: Venue }>): ReactElement {
  return (
    <Stack direction="row" sx={{ height: '100%', alignItems: 'center', gap: 0.5 }}>
      {VENUE_DETAILS.map((detail) => {
        const { label, Icon } = DETAILS[detail];
        const isMissing = isVenueDetailMissing(venue, detail);
        return (
          <Icon
            key={detail}
            titleAccess={`${isMissing ? 'No' : 'Has'} ${label}`}
            sx={isMissing ? missingStyle : presentStyle}
          />
        );
      })}
    </Stack>
  );
}
