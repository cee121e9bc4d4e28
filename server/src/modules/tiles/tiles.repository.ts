import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { TileSetInfo } from '@rambla/core';
import type { ColorScheme } from '@rambla/tokens';
import initSqlJs, { type Database } from 'sql.js';

export interface TileAddress {
  scheme: ColorScheme;
  zoom: number;
  x: number;
  y: number;
}

export interface TileRepository {
  readInfo(): Promise<TileSetInfo>;
  findTile(address: TileAddress): Promise<Buffer | undefined>;
}

/** Reads the MBTiles files that the app bundles. Each is loaded into memory on first use. */
export function createTileRepository(generatedDirectory: string): TileRepository {
  const databases: Partial<Record<ColorScheme, Promise<Database>>> = {};

  async function openDatabase(scheme: ColorScheme): Promise<Database> {
    const sqlite = await initSqlJs();
    return new sqlite.Database(await readFile(path.join(generatedDirectory, `tiles-${scheme}.db`)));
  }

  return {
    async readInfo() {
      return JSON.parse(await readFile(path.join(generatedDirectory, 'tiles.json'), 'utf8'));
    },

    async findTile({ scheme, zoom, x, y }) {
      const database = await (databases[scheme] ??= openDatabase(scheme));
      // MBTiles counts rows from the south.
      const [result] = database.exec(
        'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
        [zoom, x, 2 ** zoom - 1 - y],
      );
      const tileData = result?.values[0]?.[0];
      return tileData instanceof Uint8Array ? Buffer.from(tileData) : undefined;
    },
  };
}
