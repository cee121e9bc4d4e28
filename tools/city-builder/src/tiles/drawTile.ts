import { createCanvas } from '@napi-rs/canvas';
import type { MapColors } from '@rambla/tokens';
import type { Scene } from './createScene';
import { drawGeometry } from './drawGeometry';
import { fadeEdges, isAtMapEdge } from './fadeEdges';
import { drawLabels } from './labels/drawLabels';
import type { Label } from './labels/label.types';
import { PIXEL_RATIO, TILE_PIXELS, TILE_SIZE } from './projection';
import { getTileBox, type Tile } from './tileGrid';

/** Returns RGBA pixels. */
export function drawTile(
  tile: Tile,
  scene: Scene,
  labels: readonly Label[],
  colors: MapColors,
): Uint8Array {
  const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
  const context = canvas.getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.lineJoin = 'round';
  context.fillStyle = colors.land;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);

  const view = { context, colors, zoom: tile.zoom, box: getTileBox(tile) };
  drawGeometry(view, scene);
  if (isAtMapEdge(tile, scene)) fadeEdges(view, scene);
  drawLabels(view, labels);

  return canvas.data();
}
