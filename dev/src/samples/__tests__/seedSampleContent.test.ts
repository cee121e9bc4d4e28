import {
  saveRecord,
  setUpContentDatabase,
} from '@rambla/server/src/modules/content/__tests__/contentFixtures';
import { listRecords } from '@rambla/server/src/modules/content/records.repository';
import { expect, it } from 'vitest';
import { createContent, createOffer, createVenue } from '../../testing/contentFixtures';
import { seedSampleContent } from '../seedSampleContent';

const database = setUpContentDatabase();

const LATER_END = '2028-01-01T00:00:00.000Z';
const FIRST_SAMPLES = createContent({ venues: [createVenue()], offers: [createOffer()] });
const LATER_SAMPLES = { ...FIRST_SAMPLES, offers: [createOffer({ endsAt: LATER_END })] };

it('writes nothing to a database that holds other content', async () => {
  await saveRecord(database.pool, 'venues', createVenue({ id: 'real' }));

  expect(await seedSampleContent(database.pool, FIRST_SAMPLES)).toBe(false);
  expect(await listRecords(database.pool, 'venues')).toMatchObject([{ id: 'real' }]);
});

it('renews the sample offers on a later run', async () => {
  await seedSampleContent(database.pool, FIRST_SAMPLES);
  await seedSampleContent(database.pool, LATER_SAMPLES);

  expect(await listRecords(database.pool, 'offers')).toMatchObject([
    { data: { endsAt: LATER_END } },
  ]);
});

it('leaves a sample offer that an editor changed', async () => {
  const editedOffer = createOffer({ title: 'Edited' });
  await seedSampleContent(database.pool, FIRST_SAMPLES);
  await saveRecord(database.pool, 'offers', editedOffer);
  await seedSampleContent(database.pool, LATER_SAMPLES);

  expect(await listRecords(database.pool, 'offers')).toMatchObject([{ data: editedOffer }]);
});

it("refuses a database that holds another city's samples", async () => {
  await seedSampleContent(database.pool, FIRST_SAMPLES);
  const otherCity = createContent({ venues: [createVenue({ id: 'elsewhere' })] });

  await expect(seedSampleContent(database.pool, otherCity)).rejects.toThrow('another city');
});
