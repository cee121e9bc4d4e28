import type { City, ContentKind, ImportRowResult } from '@rambla/core';
import type { Queryable } from '../../database/pool';
import type { ContentChange } from '../content/content.types';

export interface ImportRequest {
  fileName: string;
  bytes: Uint8Array;
  city: City;
  author: string;
  isDryRun: boolean;
  /** The fingerprint of the preview that the editor confirmed. */
  expectedFingerprint?: string;
}

/** A date stands apart because no column takes one: the spreadsheet has converted what was typed. */
export type Cell = string | Date;

/** A row with at least one value. */
export interface SheetRow {
  row: number;
  cells: Cell[];
}

export interface OutputColumn {
  heading: string;
  /** In characters. */
  width: number;
}

export type OutputRow = (string | number)[];

export type PlanContext = Pick<ImportRequest, 'city' | 'author'>;

export interface PlannedRow extends ImportRowResult {
  change?: Extract<ContentChange, { action: 'save' }>;
}

/** A file that has been read, and can be compared with the records of its kind. */
export interface ImportSource {
  kind: ContentKind;
  isFromCityFiles: boolean;
  ignoredColumns: string[];
  /** Yields the rows in batches, in the file's order. */
  planRows(database: Queryable, context: PlanContext): AsyncIterable<PlannedRow[]>;
}
