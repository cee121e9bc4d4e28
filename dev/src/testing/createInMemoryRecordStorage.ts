import type { RecordStorage } from '../../../app/mobile-app/src/services/storage.types';

export function createInMemoryRecordStorage(): RecordStorage {
  const collections = new Map<string, Map<string, string>>();
  return {
    async readCollection(collection) {
      const records = [...(collections.get(collection) ?? [])];
      return records.sort(([a], [b]) => (a < b ? -1 : 1)).map(([key, value]) => ({ key, value }));
    },
    async applyOperations(operations) {
      for (const operation of operations) {
        const records = collections.get(operation.collection) ?? new Map<string, string>();
        collections.set(operation.collection, records);
        if (operation.type === 'put') records.set(operation.key, operation.value);
        else if (operation.type === 'delete') records.delete(operation.key);
        else records.clear();
      }
    },
    deleteDatabase: async () => collections.clear(),
  };
}
