import type { City, ContentKind, ImportRowResult } from '@rambla/core';
import type { ContentChange, ContentRecord } from '../content/content.types';
import type { Revision } from '../history/history.repository';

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

export interface PlanContext {
  city: City;
  /** By record id, the latest revision that the importing author did not write. */
  revisionsByOthers: ReadonlyMap<string, Revision>;
}

export interface PlannedRow extends ImportRowResult {
  change?: Extract<ContentChange, { action: 'save' }>;
}

/** A file that has been read, and can be compared with the records of its kind. */
export interface ImportSource {
  kind: ContentKind;
  isFromCityFiles: boolean;
  ignoredColumns: string[];
  planRows(records: ContentRecord[], context: PlanContext): Promise<PlannedRow[]>;
}
