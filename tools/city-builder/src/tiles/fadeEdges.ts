import type { Scene } from './createScene';
import { fillPath } from './drawGeometry';
import { isInBox, scaleBox, TILE_SIZE, type MapPoint } from './projection';
import { getTileBox, type Tile } from './tileGrid';
import { createPath, toTilePoint, type TileView } from './tileView';

const SHORE_BLUR = 20;

export function isAtMapEdge(tile: Tile, { detailBox }: Scene): boolean {
  const { minX, minY, maxX, maxY } = scaleBox(getTileBox(tile), 2 ** -tile.zoom);
  return !isInBox({ x: minX, y: minY }, detailBox) || !isInBox({ x: maxX, y: maxY }, detailBox);
}

function eraseTowards(view: TileView, from: MapPoint, to: MapPoint): void {
  const start = toTilePoint(view, from);
  const end = toTilePoint(view, to);
  const gradient = view.context.createLinearGradient(start.x, start.y, end.x, end.y);
  gradient.addColorStop(0, 'transparent');
  gradient.addColorStop(1, 'black');
  view.context.fillStyle = gradient;
  view.context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
}

/**
 * Fades the map outside the city into plain land and sea. The shore is blurred there,
 * because it is extrapolated beyond the extract.
 */
export function fadeEdges(view: TileView, { sea, detailBox, fadeBox }: Scene): void {
  const { minX, minY } = detailBox;
  const { context, colors } = view;
  context.save();
  context.globalCompositeOperation = 'destination-out';
  for (const side of ['minX', 'maxX'] as const) {
    eraseTowards(view, { x: detailBox[side], y: minY }, { x: fadeBox[side], y: minY });
  }
  for (const side of ['minY', 'maxY'] as const) {
    eraseTowards(view, { x: minX, y: detailBox[side] }, { x: minX, y: fadeBox[side] });
  }
  context.globalCompositeOperation = 'destination-over';
  context.filter = `blur(${SHORE_BLUR}px)`;
  fillPath(view, createPath(view, sea), 'water');
  context.filter = 'none';
  context.fillStyle = colors.land;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  context.restore();
}
