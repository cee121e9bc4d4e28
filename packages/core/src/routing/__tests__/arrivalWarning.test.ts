import { expect, it } from 'vitest';
import { toCityTime } from '../../status';
import { getArrivalWarning } from '..';

const venue = { openingHours: [{ day: 1, opens: '09:00', closes: '17:00' }] };

function getMondayTime(time: string) {
  return toCityTime(new Date(`2026-06-01T${time}:00Z`), 'UTC');
}

it.each([
  ['16:40', '16:59', null],
  ['16:40', '17:00', 'closesBeforeArrival'],
  ['08:30', '08:50', 'closedOnArrival'],
  ['08:50', '09:05', null],
])('for a walk from %s to %s is %s', (departure, arrival, expectedWarning) => {
  const warning = getArrivalWarning(venue, getMondayTime(departure), getMondayTime(arrival));
  expect(warning).toBe(expectedWarning);
});

it('gives no warning for a venue without hours', () => {
  const time = getMondayTime('03:00');
  expect(getArrivalWarning({ openingHours: [] }, time, time)).toBeNull();
});
