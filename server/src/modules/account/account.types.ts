import type { Favourite, ItinerarySet, Progress } from '@rambla/core';

/** An account's synced records. Each kind is read and written as one document. */
export interface AccountDocuments {
  favourites: Favourite[];
  itineraries: ItinerarySet;
  progress: Progress;
}
export type DocumentKind = keyof AccountDocuments;

export interface DocumentSnapshot<Kind extends DocumentKind> {
  /** `null`, with `version` 0, until the first write. */
  body: AccountDocuments[Kind] | null;
  version: number;
  appliedChangeIds: string[];
}

export interface DocumentWrite<Kind extends DocumentKind> {
  body: AccountDocuments[Kind];
  expectedVersion: number;
  changeIds: string[];
  changeIdsExpireAt: Date;
}

export type WriteResult = 'written' | 'versionConflict' | 'accountDeleted';

/** Each method is atomic. */
export interface AccountRepository {
  /** The snapshot's `appliedChangeIds` are those of `changeIds` that a write has recorded. */
  readDocument<Kind extends DocumentKind>(
    userId: string,
    kind: Kind,
    changeIds: string[],
  ): Promise<DocumentSnapshot<Kind>>;
  /** Compare-and-swap: stores the body and records the change ids only at `expectedVersion`. */
  writeDocument<Kind extends DocumentKind>(
    userId: string,
    kind: Kind,
    write: DocumentWrite<Kind>,
  ): Promise<WriteResult>;
  /** Deletes expired change ids. */
  purgeExpired(now: Date): Promise<void>;
}
