import { getFieldLabel, type SpreadsheetFormat } from '@rambla/core';
import type { Pool } from '../../database/pool';
import { runInTransaction } from '../../database/runInTransaction';
import { writeCsv } from './files/csv';
import { writeXlsx } from './files/writeXlsx';
import type { OutputColumn, OutputRow } from './import.types';
import { formatCell, VENUE_COLUMNS } from './spreadsheet/columns';
import { fetchVenueBatches, type ExportedVenue } from './venues.repository';

type VenueBatches = Iterable<ExportedVenue[]> | AsyncIterable<ExportedVenue[]>;

const WRITERS = { csv: writeCsv, xlsx: writeXlsx };

const TEMPLATE_COLUMNS: OutputColumn[] = VENUE_COLUMNS.map(({ field, width }) => ({
  heading: getFieldLabel(field),
  width,
}));

/** The ID and revision come last: editors work on the other columns. */
const EXPORT_COLUMNS: OutputColumn[] = [
  ...TEMPLATE_COLUMNS,
  { heading: getFieldLabel('id'), width: 24 },
  { heading: getFieldLabel('revision'), width: 10 },
];

async function* formatRows(batches: VenueBatches): AsyncGenerator<OutputRow[]> {
  for await (const venues of batches) {
    yield venues.map(({ data, revision }) =>
      VENUE_COLUMNS.map((column) => formatCell(column, data)).concat(data.id, revision),
    );
  }
}

export function writeVenueSheet(format: SpreadsheetFormat, batches: VenueBatches): Promise<Buffer> {
  return WRITERS[format](EXPORT_COLUMNS, formatRows(batches));
}

export function exportVenues(pool: Pool, format: SpreadsheetFormat): Promise<Buffer> {
  return runInTransaction(pool, (client) => writeVenueSheet(format, fetchVenueBatches(client)));
}

/** Has headings only, so that no example venue is imported by accident. */
export function exportTemplate(format: SpreadsheetFormat): Promise<Buffer> {
  return WRITERS[format](TEMPLATE_COLUMNS, formatRows([]));
}
