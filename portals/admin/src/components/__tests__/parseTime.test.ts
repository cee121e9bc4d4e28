import { expect, it } from 'vitest';
import { parseTime } from '../parseTime';

it.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['130', '01:30'],
  ['1830', '18:30'],
  [' 9.30', '09:30'],
  ['24:00', '00:00'],
])('reads "%s" as %s', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});

it.each(['', '25', '9:3', '9:60', '24:30', '5pm'])('refuses "%s"', (text) => {
  expect(parseTime(text)).toBeUndefined();
});
