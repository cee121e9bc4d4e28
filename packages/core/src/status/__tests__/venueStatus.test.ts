import { describe, expect, it } from 'vitest';
import { getVenueStatus, getVenueStatusOnDate, toCityTime, type VenueSchedule } from '..';
import { createCityTime, createSchedule } from './schedules';

const CLOSED_ON_MONDAY: VenueSchedule = {
  ...createSchedule('Mon 09:00-17:00', 'Tue 09:00-17:00'),
  statusOverride: 'closedToday',
  statusOverrideDate: '2026-06-08',
};

describe('getVenueStatus', () => {
  it.each([
    ['Mon 09:00-17:00', 'Mon 08:59:30', 'closed'],
    ['Mon 09:00-17:00', 'Mon 09:00', 'open'],
    ['Mon 09:00-17:00', 'Mon 17:00', 'closed'],
    ['Mon 09:00-17:00', 'Sun 10:00', 'closed'],
    ['Fri 20:00-02:00', 'Fri 01:00', 'closed'],
    ['Fri 20:00-02:00', 'Sat 01:00', 'open'],
    ['Fri 20:00-02:00', 'Sat 02:00', 'closed'],
    ['Sat 20:00-02:00', 'Sun 01:59', 'open'],
    ['Fri 20:00-00:00', 'Fri 23:59', 'open'],
    ['Fri 20:00-00:00', 'Sat 00:00', 'closed'],
    ['Fri 00:00-00:00', 'Fri 12:00', 'open'],
  ])('with hours %s, at %s is %s', (period, clock, expectedStatus) => {
    expect(getVenueStatus(createSchedule(period), createCityTime(clock))).toBe(expectedStatus);
  });

  it('is unknown without hours', () => {
    expect(getVenueStatus(createSchedule(), createCityTime('Mon 10:00'))).toBe('unknown');
  });

  it.each([
    ['2026-10-25T00:30:00Z', 'open'],
    ['2026-10-25T01:30:00Z', 'open'],
    ['2026-10-25T02:00:00Z', 'closed'],
  ])('on the night that London repeats an hour, at %s is %s', (instant, expectedStatus) => {
    const cityTime = toCityTime(new Date(instant), 'Europe/London');
    expect(getVenueStatus(createSchedule('Sat 20:00-02:00'), cityTime)).toBe(expectedStatus);
  });

  it('follows an override on its date', () => {
    expect(getVenueStatus(CLOSED_ON_MONDAY, createCityTime('Mon 10:00'))).toBe('closed');
  });

  it('ignores an override on the next day', () => {
    expect(getVenueStatus(CLOSED_ON_MONDAY, createCityTime('Tue 10:00'))).toBe('open');
  });

  it('follows an override without a date, even without hours', () => {
    const venue: VenueSchedule = { openingHours: [], statusOverride: 'openToday' };
    expect(getVenueStatus(venue, createCityTime('Tue 03:00'))).toBe('open');
  });

  it('treats the override "none" as absent', () => {
    const venue: VenueSchedule = { ...CLOSED_ON_MONDAY, statusOverride: 'none' };
    expect(getVenueStatus(venue, createCityTime('Mon 10:00'))).toBe('open');
  });
});

describe('getVenueStatusOnDate', () => {
  it.each([
    ['a day with hours', '2026-06-09', 'open'],
    ['a day without hours', '2026-06-10', 'closed'],
    ['the date of an override', '2026-06-08', 'closed'],
  ])('on %s, %s, is %s', (_description, date, expectedStatus) => {
    expect(getVenueStatusOnDate(CLOSED_ON_MONDAY, date)).toBe(expectedStatus);
  });

  it('is unknown without hours', () => {
    expect(getVenueStatusOnDate(createSchedule(), '2026-06-08')).toBe('unknown');
  });
});
