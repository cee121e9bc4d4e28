import { unzipSync, zipSync } from 'fflate';
import { assertRowCount, FileError } from '../FileError';
import { HEADER_SEARCH_ROW_COUNT } from '../spreadsheet/header';

const MAX_UNZIPPED_BYTES = 100 * 1024 * 1024;
/** The reader allocates every cell between A1 and the last row and column with a value. */
const MAX_CELL_COUNT = 5_000_000;
const CHUNK_BYTES = 32 * 1024;

const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const CELL_WITH_VALUE = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;
const STYLED_INTEGER_CELL = /<c (r="\w+") s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g;

function toBuffer({ buffer, byteOffset, length }: Uint8Array = new Uint8Array()): Buffer {
  return Buffer.from(buffer, byteOffset, length);
}

/** Yields the XML in chunks of whole rows. Latin-1 keeps each byte, so it is written back unaltered. */
function* readXmlChunks(sheet: Buffer): Generator<string> {
  for (let start = 0, end = 0; start < sheet.length; start = end) {
    const rowEndIndex = sheet.indexOf('row>', start + CHUNK_BYTES);
    end = rowEndIndex === -1 ? sheet.length : rowEndIndex;
    yield sheet.toString('latin1', start, end);
  }
}

function unzipXmlFiles(bytes: Uint8Array): Record<string, Uint8Array> {
  let totalBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      totalBytes += originalSize;
      if (totalBytes <= MAX_UNZIPPED_BYTES) return true;
      throw new FileError('This workbook holds too much data. Split it into smaller files.');
    },
  });
}

function assertSheetSize(sheet: Buffer): void {
  let rowCount = 0;
  let lastRow = 0;
  let lastColumn = 0;
  for (const xml of readXmlChunks(sheet)) {
    for (const [, letters = '', row] of xml.matchAll(CELL_WITH_VALUE)) {
      if (Number(row) !== lastRow) assertRowCount(++rowCount, HEADER_SEARCH_ROW_COUNT);
      lastRow = Number(row);
      const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
      lastColumn = Math.max(lastColumn, column);
      if (lastRow * lastColumn > MAX_CELL_COUNT) {
        throw new FileError(
          `Cell ${letters}${row} is too far from the start of its sheet. Remove it.`,
        );
      }
    }
  }
}

/** Returns, for each cell style, the digits that a format such as "00000" pads to, or 0. */
function getPaddedLengths(stylesXml: string): number[] {
  const formats = stylesXml.matchAll(/<numFmt (?=[^>]*numFmtId="(\d+)")[^>]*formatCode="(00+)"/g);
  const lengthsByFormatId = new Map([...formats].map(([, id, zeros = '']) => [id, zeros.length]));
  const [cellStylesXml = ''] = /<cellXfs.*?<\/cellXfs>/s.exec(stylesXml) ?? [];
  return [...cellStylesXml.matchAll(/<xf\b[^>]*>/g)].map(
    ([style]) => lengthsByFormatId.get(/numFmtId="(\d+)"/.exec(style)?.[1]) ?? 0,
  );
}

function convertCellsToText(sheetXml: string, paddedLengths: number[]): string {
  const xml = sheetXml.replace(/(<c [^<>]*?\bt=)"e"/g, '$1"str"');
  return xml.replace(STYLED_INTEGER_CELL, (cell, address, style, digits: string) => {
    const length = paddedLengths[style];
    return length ? `<c ${address} t="str"><v>${digits.padStart(length, '0')}</v>` : cell;
  });
}

/** Most sheets have no cell to convert, and are returned without being copied. */
function convertSheet(sheet: Buffer, paddedLengths: number[]): Buffer {
  if (!sheet.includes('t="e"') && !paddedLengths.some(Boolean)) return sheet;
  return Buffer.concat(
    Array.from(readXmlChunks(sheet), (xml) =>
      Buffer.from(convertCellsToText(xml, paddedLengths), 'latin1'),
    ),
  );
}

/**
 * Refuses a workbook that is over the limits before it is parsed, and turns two kinds of cell into
 * the text that they show. read-excel-file would drop the zeros of a postcode formatted as
 * "00000", and read an error such as #N/A as an empty cell, which would erase the stored value.
 */
export function prepareWorkbook(bytes: Uint8Array): Uint8Array {
  const files = unzipXmlFiles(bytes);
  const paddedLengths = getPaddedLengths(toBuffer(files['xl/styles.xml']).toString());

  for (const filePath of Object.keys(files).filter((name) => WORKSHEET_PATH.test(name))) {
    const sheet = toBuffer(files[filePath]);
    assertSheetSize(sheet);
    files[filePath] = convertSheet(sheet, paddedLengths);
  }
  return zipSync(files, { level: 0 });
}
