import { mapColors, type ColorScheme } from '@rambla/tokens';
import { createBoxIndex } from './createBoxIndex';
import { createCompactPalette, createGradientPalette } from './createPalette';
import { createPngEncoder } from './createPngEncoder';
import type { Scene } from './createScene';
import { drawTile } from './drawTile';
import { isAtMapEdge } from './fadeEdges';
import type { Label } from './labels/label.types';
import { getBox, padBox } from './projection';
import { getTileBox, type Tile } from './tileGrid';

/** Returns a palette PNG. */
export type TileRenderer = (tile: Tile) => Promise<Uint8Array>;

/** Creates the renderer of one zoom level, for which `labels` are placed. */
export function createTileRenderer(
  scene: Scene,
  labels: readonly Label[],
  scheme: ColorScheme,
): TileRenderer {
  const colors = mapColors[scheme];
  const searchLabels = createBoxIndex(labels, ({ glyphs, style }) =>
    padBox(getBox(glyphs), style.size),
  );
  const encodeInnerTile = createPngEncoder(createCompactPalette(colors));
  const encodeEdgeTile = createPngEncoder(createGradientPalette(colors));

  return (tile) => {
    const pixels = drawTile(tile, scene, searchLabels(getTileBox(tile)), colors);
    return isAtMapEdge(tile, scene) ? encodeEdgeTile(pixels) : encodeInnerTile(pixels);
  };
}
