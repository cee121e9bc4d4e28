import { randomUUID } from 'node:crypto';
import type { ContentKind } from '@rambla/core';
import { createSampleContent } from '@rambla/dev/src/samples/createSampleContent';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { writeRecord } from '../modules/content/writeContent';
import {
  createFavouriteChange,
  createItinerary,
  createItineraryChange,
  createProgress,
} from './support/accountFixtures';
import { listRoutes } from './support/listRoutes';
import { corruptValue, createNestedJson, malformedValue } from './support/malformedValues';
import { setUpPostgresApi } from './support/setUpPostgresApi';
import { PASSWORD, type Headers, type Method } from './support/TestApi';

const SEED = 20270110;
const email = 'someone@example.com';
const content = createSampleContent(new Date());
const venue = content.venues[0]!;

function createSaveBodies(kind: ContentKind) {
  const data = kind === 'offers' ? { ...content.offers[0], venueId: venue.id } : content[kind][0];
  const draftStates = kind === 'trails' || kind === 'hunts' ? [false, true] : [false];
  return draftStates.map(
    (isDraft) => ['put', `/admin/api/${kind}/NEW_ID`, { baseRevision: 0, isDraft, data }] as const,
  );
}

/** Bodies that pass validation, so that a corrupted field reaches the code behind it. */
const VALID_REQUESTS = [
  ['post', '/auth/email-link', { email }],
  ['post', '/auth/verify', { email, code: '12345678', password: PASSWORD, displayName: 'A' }],
  ['post', '/auth/password', { email, password: PASSWORD }],
  ['put', '/me/favourites', { changes: [createFavouriteChange('a')] }],
  ['put', '/me/itineraries', { changes: [createItineraryChange(createItinerary())] }],
  ['put', '/me/progress', createProgress(['a'])],
  ['post', '/delete-account/confirm', { email, code: '12345678' }],
  ['post', '/admin/api/session', { email, password: PASSWORD }],
  ['post', '/admin/api/password', { token: 'a', password: PASSWORD }],
  ['post', '/admin/api/editors', { email }],
  [
    'post',
    '/admin/api/walks',
    { points: content.venues.slice(0, 2).map(({ lat, lng }) => ({ lat, lng })) },
  ],
  ['post', '/admin/api/history/restore', { kind: 'venues', id: venue.id }],
  ...(['venues', 'offers', 'trails', 'hunts'] as const).flatMap(createSaveBodies),
] as const;

const QUERY_NAMES =
  'since email search district page sort kind beforeVersion version afterRevision format fileName';
const SESSION_ENDING_ROUTES = ['post /auth/signout', 'delete /me', 'delete /admin/api/session'];

const getApi = setUpPostgresApi();

/** A user's and an editor's credentials at once, so that every route gets past its guard. */
async function createHeaders(): Promise<Headers> {
  const { token } = await getApi().signIn();
  const { headers } = await getApi().signInEditor();
  return { ...headers, Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
}

async function expectNoServerError(method: Method, path: string, body: string, headers: Headers) {
  const { status } = await getApi().send(
    method,
    path.replace('NEW_ID', randomUUID()),
    body,
    headers,
  );
  const errorLine = getApi().logLines.findLast((line) => line.includes('"err"'));
  expect(status, `${method} ${path.slice(0, 200)} ${errorLine}`).toBeLessThan(500);
}

async function forEachRoute(
  check: (method: Method, path: string, headers: Headers) => Promise<void>,
) {
  let headers = await createHeaders();
  for (const { method, path } of listRoutes(getApi().app)) {
    await check(method, path, headers);
    if (SESSION_ENDING_ROUTES.includes(`${method} ${path}`)) headers = await createHeaders();
  }
}

beforeAll(() =>
  writeRecord(getApi().pool, email, {
    action: 'save',
    kind: 'venues',
    id: venue.id,
    baseRevision: 0,
    data: venue,
  }),
);

describe.each(VALID_REQUESTS)('%s %s (%#)', (method, path, validBody) => {
  it('has no server error for a corrupted field', async () => {
    const headers = await createHeaders();
    await fc.assert(
      fc.asyncProperty(corruptValue(validBody), async (body) => {
        await getApi().pool.query('DELETE FROM rate_limits');
        await expectNoServerError(method, path, JSON.stringify(body), headers);
      }),
      { seed: SEED, numRuns: 60 },
    );
  });

  it('has no server error for a deeply nested extra field', async () => {
    const json = JSON.stringify(validBody).replaceAll('{', `{"extra":NESTED,`);
    const body = json.replace(/NESTED/g, createNestedJson(10_000));
    await expectNoServerError(method, path, body, await createHeaders());
  });
});

describe('every route', () => {
  it('has no server error for an arbitrary JSON body', () =>
    forEachRoute((method, path, headers) =>
      fc.assert(
        fc.asyncProperty(malformedValue, (body) =>
          expectNoServerError(method, path, JSON.stringify(body), headers),
        ),
        { seed: SEED, numRuns: method === 'get' ? 1 : 15 },
      ),
    ));

  it.each([
    ['truncated JSON', '{"email":', 'application/json'],
    ['deep nesting', createNestedJson(100_000), 'application/json'],
    ['an unknown charset', '{}', 'application/json; charset=none'],
    ['binary data', 'PK\u0003\u0004\u0000', 'application/octet-stream'],
    ['a malformed form', 'email=%ZZ&email=%00&code[a]=1', 'application/x-www-form-urlencoded'],
  ])('has no server error for %s', (_description, body, contentType) =>
    forEachRoute((method, path, headers) =>
      expectNoServerError(method, path, body, { ...headers, 'Content-Type': contentType }),
    ),
  );

  it.each(['%00', '%ZZ', '%ED%A0%80', '99999999999999999999', '-1', '1.5', '__proto__'])(
    'has no server error for %j in its path or query',
    (value) =>
      forEachRoute(async (method, path, headers) => {
        if (path.includes('/1'))
          await expectNoServerError(method, path.replaceAll('/1', `/${value}`), '{}', headers);
        if (method !== 'get' && !path.includes('import')) return;
        for (const name of QUERY_NAMES.split(' ')) {
          await expectNoServerError(method, `${path}?${name}=${value}`, '{}', headers);
        }
      }),
  );
});
