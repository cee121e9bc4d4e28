import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { TileSetInfo } from '@rambla/core';
import type { ColorScheme } from '@rambla/tokens';
import Database from 'libsql';

export interface TileAddress {
  scheme: ColorScheme;
  zoom: number;
  x: number;
  y: number;
}

export interface TileRepository {
  readInfo(): Promise<TileSetInfo>;
  findTile(address: TileAddress): Buffer | undefined;
}

/** Reads the MBTiles files that the app bundles. Each is opened, read-only, on first use. */
export function createTileRepository(generatedDirectory: string): TileRepository {
  const tileQueries: Partial<Record<ColorScheme, Database.Statement>> = {};

  function prepareTileQuery(scheme: ColorScheme): Database.Statement {
    const fileUrl = pathToFileURL(path.join(generatedDirectory, `tiles-${scheme}.db`));
    return new Database(`${fileUrl}?mode=ro`).prepare(
      'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    );
  }

  return {
    async readInfo() {
      return JSON.parse(await readFile(path.join(generatedDirectory, 'tiles.json'), 'utf8'));
    },

    findTile({ scheme, zoom, x, y }) {
      const tileQuery = (tileQueries[scheme] ??= prepareTileQuery(scheme));
      // MBTiles counts rows from the south.
      const row = tileQuery.get(zoom, x, 2 ** zoom - 1 - y) as { tile_data: Buffer } | undefined;
      return row?.tile_data;
    },
  };
}
