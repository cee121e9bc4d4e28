import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { exportTemplate } from '../export.service';
import { readXlsx } from '../files/readXlsx';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
const TEMPLATE_PARTS = unzipSync(await exportTemplate('xlsx'));

const HEADER_ROW = `<row>
  <c r="A1" t="inlineStr"><is><t>Name</t></is></c>
  <c r="B1" t="inlineStr"><is><t>Street</t></is></c>
</row>`;

function createWorkbook(rowsXml: string, otherParts: Record<string, string> = {}) {
  const parts = {
    [SHEET_PATH]: `<worksheet><sheetData>${HEADER_ROW}${rowsXml}</sheetData></worksheet>`,
    ...otherParts,
  };
  const entries = Object.entries(parts).map(([partPath, xml]) => [partPath, strToU8(xml)]);
  return zipSync({ ...TEMPLATE_PARTS, ...Object.fromEntries(entries) });
}

async function readFirstCell(cellXml: string, otherParts?: Record<string, string>) {
  return (await readXlsx(createWorkbook(`<row r="2">${cellXml}</row>`, otherParts)))[1]?.cells[0];
}

function readFormattedNumber(formatId: number, formatCode?: string) {
  const format = formatCode ? `<numFmt numFmtId="${formatId}" formatCode='${formatCode}'/>` : '';
  return readFirstCell('<c r="A2" s="1"><v>46447</v></c>', {
    'xl/styles.xml': `<styleSheet>
      <numFmts>${format}</numFmts>
      <cellStyleXfs><xf/></cellStyleXfs>
      <cellXfs><xf/><xf numFmtId="${formatId}"/></cellXfs>
    </styleSheet>`,
  });
}

it.each([
  ['a number at its shortest', '<c r="A2"><v>-34.906799999999997</v></c>', '-34.9068'],
  ["a formula's result", '<c r="A2" t="str"><f>A1&amp;"x"</f><v>Sol</v></c>', 'Sol'],
  ['a boolean', '<c r="A2" t="b"><v>1</v></c>', 'true'],
  ['an ISO date', '<c r="A2" t="d"><v>2027-03-01</v></c>', new Date('2027-03-01')],
  ['an escaped character', '<c r="A2" t="inlineStr"><is><t>a_x000D_b</t></is></c>', 'a\rb'],
  ['prefixed elements', '<x:c r="A2"><x:v>7</x:v></x:c>', '7'],
])('reads %s', async (_description, cellXml, expectedCell) => {
  expect(await readFirstCell(cellXml)).toEqual(expectedCell);
});

it('joins the runs of a formatted text, without its phonetic hint', async () => {
  const sharedStrings = `<sst><si>
    <r><t>Café </t></r><r><rPr><b/></rPr><t>Sol</t></r><rPh><t>hint</t></rPh>
  </si></sst>`;
  const cell = await readFirstCell('<c r="A2" t="s"><v>0</v></c>', {
    [SHARED_STRINGS_PATH]: sharedStrings,
  });

  expect(cell).toBe('Café Sol');
});

it('keeps the multi-byte characters of a long text whole', async () => {
  const text = '€'.repeat(40_000);

  expect(await readFirstCell(`<c r="A2" t="inlineStr"><is><t>${text}</t></is></c>`)).toBe(text);
});

it.each([
  [14, undefined],
  [164, '[$-380A]d" de "mmmm'],
  [164, '[h]:mm'],
])('reads a number with format %i, %s as a date', async (formatId, formatCode) => {
  expect(await readFormattedNumber(formatId, formatCode)).toEqual(new Date('2027-03-01'));
});

it.each(['General', '[Red]0" days"', '0.00E+00', '0\\ \\m'])(
  'reads a number with format %s as text',
  async (formatCode) => {
    expect(await readFormattedNumber(164, formatCode)).toBe('46447');
  },
);

it('gives a row an empty cell for each one that the sheet omits', async () => {
  const rows = await readXlsx(
    createWorkbook(
      '<row r="5"><c r="B5"><v>1</v></c></row><row r="6"><c r="A6"><v>2</v></c></row>',
    ),
  );

  expect(rows.slice(1)).toEqual([
    { row: 5, cells: ['', '1'] },
    { row: 6, cells: ['2', ''] },
  ]);
});

it.each([
  ['an unclosed element', '<c r="A2"><v>1</c>'],
  ['an unknown shared string', '<c r="A2" t="s"><v>999</v></c>'],
  ['an invalid number', '<c r="A2"><v>x</v></c>'],
])('refuses a workbook with %s', async (_description, cellXml) => {
  await expect(readFirstCell(cellXml)).rejects.toThrow("can't be opened");
});
