import { formatStreetAddress, type Venue } from '@rambla/core';

export const DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export const OVERRIDE_LABELS = {
  none: 'Usual hours',
  closedToday: 'Closed today',
  openToday: 'Open today',
} as const;
export type StatusOverride = keyof typeof OVERRIDE_LABELS;

export function formatVenueLocation(venue: Venue): string {
  return `${formatStreetAddress(venue)} · ${venue.district}`;
}
