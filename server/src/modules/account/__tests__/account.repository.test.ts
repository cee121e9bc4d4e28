import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { createTestDatabase } from '../../../__tests__/support/createTestDatabase';
import { createPostgresAccountRepository } from '../account.repository';

const CREATED_AT = '2027-01-11T13:00:00.000Z';

const { pool, drop } = await createTestDatabase();
const repository = createPostgresAccountRepository(pool);

afterAll(drop);

async function createUser(): Promise<string> {
  const id = randomUUID();
  await pool.query('INSERT INTO users (id, email, created_at) VALUES ($1, $2, now())', [id, id]);
  return id;
}

function formatFavourites(venueId: string): string {
  return JSON.stringify([{ venueId, createdAt: CREATED_AT }]);
}

/** Stores one favourite, under a change id that equals `venueId`. */
function writeFavourite(userId: string, venueId: string, expectedVersion = 0, target = repository) {
  return target.writeDocument(userId, 'favourites', {
    json: formatFavourites(venueId),
    expectedVersion,
    changeIds: [venueId],
    changeIdsExpireAt: new Date(CREATED_AT),
  });
}

it('gives each write of a batch its own result', async () => {
  const [firstUserId, secondUserId] = [await createUser(), await createUser()];
  await writeFavourite(secondUserId, 'a');
  const results = await Promise.all([
    writeFavourite(randomUUID(), 'b'),
    writeFavourite(secondUserId, 'b'),
    writeFavourite(firstUserId, 'b'),
  ]);

  expect(results).toEqual(['accountDeleted', 'versionConflict', 'written']);
});

it('stores each body of a batch in its own account', async () => {
  const userIds = [await createUser(), await createUser()];
  const expectedVenueIds = ['two\nlines', '"quoted", \\escaped'];
  await Promise.all(
    userIds.map((userId, index) => writeFavourite(userId, expectedVenueIds[index]!)),
  );
  const snapshots = await Promise.all(
    userIds.map((userId) => repository.readDocument(userId, 'favourites', [])),
  );

  expect(snapshots.map(({ json }) => json)).toEqual(expectedVenueIds.map(formatFavourites));
});

it('applies only the first of two writes to one document in a batch', async () => {
  const userId = await createUser();
  const results = await Promise.all([writeFavourite(userId, 'a'), writeFavourite(userId, 'b')]);

  expect(results).toEqual(['written', 'versionConflict']);
  expect(await repository.readDocument(userId, 'favourites', ['a', 'b'])).toMatchObject({
    json: formatFavourites('a'),
    appliedChangeIds: ['a'],
  });
});

it('accepts one write for each account from two instances that write in opposite orders', async () => {
  const userIds = await Promise.all(Array.from({ length: 40 }, createUser));
  const otherInstance = createPostgresAccountRepository(pool);
  const results = await Promise.all([
    ...userIds.map((userId) => writeFavourite(userId, 'a')),
    ...[...userIds].reverse().map((userId) => writeFavourite(userId, 'b', 0, otherInstance)),
  ]);

  expect(results.filter((result) => result === 'written')).toHaveLength(userIds.length);
});
