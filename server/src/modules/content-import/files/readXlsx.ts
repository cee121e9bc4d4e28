// The library's Node.js entry point loads 20 MB of stream packages that a file in memory doesn't need.
import readXlsxFile from 'read-excel-file/universal';
import { FileError } from '../FileError';
import type { Cell, SheetRow } from '../import.types';
import { findHeaderRow } from '../spreadsheet/header';
import { prepareWorkbook } from './prepareWorkbook';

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
