import { afterEach, describe, expect, it, vi } from 'vitest';
import { toCityTime } from '..';

afterEach(() => vi.unstubAllEnvs());

describe('toCityTime', () => {
  it("uses the city's date when UTC is already on the next day", () => {
    expect(toCityTime(new Date('2026-06-02T01:30:00Z'), 'America/Montevideo')).toMatchObject({
      date: '2026-06-01',
      day: 1,
      time: '22:30',
    });
  });

  it('truncates seconds', () => {
    expect(toCityTime(new Date('2026-06-01T08:59:59Z'), 'UTC').time).toBe('08:59');
  });

  it('supports an offset that is not a whole hour', () => {
    expect(toCityTime(new Date('2026-06-01T00:00:00Z'), 'Asia/Kathmandu').time).toBe('05:45');
  });

  it("ignores the device's time zone", () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    expect(toCityTime(new Date('2026-06-01T06:00:00Z'), 'Europe/London')).toMatchObject({
      day: 1,
      time: '07:00',
    });
  });

  it("returns a city time that the device's daylight saving skips", () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    expect(toCityTime(new Date('2026-03-08T02:30:00Z'), 'Europe/London').time).toBe('02:30');
  });

  it.each([
    ['2026-10-25T00:59:00Z', '01:59'],
    ['2026-10-25T01:00:00Z', '01:00'],
    ['2026-03-29T00:59:00Z', '00:59'],
    ['2026-03-29T01:00:00Z', '02:00'],
  ])("follows the city's daylight saving change: %s is %s", (instant, expectedTime) => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    expect(toCityTime(new Date(instant), 'Europe/London').time).toBe(expectedTime);
  });
});
