import type { ContentKind } from './contentKinds';
import type { FieldChange } from './history.types';

export const MAX_IMPORT_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const IMPORT_FILE_TOO_LARGE_MESSAGE =
  'This file is larger than 20 MB. Split it into smaller files.';

export const SPREADSHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

/** `kept`: the row differs from the guide, where an editor's correction or deletion stands. */
export type ImportOutcome = 'added' | 'changed' | 'unchanged' | 'kept' | 'refused';

export interface ImportProblem {
  /** The column's heading, or the path of a JSON field. */
  column?: string;
  message: string;
}

export interface ImportRowResult {
  /** As the spreadsheet numbers it; for JSON, the position of the record, from 1. */
  row: number;
  outcome: ImportOutcome;
  title: string;
  /** Where an added venue is, or why a row is kept. */
  detail?: string;
  fieldChanges?: FieldChange[];
  problems?: ImportProblem[];
}

export interface ImportReport {
  kind: ContentKind;
  counts: Record<ImportOutcome, number>;
  /** The first rows of each outcome other than `unchanged`, in file order. */
  rows: ImportRowResult[];
  ignoredColumns: string[];
  /** Identifies the planned changes, so that an import does exactly what its preview showed. */
  fingerprint: string;
  isApplied: boolean;
}
