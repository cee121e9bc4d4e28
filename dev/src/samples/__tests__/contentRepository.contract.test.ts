import type { Content } from '@rambla/core';
import { createRouterApp } from '@rambla/server/src/__tests__/support/createRouterApp';
import {
  fetchUpdate,
  setUpContentDatabase,
} from '@rambla/server/src/modules/content/__tests__/contentFixtures';
import { createContentRepository } from '@rambla/server/src/modules/content/content.repository';
import { createContentRouter } from '@rambla/server/src/modules/content/content.routes';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createContent, createOffer, createVenue } from '../../testing/contentFixtures';
import { createSampleContent } from '../createSampleContent';
import { createInMemoryContentRepository } from '../inMemoryContentRepository';
import { seedSampleContent } from '../seedSampleContent';

const database = setUpContentDatabase();

async function createSeededRepository(content: Content) {
  await seedSampleContent(database.pool, content);
  return createContentRepository(database.pool);
}

describe.each([
  ['in memory', createInMemoryContentRepository],
  ['on PostgreSQL', createSeededRepository],
])('GET /content %s', (_, createRepository) => {
  async function createApp(content: Partial<Content> = { venues: [createVenue()] }) {
    return createRouterApp(createContentRouter(await createRepository(createContent(content))));
  }

  it.each([
    undefined,
    '',
    'unknown',
    '\0',
    '2027-01-01T00:00:00Z',
    '11111111-1111-4111-8111-111111111111',
  ])('sends a full snapshot for the cursor %j', async (cursor) => {
    expect(await fetchUpdate(await createApp(), cursor)).toMatchObject({
      isFullSnapshot: true,
      venues: [{ id: 'venue-a' }],
    });
  });

  it('sends no records for the current cursor', async () => {
    const app = await createApp();
    const { cursor } = await fetchUpdate(app);

    expect(await fetchUpdate(app, cursor)).toEqual({
      ...createContent(),
      cursor,
      isFullSnapshot: false,
      deletedIds: createContent(),
    });
  });

  it('sends future offers but not inactive ones', async () => {
    const dates = { startsAt: '2999-01-01T00:00:00Z', endsAt: '2999-02-01T00:00:00Z' };
    const offers = [createOffer({ id: 'future', ...dates }), createOffer({ active: false })];

    expect((await fetchUpdate(await createApp({ offers }))).offers).toMatchObject([
      { id: 'future' },
    ]);
  });

  it('sends plain JSON to a client that does not accept gzip', async () => {
    const response = await request(await createApp())
      .get('/content')
      .set('Accept-Encoding', 'identity');

    expect(response.headers).not.toHaveProperty('content-encoding');
    expect(response.body.venues).toHaveLength(1);
  });

  it('sends the whole sample city in at most 300 KB', async () => {
    const response = await request(await createApp(createSampleContent(new Date()))).get(
      '/content',
    );

    expect(Number(response.headers['content-length'])).toBeLessThanOrEqual(300_000);
  });
});
