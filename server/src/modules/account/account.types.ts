import type { Favourite, ItinerarySet, Progress } from '@rambla/core';

/** An account's synced records. Each kind is read and written as one document. */
export interface AccountDocuments {
  favourites: Favourite[];
  itineraries: ItinerarySet;
  progress: Progress;
}
export type DocumentKind = keyof AccountDocuments;

export interface DocumentSnapshot {
  /** `null`, with `version` 0, until the first write. */
  json: string | null;
  version: number;
  appliedChangeIds: string[];
}

export interface DocumentWrite {
  /** On one line, as `JSON.stringify` writes it. */
  json: string;
  expectedVersion: number;
  changeIds: string[];
  changeIdsExpireAt: Date;
}

export type WriteResult = 'written' | 'versionConflict' | 'accountDeleted';

/** Each method is atomic. */
export interface AccountRepository {
  /** The snapshot's `appliedChangeIds` are those of `changeIds` that a write has recorded. */
  readDocument(userId: string, kind: DocumentKind, changeIds: string[]): Promise<DocumentSnapshot>;
  /** Compare-and-swap: stores the document and records the change ids only at `expectedVersion`. */
  writeDocument(userId: string, kind: DocumentKind, write: DocumentWrite): Promise<WriteResult>;
  /** Deletes expired change ids. */
  purgeExpired(now: Date): Promise<void>;
}
