// The library's Node.js entry point loads 20 MB of stream packages that a file in memory doesn't need.
import writeXlsxFile, {
  type CellObject,
  type SheetData,
} from 'write-excel-file/universal-single-thread';
import type { OutputColumn, OutputRow } from '../import.types';

/** Stops a spreadsheet from turning what is typed in the cell into a number, date or formula. */
const TEXT_FORMAT = '@';

export async function writeXlsx(
  columns: OutputColumn[],
  batches: AsyncIterable<OutputRow[]>,
): Promise<Buffer> {
  // Cells with the same text share one object, which halves the memory that a large sheet takes.
  const cellsByText = new Map<string, CellObject>();
  function toCell(value: string | number): CellObject | number {
    if (typeof value === 'number') return value;
    const cell = cellsByText.get(value) ?? { value, type: String, format: TEXT_FORMAT };
    cellsByText.set(value, cell);
    return cell;
  }

  const sheetData: SheetData = [
    columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' })),
  ];
  for await (const rows of batches) {
    for (const values of rows) sheetData.push(values.map(toCell));
  }
  cellsByText.clear();

  const workbook = writeXlsxFile(sheetData, {
    sheet: 'Venues',
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  });
  return Buffer.from(await workbook.toArrayBuffer());
}
