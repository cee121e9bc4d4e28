import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeVenueStatus, getVenueStatus, getWeeklyHours, toCityTime } from '..';
import { createCityTime, createSchedule, DAY_NAMES } from './schedules';

function describeAt(clock: string, ...periods: string[]) {
  return describeVenueStatus(createSchedule(...periods), createCityTime(clock));
}

describe('describeVenueStatus', () => {
  it('gives the closing time while open', () => {
    expect(describeAt('Mon 10:00', 'Mon 09:00-17:00')).toEqual({
      status: 'open',
      kind: 'closesAt',
      time: '17:00',
    });
  });

  it('counts the minutes shortly before closing', () => {
    expect(describeAt('Mon 16:40', 'Mon 09:00-17:00')).toEqual({
      status: 'open',
      kind: 'closingSoon',
      minutesUntilClosing: 20,
    });
  });

  it('counts one minute, not zero, in the last minute', () => {
    expect(describeAt('Mon 16:59:30', 'Mon 09:00-17:00')).toMatchObject({ minutesUntilClosing: 1 });
  });

  it('gives the next opening between two periods', () => {
    expect(describeAt('Mon 15:00', 'Mon 10:00-14:00', 'Mon 16:30-20:00')).toMatchObject({
      kind: 'opensAt',
      time: '16:30',
      dayOffset: 0,
    });
  });

  it('finds the next opening across the end of the week', () => {
    expect(describeAt('Sat 18:00', 'Mon 09:00-17:00')).toMatchObject({ day: 1, dayOffset: 2 });
  });

  it("finds next week's opening after a venue's only period", () => {
    expect(describeAt('Mon 17:00', 'Mon 09:00-17:00')).toMatchObject({ day: 1, dayOffset: 7 });
  });

  it('joins adjacent periods across midnight', () => {
    expect(describeAt('Sat 23:50', 'Sat 20:00-00:00', 'Sun 00:00-03:00')).toMatchObject({
      kind: 'closesAt',
      time: '03:00',
    });
  });

  it('keeps the later closing time of a period that contains another', () => {
    expect(describeAt('Mon 10:00', 'Mon 09:00-20:00', 'Mon 12:00-13:00')).toMatchObject({
      time: '20:00',
    });
  });

  it.each(['Sun 00:00', 'Wed 12:00', 'Sat 23:59'])(
    'is open all day at %s with daily 24-hour periods',
    (clock) => {
      const periods = DAY_NAMES.map((dayName) => `${dayName} 00:00-00:00`);
      expect(describeAt(clock, ...periods).kind).toBe('allDay');
    },
  );

  it('gives no countdown while the clocks are about to go back', () => {
    const cityTime = toCityTime(new Date('2026-10-25T00:40:00Z'), 'Europe/London');
    expect(describeVenueStatus(createSchedule('Sat 20:00-02:00'), cityTime).kind).toBe('closesAt');
  });

  it('gives no opening time on a day that is closed by an override', () => {
    const venue = { ...createSchedule('Mon 09:00-17:00'), statusOverride: 'closedToday' as const };
    expect(describeVenueStatus(venue, createCityTime('Mon 08:00'))).toEqual({
      status: 'closed',
      kind: 'override',
    });
  });

  it('agrees with getVenueStatus for any hours', () => {
    const dayNames = fc.constantFrom(...DAY_NAMES);
    const times = fc.constantFrom('00:00', '02:00', '09:00', '12:30', '20:00', '23:59');
    const periods = fc
      .tuple(dayNames, times, times)
      .map(([day, opens, closes]) => `${day} ${opens}-${closes}`);
    fc.assert(
      fc.property(fc.array(periods), dayNames, times, (periodList, dayName, time) => {
        const venue = createSchedule(...periodList);
        const cityTime = createCityTime(`${dayName} ${time}`);
        expect(describeVenueStatus(venue, cityTime).status).toBe(getVenueStatus(venue, cityTime));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('getWeeklyHours', () => {
  it('lists all seven days, Monday first', () => {
    expect(getWeeklyHours([]).map(({ day }) => day)).toEqual([1, 2, 3, 4, 5, 6, 0]);
  });

  it('lists the periods of a day in order', () => {
    const { openingHours } = createSchedule('Mon 16:30-20:00', 'Mon 10:00-14:00');
    expect(getWeeklyHours(openingHours)[0]?.periods.map(({ opens }) => opens)).toEqual([
      '10:00',
      '16:30',
    ]);
  });
});
