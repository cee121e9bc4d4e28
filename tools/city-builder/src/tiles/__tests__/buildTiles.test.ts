import initSqlJs from 'sql.js';
import { beforeAll, expect, it, vi } from 'vitest';
import { createStreet, TEST_CITY } from '../../__tests__/support/createFeatures';
import { buildTiles, type TileSet } from '../buildTiles';
import { listTiles } from '../tileGrid';

const SMALL_CITY = {
  ...TEST_CITY,
  bounds: { west: 0.001, south: 0.001, east: 0.002, north: 0.002 },
};
const FEATURES = [createStreet('Markt', 150)];

const onProgress = vi.fn();
let tileSet: TileSet;

beforeAll(async () => {
  tileSet = await buildTiles(FEATURES, SMALL_CITY, onProgress);
});

it('stores every tile with its row counted from the south', async () => {
  const { Database } = await initSqlJs();
  const [result] = new Database(tileSet.databases.dark).exec(
    'SELECT zoom_level, tile_column, tile_row FROM tiles ORDER BY rowid',
  );
  const expectedRows = listTiles(SMALL_CITY.bounds, 17).map(({ x, y }) => [17, x, 131_071 - y]);
  expect(result?.values).toEqual(expectedRows);
});

it('reports progress up to the tile count of both themes', () => {
  const expectedCount = listTiles(SMALL_CITY.bounds, 17).length * 2;
  expect(onProgress).toHaveBeenLastCalledWith(expectedCount, expectedCount);
});

it('gives the same input the same version', async () => {
  const { manifest } = await buildTiles(FEATURES, SMALL_CITY, vi.fn());
  expect(manifest.version).toBe(tileSet.manifest.version);
});

it('gives a changed map a new version', async () => {
  const { manifest } = await buildTiles([createStreet('Hof', 150)], SMALL_CITY, vi.fn());
  expect(manifest.version).not.toBe(tileSet.manifest.version);
});
