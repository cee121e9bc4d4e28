import { describeFieldChange, type ImportReport, type ImportRowResult } from '@rambla/core';

/** Problems are all listed; a long list of other rows would only push the summary away. */
const MAX_LISTED_ROW_COUNT = 20;

function describeRow({ outcome, detail, fieldChanges, problems }: ImportRowResult): string[] {
  if (problems) {
    return problems.map(
      ({ column, message }) => `refused, ${column ? `${column}: ` : ''}${message}`,
    );
  }
  if (fieldChanges) {
    return fieldChanges
      .flatMap(describeFieldChange)
      .map(({ label, before, after }) => `changed, ${label}: “${before}” -> “${after}”`);
  }
  return [detail ? `${outcome}, ${detail}` : outcome];
}

/** Quoted cells may hold line breaks and terminal escape sequences. */
function toPrintableLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function describeResult({ counts, isApplied }: ImportReport): string {
  if (counts.refused > 0) return 'Nothing was imported. Correct the refused rows and run it again.';
  if (counts.added + counts.changed === 0) return 'Nothing to import.';
  return isApplied ? 'Imported.' : 'Dry run: nothing was imported.';
}

/** Returns the text that `content:import` prints. */
export function formatReport(report: ImportReport): string {
  const { kind, counts, rows, ignoredColumns } = report;
  const { added, changed, unchanged, kept, refused } = counts;
  const listedRows =
    refused > 0
      ? rows.filter(({ outcome }) => outcome === 'refused')
      : rows.slice(0, MAX_LISTED_ROW_COUNT);
  const omittedCount = (refused || added + changed + kept) - listedRows.length;

  const lines = listedRows.flatMap((row) =>
    describeRow(row).map((text) => `Row ${row.row} (${row.title || 'no name'}): ${text}`),
  );
  if (omittedCount > 0) lines.push(`... and ${omittedCount} more.`);
  if (ignoredColumns.length > 0) lines.push(`Ignored columns: ${ignoredColumns.join(', ')}.`);
  lines.push(
    `${kind}: ${added} added, ${changed} changed, ${unchanged} unchanged, ${kept} kept as edited, ${refused} refused.`,
    describeResult(report),
  );
  return lines.map(toPrintableLine).join('\n');
}
