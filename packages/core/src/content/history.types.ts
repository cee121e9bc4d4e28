import type { ContentKind } from './contentKinds';

export const HISTORY_ACTIONS = [
  'added',
  'changed',
  'published',
  'unpublished',
  'deleted',
  'restored',
] as const;
export type HistoryAction = (typeof HISTORY_ACTIONS)[number];

/** `before` or `after` is absent if the field had, or has, no value. */
export interface FieldChange {
  field: string;
  before?: unknown;
  after?: unknown;
}

export interface HistoryEntry {
  position: number;
  kind: ContentKind;
  recordId: string;
  title: string;
  action: HistoryAction;
  fieldChanges: FieldChange[];
  /** Whether the record is deleted now. */
  isDeleted: boolean;
  /** Whether this entry is the deletion that is still in effect. */
  canRestore: boolean;
}

/** What one write changed: one record for an edit, any number for an import. */
export interface ChangeSet {
  version: number;
  author: string;
  fileName: string | null;
  createdAt: string;
  /** The number of entries that match the filter. `entries` holds the first of them. */
  entryCount: number;
  entries: HistoryEntry[];
}

export interface HistoryPage {
  changeSets: ChangeSet[];
  /** The `beforeVersion` of the next page, if there is one. */
  nextVersion: number | null;
}
