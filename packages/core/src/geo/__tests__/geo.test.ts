import { describe, expect, it } from 'vitest';
import {
  formatDistance,
  getBearingDegrees,
  getDistanceMeters,
  projectToMercator,
  unprojectFromMercator,
} from '..';

describe('getDistanceMeters', () => {
  it('measures a quarter of the equator', () => {
    expect(getDistanceMeters({ lat: 0, lng: 0 }, { lat: 0, lng: 90 })).toBeCloseTo(10_007_557, 0);
  });

  it('shortens a degree of longitude to half at latitude 60', () => {
    expect(getDistanceMeters({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })).toBeCloseTo(55_597, 0);
  });
});

describe('getBearingDegrees', () => {
  it.each([
    [{ lat: 1, lng: 0 }, 0],
    [{ lat: 0, lng: 1 }, 90],
    [{ lat: -1, lng: 0 }, 180],
    [{ lat: 0, lng: -1 }, 270],
  ])('points from the origin to %o at %d degrees', (target, expectedDegrees) => {
    expect(getBearingDegrees({ lat: 0, lng: 0 }, target)).toBeCloseTo(expectedDegrees);
  });
});

describe('formatDistance', () => {
  it.each([
    [200, '200 m'],
    [999.4, '999 m'],
    [999.6, '1.0 km'],
    [1500, '1.5 km'],
  ])('formats %d metres as %s', (meters, expectedText) => {
    expect(formatDistance(meters)).toBe(expectedText);
  });
});

describe('Mercator projection', () => {
  it('puts the north-west limit at the origin', () => {
    expect(projectToMercator({ lat: 85.051129, lng: -180 })).toEqual({
      x: 0,
      y: expect.closeTo(0, 6),
    });
  });

  it('is reversed by unprojectFromMercator', () => {
    expect(unprojectFromMercator(projectToMercator({ lat: -34.9, lng: -56.2 }))).toEqual({
      lat: expect.closeTo(-34.9, 9),
      lng: expect.closeTo(-56.2, 9),
    });
  });
});
