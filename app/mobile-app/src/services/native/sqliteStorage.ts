import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { RecordStorage, StorageOperation, StoredRecord } from '../storage.types';
import { StorageCorruptionError } from '../StorageCorruptionError';

/** `PRAGMA user_version` counts the applied migrations. Append to this list; never edit it. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE records (
    collection TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (collection, key)
  )`,
];

/** SQLite's messages for `SQLITE_CORRUPT` and `SQLITE_NOTADB`. expo-sqlite exposes no result code. */
const CORRUPTION_PATTERN = /database disk image is malformed|file is not a database/;

function rethrowClassified(error: Error): never {
  if (!CORRUPTION_PATTERN.test(error.message)) throw error;
  throw new StorageCorruptionError(error.message, { cause: error });
}

async function applyMigrations(
  database: SQLiteDatabase,
  migrations: readonly string[],
): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const pendingMigrations = migrations.slice(row?.user_version);
  if (pendingMigrations.length === 0) return;
  await database.withTransactionAsync(() =>
    database.execAsync(
      [...pendingMigrations, `PRAGMA user_version = ${migrations.length}`].join(';'),
    ),
  );
}

async function openDatabase(name: string, migrations: readonly string[]): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(name);
  try {
    // Deleted records are overwritten, so that "Delete my data" leaves nothing in the file.
    await database.execAsync('PRAGMA secure_delete = ON');
    await applyMigrations(database, migrations);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

function applyOperation(database: SQLiteDatabase, operation: StorageOperation): Promise<unknown> {
  const { collection } = operation;
  switch (operation.type) {
    case 'put':
      return database.runAsync('REPLACE INTO records (collection, key, value) VALUES (?, ?, ?)', [
        collection,
        operation.key,
        operation.value,
      ]);
    case 'delete':
      return database.runAsync('DELETE FROM records WHERE collection = ? AND key = ?', [
        collection,
        operation.key,
      ]);
    case 'clear':
      return database.runAsync('DELETE FROM records WHERE collection = ?', [collection]);
  }
}

export function createSqliteStorage(databaseName: string, migrations = MIGRATIONS): RecordStorage {
  let connection: SQLiteDatabase | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  /** A transaction includes every query on its connection, so tasks run one at a time. */
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task).catch(rethrowClassified);
    queue = result.catch(() => undefined);
    return result;
  }

  async function getConnection(): Promise<SQLiteDatabase> {
    connection ??= await openDatabase(databaseName, migrations);
    return connection;
  }

  return {
    readCollection: (collection) =>
      enqueueTask(async () =>
        (await getConnection()).getAllAsync<StoredRecord>(
          'SELECT key, value FROM records WHERE collection = ? ORDER BY key',
          [collection],
        ),
      ),
    applyOperations: (operations) =>
      enqueueTask(async () => {
        const database = await getConnection();
        await database.withTransactionAsync(async () => {
          for (const operation of operations) await applyOperation(database, operation);
        });
      }),
    deleteDatabase: () =>
      enqueueTask(async () => {
        // `deleteDatabaseAsync` rejects for a missing file, which opening creates.
        const database = connection ?? (await openDatabaseAsync(databaseName));
        connection = undefined;
        await database.closeAsync();
        await deleteDatabaseAsync(databaseName);
      }),
  };
}
