import { getFieldLabel, type ImportProblem, type Venue } from '@rambla/core';
import { CellError } from '../CellError';
import type { SheetRow } from '../import.types';
import { formatCell, VENUE_COLUMNS, type VenueColumn } from './columns';
import type { Header, SheetField } from './header';

/** A row's text by field. A field is absent if the file has no cell for it. */
export interface VenueRow {
  row: number;
  texts: Partial<Record<SheetField, string>>;
  problems: ImportProblem[];
}

const MAX_CELL_LENGTH = 2000;
const NO_VALUE = /^([-–—]+|n\/a|null)?$/i;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|ERROR!|SPILL!|##+)$/;

const DATE_MESSAGE =
  'The spreadsheet turned this into a date. Format the column as text and type it again.';

function describeFormulaError(text: string): string {
  return `The cell shows the spreadsheet error ${text}.`;
}

export function readVenueRow({ row, cells }: SheetRow, header: Header): VenueRow {
  const venueRow: VenueRow = { row, texts: {}, problems: [] };
  if (cells.slice(header.cellCount).some(Boolean)) {
    venueRow.problems.push({
      message:
        'The row has more cells than there are headings. Put quotation marks around a value that contains the separator, such as a comma.',
    });
  }
  for (const [field, index] of header.columnIndexes) {
    const cell = cells[index];
    if (cell instanceof Date) {
      venueRow.problems.push({ column: getFieldLabel(field), message: DATE_MESSAGE });
    } else if (field === 'id' && cell && FORMULA_ERROR.test(cell)) {
      venueRow.problems.push({ column: getFieldLabel(field), message: describeFormulaError(cell) });
    } else if (cell !== undefined) {
      venueRow.texts[field] = cell;
    }
  }
  return venueRow;
}

/** A spreadsheet that opens an exported CSV file drops the leading zeros and plus of a number. */
function isSameAsStored(text: string, storedText: string): boolean {
  return (
    text === storedText || (/^[+0]\d+$/.test(storedText) && text === String(Number(storedText)))
  );
}

export function isEmptyText(text: string): boolean {
  return NO_VALUE.test(text);
}

function readValue(column: VenueColumn, text: string | undefined, stored?: Venue): unknown {
  const storedCell = stored && formatCell(column, stored);
  if (stored && (text === undefined || isSameAsStored(text, String(storedCell)))) {
    return stored[column.field];
  }
  if (text === undefined || isEmptyText(text)) {
    if (!column.isRequired) return column.emptyValue;
    throw new CellError(text === undefined ? 'A new venue needs this column.' : 'Fill this in.');
  }

  if (text.length > MAX_CELL_LENGTH) throw new CellError('This text is too long.');
  if (FORMULA_ERROR.test(text)) throw new CellError(describeFormulaError(text));

  const value = column.parse(text);
  // Another spelling of the stored value is not a change.
  const isEquivalent =
    stored && formatCell(column, { ...stored, [column.field]: value }) === storedCell;
  return isEquivalent ? stored[column.field] : value;
}

/** Returns `stored` with the row's values. They are not validated against the schema yet. */
export function applyVenueRow(
  { texts }: VenueRow,
  stored: Venue | undefined,
): { data: object; problems: ImportProblem[] } {
  const data: Record<string, unknown> = { ...stored };
  const problems: ImportProblem[] = [];
  for (const column of VENUE_COLUMNS) {
    try {
      data[column.field] = readValue(column, texts[column.field], stored);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      problems.push({ column: getFieldLabel(column.field), message: error.message });
    }
  }
  return { data, problems };
}
