import type { Coordinates } from '@rambla/core';
import type { OsmFeature, OsmTags } from '../extract/osmFeature';
import { createNearestFinder } from '../geometry/createNearestFinder';
import {
  getAreaSquareMeters,
  getPolygons,
  getRepresentativePoint,
  isInPolygon,
} from '../geometry/shapes';

const DISTRICT_PLACES = new Set(['suburb', 'quarter', 'neighbourhood', 'village']);

export function isDistrict(tags: OsmTags): boolean {
  return Boolean(tags.name) && DISTRICT_PLACES.has(tags.place ?? '');
}

/** The resolver returns the smallest district that contains a point, or else the nearest. */
export function createDistrictResolver(
  features: readonly OsmFeature[],
): (point: Coordinates) => string | undefined {
  const districts = features.filter(({ properties }) => isDistrict(properties));
  const areas = districts
    .flatMap(({ properties: { name }, geometry }) =>
      getPolygons(geometry).map((rings) => ({ name, rings })),
    )
    .sort((a, b) => getAreaSquareMeters(a.rings) - getAreaSquareMeters(b.rings));
  const findNearestDistrict = createNearestFinder(
    districts.map(({ properties: { name }, geometry }) => ({
      name,
      ...getRepresentativePoint([geometry]),
    })),
  );

  return (point) => {
    const containingArea = areas.find(({ rings }) => isInPolygon([point.lng, point.lat], rings));
    return (containingArea ?? findNearestDistrict(point))?.name;
  };
}
