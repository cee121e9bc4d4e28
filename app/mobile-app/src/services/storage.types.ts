export type StorageOperation =
  | { type: 'put'; collection: string; key: string; value: string }
  | { type: 'delete'; collection: string; key: string }
  | { type: 'clear'; collection: string };

export interface StoredRecord {
  key: string;
  value: string;
}

/** A durable key-value database with named collections. */
export interface RecordStorage {
  /** Returns the records of `collection`, ordered by key. */
  readCollection(collection: string): Promise<StoredRecord[]>;
  /** Applies `operations` in order, in one transaction. May reject with `StorageCorruptionError`. */
  applyOperations(operations: readonly StorageOperation[]): Promise<void>;
  /** Deletes the whole database, even a corrupt one. It is recreated on next use. */
  deleteDatabase(): Promise<void>;
}
