import { createHash } from 'node:crypto';
import type { Bounds, City } from '@rambla/core';
import type { ColorScheme } from '@rambla/tokens';
import pMap from 'p-map';
import type { OsmFeature } from '../extract/osmFeature';
import { createScene } from './createScene';
import { createTileRenderer } from './createTileRenderer';
import { encodeMbtiles, type RenderedTile } from './encodeMbtiles';
import { collectLabelSources } from './labels/collectLabelSources';
import { placeLabels } from './labels/placeLabels';
import { getMinZoom, getTiledBounds, listTiles, MAX_ZOOM } from './tileGrid';

export interface TileSet {
  databases: Record<ColorScheme, Uint8Array>;
  /** `bounds` is the area that has tiles at `minZoom`. Higher zooms cover less around the city. */
  manifest: { version: string; minZoom: number; maxZoom: number; bounds: Bounds };
}

export type ProgressListener = (completedCount: number, totalCount: number) => void;

const SCHEME_COUNT = 2;
/** Tiles are compressed on the thread pool while the next ones are drawn. */
const TILE_CONCURRENCY = 8;

export async function buildTiles(
  features: readonly OsmFeature[],
  city: City,
  onProgress: ProgressListener,
): Promise<TileSet> {
  const minZoom = getMinZoom(city.bounds);
  const bounds = getTiledBounds(city.bounds, minZoom);
  const scene = createScene(features, city);
  const labelSources = collectLabelSources(features);
  const levels = Array.from({ length: MAX_ZOOM - minZoom + 1 }, (_, index) => ({
    tiles: listTiles(city.bounds, minZoom + index),
    labels: placeLabels(labelSources, minZoom + index, scene),
  }));
  const totalCount = levels.flatMap(({ tiles }) => tiles).length * SCHEME_COUNT;
  let completedCount = 0;

  async function buildDatabase(scheme: ColorScheme): Promise<Uint8Array> {
    const renderedLevels: RenderedTile[][] = [];
    for (const { tiles, labels } of levels) {
      const renderTile = createTileRenderer(scene, labels, scheme);
      const renderedLevel = await pMap(
        tiles,
        async (tile) => {
          const png = await renderTile(tile);
          onProgress(++completedCount, totalCount);
          return { ...tile, png };
        },
        { concurrency: TILE_CONCURRENCY },
      );
      renderedLevels.push(renderedLevel);
    }
    return encodeMbtiles(renderedLevels.flat(), {
      name: `${city.name} (${scheme})`,
      format: 'png',
      attribution: '© OpenStreetMap contributors',
      bounds: [bounds.west, bounds.south, bounds.east, bounds.north].join(),
      minzoom: minZoom,
      maxzoom: MAX_ZOOM,
    });
  }

  const light = await buildDatabase('light');
  const dark = await buildDatabase('dark');
  const version = createHash('sha256').update(light).update(dark).digest('hex').slice(0, 16);
  return { databases: { light, dark }, manifest: { version, minZoom, maxZoom: MAX_ZOOM, bounds } };
}
