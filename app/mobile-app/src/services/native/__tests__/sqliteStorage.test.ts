import '../../../../test/native/mockSqlite';
import {
  closeDatabases,
  databaseFiles,
  openDatabases,
} from '../../../../test/native/fakeSqliteModule';
import { createSqliteStorage, MIGRATIONS } from '../sqliteStorage';

const DATABASE_PATH = '/databases/test.db';

function createPut(key, value = 'value', collection = 'notes') {
  return { type: 'put' as const, collection, key, value };
}

async function restartApp(migrations?) {
  await closeDatabases();
  return createSqliteStorage('test.db', migrations);
}

async function readKeys(storage, collection = 'notes') {
  return (await storage.readCollection(collection)).map(({ key }) => key);
}

function limitDatabaseSize(pageCount) {
  for (const { connection } of openDatabases)
    connection.exec(`PRAGMA max_page_count = ${pageCount}`);
}

let storage;

beforeEach(async () => {
  await closeDatabases();
  databaseFiles.clear();
  storage = createSqliteStorage('test.db');
});

describe('createSqliteStorage', () => {
  it('keeps records across a restart', async () => {
    await storage.applyOperations([createPut('a', "Peñarol's ⚽")]);

    expect(await (await restartApp()).readCollection('notes')).toEqual([
      { key: 'a', value: "Peñarol's ⚽" },
    ]);
  });

  it('orders records by key', async () => {
    await storage.applyOperations([createPut('b'), createPut('a')]);

    expect(await readKeys(storage)).toEqual(['a', 'b']);
  });

  it('replaces the value of an existing key', async () => {
    await storage.applyOperations([createPut('a', 'old'), createPut('a', 'new')]);

    expect(await storage.readCollection('notes')).toEqual([{ key: 'a', value: 'new' }]);
  });

  it('clears one collection only', async () => {
    await storage.applyOperations([createPut('a'), createPut('b', 'value', 'other')]);

    await storage.applyOperations([{ type: 'clear', collection: 'notes' }]);

    expect([await readKeys(storage), await readKeys(storage, 'other')]).toEqual([[], ['b']]);
  });

  it('leaves no trace of a deleted value in the file', async () => {
    await storage.applyOperations([createPut('a', 'private plans'), createPut('b')]);

    await storage.applyOperations([{ type: 'delete', collection: 'notes', key: 'a' }]);
    await closeDatabases();

    expect(Buffer.from(databaseFiles.get(DATABASE_PATH)).includes('private plans')).toBe(false);
  });

  it('applies nothing of a write that fills the disk', async () => {
    await storage.applyOperations([createPut('a')]);
    limitDatabaseSize(5);

    await expect(
      storage.applyOperations([createPut('b'), createPut('c', 'x'.repeat(100_000))]),
    ).rejects.toThrow();

    expect(await readKeys(storage)).toEqual(['a']);
  });

  it('does not roll back a concurrent write together with a failed one', async () => {
    await Promise.allSettled([
      storage.applyOperations([createPut('a'), createPut('b', null)]),
      storage.applyOperations([createPut('c')]),
    ]);

    expect(await readKeys(storage)).toEqual(['c']);
  });

  it('applies nothing of a write during which the app is killed', async () => {
    await storage.applyOperations([createPut('a')]);
    const killApp = {
      type: 'put',
      collection: 'notes',
      key: 'c',
      get value() {
        void closeDatabases();
        return 'value';
      },
    };

    await expect(storage.applyOperations([createPut('b'), killApp])).rejects.toBeDefined();

    expect(await readKeys(await restartApp())).toEqual(['a']);
  });

  it('works again after a corrupt file is deleted', async () => {
    databaseFiles.set(DATABASE_PATH, new Uint8Array(4096).fill(7));
    await expect(storage.readCollection('notes')).rejects.toThrow('not a database');

    await storage.deleteDatabase();
    await storage.applyOperations([createPut('a')]);

    expect(await readKeys(storage)).toEqual(['a']);
  });

  it('deletes a database that is already deleted', async () => {
    await storage.applyOperations([createPut('a')]);
    await storage.deleteDatabase();

    await storage.deleteDatabase();

    expect(databaseFiles.has(DATABASE_PATH)).toBe(false);
  });

  it('applies a new migration once, and keeps the records', async () => {
    const migrations = [...MIGRATIONS, "UPDATE records SET key = key || '!'"];
    await storage.applyOperations([createPut('a')]);

    await readKeys(await restartApp(migrations));

    expect(await readKeys(await restartApp(migrations))).toEqual(['a!']);
  });

  it('keeps the previous version when a migration fails', async () => {
    await storage.applyOperations([createPut('a')]);

    const upgradedStorage = await restartApp([...MIGRATIONS, 'DELETE FROM records', 'NOT SQL']);
    await expect(readKeys(upgradedStorage)).rejects.toThrow();

    expect(await readKeys(await restartApp())).toEqual(['a']);
  });
});
