import initSqlJs from 'sql.js';
import type { Tile } from './tileGrid';

export interface RenderedTile extends Tile {
  png: Uint8Array;
}

const SCHEMA = `
  CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE tiles (
    zoom_level INTEGER NOT NULL,
    tile_column INTEGER NOT NULL,
    tile_row INTEGER NOT NULL,
    tile_data BLOB NOT NULL,
    PRIMARY KEY (zoom_level, tile_column, tile_row)
  );`;

/** Returns the bytes of an MBTiles 1.3 database, in which rows count from the south. */
export async function encodeMbtiles(
  tiles: readonly RenderedTile[],
  metadata: Record<string, string | number>,
): Promise<Uint8Array> {
  const { Database } = await initSqlJs();
  const database = new Database();
  try {
    // Small pages waste less of the space after each tile.
    database.run(`PRAGMA page_size = 1024; ${SCHEMA} BEGIN;`);
    for (const entry of Object.entries(metadata)) {
      database.run('INSERT INTO metadata VALUES (?, ?)', entry);
    }
    for (const { zoom, x, y, png } of tiles) {
      database.run('INSERT INTO tiles VALUES (?, ?, ?, ?)', [zoom, x, 2 ** zoom - 1 - y, png]);
    }
    database.run('COMMIT');
    return database.export();
  } finally {
    database.close();
  }
}
