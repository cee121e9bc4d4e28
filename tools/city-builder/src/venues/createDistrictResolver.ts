import type { Coordinates } from '@rambla/core';
import type { Position } from 'geojson';
import type { OsmFeature, OsmGeometry, OsmTags } from '../extract/osmFeature';
import { createNearestFinder } from '../geometry/createNearestFinder';
import {
  getAreaSquareMeters,
  getPolygons,
  getRepresentativePoint,
  isInPolygon,
} from '../geometry/shapes';

export interface District {
  name: string;
  geometry: OsmGeometry;
}

interface Outline {
  name: string;
  rings: Position[][];
}

const DISTRICT_PLACES = new Set(['suburb', 'quarter', 'neighbourhood', 'village']);

export function isDistrict(tags: OsmTags): boolean {
  return Boolean(tags.name) && DISTRICT_PLACES.has(tags.place ?? '');
}

/** Smallest first. */
function listOutlines(districts: readonly District[]): Outline[] {
  return districts
    .flatMap(({ name, geometry }) => getPolygons(geometry).map((rings) => ({ name, rings })))
    .sort((a, b) => getAreaSquareMeters(a.rings) - getAreaSquareMeters(b.rings));
}

/**
 * The resolver returns the district whose outline contains a point, from `cityDistricts` before
 * `features`. Outside every outline, it returns the nearest district.
 */
export function createDistrictResolver(
  features: readonly OsmFeature[],
  cityDistricts: readonly District[],
): (point: Coordinates) => string | undefined {
  const extractDistricts = features
    .filter(({ properties }) => isDistrict(properties))
    .map(({ properties, geometry }) => ({ name: properties.name!, geometry }));
  const outlines = [...listOutlines(cityDistricts), ...listOutlines(extractDistricts)];
  const findOutline = ({ lat, lng }: Coordinates): Outline | undefined =>
    outlines.find(({ rings }) => isInPolygon([lng, lat], rings));

  const centers = [...cityDistricts, ...extractDistricts].map(({ name, geometry }) => ({
    name,
    ...getRepresentativePoint([geometry]),
  }));
  // A district that lies within an outline is known not to extend beyond it.
  const unboundedCenters = centers.filter((center) => !findOutline(center));
  const findNearestCenter = createNearestFinder(
    unboundedCenters.length > 0 ? unboundedCenters : centers,
  );

  return (point) => (findOutline(point) ?? findNearestCenter(point))?.name;
}
