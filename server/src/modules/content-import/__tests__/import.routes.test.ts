import { createSampleContent } from '@rambla/dev/src/samples/createSampleContent';
import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createRouterApp } from '../../../__tests__/support/createRouterApp';
import { ANA } from '../../content/__tests__/contentFixtures';
import { writeRecord } from '../../content/writeContent';
import { createImportRouter } from '../import.routes';
import { createTasks } from '../../../tasks/createTasks';
import { CAFE_ROW, CITY, CLEAN_CSV, HEADER, setUpImport } from './importFixtures';

const { database, importAs, importCsv, importJson, listVenues } = setUpImport();

const AWKWARD_NAMES = [
  '=1+1',
  '+A1',
  '-A1',
  '@A1',
  "'=1",
  'a;=1',
  'Two  "spaces"',
  'a\nb',
  '-',
  '#N/A',
  '007',
  '_x0041_',
  '<b>A &amp; B</b>',
  'a\r\nb',
];

function createClient() {
  return request(createRouterApp(createImportRouter(createTasks(database.pool), CITY)));
}

function uploadFile(path: string, csv: string, fingerprint?: string) {
  const query = { fileName: 'venues.csv', fingerprint };
  return createClient()
    .post(path)
    .query(query)
    .type('application/octet-stream')
    .send(Buffer.from(csv));
}

async function downloadFile(path: string): Promise<Buffer> {
  return (await createClient().get(path).responseType('blob').expect(200)).body;
}

function importAwkwardNames() {
  return importJson(AWKWARD_NAMES.map((name, index) => createVenue({ id: `0${index}`, name })));
}

describe('importing', () => {
  it('writes nothing for a preview', async () => {
    const { body } = await uploadFile('/import/preview', CLEAN_CSV).expect(200);

    expect(body.counts.added).toBe(2);
    expect(await listVenues()).toEqual([]);
  });

  it('applies a confirmed preview', async () => {
    const preview = await uploadFile('/import/preview', CLEAN_CSV);
    await uploadFile('/import', CLEAN_CSV, preview.body.fingerprint).expect(200);

    expect(await listVenues()).toHaveLength(2);
  });

  it('refuses a preview that a later change has outdated', async () => {
    const preview = await uploadFile('/import/preview', CLEAN_CSV);
    await importCsv(HEADER, CAFE_ROW.replace('food', 'other'));

    await uploadFile('/import', CLEAN_CSV, preview.body.fingerprint).expect(409);
  });

  it('refuses a body that is not a file', async () => {
    await createClient().post('/import/preview?fileName=a.csv').send({}).expect(400);
  });
});

describe.each(['csv', 'xlsx'])('a %s export', (format) => {
  it('of the whole city imports without a change', async () => {
    const { venues } = createSampleContent(new Date());
    await importJson(venues);
    const { counts } = await importAs(
      `a.${format}`,
      await downloadFile(`/export?format=${format}`),
    );

    expect(counts.unchanged).toBe(venues.length);
  });

  it('of awkward names imports without a change', async () => {
    await importAwkwardNames();
    const { rows } = await importAs(`a.${format}`, await downloadFile(`/export?format=${format}`));

    expect(rows).toEqual([]);
  });

  it('fills another database with the same venues', async () => {
    await importJson(createSampleContent(new Date()).venues.slice(0, 300));
    const file = await downloadFile(`/export?format=${format}`);
    const expectedCsv = await downloadFile('/export?format=csv');
    await database.pool.query('DELETE FROM content_records');
    await importAs(`a.${format}`, file);

    expect(String(await downloadFile('/export?format=csv'))).toBe(String(expectedCsv));
  });
});

it('exports the venues by name, without the deleted ones', async () => {
  await importJson(
    ['Zeta', 'Ñandú', 'alfa', 'Gone'].map((name) => createVenue({ id: name, name })),
  );
  await writeRecord(database.pool, ANA, {
    action: 'delete',
    kind: 'venues',
    id: 'Gone',
    baseRevision: 1,
  });
  const rows = parse<{ Name: string }>(await downloadFile('/export?format=csv'), {
    bom: true,
    columns: true,
  });

  expect(rows.map(({ Name }) => Name)).toEqual(['alfa', 'Ñandú', 'Zeta']);
});

it('exports no CSV cell that starts a formula', async () => {
  await importAwkwardNames();
  const rows = parse<{ Name: string }>(await downloadFile('/export?format=csv'), {
    bom: true,
    columns: true,
  });

  expect(rows.filter(({ Name }) => /^[=+\-@]/.test(Name))).toEqual([]);
});

it('exports no XLSX cell with a formula', async () => {
  await importAwkwardNames();
  const files = unzipSync(await downloadFile('/export?format=xlsx'));

  expect(strFromU8(files['xl/worksheets/sheet1.xml']!)).not.toContain('<f>');
});

it('has a template whose headings it knows', async () => {
  const template = await downloadFile('/import/template?format=csv');
  const report = await importCsv(`${template}Sol,Shop,,Colonia,,Centro,,-34.9,-56.19`);

  expect(report).toMatchObject({ counts: { added: 1 }, ignoredColumns: [] });
});
