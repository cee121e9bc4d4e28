import type { Coordinates } from './coordinates';
import { RADIANS_PER_DEGREE } from './distance';

/** A Web Mercator position. Both axes run from 0 to 1, from the north-west corner. */
export interface MercatorPoint {
  x: number;
  y: number;
}

export function projectToMercator({ lat, lng }: Coordinates): MercatorPoint {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectFromMercator({ x, y }: MercatorPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}
