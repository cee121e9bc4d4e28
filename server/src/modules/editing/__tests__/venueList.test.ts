import { createSearchIndex, searchVenues, type Venue, type VenuePage } from '@rambla/core';
import { createDailyHours, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { beforeEach, expect, it } from 'vitest';
import { setUpAdminApi } from '../../admin/__tests__/adminApi';
import { writeContent } from '../../content/writeContent';

const api = setUpAdminApi();

async function addVenues(venues: Partial<Venue>[]) {
  const changes = venues.map((fields) => {
    const data = createVenue({ id: fields.name, ...fields });
    return { action: 'save', kind: 'venues', id: data.id, baseRevision: 0, data } as const;
  });
  await writeContent(api.getPool(), { author: 'test', changes });
}

async function listNames(query: string) {
  const page: VenuePage = (await api.get(`/venues?${query}`).expect(200)).body;
  return page.records.map(({ data }) => data.name);
}

beforeEach(() =>
  addVenues([
    { name: 'Zapatería', buildingNumber: '2' },
    { name: 'Óptica', buildingNumber: '10', district: 'Centro' },
    {
      name: 'Peñarol',
      buildingNumber: '9',
      category: 'food',
      openingHours: createDailyHours('09:00', '17:00'),
    },
  ]),
);

it.each([
  ['', ['Óptica', 'Peñarol', 'Zapatería']],
  ['search=penarol', ['Peñarol']],
  ['category=food', ['Peñarol']],
  ['district=Centro', ['Óptica']],
  ['missing=hours', ['Óptica', 'Zapatería']],
  ['missing=hours&district=Ciudad+Vieja', ['Zapatería']],
  ['sort=street', ['Zapatería', 'Peñarol', 'Óptica']],
  ['sort=name&direction=desc', ['Zapatería', 'Peñarol', 'Óptica']],
  ['search=%25%25+__', []],
  ['search=pe%00&district=Ciudad+Vieja%00', ['Peñarol']],
  ['page=x&category=y&sort=z', ['Óptica', 'Peñarol', 'Zapatería']],
])('lists the query "%s" as %j', async (query, expectedNames) => {
  expect(await listNames(query)).toEqual(expectedNames);
});

it.each(['sol', 'SOL 12', 'bar cordon', 'luna so'])(
  'ranks "%s" as the app does',
  async (search) => {
    const venues = [
      { name: 'Bar Luna', district: 'Cordón', street: 'Solís', buildingNumber: '12' },
      { name: 'Azul', district: 'El Sol' },
      { name: 'Girasol' },
      { name: 'Sol 12' },
    ];
    await addVenues(venues);
    const matches = searchVenues(createSearchIndex(venues.map(createVenue)), search);

    expect(await listNames(`search=${search}`)).toEqual(matches.map(({ name }) => name));
  },
);

it('continues on the second page after 100 venues', async () => {
  await addVenues(Array.from({ length: 99 }, (_, index) => ({ name: `Bar ${index}` })));
  expect(await listNames('page=2')).toEqual(['Peñarol', 'Zapatería']);
});

it('shows a write that did not pass through this router', async () => {
  await listNames('');
  await addVenues([{ name: 'Almacén' }]);
  expect(await listNames('')).toContain('Almacén');
});

it('omits a deleted venue', async () => {
  await listNames('');
  await api.deleteRecord('venues', 'Peñarol');
  expect(await listNames('search=pe')).toEqual([]);
});
