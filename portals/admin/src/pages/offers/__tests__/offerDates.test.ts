import { afterEach, describe, expect, it, vi } from 'vitest';
import { toCityDateTime, toInstant } from '../offerDates';

const CASES = [
  ['America/Montevideo', 'start', '2027-07-01', '', '2027-07-01T03:00:00.000Z'],
  ['America/Montevideo', 'end', '2027-06-30', '', '2027-07-01T03:00:00.000Z'],
  // Los Angeles skips this wall-clock time.
  ['America/Montevideo', 'end', '2027-03-14', '02:30', '2027-03-14T05:30:00.000Z'],
  // A day of 25 hours.
  ['Europe/London', 'end', '2026-10-25', '', '2026-10-26T00:00:00.000Z'],
] as const;

afterEach(() => vi.unstubAllEnvs());

describe.each(['Asia/Tokyo', 'America/Los_Angeles'])('in a browser in %s', (browserTimeZone) => {
  it.each(CASES)('%s: the %s %s %s is %s', (timeZone, boundary, date, time, instant) => {
    vi.stubEnv('TZ', browserTimeZone);
    expect(toInstant({ date, time }, boundary, timeZone)).toBe(instant);
    expect(toCityDateTime(instant, boundary, timeZone)).toEqual({ date, time });
  });
});

it.each(['', '0020-01-01'])('has no instant for the incomplete date "%s"', (date) => {
  expect(toInstant({ date, time: '' }, 'end', 'America/Montevideo')).toBe('');
});
