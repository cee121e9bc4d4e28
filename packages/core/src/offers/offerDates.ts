import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import type { Offer } from '../content';
import { toCityTime } from '../status';

const MS_PER_DAY = 86_400_000;

export interface OfferExpiry {
  /** City calendar days until the last valid day: 0 on that day. */
  remainingDayCount: number;
  /** "30 June", with the year if it is not the current one. */
  lastDayLabel: string;
}

/** `endsAt` is exclusive: an offer that ends on 1 July at 00:00 is last valid on 30 June. */
function getLastValidInstant(offer: Pick<Offer, 'endsAt'>): Date {
  return new Date(Date.parse(offer.endsAt) - 1);
}

/** `today` is the city's date, as `yyyy-MM-dd`. */
export function getOfferExpiry(
  offer: Pick<Offer, 'endsAt'>,
  today: string,
  timeZone: string,
): OfferExpiry {
  const lastValidInstant = getLastValidInstant(offer);
  const lastDay = formatInTimeZone(lastValidInstant, timeZone, 'yyyy-MM-dd');
  const pattern = lastDay.slice(0, 4) === today.slice(0, 4) ? 'd MMMM' : 'd MMMM yyyy';
  return {
    remainingDayCount: (Date.parse(lastDay) - Date.parse(today)) / MS_PER_DAY,
    lastDayLabel: formatInTimeZone(lastValidInstant, timeZone, pattern),
  };
}

/** Formats both ends in city time. The time of day appears only if it is not midnight. */
export function formatOfferValidity(
  offer: Pick<Offer, 'startsAt' | 'endsAt'>,
  timeZone: string,
): { from: string; until: string } {
  const formatBoundary = (day: Date, boundary: string): string => {
    const date = formatInTimeZone(day, timeZone, 'EEE d MMMM yyyy');
    const { time } = toCityTime(new Date(boundary), timeZone);
    return time === '00:00' ? date : `${date}, ${time}`;
  };
  return {
    from: formatBoundary(new Date(offer.startsAt), offer.startsAt),
    until: formatBoundary(getLastValidInstant(offer), offer.endsAt),
  };
}
