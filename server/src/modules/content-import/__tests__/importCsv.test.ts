import { describe, expect, it } from 'vitest';
import { CAFE_ROW, CLEAN_CSV, HEADER, setUpImport, SHOP_ROW } from './importFixtures';

const { importAs, importCsv, listVenues } = setUpImport();

const SEMICOLON_CSV = CLEAN_CSV.replaceAll(',', ';');

it('stores the values of each row', async () => {
  await importCsv(
    `${HEADER},Subcategory,Hours,Website,Three-word address,Phone`,
    `${CAFE_ROW},café,Sat 9am–5pm,www.sol.example,///Calm.River.Stone,N/A`,
  );

  expect(await listVenues()).toEqual([
    {
      id: expect.any(String),
      name: 'Café Sol',
      category: 'food',
      subcategory: 'cafe',
      street: 'Sarandí',
      buildingNumber: '675',
      district: 'Ciudad Vieja',
      postcode: '01100',
      lat: -34.9068,
      lng: -56.2012,
      threeWordAddress: 'calm.river.stone',
      websiteUrl: 'https://www.sol.example',
      openingHours: [{ day: 6, opens: '09:00', closes: '17:00' }],
      updatedAt: expect.any(String),
    },
  ]);
});

it.each([
  ['semicolons', SEMICOLON_CSV],
  ['decimal commas', SEMICOLON_CSV.replaceAll('.', ',')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
  ['Windows line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['quoted cells after spaces', CLEAN_CSV.replace(/[^,\n]+/g, ' "$&"')],
  ['headings in another case', CLEAN_CSV.replace(HEADER, ` ${HEADER.toUpperCase()} `)],
  [
    'field names as headings',
    CLEAN_CSV.replace('Building number', 'building_number').replace('Latitude', 'lat'),
  ],
  ['a title row', `Venues, "autumn" list\n\n${SEMICOLON_CSV}`],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,,,,,\n')],
  ['repeated headings', [HEADER, CAFE_ROW, HEADER, SHOP_ROW].join('\n')],
  ['category labels', CLEAN_CSV.replace('food', 'Food & Drink').replace('shop', 'SHOPS')],
  ['decomposed accents', CLEAN_CSV.normalize('NFD')],
  ['typographic minus signs', CLEAN_CSV.replaceAll('-', '−')],
])('reads a file with %s as it reads a clean one', async (_, csv) => {
  await importCsv(CLEAN_CSV);

  expect((await importCsv(csv)).counts).toMatchObject({ unchanged: 2, refused: 0 });
});

it('removes a thousands separator from a building number', async () => {
  await importCsv(HEADER, CAFE_ROW.replace('675', '"1,291"'));

  expect(await listVenues()).toMatchObject([{ buildingNumber: '1291' }]);
});

describe('the spelling of a street', () => {
  const OTHER_ROW = CAFE_ROW.replace('Café Sol', 'Otro');

  it('follows the guide', async () => {
    await importCsv(HEADER, CAFE_ROW);
    await importCsv(HEADER, OTHER_ROW.replace('Sarandí', 'SARANDI'));

    expect(await listVenues()).toMatchObject([{ street: 'Sarandí' }, { street: 'Sarandí' }]);
  });

  it('changes if the file respells every venue on it', async () => {
    const csv = [HEADER, CAFE_ROW, OTHER_ROW].join('\n');
    await importCsv(csv.replaceAll('Sarandí', 'Sarandi'));
    await importCsv(csv);

    expect(await listVenues()).toMatchObject([{ street: 'Sarandí' }, { street: 'Sarandí' }]);
  });
});

describe('a refused row', () => {
  it.each([
    [
      'Latitude, Longitude',
      'are swapped',
      CAFE_ROW.replace('-34.9068,-56.2012', '-56.2012,-34.9068'),
    ],
    ['Latitude, Longitude', 'minus sign', CAFE_ROW.replace('-34', '34')],
    ['Latitude, Longitude', 'outside Montevideo', CAFE_ROW.replace('-34', '-33')],
    ['Latitude', "isn't a coordinate", CAFE_ROW.replace('-34.9068', '-349.068')],
    ['Category', "isn't a category", CAFE_ROW.replace('food', 'lunch')],
    ['Street', 'Fill this in', CAFE_ROW.replace('Sarandí', '')],
    ['Name', 'invisible characters', CAFE_ROW.replace('Sol', '\0')],
    ['Postcode', 'error #REF!', CAFE_ROW.replace('01100', '#REF!')],
    ['Postcode', 'shortened', CAFE_ROW.replace('01100', '1.1E+11')],
  ])('names the column %s and says "%s"', async (column, message, row) => {
    const { rows } = await importCsv(HEADER, row);

    expect(rows[0]?.problems).toEqual([{ column, message: expect.stringContaining(message) }]);
  });

  it('has the number that the spreadsheet shows', async () => {
    const { rows } = await importCsv(
      'Title',
      '',
      HEADER,
      SHOP_ROW.replace('Ferretería Luna', '"Two\nlines"'),
      '',
      'Bad',
    );

    expect(rows.map(({ row }) => row)).toEqual([4, 6]);
  });

  it('keeps every other row out', async () => {
    await importCsv(HEADER, SHOP_ROW, CAFE_ROW.replace('food', 'lunch'));

    expect(await listVenues()).toEqual([]);
  });

  it('is one whose decimal commas split it into extra cells', async () => {
    const { rows } = await importCsv(HEADER, CAFE_ROW.replaceAll('.', ','));

    expect(rows[0]?.problems?.[0]?.message).toContain('more cells than there are headings');
  });

  it('is one whose ID has a NUL character', async () => {
    const { rows } = await importCsv(`${HEADER},ID`, `${CAFE_ROW},a\0b`);

    expect(rows[0]?.problems).toMatchObject([{ column: 'ID' }]);
  });

  it('is one with a link that is not http(s)', async () => {
    const { rows } = await importCsv(`${HEADER},Website`, `${CAFE_ROW},javascript:alert(1)`);

    expect(rows[0]?.problems).toMatchObject([{ column: 'Website' }]);
  });
});

it('reports a column that it does not know', async () => {
  expect((await importCsv(`${HEADER},Notes`, `${CAFE_ROW},Ask Ana`)).ignoredColumns).toEqual([
    'Notes',
  ]);
});

it.each([
  ["isn't UTF-8", 'a.csv', Buffer.from(CLEAN_CSV, 'latin1')],
  ['is empty', 'a.csv', ''],
  ['No row of column headings', 'a.csv', CAFE_ROW],
  ['no venues', 'a.csv', HEADER],
  ['two columns for Latitude', 'a.csv', `${HEADER},lat\n${CAFE_ROW}`],
  ['Row 3 has a quotation mark', 'a.csv', `${HEADER}\n${CAFE_ROW}\n"${SHOP_ROW}`],
  ['Only .xlsx, .csv and .json', 'a.xls', CLEAN_CSV],
  ["can't be opened as an .xlsx", 'a.xlsx', CLEAN_CSV],
  ['larger than 20 MB', 'a.csv', Buffer.alloc(20 * 1024 * 1024 + 1)],
  ['more than 50,000 rows', 'a.csv', `Name,Street${'\na,b'.repeat(50_001)}`],
])('refuses a file and says "%s"', async (message, fileName, content) => {
  await expect(importAs(fileName, content)).rejects.toThrow(message);
});

it.each([
  ['on one line', 'x'.repeat(1_100_000)],
  ['of empty cells', ','.repeat(1_100_000)],
  ['with quoted line breaks', `"${'x\n'.repeat(550_000)}"`],
])('refuses a row of over 1 MB %s', async (_description, row) => {
  await expect(importCsv(HEADER, CAFE_ROW, row)).rejects.toThrow('Row 3 is longer than 1 MB');
});

it('refuses a row of empty cells between quoted line breaks', async () => {
  const row = `${','.repeat(10_000)}"\n"`.repeat(200);

  await expect(importCsv(HEADER, CAFE_ROW, row)).rejects.toThrow('Row 3 has more than 16,384');
});

it('reads a row of just under 1 MB', async () => {
  const notes = `"${'x\n'.repeat(500_000)}"`;
  const { counts } = await importCsv(`${HEADER},Notes`, `${CAFE_ROW},${notes}`);

  expect(counts.added).toBe(1);
});
