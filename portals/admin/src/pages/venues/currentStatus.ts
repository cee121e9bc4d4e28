import { getVenueStatus, type CityTime, type VenueSchedule } from '@rambla/core';
import { getActiveOverride } from './statusOverride';
import { OVERRIDE_LABELS } from './venueLabels';

const STATUS_LABELS = { open: 'Open', closed: 'Closed', unknown: 'Hours unknown' };
const STATUS_TONES = { open: 'success', closed: 'error', unknown: 'neutral' } as const;

export function describeCurrentStatus(
  venue: VenueSchedule,
  cityTime: CityTime,
): { label: string; tone: 'success' | 'error' | 'neutral' } {
  const status = getVenueStatus(venue, cityTime);
  const override = getActiveOverride(venue, cityTime.date);
  return {
    label: override === 'none' ? STATUS_LABELS[status] : OVERRIDE_LABELS[override],
    tone: STATUS_TONES[status],
  };
}
