import { describeVenueStatus, toCityTime } from '@rambla/core';
import { createDailyHours } from '@rambla/dev/src/testing/contentFixtures';
import { formatStatus, joinStatusText } from '../status.strings';

const MONDAY_HOURS = [{ day: 1, opens: '09:00', closes: '17:00' }];

describe('formatStatus', () => {
  it.each([
    ['Open · closes 17:00', MONDAY_HOURS, '10:00'],
    ['Closes in 20 min', MONDAY_HOURS, '16:40'],
    ['Closed · opens 09:00', MONDAY_HOURS, '08:59:30'],
    ['Closed · opens next Mon 09:00', MONDAY_HOURS, '17:00'],
    ['Closed · opens tomorrow 09:00', createDailyHours('09:00', '17:00'), '17:00'],
    ['Closed · opens Fri 20:00', [{ day: 5, opens: '20:00', closes: '02:00' }], '10:00'],
    ['Open · closes at midnight', createDailyHours('09:00', '00:00'), '10:00'],
    ['Open 24 hours', createDailyHours('00:00', '00:00'), '23:50'],
    ['Hours unknown', [], '10:00'],
  ])('gives "%s"', (expectedText, openingHours, mondayTime) => {
    const cityTime = toCityTime(new Date(`2027-01-11T${mondayTime}Z`), 'UTC');

    const text = joinStatusText(formatStatus(describeVenueStatus({ openingHours }, cityTime)));

    expect(text).toBe(expectedText);
  });
});
