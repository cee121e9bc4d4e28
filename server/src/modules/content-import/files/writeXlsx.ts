import { constants, deflateRawSync } from 'node:zlib';
import escapeHtml from 'escape-html';
import { Zip, ZipPassThrough } from 'fflate';
import { splitIntoBatches } from '../../content/splitIntoBatches';
import type { OutputColumn, OutputRow } from '../import.types';
import {
  CELL_STYLES,
  FIXED_PARTS,
  SHARED_STRINGS_PATH,
  SHEET_PATH,
  SPREADSHEET_NAMESPACE,
} from './xlsxParts';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const ZIP_DEFLATE_METHOD = 8;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** What XML would refuse or alter, and an underscore that would start an escape sequence. */
const ESCAPED_CHARACTER = /[^\P{Cc}\t\n]|[\ufffe\uffff]|_(?=x[\dA-Fa-f]{4}_)/gu;

/** The workbook stores each distinct text once, and cells refer to it by index. */
type IndexesByText = Map<string, number>;

/** Compresses with Node.js's zlib, which is several times faster than fflate's `ZipDeflate`. */
class ZlibZipEntry extends ZipPassThrough {
  override compression = ZIP_DEFLATE_METHOD;

  protected override process(chunk: Uint8Array, isFinal: boolean): void {
    const finishFlush = isFinal ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
    this.ondata(null, deflateRawSync(chunk, { finishFlush, level: 3 }), isFinal);
  }
}

function escapeText(text: string): string {
  return escapeHtml(text).replace(
    ESCAPED_CHARACTER,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

function formatRow(values: OutputRow, row: number, indexesByText: IndexesByText): string {
  const style = row === 1 ? CELL_STYLES.heading : CELL_STYLES.text;
  const cells = values.map((value, columnIndex) => {
    const address = `${COLUMN_LETTERS[columnIndex]}${row}`;
    if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
    if (value === '') return `<c r="${address}" s="${style}"/>`;
    if (!indexesByText.has(value)) indexesByText.set(value, indexesByText.size);
    return `<c r="${address}" s="${style}" t="s"><v>${indexesByText.get(value)}</v></c>`;
  });
  return `<row r="${row}">${cells.join('')}</row>`;
}

async function* formatSheet(
  columns: OutputColumn[],
  batches: AsyncIterable<OutputRow[]>,
  indexesByText: IndexesByText,
): AsyncGenerator<string> {
  const columnElements = columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${columnElements.join('')}</cols>
    <sheetData>`;

  let row = 1;
  const headings = columns.map(({ heading }) => heading);
  yield formatRow(headings, row, indexesByText);
  for await (const rows of batches) {
    yield rows.map((values) => formatRow(values, ++row, indexesByText)).join('');
  }
  yield '</sheetData></worksheet>';
}

function* formatSharedStrings(indexesByText: IndexesByText): Generator<string> {
  yield `<sst xmlns="${SPREADSHEET_NAMESPACE}">`;
  for (const texts of splitIntoBatches([...indexesByText.keys()])) {
    yield texts.map((text) => `<si><t xml:space="preserve">${escapeText(text)}</t></si>`).join('');
  }
  yield '</sst>';
}

async function addPart(
  zip: Zip,
  partPath: string,
  xmlChunks: Iterable<string> | AsyncIterable<string>,
): Promise<void> {
  const part = new ZlibZipEntry(partPath);
  zip.add(part);
  part.push(Buffer.from(XML_DECLARATION));
  for await (const xml of xmlChunks) part.push(Buffer.from(xml));
  part.push(new Uint8Array(), true);
}

/**
 * Writes one sheet of up to 26 columns. Each batch is compressed as it arrives, because the XML is
 * about eight times the size of the file. The XLSX libraries either hold the whole sheet, or write
 * text inline, which makes importing the file take 80 MB more.
 */
export async function writeXlsx(
  columns: OutputColumn[],
  batches: AsyncIterable<OutputRow[]>,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const indexesByText: IndexesByText = new Map();

  for (const [partPath, xml] of Object.entries(FIXED_PARTS)) await addPart(zip, partPath, [xml]);
  await addPart(zip, SHEET_PATH, formatSheet(columns, batches, indexesByText));
  await addPart(zip, SHARED_STRINGS_PATH, formatSharedStrings(indexesByText));
  zip.end();
  return Buffer.concat(chunks);
}
