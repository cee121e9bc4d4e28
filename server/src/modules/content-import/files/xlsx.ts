// The libraries' Node.js entry points load 20 MB of stream packages that a file in memory doesn't need.
import readXlsxFile from 'read-excel-file/universal';
import writeXlsxFile, {
  type CellObject,
  type SheetData,
} from 'write-excel-file/universal-single-thread';
import { FileError } from '../FileError';
import type { Cell, SheetRow } from '../import.types';
import { findHeaderRow } from '../spreadsheet/header';
import { prepareWorkbook } from './prepareWorkbook';

/** Stops a spreadsheet from turning what is typed in the cell into a number, date or formula. */
const TEXT_FORMAT = '@';

function toCell(value: unknown): Cell {
  return value instanceof Date ? value : String(value ?? '');
}

async function readSheets(bytes: Uint8Array): Promise<{ name: string; rows: SheetRow[] }[]> {
  try {
    const sheets = await readXlsxFile(prepareWorkbook(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((values, index) =>
        values.some((value) => value !== null)
          ? [{ row: index + 1, cells: values.map(toCell) }]
          : [],
      ),
    }));
  } catch (error) {
    if (error instanceof FileError) throw error;
    throw new FileError(
      "This file can't be opened as an .xlsx workbook. It may be damaged, have a password or be in another format. Save it again as .xlsx or CSV.",
    );
  }
}

/** Returns the rows of the one sheet that lists venues. */
export async function readXlsx(bytes: Uint8Array): Promise<SheetRow[]> {
  const venueSheets = (await readSheets(bytes)).filter(({ rows }) => findHeaderRow(rows));
  if (venueSheets.length > 1) {
    const names = venueSheets.map(({ name }) => `“${name}”`).join(', ');
    throw new FileError(`Several sheets list venues: ${names}. Import one sheet at a time.`);
  }
  return venueSheets[0]?.rows ?? [];
}

/** Cells with the same text share one object, which halves the memory that a large sheet takes. */
function createCells(rows: (string | number)[][]): SheetData {
  const cellsByText = new Map<string, CellObject>();
  return rows.map((values, rowIndex) =>
    values.map((value) => {
      if (rowIndex === 0) return { value, fontWeight: 'bold' };
      if (typeof value === 'number') return value;
      const cell = cellsByText.get(value) ?? { value, type: String, format: TEXT_FORMAT };
      cellsByText.set(value, cell);
      return cell;
    }),
  );
}

export async function writeXlsx(
  rows: (string | number)[][],
  columnWidths: number[],
): Promise<Buffer> {
  const columns = columnWidths.map((width) => ({ width }));
  const workbook = writeXlsxFile(createCells(rows), {
    sheet: 'Venues',
    columns,
    stickyRowsCount: 1,
  });
  return Buffer.from(await workbook.toArrayBuffer());
}
