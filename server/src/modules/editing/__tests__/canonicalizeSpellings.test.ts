import type { Venue } from '@rambla/core';
import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { expect, it } from 'vitest';
import { setUpAdminApi } from '../../admin/__tests__/adminApi';
import { writeContent } from '../../content/writeContent';

const api = setUpAdminApi();

async function addVenuesOnStreets(streets: string[]) {
  const changes = streets.map((street, index) => {
    const data = createVenue({ id: `stored-${index}`, street, district: 'Cordón' });
    return { action: 'save', kind: 'venues', id: data.id, baseRevision: 0, data } as const;
  });
  await writeContent(api.getPool(), { author: 'test', changes });
}

async function saveVenue(fields: Partial<Venue>, baseRevision = 0): Promise<Venue> {
  const response = await api.saveRecord('venues', createVenue(fields), { baseRevision });
  return response.body.data;
}

it("gives a new venue the guide's spelling of its street and district", async () => {
  await addVenuesOnStreets(['Sarandí']);

  const venue = await saveVenue({ street: 'sarandi', district: 'CORDON.' });

  expect(venue).toMatchObject({ street: 'Sarandí', district: 'Cordón' });
});

it('takes the commonest of several spellings', async () => {
  await addVenuesOnStreets(['Sarandi', 'Sarandí', 'Sarandí']);

  expect((await saveVenue({ street: 'Sarandi' })).street).toBe('Sarandí');
});

it('keeps a street that the guide does not have', async () => {
  await addVenuesOnStreets(['Sarandí']);

  expect((await saveVenue({ street: 'Sarandí Grande' })).street).toBe('Sarandí Grande');
});

it('keeps a street that the edit does not change', async () => {
  await addVenuesOnStreets(['Sarandí', 'sarandi']);

  const venue = await saveVenue({ id: 'stored-0', street: 'Sarandí', name: 'Renamed' }, 1);

  expect(venue.street).toBe('Sarandí');
});

it("lets a street's only venue respell it", async () => {
  await addVenuesOnStreets(['Sarandi']);

  expect((await saveVenue({ id: 'stored-0', street: 'Sarandí' }, 1)).street).toBe('Sarandí');
});

it('keeps a correction of the stored spelling', async () => {
  await addVenuesOnStreets(['SARANDI', 'SARANDI']);

  expect((await saveVenue({ id: 'stored-0', street: 'Sarandi' }, 1)).street).toBe('Sarandi');
});

it('keeps a typed accent that the other venues lack', async () => {
  await addVenuesOnStreets(['Pena']);

  expect((await saveVenue({ street: 'Peña' })).street).toBe('Peña');
});

it("gives a street with the right accents the guide's capitals", async () => {
  await addVenuesOnStreets(['Sarandí']);

  expect((await saveVenue({ street: 'SARANDÍ' })).street).toBe('Sarandí');
});
