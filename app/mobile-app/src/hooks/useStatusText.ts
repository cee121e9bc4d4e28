import { describeVenueStatus, type Venue } from '@rambla/core';
import { formatStatus, type StatusText } from '@/i18n/status.strings';
import { useCityTimeSelector } from './useCityTime';

/** The caller re-renders only when the text changes. */
export function useStatusText(venue: Venue): StatusText {
  return useCityTimeSelector((cityTime) => formatStatus(describeVenueStatus(venue, cityTime)));
}
