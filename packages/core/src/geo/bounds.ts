import type { Bounds, Coordinates } from './coordinates';

export function isWithinBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** Returns the smallest bounds that contain `points`, which must not be empty. */
export function getBounds(points: readonly Coordinates[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}
