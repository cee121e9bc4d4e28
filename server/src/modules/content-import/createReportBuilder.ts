import { createHash } from 'node:crypto';
import type { ImportReport, ImportRowResult } from '@rambla/core';
import type { ImportSource, PlannedRow } from './import.types';

const MAX_REPORTED_ROWS_PER_OUTCOME = 1000;

export interface ReportBuilder {
  addRows(plannedRows: PlannedRow[]): void;
  /** Describes the rows added so far, as not applied. */
  getReport(): ImportReport;
}

export function createReportBuilder({ kind, ignoredColumns }: ImportSource): ReportBuilder {
  const counts = { added: 0, changed: 0, unchanged: 0, kept: 0, refused: 0 };
  const rows: ImportRowResult[] = [];
  const hash = createHash('sha256');

  return {
    addRows(plannedRows) {
      for (const { change, ...row } of plannedRows) {
        const count = ++counts[row.outcome];
        if (row.outcome !== 'unchanged' && count <= MAX_REPORTED_ROWS_PER_OUTCOME) rows.push(row);
        if (change) hash.update(JSON.stringify(change));
      }
    },

    getReport() {
      const fingerprint = hash.copy().digest('hex');
      return { kind, ignoredColumns, counts, rows, fingerprint, isApplied: false };
    },
  };
}
