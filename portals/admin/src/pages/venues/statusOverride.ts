import { getOverrideStatus, type Venue, type VenueSchedule } from '@rambla/core';
import type { StatusOverride } from './venueLabels';

type OverrideFields = Pick<Venue, 'statusOverride' | 'statusOverrideDate'>;

/** Returns the override that applies on the city date `date`. */
export function getActiveOverride(venue: VenueSchedule, date: string): StatusOverride {
  const status = getOverrideStatus(venue, date);
  return status ? `${status}Today` : 'none';
}

export function createOverrideFields(override: StatusOverride, date: string): OverrideFields {
  return override === 'none'
    ? { statusOverride: undefined, statusOverrideDate: undefined }
    : { statusOverride: override, statusOverrideDate: date };
}
