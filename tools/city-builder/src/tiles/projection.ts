import {
  EARTH_RADIUS_METERS,
  projectToMercator,
  RADIANS_PER_DEGREE,
  unprojectFromMercator,
  type Bounds,
} from '@rambla/core';
import type { Position } from 'geojson';

/** A tile measures 256 points, and is drawn with two pixels per point. */
export const TILE_SIZE = 256;
export const PIXEL_RATIO = 2;
export const TILE_PIXELS = TILE_SIZE * PIXEL_RATIO;

/** Web Mercator coordinates in points, with y increasing southwards. */
export interface MapPoint {
  x: number;
  y: number;
}

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Projects to zoom 0. Multiply by `2 ** zoom` for other zoom levels. */
export function projectPosition(position: Position): MapPoint {
  return scalePoint(projectToMercator({ lng: position[0]!, lat: position[1]! }), TILE_SIZE);
}

export function projectBounds({ west, south, east, north }: Bounds): Box {
  return getBox([projectPosition([west, north]), projectPosition([east, south])]);
}

export function unprojectBox({ minX, minY, maxX, maxY }: Box): Bounds {
  const northWest = unprojectFromMercator({ x: minX / TILE_SIZE, y: minY / TILE_SIZE });
  const southEast = unprojectFromMercator({ x: maxX / TILE_SIZE, y: maxY / TILE_SIZE });
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

/** Returns the scale at zoom 0. */
export function getPointsPerMeter({ south, north }: Bounds): number {
  const cosine = Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  return TILE_SIZE / (2 * Math.PI * EARTH_RADIUS_METERS * cosine);
}

export function scalePoint({ x, y }: MapPoint, factor: number): MapPoint {
  return { x: x * factor, y: y * factor };
}

export function getPlanarDistance(a: MapPoint, b: MapPoint): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function getBox(points: readonly MapPoint[]): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    box.minX = Math.min(box.minX, x);
    box.minY = Math.min(box.minY, y);
    box.maxX = Math.max(box.maxX, x);
    box.maxY = Math.max(box.maxY, y);
  }
  return box;
}

export function padBox({ minX, minY, maxX, maxY }: Box, padding: number): Box {
  return { minX: minX - padding, minY: minY - padding, maxX: maxX + padding, maxY: maxY + padding };
}

export function scaleBox({ minX, minY, maxX, maxY }: Box, factor: number): Box {
  return { minX: minX * factor, minY: minY * factor, maxX: maxX * factor, maxY: maxY * factor };
}

export function isInBox({ x, y }: MapPoint, { minX, minY, maxX, maxY }: Box): boolean {
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}
