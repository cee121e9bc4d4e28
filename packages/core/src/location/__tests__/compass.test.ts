import { describe, expect, it } from 'vitest';
import {
  getArrowDegrees,
  getCompassPoint,
  getHeadingDegrees,
  normalizeDegrees,
  smoothHeading,
  type SmoothedHeading,
} from '..';

function getSmoothedDegrees(readings: number[]) {
  return readings.reduce<SmoothedHeading | null>(smoothHeading, null)!.degrees;
}

describe('the arrow', () => {
  it('uses the true heading', () => {
    const headingDegrees = getHeadingDegrees({ trueHeading: 23, magneticHeading: 0 });
    expect(getArrowDegrees(90, headingDegrees)).toBe(67);
  });

  it('uses the magnetic heading where the true heading is -1', () => {
    const headingDegrees = getHeadingDegrees({ trueHeading: -1, magneticHeading: 10 });
    expect(getArrowDegrees(90, headingDegrees)).toBe(80);
  });

  it('accepts a true heading of 0', () => {
    expect(getHeadingDegrees({ trueHeading: 0, magneticHeading: 10 })).toBe(0);
  });
});

describe('smoothHeading', () => {
  it('turns 2 degrees from 359 to 1', () => {
    expect(getSmoothedDegrees([359, 1]) - getSmoothedDegrees([359])).toBe(2);
  });

  it.each([5, 6])('settles at 8 after %d readings that alternate between 17 and 359', (count) => {
    const readings = Array.from({ length: count }, (_, index) => (index % 2 ? 359 : 17));
    expect(normalizeDegrees(getSmoothedDegrees(readings))).toBe(8);
  });

  it('ends a steady turn on the last reading', () => {
    expect(getSmoothedDegrees([0, 10, 20, 30])).toBe(30);
  });

  it('follows a large reversal exactly', () => {
    expect(getSmoothedDegrees([0, 90, 10])).toBe(10);
  });

  it('stays continuous through a full rotation', () => {
    expect(getSmoothedDegrees([0, 120, 240, 0, 120])).toBe(480);
  });
});

it.each([
  [0, 'N'],
  [67, 'NE'],
  [68, 'E'],
  [350, 'N'],
])('getCompassPoint(%d) is %s', (bearingDegrees, expected) => {
  expect(getCompassPoint(bearingDegrees)).toBe(expected);
});
