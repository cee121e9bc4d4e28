import type { StorageOperation } from './storage.types';

export function createPutOperation(
  collection: string,
  key: string,
  value: unknown,
): StorageOperation {
  return { type: 'put', collection, key, value: JSON.stringify(value) };
}
