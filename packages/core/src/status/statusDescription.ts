import type { OpeningPeriod } from '../content';
import { DAYS_PER_WEEK, MINUTES_PER_DAY, toMinuteOfDay, type CityTime } from './cityTime';
import { getOverrideStatus, type VenueSchedule } from './venueStatus';

const CLOSING_SOON_MINUTES = 30;
const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

/** The status of a venue together with its next change. Times are `HH:mm`; day 0 is Sunday. */
export type StatusDescription =
  | { status: 'unknown'; kind: 'noHours' }
  | { status: 'open' | 'closed'; kind: 'override' }
  | { status: 'open'; kind: 'allDay' }
  | { status: 'open'; kind: 'closingSoon'; minutesUntilClosing: number }
  | { status: 'open'; kind: 'closesAt'; time: string }
  | { status: 'closed'; kind: 'opensAt'; time: string; day: number; dayOffset: number };

/** An occurrence of `period`, in minutes relative to the current time. */
interface Interval {
  start: number;
  end: number;
  period: OpeningPeriod;
}

/** Returns the current or next occurrence of `period`. */
function getNextInterval(period: OpeningPeriod, minuteOfWeek: number): Interval {
  const opensMinute = toMinuteOfDay(period.opens);
  const duration =
    toMinuteOfDay(period.closes) -
    opensMinute +
    (period.closes <= period.opens ? MINUTES_PER_DAY : 0);
  const endMinuteOfWeek = period.day * MINUTES_PER_DAY + opensMinute + duration;
  const end =
    (endMinuteOfWeek - minuteOfWeek + MINUTES_PER_WEEK) % MINUTES_PER_WEEK || MINUTES_PER_WEEK;
  return { start: end - duration, end, period };
}

/** Returns the last of the adjacent or overlapping intervals that begin with `first`. */
function findLastJoinedInterval(first: Interval, sortedIntervals: readonly Interval[]): Interval {
  return sortedIntervals.reduce(
    (last, next) => (next.start <= last.end && next.end > last.end ? next : last),
    first,
  );
}

export function describeVenueStatus(venue: VenueSchedule, cityTime: CityTime): StatusDescription {
  const overrideStatus = getOverrideStatus(venue, cityTime.date);
  if (overrideStatus) return { status: overrideStatus, kind: 'override' };

  const minuteOfDay = toMinuteOfDay(cityTime.time);
  const intervals = venue.openingHours
    .map((period) => getNextInterval(period, cityTime.day * MINUTES_PER_DAY + minuteOfDay))
    .sort((a, b) => a.start - b.start);
  const [first] = intervals;
  if (!first) return { status: 'unknown', kind: 'noHours' };

  if (first.start > 0) {
    const { opens, day } = first.period;
    const dayOffset = Math.floor((minuteOfDay + first.start) / MINUTES_PER_DAY);
    return { status: 'closed', kind: 'opensAt', time: opens, day, dayOffset };
  }

  const { end, period } = findLastJoinedInterval(first, intervals);
  if (end >= MINUTES_PER_DAY) return { status: 'open', kind: 'allDay' };
  if (end <= CLOSING_SOON_MINUTES && !cityTime.isOffsetChangeImminent) {
    return { status: 'open', kind: 'closingSoon', minutesUntilClosing: end };
  }
  return { status: 'open', kind: 'closesAt', time: period.closes };
}
