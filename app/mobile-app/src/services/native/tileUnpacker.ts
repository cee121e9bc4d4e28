import { Directory, File, Paths } from 'expo-file-system';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import type { ColorScheme } from '@rambla/tokens';
import type { MapService } from '../map.types';
import { readAsset } from './readAsset';

/** File writes block the JavaScript thread, which is free again between two batches. */
const BATCH_SIZE = 16;

interface TileRow {
  z: number;
  x: number;
  y: number;
  data: Uint8Array;
}

/** MBTiles counts rows from the south; the map counts them from the north. */
const SELECT_TILES = `
  SELECT zoom_level AS z, tile_column AS x, (1 << zoom_level) - 1 - tile_row AS y, tile_data AS data
  FROM tiles ORDER BY zoom_level, tile_column, tile_row LIMIT ? OFFSET ?`;

async function writeTiles(assetId: number, directory: Directory): Promise<void> {
  const database = await deserializeDatabaseAsync(await readAsset(assetId), {
    useNewConnection: true,
  });
  try {
    for (let offset = 0; ; offset += BATCH_SIZE) {
      const rows = await database.getAllAsync<TileRow>(SELECT_TILES, [BATCH_SIZE, offset]);
      if (rows.length === 0) return;
      for (const { z, x, y, data } of rows) {
        const file = new File(directory, `${z}/${x}/${y}`);
        file.create({ intermediates: true, overwrite: true });
        file.write(data);
      }
    }
  } finally {
    await database.closeAsync();
  }
}

function deleteOtherVersions(rootDirectory: Directory, version: string): void {
  for (const entry of rootDirectory.list()) {
    if (entry.name !== version) entry.delete();
  }
}

async function unpackTiles(assetId: number, version: string, name: string): Promise<string> {
  const rootDirectory = new Directory(Paths.cache, 'tiles');
  const directory = new Directory(rootDirectory, version, name);
  directory.create({ intermediates: true, idempotent: true });

  // The marker is written last. It holds the size, because the system may purge single files.
  const marker = new File(rootDirectory, version, `${name}.complete`);
  if (!marker.exists || marker.textSync() !== String(directory.size)) {
    deleteOtherVersions(rootDirectory, version);
    try {
      await writeTiles(assetId, directory);
      marker.write(String(directory.size));
    } catch (error) {
      // On a full disk, a partial set of tiles would leave no space for the user's records.
      directory.delete();
      throw error;
    }
  }
  return directory.uri.replace(/\/$/, '');
}

/** Unpacks each colour scheme once. A failed attempt is repeated by the next call. */
export function createTileUnpacker(
  tileAssets: Record<ColorScheme, number>,
  version: string,
): MapService['prepareTiles'] {
  const tasks: Partial<Record<ColorScheme, Promise<string>>> = {};
  return (colorScheme) => {
    tasks[colorScheme] ??= unpackTiles(tileAssets[colorScheme], version, colorScheme).catch(
      (error: unknown) => {
        delete tasks[colorScheme];
        throw error;
      },
    );
    return tasks[colorScheme];
  };
}
