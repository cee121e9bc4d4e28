import { getFieldLabel, type SpreadsheetFormat, type Venue } from '@rambla/core';
import { writeCsv } from './files/csv';
import { writeXlsx } from './files/xlsx';
import { formatCell, VENUE_COLUMNS } from './spreadsheet/columns';

const HEADINGS = VENUE_COLUMNS.map(({ field }) => getFieldLabel(field));
const COLUMN_WIDTHS = VENUE_COLUMNS.map(({ width }) => width);
const ID_COLUMN_WIDTH = 24;
const REVISION_COLUMN_WIDTH = 10;

async function writeSpreadsheet(
  format: SpreadsheetFormat,
  rows: (string | number)[][],
  columnWidths: number[],
): Promise<Buffer> {
  return format === 'csv' ? writeCsv(rows) : writeXlsx(rows, columnWidths);
}

/** The ID and revision come last: editors work on the other columns. */
export function exportVenues(
  format: SpreadsheetFormat,
  records: readonly { data: Venue; revision: number }[],
): Promise<Buffer> {
  const { compare } = new Intl.Collator('en');
  const rows = [...records]
    .sort((first, second) => compare(first.data.name, second.data.name))
    .map(({ data, revision }) => [
      ...VENUE_COLUMNS.map((column) => formatCell(column, data)),
      data.id,
      revision,
    ]);
  return writeSpreadsheet(
    format,
    [[...HEADINGS, getFieldLabel('id'), getFieldLabel('revision')], ...rows],
    [...COLUMN_WIDTHS, ID_COLUMN_WIDTH, REVISION_COLUMN_WIDTH],
  );
}

/** Has headings only, so that no example venue is imported by accident. */
export function exportTemplate(format: SpreadsheetFormat): Promise<Buffer> {
  return writeSpreadsheet(format, [HEADINGS], COLUMN_WIDTHS);
}
