import type { Content, ContentKind } from '@rambla/core';

export type RecordData<Kind extends ContentKind = ContentKind> = Content[Kind][number];

export interface ContentRecord<Kind extends ContentKind = ContentKind> {
  kind: Kind;
  id: string;
  /** Valid by the kind's schema, unless the record is a draft. */
  data: RecordData<Kind>;
  /** Starts at 1 and rises with each change. */
  revision: number;
  isDraft: boolean;
  isDeleted: boolean;
  editedFields: string[];
  updatedAt: string;
  updatedBy: string;
}

interface RecordReference {
  kind: ContentKind;
  id: string;
}

/** `baseRevision` is the revision that the author last saw, or 0 for a new record. */
export type ContentChange = RecordReference &
  (
    | { action: 'save'; baseRevision: number; data: object; isDraft?: boolean }
    | { action: 'delete'; baseRevision: number }
    | { action: 'restore' }
  );

export interface ChangeOrigin {
  /** An editor's e-mail address, or the name of a command. */
  author: string;
  /** The imported file, for the history. */
  fileName?: string;
  /** The changes come from the city's own files, so they are not editors' corrections. */
  isFromCityFiles?: boolean;
}

export interface ContentWrite extends ChangeOrigin {
  changes: readonly ContentChange[];
}

export interface CursorState {
  currentCursor: string;
  /** The version that the requested cursor stands for, if this database issued it. */
  sinceVersion: number | undefined;
}

/** What `GET /content` reads. */
export interface ContentRepository {
  resolveCursor(cursor: string | undefined): Promise<CursorState>;
  /** Writes a `ContentUpdate` as JSON. Without `sinceVersion` it is a full snapshot. */
  writeUpdateJson(
    sinceVersion: number | undefined,
    writeChunk: (chunk: string) => Promise<void>,
  ): Promise<void>;
}
