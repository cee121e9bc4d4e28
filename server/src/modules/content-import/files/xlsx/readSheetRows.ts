import { assertRowCount, FileError } from '../../FileError';
import type { Cell, SheetRow } from '../../import.types';
import { HEADER_SEARCH_ROW_COUNT } from '../../spreadsheet/header';
import { parsePart, unescapeText, type Attributes } from './parsePart';
import type { NumberStyle } from './readNumberStyles';

/** What the cells of every sheet refer to. */
export interface WorkbookContext {
  sharedStrings: string[];
  styles: NumberStyle[];
  /** A date is stored as the number of days since this time. */
  epochMs: number;
}

/** Every row gets as many cells as the widest one. */
const MAX_CELL_COUNT = 5_000_000;
const DAY_MS = 86_400_000;

function readNumber(text: string, style: NumberStyle | undefined, epochMs: number): Cell {
  const value = Number(text);
  if (Number.isNaN(value)) throw new RangeError(`Expected a number, received "${text}"`);
  if (style?.isDate) return new Date(epochMs + Math.round(value * DAY_MS));
  // A postcode formatted as "00000" keeps the zeros that it shows.
  return /^\d+$/.test(text) ? text.padStart(style?.paddedLength ?? 0, '0') : String(value);
}

function readCell(text: string, attributes: Attributes, workbook: WorkbookContext): Cell {
  const { t: type = 'n', s: styleIndex = '0' } = attributes;
  if (text === '') return '';
  switch (type) {
    case 'n':
      return readNumber(text, workbook.styles[Number(styleIndex)], workbook.epochMs);
    case 's': {
      const sharedString = workbook.sharedStrings[Number(text)];
      if (sharedString === undefined) throw new RangeError(`No shared string has index ${text}`);
      return sharedString;
    }
    case 'b':
      return String(text === '1' || text === 'true');
    case 'd':
      return new Date(text);
    default:
      // Also an error such as #N/A, which as an empty cell would erase the stored value.
      return unescapeText(text).trim();
  }
}

/** "A7" is in column 0 and "AB7" in column 27. */
function getColumnIndex(address: string): number {
  const letters = /^[A-Z]+/.exec(address)?.[0];
  if (!letters) throw new RangeError(`Expected a cell address, received "${address}"`);
  let column = 0;
  for (const letter of letters) column = column * 26 + parseInt(letter, 36) - 9;
  return column - 1;
}

/** Returns the rows that have a value. A row or cell without an address follows the previous one. */
export function readSheetRows(sheetPart: Uint8Array, workbook: WorkbookContext): SheetRow[] {
  const rows: SheetRow[] = [];
  let columnCount = 0;
  let row = 0;
  let columnIndex = -1;
  let cellAttributes: Attributes = {};

  function addCell(cell: Cell): void {
    columnCount = Math.max(columnCount, columnIndex + 1);
    if (rows.at(-1)?.row !== row) rows.push({ row, cells: [] });
    assertRowCount(rows.length, HEADER_SEARCH_ROW_COUNT);
    if (Math.max(row, rows.length) * columnCount > MAX_CELL_COUNT) {
      const address = cellAttributes.r ?? `${columnIndex + 1} of row ${row}`;
      throw new FileError(`Cell ${address} is too far from the start of its sheet. Remove it.`);
    }
    rows.at(-1)!.cells[columnIndex] = cell;
  }

  parsePart(sheetPart, {
    onOpen(name, attributes) {
      if (name === 'row') {
        row = Number(attributes.r) || row + 1;
        columnIndex = -1;
      } else if (name === 'c') {
        columnIndex = attributes.r ? getColumnIndex(attributes.r) : columnIndex + 1;
        cellAttributes = attributes;
      }
    },
    onClose(name, text) {
      const cell = name === 'c' && readCell(text, cellAttributes, workbook);
      if (cell) addCell(cell);
    },
  });

  for (const sheetRow of rows) {
    sheetRow.cells = Array.from({ length: columnCount }, (_, index) => sheetRow.cells[index] ?? '');
  }
  return rows;
}
