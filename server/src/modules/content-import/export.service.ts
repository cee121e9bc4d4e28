import { getFieldLabel, type SpreadsheetFormat } from '@rambla/core';
import type { Queryable } from '../../database/pool';
import type { ContentRecord } from '../content/content.types';
import { iterateRecords } from '../content/records.repository';
import { writeCsv } from './files/csv';
import { writeXlsx } from './files/xlsx';
import { formatCell, VENUE_COLUMNS } from './spreadsheet/columns';

type VenueRecord = Pick<ContentRecord<'venues'>, 'data' | 'revision' | 'isDeleted'>;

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
export async function writeVenueSheet(
  format: SpreadsheetFormat,
  records: Iterable<VenueRecord> | AsyncIterable<VenueRecord>,
): Promise<Buffer> {
  const venueRows: { name: string; cells: (string | number)[] }[] = [];
  for await (const { data, revision, isDeleted } of records) {
    if (isDeleted) continue;
    const cells = VENUE_COLUMNS.map((column) => formatCell(column, data)).concat(data.id, revision);
    venueRows.push({ name: data.name, cells });
  }

  const { compare } = new Intl.Collator('en');
  const rows = venueRows
    .sort((first, second) => compare(first.name, second.name))
    .map(({ cells }) => cells);
  return writeSpreadsheet(
    format,
    [[...HEADINGS, getFieldLabel('id'), getFieldLabel('revision')], ...rows],
    [...COLUMN_WIDTHS, ID_COLUMN_WIDTH, REVISION_COLUMN_WIDTH],
  );
}

export function exportVenues(database: Queryable, format: SpreadsheetFormat): Promise<Buffer> {
  return writeVenueSheet(format, iterateRecords(database, 'venues'));
}

/** Has headings only, so that no example venue is imported by accident. */
export function exportTemplate(format: SpreadsheetFormat): Promise<Buffer> {
  return writeSpreadsheet(format, [HEADINGS], COLUMN_WIDTHS);
}
