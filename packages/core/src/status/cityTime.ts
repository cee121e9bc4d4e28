import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

export const MINUTES_PER_DAY = 24 * 60;
export const DAYS_PER_WEEK = 7;
const HOUR_MS = 60 * 60 * 1000;

/** The wall-clock time in the city, truncated to the minute. */
export interface CityTime {
  /** `yyyy-MM-dd`. */
  date: string;
  /** 0 is Sunday. */
  day: number;
  /** `HH:mm`. */
  time: string;
  /** Whether the UTC offset changes within an hour, so that wall-clock durations are wrong. */
  isOffsetChangeImminent: boolean;
}

/**
 * Only the offset token of `formatInTimeZone` is independent of the device's time zone. Its other
 * tokens are an hour late for a city time that the device's own daylight saving skips.
 */
function getUtcOffsetMs(timestampMs: number, timeZone: string): number {
  return getTimezoneOffset(formatInTimeZone(timestampMs, timeZone, 'xxx'));
}

/** Uses `Intl`, which is slow on Hermes: convert once, and pass the result to every venue. */
export function toCityTime(instant: Date, timeZone: string): CityTime {
  const timestampMs = instant.getTime();
  const offsetMs = getUtcOffsetMs(timestampMs, timeZone);
  const wallClock = new Date(timestampMs + offsetMs);
  const isoText = wallClock.toISOString();
  return {
    date: isoText.slice(0, 10),
    day: wallClock.getUTCDay(),
    time: isoText.slice(11, 16),
    isOffsetChangeImminent: getUtcOffsetMs(timestampMs + HOUR_MS, timeZone) !== offsetMs,
  };
}

/** Converts `HH:mm` to minutes since midnight. */
export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
