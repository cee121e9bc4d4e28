import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { MapColors } from '@rambla/tokens';
import type { Box, MapPoint } from './projection';

/** The drawing state of one tile. The context's unit is the point, from the tile's corner. */
export interface TileView {
  context: SKRSContext2D;
  colors: MapColors;
  zoom: number;
  /** The tile's extent, in points at `zoom`. */
  box: Box;
}

/** Converts from zoom 0. A canvas transform cannot do this: its 32-bit floats are too coarse. */
export function toTilePoint({ zoom, box }: TileView, { x, y }: MapPoint): MapPoint {
  return { x: x * 2 ** zoom - box.minX, y: y * 2 ** zoom - box.minY };
}

export function createPath(view: TileView, parts: readonly MapPoint[][]): Path2D {
  const path = new Path2D();
  for (const part of parts) {
    part.forEach((point, index) => {
      const { x, y } = toTilePoint(view, point);
      if (index === 0) path.moveTo(x, y);
      else path.lineTo(x, y);
    });
  }
  return path;
}
