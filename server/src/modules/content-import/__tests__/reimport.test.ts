import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { describe, expect, it } from 'vitest';
import {
  BEN,
  createTrail,
  deleteRecord,
  saveRecord,
} from '../../content/__tests__/contentFixtures';
import { findRecord } from '../../content/records.repository';
import { CAFE_ROW, CLEAN_CSV, HEADER, setUpImport, SHOP_ROW } from './importFixtures';

const { database, importAs, importCsv, importJson, listVenues } = setUpImport();

const DISTANT_BRANCH_ROW = SHOP_ROW.replace('-56.1884', '-56.18');

async function editFirstVenue(changes: object) {
  const [venue] = await listVenues();
  await saveRecord(database.pool, 'venues', { ...venue!, ...changes }, { author: BEN });
}

describe('a sheet without ids', () => {
  it('changes nothing the second time', async () => {
    await importCsv(CLEAN_CSV, DISTANT_BRANCH_ROW);
    const expectedVenues = await listVenues();
    await importCsv(CLEAN_CSV, DISTANT_BRANCH_ROW);

    expect(await listVenues()).toEqual(expectedVenues);
  });

  it('adds another branch on the same street', async () => {
    await importCsv(HEADER, SHOP_ROW);

    expect((await importCsv(HEADER, DISTANT_BRANCH_ROW)).counts.added).toBe(1);
  });

  it('moves the venue with the same name and address', async () => {
    await importCsv(HEADER, CAFE_ROW);
    await importCsv(HEADER, CAFE_ROW.replace('-34.9068', '-34.91'));

    expect(await listVenues()).toMatchObject([{ lat: -34.91 }]);
  });

  it('does not add a venue again that was renamed since', async () => {
    await importCsv(HEADER, CAFE_ROW);
    await editFirstVenue({ name: 'Bar Sol' });
    await importCsv(HEADER, CAFE_ROW);

    expect(await listVenues()).toHaveLength(1);
  });

  it('does not bring a deleted venue back', async () => {
    await importCsv(HEADER, CAFE_ROW);
    await deleteRecord(database.pool, 'venues', (await listVenues())[0]!.id);

    expect((await importCsv(HEADER, CAFE_ROW)).counts).toMatchObject({ added: 0, kept: 1 });
  });

  it('leaves the columns that it lacks as they are', async () => {
    await importCsv(HEADER, CAFE_ROW);
    await importCsv('Name,Phone', 'cafe sol,099 123 456');

    expect(await listVenues()).toMatchObject([{ phone: '099 123 456', postcode: '01100' }]);
  });

  it('refuses a row that fits several venues', async () => {
    await importCsv(HEADER, SHOP_ROW, DISTANT_BRANCH_ROW);
    const { rows } = await importCsv('Name,Phone', 'Ferretería Luna,2900 1234');

    expect(rows[0]?.problems?.[0]?.message).toContain('Several venues');
  });

  it('refuses a row that repeats another', async () => {
    const { rows } = await importCsv(HEADER, CAFE_ROW, CAFE_ROW);

    expect(rows[1]?.problems?.[0]?.message).toContain('repeats row 2');
  });
});

