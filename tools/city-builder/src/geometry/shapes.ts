import type { Coordinates } from '@rambla/core';
import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from 'geojson';
import polylabel from 'polylabel';
import type { OsmGeometry } from '../extract/osmFeature';

/** About one metre. */
const INTERIOR_POINT_PRECISION_DEGREES = 0.00001;

export function toCoordinates(position: Position): Coordinates {
  return { lat: position[1]!, lng: position[0]! };
}

export function getLines(geometry: OsmGeometry): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiLineString' ? geometry.coordinates : [];
}

export function getPolygons(geometry: OsmGeometry): Position[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

export function getPositions(geometry: OsmGeometry): Position[] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  return [...getLines(geometry).flat(), ...getPolygons(geometry).flat(2)];
}

export function isInPolygon(position: Position, rings: Position[][]): boolean {
  return booleanPointInPolygon(position, { type: 'Polygon', coordinates: rings });
}

export function containsPoint(geometry: OsmGeometry, { lat, lng }: Coordinates): boolean {
  return getPolygons(geometry).some((rings) => isInPolygon([lng, lat], rings));
}

export function getAreaSquareMeters(rings: Position[][]): number {
  return area({ type: 'Polygon', coordinates: rings });
}

/** Returns a point inside the largest polygon of `geometries`, or else a point on the first. */
export function getRepresentativePoint(geometries: readonly OsmGeometry[]): Coordinates {
  const [largestPolygon] = geometries
    .flatMap(getPolygons)
    .sort((a, b) => getAreaSquareMeters(b) - getAreaSquareMeters(a));
  if (largestPolygon) {
    const rings = largestPolygon as [number, number][][];
    return toCoordinates(polylabel(rings, INTERIOR_POINT_PRECISION_DEGREES));
  }
  const positions = geometries.flatMap(getPositions);
  return toCoordinates(positions[Math.floor(positions.length / 2)]!);
}
