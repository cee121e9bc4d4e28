import ChevronIcon from '@mui/icons-material/ChevronRightRounded';
import DotIcon from '@mui/icons-material/Circle';
import { Box, Stack, Typography } from '@mui/material';
import { getOfferExpiry, type Offer, type Venue } from '@rambla/core';
import { radii } from '@rambla/tokens';
import type { ReactElement } from 'react';
import { useCity } from '../../api/city';
import { StatusChip } from '../../components/StatusChip';
import { VenueThumbnail } from '../../components/VenueThumbnail';
import { useCityTime } from '../../hooks/useCityTime';
import { twoLineStyle } from '../../theme/twoLineStyle';
import { toRem } from '../../theme/units';
import { describeCurrentStatus } from '../venues/currentStatus';

interface OfferCardProps {
  offer: Pick<Offer, 'title' | 'terms' | 'endsAt'>;
  venue: Venue | undefined;
}

const notchStyle = {
  content: '""',
  position: 'absolute',
  top: -11,
  width: 20,
  height: 20,
  borderRadius: '50%',
  bgcolor: 'background.default',
};

const stubStyle = {
  position: 'relative',
  alignItems: 'center',
  justifyContent: 'space-between',
  mx: 2,
  py: 1.5,
  borderTop: '2px dashed',
  borderColor: 'divider',
  '&::before': { ...notchStyle, left: -26 },
  '&::after': { ...notchStyle, right: -26 },
};

function describeExpiry(offer: Pick<Offer, 'endsAt'>, today: string, timeZone: string): string {
  if (!offer.endsAt) return 'No last day yet';
  const { remainingDayCount, lastDayLabel } = getOfferExpiry(offer, today, timeZone);
  return ['Ends today', 'Ends tomorrow'][remainingDayCount] ?? `Until ${lastDayLabel}`;
}

function StatusLine({ venue }: Readonly<{ venue: Venue }>): ReactElement {
  const { label, tone } = describeCurrentStatus(venue, useCityTime());
  return (
    <Typography variant="subtitle2" color={tone === 'neutral' ? 'textSecondary' : tone}>
      <DotIcon sx={{ mr: 0.75, width: toRem(9), height: toRem(9) }} />
      {label}
    </Typography>
  );
}

/** Mirrors the app's offer card as a phone without a location fix shows it. */
export function OfferCard({ offer, venue }: Readonly<OfferCardProps>): ReactElement {
  const expiry = describeExpiry(offer, useCityTime().date, useCity().timeZone);
  return (
    <Box
      sx={{
        alignSelf: 'center',
        width: `min(${toRem(358)}, 100%)`,
        my: 1,
        overflowWrap: 'anywhere',
        borderRadius: `${radii.card}px`,
        bgcolor: 'background.paper',
      }}
    >
      <Stack sx={{ gap: 1, p: 2 }}>
        <Stack direction="row" sx={{ gap: 1.5 }}>
          <Stack sx={{ flex: 1, minWidth: 0, gap: 0.5 }}>
            <Typography variant="h2" component="p">
              {offer.title || 'Your offer’s title'}
            </Typography>
            <div>
              <Typography variant="subtitle1" noWrap>
                {venue?.name ?? 'The venue'}
              </Typography>
              {venue && <StatusLine venue={venue} />}
            </div>
          </Stack>
          <VenueThumbnail venue={venue ?? { category: 'shop' }} size={68} />
        </Stack>
        <Typography variant="body2" color="textSecondary" sx={twoLineStyle}>
          {offer.terms || 'The first two lines of the terms show here.'}
        </Typography>
      </Stack>
      <Stack direction="row" sx={stubStyle}>
        <StatusChip label={expiry} tone="warning" />
        <ChevronIcon color="action" />
      </Stack>
    </Box>
  );
}
