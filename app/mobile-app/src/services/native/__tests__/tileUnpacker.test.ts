import '../../../../test/native/mockSqlite';
import { Directory, File, Paths } from 'expo-file-system';
import { createDatabaseFile } from '../../../../test/native/fakeSqliteModule';
import { readAsset } from '../readAsset';
import { createTileUnpacker } from '../tileUnpacker';

jest.mock('../readAsset');

const TILE_COUNT = 40;
const TILES_DIRECTORY = new Directory(Paths.cache, 'tiles');

/** A new unpacker stands for a new launch of the app. */
function launchApp(version = 'v1') {
  return createTileUnpacker({ light: 1, dark: 2 }, version);
}

function countTiles(source) {
  return new Directory(source, '6/5').list().length;
}

beforeEach(async () => {
  if (TILES_DIRECTORY.exists) TILES_DIRECTORY.delete();
  const rows = Array.from(
    { length: TILE_COUNT },
    (_, row) => `(6, 5, ${row}, CAST('row ${row}' AS BLOB))`,
  );
  const tileDatabase = await createDatabaseFile(
    `CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data); INSERT INTO tiles VALUES ${rows}`,
  );
  jest.mocked(readAsset).mockReset().mockResolvedValue(tileDatabase);
});

describe('createTileUnpacker', () => {
  it('writes every tile', async () => {
    expect(countTiles(await launchApp()('light'))).toBe(TILE_COUNT);
  });

  it('counts y from the north', async () => {
    const source = await launchApp()('light');

    expect(new File(source, '6/5/63').textSync()).toBe('row 0');
  });

  it('unpacks once for concurrent callers', async () => {
    const prepareTiles = launchApp();

    await Promise.all([prepareTiles('light'), prepareTiles('light')]);

    expect(readAsset).toHaveBeenCalledTimes(1);
  });

  it('does not unpack again on the next launch', async () => {
    await launchApp()('light');

    await launchApp()('light');

    expect(readAsset).toHaveBeenCalledTimes(1);
  });

  it('completes an attempt that was interrupted', async () => {
    const prepareTiles = launchApp();
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    await expect(prepareTiles('light')).rejects.toThrow('ENOSPC');

    expect(countTiles(await prepareTiles('light'))).toBe(TILE_COUNT);
  });

  it('frees the space of an attempt that fills the disk', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await expect(launchApp()('light')).rejects.toThrow('ENOSPC');

    expect(new Directory(TILES_DIRECTORY, 'v1').list()).toEqual([]);
  });

  it('restores a tile that the system purged from the cache', async () => {
    new File(await launchApp()('light'), '6/5/63').delete();

    expect(countTiles(await launchApp()('light'))).toBe(TILE_COUNT);
  });

  it('deletes the tiles of the previous app version', async () => {
    await launchApp('v1')('light');

    await launchApp('v2')('light');

    expect(TILES_DIRECTORY.list().map(({ name }) => name)).toEqual(['v2']);
  });
});
