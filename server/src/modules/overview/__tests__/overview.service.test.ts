import {
  createDailyHours,
  createOffer,
  createVenue,
  MONDAY_MORNING,
} from '@rambla/dev/src/testing/contentFixtures';
import { expect, it } from 'vitest';
import {
  createTrail,
  deleteRecord,
  saveRecord,
  setUpContentDatabase,
} from '../../content/__tests__/contentFixtures';
import { getOverview } from '../overview.service';

const database = setUpContentDatabase();

function readOverview() {
  const { pool } = database;
  return getOverview(pool, new Date(MONDAY_MORNING));
}

it('counts the venues that lack each detail', async () => {
  const openingHours = createDailyHours('09:00', '17:00');
  await saveRecord(
    database.pool,
    'venues',
    createVenue({ id: 'a', openingHours, threeWordAddress: 'a.b.c' }),
  );
  await saveRecord(database.pool, 'venues', createVenue({ id: 'b', openingHours }));

  expect((await readOverview()).venues).toEqual({
    total: 2,
    missing: { hours: 0, photo: 2, threeWordAddress: 1 },
  });
});

it('counts the live offers that end within a week', async () => {
  await saveRecord(database.pool, 'venues', createVenue());
  await saveRecord(
    database.pool,
    'offers',
    createOffer({ id: 'soon', endsAt: '2027-01-15T03:00:00Z' }),
  );
  await saveRecord(
    database.pool,
    'offers',
    createOffer({ id: 'ended', endsAt: '2027-01-05T03:00:00Z' }),
  );
  await saveRecord(database.pool, 'offers', createOffer({ id: 'later' }));

  expect((await readOverview()).offers).toEqual({ live: 2, endingSoon: 1 });
});

it('counts a stop whose venue is deleted', async () => {
  const stops = createTrail().stops.map((stop) => ({ ...stop, venueId: 'venue-a' }));
  await saveRecord(database.pool, 'venues', createVenue());
  await saveRecord(database.pool, 'trails', createTrail({ stops }));
  await deleteRecord(database.pool, 'venues', 'venue-a');

  expect((await readOverview()).trails.stopsWithMissingVenue).toBe(1);
});
