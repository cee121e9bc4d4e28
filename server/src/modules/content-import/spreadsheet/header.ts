import { getFieldLabel } from '@rambla/core';
import { FileError } from '../FileError';
import type { Cell, SheetRow } from '../import.types';
import { VENUE_COLUMNS, type VenueField } from './columns';
import { toMatchKey } from './parseCells';

/** `id` and `revision` say which venue a row is about; the others hold its values. */
export type SheetField = VenueField | 'id' | 'revision';

export interface Header {
  columnIndexes: Map<SheetField, number>;
  ignoredColumns: string[];
  cellCount: number;
}

/** Titles and notes may stand above the headings. */
export const HEADER_SEARCH_ROW_COUNT = 20;
const MIN_KNOWN_HEADING_COUNT = 2;

const FIELDS_BY_HEADING = new Map<string, SheetField>([
  ['id', 'id'],
  ['venueid', 'id'],
  ['revision', 'revision'],
  ...VENUE_COLUMNS.flatMap(({ field, aliases = [] }) =>
    [field, getFieldLabel(field), ...aliases].map((name) => [toMatchKey(name), field] as const),
  ),
]);

/** Ignores a remark in brackets, as in "Phone (optional)". */
function findField(heading: Cell): SheetField | undefined {
  return FIELDS_BY_HEADING.get(toMatchKey(String(heading).split('(')[0]!));
}

export function findHeaderRow(rows: SheetRow[]): SheetRow | undefined {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).find(({ cells }) => {
    const fields = cells.map(findField).filter(Boolean);
    const identifiesVenues = fields.includes('name') || fields.includes('id');
    return identifiesVenues && fields.length >= MIN_KNOWN_HEADING_COUNT;
  });
}

export function readHeader({ row, cells }: SheetRow): Header {
  const header: Header = { columnIndexes: new Map(), ignoredColumns: [], cellCount: cells.length };
  cells.forEach((heading, index) => {
    const field = findField(heading);
    if (!field) {
      if (heading) header.ignoredColumns.push(String(heading));
      return;
    }
    const earlierIndex = header.columnIndexes.get(field);
    if (earlierIndex !== undefined) {
      throw new FileError(
        `Row ${row} has two columns for ${getFieldLabel(field)}: “${cells[earlierIndex]}” and “${heading}”. Remove one.`,
      );
    }
    header.columnIndexes.set(field, index);
  });
  return header;
}
