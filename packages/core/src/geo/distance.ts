import type { Coordinates } from './coordinates';

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Haversine distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latitudeTerm + cosineProduct * longitudeTerm);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Initial bearing in degrees clockwise from true north, in [0, 360). */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const fromLatitude = from.lat * RADIANS_PER_DEGREE;
  const toLatitude = to.lat * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(longitudeDelta) * Math.cos(toLatitude);
  const north =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Formats whole metres below 1 km, otherwise kilometres to one decimal place. */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters);
  return roundedMeters < 1000 ? `${roundedMeters} m` : `${(meters / 1000).toFixed(1)} km`;
}
