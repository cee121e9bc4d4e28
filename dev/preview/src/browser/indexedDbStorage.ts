import { openDB } from 'idb';
import type { RecordStorage, StoredRecord } from '@/services/storage.types';

const STORE_NAME = 'records';

/** Keys are `[collection, key]`; an array sorts after every string. */
function getCollectionRange(collection: string): IDBKeyRange {
  return IDBKeyRange.bound([collection], [collection, []]);
}

export function createIndexedDbStorage(databaseName: string): RecordStorage {
  const connection = openDB(databaseName, 1, {
    upgrade: (database) =>
      database.createObjectStore(STORE_NAME, { keyPath: ['collection', 'key'] }),
  });
  return {
    async readCollection(collection) {
      const database = await connection;
      const rows: StoredRecord[] = await database.getAll(
        STORE_NAME,
        getCollectionRange(collection),
      );
      return rows.map(({ key, value }) => ({ key, value }));
    },
    async applyOperations(operations) {
      const { store, done } = (await connection).transaction(STORE_NAME, 'readwrite');
      const requests = operations.map((operation) => {
        if (operation.type === 'put') return store.put(operation);
        if (operation.type === 'delete') return store.delete([operation.collection, operation.key]);
        return store.delete(getCollectionRange(operation.collection));
      });
      await Promise.all([...requests, done]);
    },
    deleteDatabase: async () => (await connection).clear(STORE_NAME),
  };
}
