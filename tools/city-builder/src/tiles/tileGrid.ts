import type { Bounds } from '@rambla/core';
import {
  getBox,
  padBox,
  projectBounds,
  scaleBox,
  TILE_SIZE,
  unprojectBox,
  type Box,
} from './projection';

export const MAX_ZOOM = 17;
const PHONE_WIDTH = 390;
/** Half the height of the tallest phone: what is visible when the camera is on the bounds. */
const VIEWPORT_MARGIN = 480;

/** XYZ tile coordinates. */
export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

/** Returns the highest zoom at which all of `bounds` fits a phone's width. */
export function getMinZoom(bounds: Bounds): number {
  const { minX, minY, maxX, maxY } = projectBounds(bounds);
  const fittingZoom = Math.log2(PHONE_WIDTH / Math.max(maxX - minX, maxY - minY));
  return Math.min(Math.floor(fittingZoom), MAX_ZOOM);
}

/** Lists the tiles that a phone can show at `zoom` while its camera is within `bounds`. */
export function listTiles(bounds: Bounds, zoom: number): Tile[] {
  const visibleBox = padBox(scaleBox(projectBounds(bounds), 2 ** zoom), VIEWPORT_MARGIN);
  const { minX, minY, maxX, maxY } = scaleBox(visibleBox, 1 / TILE_SIZE);
  const tiles: Tile[] = [];
  for (let x = Math.floor(minX); x <= maxX; x++) {
    for (let y = Math.floor(minY); y <= maxY; y++) tiles.push({ zoom, x, y });
  }
  return tiles;
}

/** Returns the extent of `tile`, in points at its own zoom. */
export function getTileBox({ x, y }: Tile): Box {
  return scaleBox({ minX: x, minY: y, maxX: x + 1, maxY: y + 1 }, TILE_SIZE);
}

export function getTiledBounds(bounds: Bounds, zoom: number): Bounds {
  const corners = listTiles(bounds, zoom).flatMap(({ x, y }) => [
    { x, y },
    { x: x + 1, y: y + 1 },
  ]);
  return unprojectBox(scaleBox(getBox(corners), TILE_SIZE / 2 ** zoom));
}
