import { describe, expect, it } from 'vitest';
import { findRoute, getRouteProgress, isAtDestination, isOffRoute } from '..';
import { cornerGraph, toPoint } from './graphFixtures';

const route = findRoute(cornerGraph, toPoint([0, 0]), toPoint([200, 100]))!;

describe('getRouteProgress', () => {
  it('counts down the remaining distance', () => {
    expect(getRouteProgress(route, toPoint([120, 6])).remainingMeters).toBeCloseTo(180, 1);
  });

  it('measures the distance to the next turn', () => {
    expect(getRouteProgress(route, toPoint([120, 6])).stepRemainingMeters).toBeCloseTo(80, 1);
  });

  it('advances to the next step after the turn', () => {
    expect(getRouteProgress(route, toPoint([200, 10])).stepIndex).toBe(1);
  });
});

describe('isOffRoute', () => {
  it.each([
    { offsetMeters: 25, accuracyMeters: 5, expected: false },
    { offsetMeters: 35, accuracyMeters: 5, expected: true },
    { offsetMeters: 35, accuracyMeters: null, expected: true },
    { offsetMeters: 60, accuracyMeters: 150, expected: false },
  ])(
    'is $expected at $offsetMeters m ± $accuracyMeters m',
    ({ offsetMeters, accuracyMeters, expected }) => {
      expect(isOffRoute(route, { ...toPoint([100, -offsetMeters]), accuracyMeters })).toBe(
        expected,
      );
    },
  );
});

describe('isAtDestination', () => {
  it.each([
    { distanceMeters: 20, hasArrived: false, expected: true },
    { distanceMeters: 21, hasArrived: false, expected: false },
    { distanceMeters: 40, hasArrived: true, expected: true },
    { distanceMeters: 81, hasArrived: true, expected: false },
  ])(
    'is $expected at $distanceMeters m when hasArrived is $hasArrived',
    ({ distanceMeters, hasArrived, expected }) => {
      expect(isAtDestination(toPoint([distanceMeters, 0]), toPoint([0, 0]), hasArrived)).toBe(
        expected,
      );
    },
  );
});
