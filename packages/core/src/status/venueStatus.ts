import type { OpeningPeriod, Venue } from '../content';
import { DAYS_PER_WEEK, type CityTime } from './cityTime';

export type VenueStatus = 'open' | 'closed' | 'unknown';

export type VenueSchedule = Pick<Venue, 'openingHours' | 'statusOverride' | 'statusOverrideDate'>;

/** Returns the status that the venue's override sets on the city date `date`, if any. */
export function getOverrideStatus(
  venue: VenueSchedule,
  date: string,
): 'open' | 'closed' | undefined {
  if (venue.statusOverride === undefined || venue.statusOverride === 'none') return undefined;
  if ((venue.statusOverrideDate ?? date) !== date) return undefined;
  return venue.statusOverride === 'openToday' ? 'open' : 'closed';
}

// Zero-padded `HH:mm` strings compare in chronological order, so no time is parsed here.
function isWithinAnyPeriod(periods: readonly OpeningPeriod[], { day, time }: CityTime): boolean {
  const previousDay = (day + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return periods.some((period) =>
    period.day === day
      ? time >= period.opens && (time < period.closes || period.closes <= period.opens)
      : period.day === previousDay && time < period.closes && period.closes <= period.opens,
  );
}

export function getVenueStatus(venue: VenueSchedule, cityTime: CityTime): VenueStatus {
  const overrideStatus = getOverrideStatus(venue, cityTime.date);
  if (overrideStatus) return overrideStatus;
  if (venue.openingHours.length === 0) return 'unknown';
  return isWithinAnyPeriod(venue.openingHours, cityTime) ? 'open' : 'closed';
}

/** Returns 'open' if the venue opens at some time on the city date `date` (`yyyy-MM-dd`). */
export function getVenueStatusOnDate(venue: VenueSchedule, date: string): VenueStatus {
  const overrideStatus = getOverrideStatus(venue, date);
  if (overrideStatus) return overrideStatus;
  if (venue.openingHours.length === 0) return 'unknown';
  const day = new Date(date).getUTCDay();
  return venue.openingHours.some((period) => period.day === day) ? 'open' : 'closed';
}
