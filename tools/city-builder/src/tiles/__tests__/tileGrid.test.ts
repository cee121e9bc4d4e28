import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isInBox, projectPosition, scalePoint } from '../projection';
import { getMinZoom, getTileBox, listTiles, MAX_ZOOM } from '../tileGrid';

const BOUNDS = { west: -56.218, south: -34.938, east: -56.14, north: -34.888 };
const LARGE_PHONE = { width: 440, height: 956 };

it('starts at the highest zoom that shows the whole city', () => {
  expect(getMinZoom(BOUNDS)).toBe(12);
});

it("covers a phone's viewport wherever the camera is within the bounds", () => {
  const cameraArbitrary = fc.record({
    zoom: fc.integer({ min: getMinZoom(BOUNDS), max: MAX_ZOOM }),
    lng: fc.double({ min: BOUNDS.west, max: BOUNDS.east, noNaN: true }),
    lat: fc.double({ min: BOUNDS.south, max: BOUNDS.north, noNaN: true }),
    cornerX: fc.constantFrom(-0.5, 0.5),
    cornerY: fc.constantFrom(-0.5, 0.5),
  });
  fc.assert(
    fc.property(cameraArbitrary, ({ zoom, lng, lat, cornerX, cornerY }) => {
      const center = scalePoint(projectPosition([lng, lat]), 2 ** zoom);
      const corner = {
        x: center.x + cornerX * LARGE_PHONE.width,
        y: center.y + cornerY * LARGE_PHONE.height,
      };
      expect(listTiles(BOUNDS, zoom).some((tile) => isInBox(corner, getTileBox(tile)))).toBe(true);
    }),
    { seed: 1 },
  );
});
