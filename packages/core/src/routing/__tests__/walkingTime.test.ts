import { expect, it } from 'vitest';
import { formatWalkingTime } from '..';

it.each([
  [0, '0 min'],
  [10, '1 min'],
  [800, '10 min'],
  [800.2, '10 min'],
  [801, '11 min'],
  [4800, '1 h'],
  [5200, '1 h 5 min'],
])('formats a walk of %d m as "%s"', (distanceMeters, expectedText) => {
  expect(formatWalkingTime(distanceMeters)).toBe(expectedText);
});
