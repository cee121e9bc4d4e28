import type { City } from '@rambla/core';
import type { OsmFeature, OsmGeometry, OsmTags } from '../../extract/osmFeature';

const METERS_PER_DEGREE = 111_195;

/** Metres east and north of 0°N 0°E. */
export type Offset = [number, number];

export const TEST_CITY: City = {
  name: 'Testville',
  timeZone: 'UTC',
  center: { lat: 0, lng: 0 },
  bounds: { west: -0.005, south: -0.005, east: 0.005, north: 0.005 },
};

let lastId = 0;

export function toPosition([east, north]: Offset) {
  return [east / METERS_PER_DEGREE, north / METERS_PER_DEGREE];
}

function createFeature(type: string, geometry: OsmGeometry, tags: OsmTags): OsmFeature {
  return {
    type: 'Feature',
    geometry,
    properties: { '@type': type, '@id': String(++lastId), ...tags },
  };
}

export function createNode(offset: Offset, tags: OsmTags) {
  return createFeature('node', { type: 'Point', coordinates: toPosition(offset) }, tags);
}

export function createWay(offsets: Offset[], tags: OsmTags) {
  return createFeature('way', { type: 'LineString', coordinates: offsets.map(toPosition) }, tags);
}

export function createRectangle([west, south]: Offset, [east, north]: Offset, tags: OsmTags) {
  const ring: Offset[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return createFeature('way', { type: 'Polygon', coordinates: [ring.map(toPosition)] }, tags);
}

/** A street that crosses the city from west to east. */
export function createStreet(name: string, north = 0) {
  return createWay(
    [
      [-500, north],
      [500, north],
    ],
    { highway: 'residential', name },
  );
}
