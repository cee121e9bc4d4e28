import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { readXlsx } from '../files/xlsx/readXlsx';
import { FIXED_PARTS, SHARED_STRINGS_PATH, SHEET_PATH } from '../files/xlsx/xlsxParts';

const HEADER_ROW = `<row>
  <c t="inlineStr"><is><t>Name</t></is></c><c t="inlineStr"><is><t>Street</t></is></c>
</row>`;

function createWorkbook(rowsXml: string, otherParts: Record<string, string> = {}) {
  const parts = {
    ...FIXED_PARTS,
    [SHEET_PATH]: `<worksheet><sheetData>${HEADER_ROW}${rowsXml}</sheetData></worksheet>`,
    ...otherParts,
  };
  const entries = Object.entries(parts).map(([partPath, xml]) => [partPath, strToU8(xml)]);
  return zipSync(Object.fromEntries(entries));
}

function readFirstCell(cellXml: string, otherParts?: Record<string, string>) {
  return readXlsx(createWorkbook(`<row>${cellXml}</row>`, otherParts))[1]?.cells[0];
}

function readFormattedNumber(formatId: number, formatCode?: string) {
  const format = formatCode ? `<numFmt numFmtId="${formatId}" formatCode='${formatCode}'/>` : '';
  return readFirstCell('<c s="1"><v>46447</v></c>', {
    'xl/styles.xml': `<styleSheet>
      <numFmts>${format}</numFmts>
      <cellStyleXfs><xf/></cellStyleXfs>
      <cellXfs><xf/><xf numFmtId="${formatId}"/></cellXfs>
    </styleSheet>`,
  });
}

it.each([
  ['a number at its shortest', '<c><v>-34.906799999999997</v></c>', '-34.9068'],
  ["a formula's result", '<c t="str"><f>A1&amp;"x"</f><v>Sol</v></c>', 'Sol'],
  ['a boolean', '<c t="b"><v>1</v></c>', 'true'],
  ['an ISO date', '<c t="d"><v>2027-03-01</v></c>', new Date('2027-03-01')],
  ['CDATA', '<c t="inlineStr"><is><t><![CDATA[A & B]]></t></is></c>', 'A & B'],
  ['an escaped character', '<c t="inlineStr"><is><t>a_x000D_b</t></is></c>', 'a\rb'],
  ['prefixed elements', '<x:c><x:v>7</x:v></x:c>', '7'],
])('reads %s', (_description, cellXml, expectedCell) => {
  expect(readFirstCell(cellXml)).toEqual(expectedCell);
});

it('joins the runs of a formatted text, without its phonetic hint', () => {
  const sharedStrings = `<sst><si>
    <r><t>Café </t></r><r><rPr><b/></rPr><t>Sol</t></r><rPh><t>hint</t></rPh>
  </si></sst>`;
  const cell = readFirstCell('<c t="s"><v>0</v></c>', { [SHARED_STRINGS_PATH]: sharedStrings });

  expect(cell).toBe('Café Sol');
});

it('keeps multi-byte characters whole in a part of several chunks', () => {
  const text = '€'.repeat(40_000);

  expect(readFirstCell(`<c t="inlineStr"><is><t>${text}</t></is></c>`)).toBe(text);
});

it.each([
  [14, undefined],
  [164, '[$-380A]d" de "mmmm'],
  [164, '[h]:mm'],
])('reads a number with format %i, %s as a date', (formatId, formatCode) => {
  expect(readFormattedNumber(formatId, formatCode)).toEqual(new Date('2027-03-01'));
});

it.each(['General', '[Red]0" days"', '0.00E+00', '0\\ \\m'])(
  'reads a number with format %s as text',
  (formatCode) => {
    expect(readFormattedNumber(164, formatCode)).toBe('46447');
  },
);

it('gives a row an empty cell for each one that the sheet omits', () => {
  const rows = readXlsx(
    createWorkbook('<row r="5"><c r="B5"><v>1</v></c></row><row><c><v>2</v></c></row>'),
  );

  expect(rows.slice(1)).toEqual([
    { row: 5, cells: ['', '1'] },
    { row: 6, cells: ['2', ''] },
  ]);
});

it.each([
  ['an unclosed element', '<c><v>1</c>'],
  ['an unknown shared string', '<c t="s"><v>9</v></c>'],
  ['an invalid number', '<c><v>x</v></c>'],
  ['an invalid address', '<c r="2"><v>1</v></c>'],
])('refuses a workbook with %s', (_description, cellXml) => {
  expect(() => readFirstCell(cellXml)).toThrow("can't be opened");
});