describe('a sheet with ids', () => {
  it('clears the value of an empty cell', async () => {
    await importJson([createVenue({ phone: '2900 1234' })]);
    await importCsv('ID,Phone', 'venue-a,');

    expect((await listVenues())[0]).not.toHaveProperty('phone');
  });

  it('refuses a row with neither an id nor a name', async () => {
    await importJson([createVenue()]);

    expect((await importCsv('ID,Phone', ',2900 1234')).counts.refused).toBe(1);
  });

  it('keeps leading zeros that a spreadsheet dropped', async () => {
    await importJson([createVenue({ postcode: '01100' })]);

    expect((await importCsv('ID,Postcode', 'venue-a,1100')).counts.unchanged).toBe(1);
  });

  it('does not undo what another editor changed after the export', async () => {
    await importJson([createVenue()]);
    await editFirstVenue({ name: 'By Ben' });
    const { rows } = await importCsv('ID,Name,Revision', 'venue-a,Venue A,1');

    expect(rows[0]?.problems).toEqual([
      { column: 'Revision', message: expect.stringContaining(BEN) },
    ]);
  });

  it("does not undo another editor's change that the importer's own edit followed", async () => {
    await importJson([createVenue()]);
    await editFirstVenue({ name: 'By Ben' });
    await importCsv('ID,Phone', 'venue-a,2900 1234');
    const { rows } = await importCsv('ID,Name,Revision', 'venue-a,Venue A,1');

    expect(rows[0]?.problems).toEqual([
      { column: 'Revision', message: expect.stringContaining(BEN) },
    ]);
  });

  it('can be corrected and imported again by the same editor', async () => {
    await importJson([createVenue()]);
    await editFirstVenue({ name: 'By Ben' });
    await importCsv('ID,Phone,Revision', 'venue-a,1,2');
    await importCsv('ID,Phone,Revision', 'venue-a,2,2');

    expect(await listVenues()).toMatchObject([{ phone: '2' }]);
  });
});

describe('a newer city build', () => {
  it("updates a venue around an editor's correction", async () => {
    await importJson([createVenue({ phone: 'old' })]);
    await editFirstVenue({ name: 'Corrected' });
    await importJson([createVenue({ name: 'Newer', phone: 'new' })]);

    expect(await listVenues()).toMatchObject([{ name: 'Corrected', phone: 'new' }]);
  });

  it('keeps a correction that was made in a spreadsheet', async () => {
    await importJson([createVenue({ phone: 'wrong' })]);
    await importCsv('ID,Phone', 'venue-a,');

    expect((await importJson([createVenue({ phone: 'wrong' })])).rows).toMatchObject([
      { outcome: 'kept', detail: expect.stringContaining('Phone') },
    ]);
  });

  it('keeps both coordinates of a pin that was moved along one axis', async () => {
    await importJson([createVenue({ lat: -34.9, lng: -56.2 })]);
    await editFirstVenue({ lat: -34.91 });
    await importJson([createVenue({ lat: -34.92, lng: -56.19 })]);

    expect(await listVenues()).toMatchObject([{ lat: -34.91, lng: -56.2 }]);
  });

  it('does not bring a deleted venue back', async () => {
    await importJson([createVenue()]);
    await deleteRecord(database.pool, 'venues', 'venue-a');
    await importJson([createVenue()]);

    expect(await listVenues()).toEqual([]);
  });

  it('does not publish a trail that an editor made a draft', async () => {
    await importJson([createTrail()]);
    await saveRecord(database.pool, 'trails', createTrail(), { isDraft: true });
    await importJson([createTrail({ title: 'Newer' })]);

    expect(await findRecord(database.pool, 'trails', 'trail-a')).toMatchObject({
      isDraft: true,
      data: { title: 'Newer' },
    });
  });
});

describe('a JSON file', () => {
  it('names the path of an invalid field', async () => {
    const stops = createTrail().stops.map((stop) => ({ ...stop, name: '' }));
    const { rows } = await importJson([createTrail({ stops })]);

    expect(rows[0]?.problems).toEqual([{ column: 'Stops 1 Name', message: 'Fill this in.' }]);
  });

  it.each([
    ['[{"id":', "isn't valid JSON"],
    ['{"venues":[]}', 'must hold one list'],
    ['[null]', 'must hold one list'],
  ])('is refused if it is %s', async (text, expectedMessage) => {
    await expect(importAs('a.json', text)).rejects.toThrow(expectedMessage);
  });

  it('is refused before parsing if it has millions of objects', async () => {
    const unterminatedList = `[${'{},'.repeat(2_000_000)}`;

    await expect(importAs('a.json', unterminatedList)).rejects.toThrow('over a million entries');
  });
});
