import { toCityTime } from '@rambla/core';
import { format, parseISO } from 'date-fns';
import { fromZonedTime } from 'date-fns-tz';
import { parseTime } from '../../components/parseTime';

const DAY_MS = 24 * 60 * 60 * 1000;
/** A date input reports the years 0002, 0020 and 0202 while 2027 is being typed. */
const COMPLETE_DATE = /^2\d{3}-\d\d-\d\d$/;

/** A `yyyy-MM-dd` date and an `HH:mm` time in the city. An empty `time` means the whole day. */
export interface CityDateTime {
  date: string;
  time: string;
}

export type Boundary = 'start' | 'end';

/** Returns '' for incomplete input. An end without a time is the midnight that ends `date`. */
export function toInstant(
  { date, time }: CityDateTime,
  boundary: Boundary,
  timeZone: string,
): string {
  const wallClockTime = parseTime(time || '00:00');
  if (!COMPLETE_DATE.test(date) || !wallClockTime) return '';
  const dayOffset = boundary === 'end' && wallClockTime === '00:00' ? 1 : 0;
  const wallClock = new Date(Date.parse(`${date}T${wallClockTime}Z`) + dayOffset * DAY_MS);
  return fromZonedTime(wallClock.toISOString().slice(0, -1), timeZone).toISOString();
}

export function toCityDateTime(
  instant: string,
  boundary: Boundary,
  timeZone: string,
): CityDateTime {
  const instantMs = Date.parse(instant);
  const { date, time } = toCityTime(new Date(instantMs), timeZone);
  if (time !== '00:00') return { date, time };
  const lastMinute = new Date(instantMs - 60_000);
  return { date: boundary === 'end' ? toCityTime(lastMinute, timeZone).date : date, time: '' };
}

/** For example "31 Jan 2027" or "31 Jan 2027, 18:30". */
export function formatCityDateTime({ date, time }: CityDateTime): string {
  return [date && format(parseISO(date), 'd MMM yyyy'), time].filter(Boolean).join(', ');
}
