import { METERS_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE, type Coordinates } from '@rambla/core';
import Flatbush from 'flatbush';

export type NearestFinder<Item> = (
  point: Coordinates,
  maxDistanceMeters?: number,
  isMatch?: (item: Item) => boolean,
) => Item | undefined;

/** Indexes `items` in a planar projection, which is accurate at the scale of a city. */
export function createNearestFinder<Item extends Coordinates>(
  items: readonly Item[],
): NearestFinder<Item> {
  if (!items[0]) return () => undefined;
  const metersPerLongitude =
    METERS_PER_LATITUDE_DEGREE * Math.cos(items[0].lat * RADIANS_PER_DEGREE);
  const index = new Flatbush(items.length);
  for (const { lat, lng } of items)
    index.add(lng * metersPerLongitude, lat * METERS_PER_LATITUDE_DEGREE);
  index.finish();

  return ({ lat, lng }, maxDistanceMeters = Infinity, isMatch = () => true) => {
    const [nearestIndex] = index.neighbors(
      lng * metersPerLongitude,
      lat * METERS_PER_LATITUDE_DEGREE,
      1,
      maxDistanceMeters,
      (itemIndex) => isMatch(items[itemIndex]!),
    );
    return nearestIndex === undefined ? undefined : items[nearestIndex];
  };
}
