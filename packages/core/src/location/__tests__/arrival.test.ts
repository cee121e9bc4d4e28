import { describe, expect, it } from 'vitest';
import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from '../../geo';
import {
  formatHuntDistance,
  getApproachRatio,
  HUNT_ARRIVAL_RADIUS_METERS,
  isFarOutsideCity,
  isWithinRadius,
  selectTrustedFix,
} from '..';

const target = { lat: -34.9065, lng: -56.1998 };

function createFix(distanceMeters: number, accuracyMeters: number | null = 5) {
  const lat = target.lat + distanceMeters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  return { lat, lng: target.lng, accuracyMeters };
}

describe('isWithinRadius', () => {
  it.each([
    [24, true],
    [25, true],
    [25.4, false],
    [40, false],
  ])('at %d m from a hunt target is %s', (distanceMeters, expected) => {
    const fix = createFix(distanceMeters);
    expect(isWithinRadius(fix, target, HUNT_ARRIVAL_RADIUS_METERS)).toBe(expected);
  });
});

describe('selectTrustedFix', () => {
  it.each([50, null])('trusts a fix whose accuracy is %s', (accuracyMeters) => {
    const fix = createFix(10, accuracyMeters);
    expect(selectTrustedFix(null, fix)).toBe(fix);
  });

  it.each([51, 1500])('does not trust a fix whose accuracy is %d m', (accuracyMeters) => {
    expect(selectTrustedFix(null, createFix(10, accuracyMeters))).toBeNull();
  });

  it('keeps the trusted fix when a weak fix is consistent with it', () => {
    const trustedFix = createFix(24, 5);
    expect(selectTrustedFix(trustedFix, createFix(60, 150))).toBe(trustedFix);
  });

  it('discards the trusted fix when a weak fix rules it out', () => {
    expect(selectTrustedFix(createFix(24, 5), createFix(600, 150))).toBeNull();
  });
});

describe('getApproachRatio', () => {
  it.each([
    [0, 1],
    [25, 1],
    [600, 0],
    [5000, 0],
  ])('at %d m is %d', (distanceMeters, expected) => {
    expect(getApproachRatio(distanceMeters)).toBe(expected);
  });

  it('rises faster near the target', () => {
    const nearGain = getApproachRatio(50) - getApproachRatio(100);
    expect(nearGain).toBeGreaterThan(getApproachRatio(450) - getApproachRatio(500));
  });
});

describe('isFarOutsideCity', () => {
  const bounds = { west: -56.218, south: -34.938, east: -56.14, north: -34.888 };

  it.each([
    ['the centre', target, false],
    ['the airport', { lat: -34.838, lng: -56.03 }, false],
    ['Buenos Aires', { lat: -34.6037, lng: -58.3816 }, true],
  ])('for %s', (_name, position, expected) => {
    expect(isFarOutsideCity(position, bounds)).toBe(expected);
  });
});

describe('formatHuntDistance', () => {
  it.each([
    [0, '0 m'],
    [25, '25 m'],
    [25.4, '26 m'],
    [1240, '1,240 m'],
  ])('formats %d as "%s"', (distanceMeters, expectedText) => {
    expect(formatHuntDistance(distanceMeters)).toBe(expectedText);
  });
});
