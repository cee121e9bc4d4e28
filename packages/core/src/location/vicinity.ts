import { getDistanceMeters, type Bounds, type Coordinates } from '../geo';

/** The suburbs lie outside the mapped bounds, and distances are still useful there. */
const CITY_VICINITY_METERS = 20_000;

export function isFarOutsideCity(position: Coordinates, cityBounds: Bounds): boolean {
  const nearestCityPoint = {
    lat: Math.min(cityBounds.north, Math.max(cityBounds.south, position.lat)),
    lng: Math.min(cityBounds.east, Math.max(cityBounds.west, position.lng)),
  };
  return getDistanceMeters(position, nearestCityPoint) > CITY_VICINITY_METERS;
}
