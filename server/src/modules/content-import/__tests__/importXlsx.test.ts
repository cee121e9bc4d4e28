import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeXlsxFile, { type Row } from 'write-excel-file/node';
import { HEADER, setUpImport } from './importFixtures';

const { importAs, listVenues } = setUpImport();

const HEADINGS = HEADER.split(',');

function createRow(buildingNumber: Row[number] = 675, postcode: Row[number] = '01100'): Row {
  return ['Café Sol', 'Food', 'Sarandí', buildingNumber, 'Centro', postcode, -34.9068, -56.2012];
}

function createWorkbook(...sheets: Row[][]) {
  return writeXlsxFile(
    sheets.map((data, index) => ({ sheet: `Sheet ${index + 1}`, data })),
  ).toBuffer();
}

async function importSheets(...sheets: Row[][]) {
  return importAs('venues.xlsx', await createWorkbook(...sheets));
}

async function importEditedSheet(editXml: (xml: string) => string) {
  const files = unzipSync(await createWorkbook([HEADINGS, createRow()]));
  const filePath = 'xl/worksheets/sheet1.xml';
  files[filePath] = strToU8(editXml(strFromU8(files[filePath]!)));
  return importAs('venues.xlsx', Buffer.from(zipSync(files)));
}

it('reads number cells and text cells', async () => {
  await importSheets([HEADINGS, createRow()]);

  expect(await listVenues()).toMatchObject([
    { buildingNumber: '675', postcode: '01100', lat: -34.9068 },
  ]);
});

it('keeps the zeros that a number format adds to a postcode', async () => {
  await importSheets([HEADINGS, createRow(675, { value: 1100, format: '00000' })]);

  expect(await listVenues()).toMatchObject([{ buildingNumber: '675', postcode: '01100' }]);
});

it('finds the venues under a title on a later sheet', async () => {
  const { rows } = await importSheets([['Read me']], [['Venues'], [], HEADINGS, createRow()]);

  expect(rows).toMatchObject([{ row: 4, outcome: 'added' }]);
});

it('refuses a workbook with two sheets of venues', async () => {
  const sheet = [HEADINGS, createRow()];

  await expect(importSheets(sheet, sheet)).rejects.toThrow('“Sheet 1”, “Sheet 2”');
});

it('refuses a building number that became a date', async () => {
  const date = { value: new Date('2027-03-01'), format: 'd-mmm' };
  const { rows } = await importSheets([HEADINGS, createRow(date)]);

  expect(rows[0]?.problems).toEqual([
    { column: 'Building number', message: expect.stringContaining('date') },
  ]);
});

it('refuses an error cell instead of reading it as empty', async () => {
  const { rows } = await importEditedSheet((xml) =>
    xml.replace(/<c r="F2".*?<\/c>/, '<c r="F2" t="e"><v>#N/A</v></c>'),
  );

  expect(rows[0]?.problems).toEqual([
    { column: 'Postcode', message: expect.stringContaining('#N/A') },
  ]);
});

it("keeps a format's zeros in every row of a long sheet", async () => {
  const postcode = { value: 1100, format: '00000' };
  const rows = Array.from({ length: 500 }, (_, index) => createRow(index + 1, postcode));
  await importSheets([HEADINGS, ...rows]);

  expect((await listVenues()).map((venue) => venue.postcode)).toEqual(rows.map(() => '01100'));
});

it('refuses more than 50,000 rows', async () => {
  const rows = Array.from(
    { length: 50_100 },
    (_, index) => `<row><c r="A${index + 3}"><v>1</v></c></row>`,
  );

  await expect(
    importEditedSheet((xml) => xml.replace('</sheetData>', `${rows.join('')}$&`)),
  ).rejects.toThrow('50,000 rows');
});

it('refuses a value in the far corner of a sheet', async () => {
  const row = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';

  await expect(importEditedSheet((xml) => xml.replace('</sheetData>', `${row}$&`))).rejects.toThrow(
    'Cell XFD1048576',
  );
});
