import { constrainRegion, getTargetRegion, getZoomToFit, panToUncover } from '../camera';

const SIZE = { width: 400, height: 800 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const BOUNDS = { west: 10, south: 50, east: 11, north: 51 };
const POINT = { lat: 50.5, lng: 10.5 };

describe('getTargetRegion', () => {
  it('shows a single point at maxZoom', () => {
    const region = getTargetRegion({ points: [POINT], maxZoom: 10, padding: NO_PADDING }, SIZE);

    expect(region.longitudeDelta).toBeCloseTo((400 / 256 / 2 ** 10) * 360);
  });

  it('fits distant points between the horizontal padding', () => {
    const points = [POINT, { ...POINT, lng: 11.5 }];
    const padding = { ...NO_PADDING, left: 100, right: 100 };

    expect(getTargetRegion({ points, maxZoom: 20, padding }, SIZE).longitudeDelta).toBeCloseTo(2);
  });

  it('centres a point in the part that is not covered', () => {
    const padding = { ...NO_PADDING, bottom: 400 };

    const region = getTargetRegion({ points: [POINT], maxZoom: 16, padding }, SIZE);

    expect(region.latitude + region.latitudeDelta / 4).toBeCloseTo(POINT.lat, 5);
  });
});

describe('getZoomToFit', () => {
  it('fits the width of the world into 512 points at zoom 1', () => {
    const bounds = { west: -180, south: -1, east: 180, north: 1 };

    expect(getZoomToFit(bounds, { width: 512, height: 800 })).toBeCloseTo(1);
  });
});

describe('panToUncover', () => {
  const region = { latitude: 50, longitude: 10, latitudeDelta: 8, longitudeDelta: 4 };
  const target = { maxZoom: 16, padding: { ...NO_PADDING, right: 100, bottom: 300 } };

  it('moves a point out of the bottom right corner', () => {
    const points = [{ lat: 47, lng: 11.5 }];

    expect(panToUncover(region, { ...target, points }, SIZE)).toEqual({
      ...region,
      latitude: 48,
      longitude: 10.5,
    });
  });

  it('leaves the region alone for a point at the right edge, far above the padding', () => {
    const points = [{ lat: 52, lng: 11.5 }];

    expect(panToUncover(region, { ...target, points }, SIZE)).toBeUndefined();
  });

  it('leaves the region alone for a point that nothing covers', () => {
    expect(panToUncover(region, { ...target, points: [POINT] }, SIZE)).toBeUndefined();
  });
});

describe('constrainRegion', () => {
  const region = { latitude: 50.5, longitude: 10.5, latitudeDelta: 0.1, longitudeDelta: 0.1 };

  it('leaves a region inside the bounds alone', () => {
    expect(constrainRegion(region, BOUNDS)).toBeUndefined();
  });

  it('moves a region back to the nearest edge', () => {
    expect(constrainRegion({ ...region, longitude: 12 }, BOUNDS)).toEqual({
      ...region,
      longitude: 11,
    });
  });

  it('ignores a rounding error at the edge, which would move the camera for ever', () => {
    expect(constrainRegion({ ...region, longitude: 11.000001 }, BOUNDS)).toBeUndefined();
  });
});
