import { randomUUID } from 'node:crypto';
import { CONTENT_KINDS, type ContentKind } from '@rambla/core';
import { createSampleContent } from '@rambla/dev/src/samples/createSampleContent';
import { fontWeights } from '@rambla/tokens';
import { addDays } from 'date-fns/addDays';
import sharp from 'sharp';
import { writeContent } from '../../modules/content/writeContent';
import { saveLink } from '../../modules/editors/editors.repository';
import { getFontFileName } from '../../modules/pages/pageStyles';
import { insertPhoto } from '../../modules/photos/photos.repository';
import { createToken, hashToken } from '../../security/tokens';
import {
  createFavouriteChange,
  createItinerary,
  createItineraryChange,
  createProgress,
} from './accountFixtures';
import { PASSWORD, type Method, type PostgresTestApi } from './TestApi';

export interface RequestInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  json?: unknown;
  form?: Record<string, unknown>;
  file?: Buffer;
}

export interface ValidRequest extends RequestInput {
  /** 200 by default. */
  expectedStatus?: number;
  /** Restores what an earlier request used up. */
  prepareState?(api: PostgresTestApi): Promise<unknown>;
}

const [STORED_ID, DELETED_ID, NEW_ID] = ['stored', 'deleted', 'new'];
const PHOTO_ID = 'a'.repeat(64);
const TOKEN = createToken();
const email = 'someone@example.com';
const link = { email: 'linked@example.com', code: '12345678', linkToken: TOKEN };
const storedLink = { tokenHash: hashToken(TOKEN), expiresAt: addDays(new Date(), 1) };
const INVITED_EMAIL = 'invited@example.com';

const { venues, offers, trails, hunts } = createSampleContent(new Date());
const { lat, lng } = venues[0]!;
const RECORDS = {
  venues: {
    ...venues[0],
    buildingNumber: '1',
    phone: '2900 0000',
    threeWordAddress: 'one.two.three',
    websiteUrl: 'https://example.com',
    photoUrl: 'https://example.com/photo.jpg',
    openingHours: [{ day: 1, opens: '09:00', closes: '17:00' }],
    statusOverride: 'closedToday',
    statusOverrideDate: '2027-01-11',
  },
  offers: { ...offers[0], venueId: STORED_ID },
  trails: { ...trails[0], stops: trails[0]!.stops.slice(0, 2) },
  hunts: { ...hunts[0], steps: hunts[0]!.steps.slice(0, 1) },
};
const CSV_FILE = Buffer.from(
  `Name,Category,Street,District,Latitude,Longitude,Opening hours\nCafé,food,Sarandí,Centro,${lat},${lng},Mon 9-17`,
);
const PHOTO_FILE = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'blue' } })
  .jpeg()
  .toBuffer();
const HISTORY_FILTER = { kind: 'venues', recordId: STORED_ID, action: 'added', search: 'a' };

/** Stores the accounts and records that the requests refer to. */
export async function seedValidRequests(api: PostgresTestApi): Promise<void> {
  await api.signIn(email, { password: PASSWORD });
  await api.signInEditor(email);
  await api.signInEditor(INVITED_EMAIL);
  await insertPhoto(api.pool, PHOTO_ID, PHOTO_FILE);
  const changes = CONTENT_KINDS.flatMap((kind) =>
    [STORED_ID, DELETED_ID].map(
      (id) => ({ action: 'save', kind, id, baseRevision: 0, data: RECORDS[kind] }) as const,
    ),
  );
  await writeContent(api.pool, { author: email, changes });
}

function storeUserLink({ storage }: PostgresTestApi) {
  const code = { email: link.email, codeHash: '', expiresAt: new Date(0), link: storedLink };
  return storage.authRepository
    .deleteUser(link.email)
    .then(() => storage.authRepository.saveCode(code));
}

function storeEditorLink({ pool }: PostgresTestApi) {
  return saveLink(pool, INVITED_EMAIL, storedLink);
}

function createRecordRequests(kind: ContentKind): Record<string, ValidRequest[]> {
  const path = `/admin/api/${kind}/:id`;
  const draftStates = kind === 'trails' || kind === 'hunts' ? [false, true] : [false];
  return {
    [`get ${path}`]: [{ params: { id: STORED_ID } }],
    [`get ${path}/authors`]: [{ params: { id: STORED_ID }, query: { afterRevision: 0 } }],
    [`delete ${path}`]: [{ params: { id: DELETED_ID }, json: { baseRevision: 1 } }],
    [`put ${path}`]: draftStates.map((isDraft) => ({
      params: { id: NEW_ID },
      json: { baseRevision: 0, isDraft, data: RECORDS[kind] },
      prepareState: ({ pool }) => pool.query('DELETE FROM content_records WHERE id = $1', [NEW_ID]),
    })),
  };
}

/** Requests that each route accepts, so that one corrupted field reaches the code behind it. */
export const VALID_REQUESTS: Record<`${Method} /${string}`, ValidRequest | ValidRequest[]> = {
  'get /content': { query: { since: randomUUID() } },
  'get /photos/:id.webp': { params: { id: PHOTO_ID } },
  'get /health': {},

  'post /auth/email-link': { json: { email }, expectedStatus: 202 },
  'post /auth/verify': {
    json: { ...link, password: PASSWORD, displayName: 'A' },
    prepareState: storeUserLink,
  },
  'post /auth/password': { json: { email, password: PASSWORD } },
  'post /auth/signout': { expectedStatus: 204 },

  'get /me': {},
  'delete /me': { expectedStatus: 204 },
  'put /me/favourites': {
    json: { changes: [createFavouriteChange('a')] },
    prepareState: ({ pool }) => pool.query('DELETE FROM applied_changes'),
  },
  'put /me/itineraries': {
    json: { changes: [createItineraryChange({ ...createItinerary(), date: '2027-01-11' })] },
    prepareState: ({ pool }) => pool.query('DELETE FROM applied_changes'),
  },
  'put /me/progress': { json: createProgress(['a']) },

  'get /': {},
  'get /privacy': {},
  'get /auth/link': { query: link },
  'get /delete-account': {},
  'post /delete-account': { form: { email } },
  'get /delete-account/confirm': { query: link },
  'post /delete-account/confirm': { form: link, prepareState: storeUserLink },
  ...Object.fromEntries(
    Object.values(fontWeights).map((weight) => [`get /fonts/${getFontFileName(weight)}`, {}]),
  ),

  'post /admin/api/session': { json: { email, password: PASSWORD } },
  'get /admin/api/session': {},
  'delete /admin/api/session': { expectedStatus: 204 },
  'post /admin/api/password/reset': { json: { email }, expectedStatus: 202 },
  'post /admin/api/password/link': { json: { token: TOKEN }, prepareState: storeEditorLink },
  'post /admin/api/password': {
    json: { token: TOKEN, password: PASSWORD },
    prepareState: storeEditorLink,
  },
  'get /admin/api/editors': {},
  'post /admin/api/editors': { json: { email: 'new@example.com' }, expectedStatus: 201 },
  'delete /admin/api/editors/:id': { params: { id: randomUUID() }, expectedStatus: 204 },

  'get /admin/api/overview': {},
  'get /admin/api/venues': {
    query: {
      search: 'a b',
      category: 'food',
      district: 'Centro',
      missing: 'photo',
      sort: 'name',
      direction: 'desc',
      page: 1,
    },
  },
  'get /admin/api/offers': {},
  'get /admin/api/trails': {},
  'get /admin/api/hunts': {},
  ...Object.assign({}, ...CONTENT_KINDS.map(createRecordRequests)),
  'get /admin/api/history': { query: { ...HISTORY_FILTER, beforeVersion: 9 } },
  'get /admin/api/history/entries': { query: { ...HISTORY_FILTER, version: 1, afterPosition: 0 } },
  'post /admin/api/history/restore': { json: { kind: 'venues', id: STORED_ID } },

  'post /admin/api/import/preview': { query: { fileName: 'venues.csv' }, file: CSV_FILE },
  // The fingerprint is compared only after the whole file is planned.
  'post /admin/api/import': {
    query: { fileName: 'venues.csv', fingerprint: '0'.repeat(64) },
    file: CSV_FILE,
    expectedStatus: 409,
  },
  'get /admin/api/import/template': { query: { format: 'csv' } },
  'get /admin/api/export': { query: { format: 'csv' } },
  'post /admin/api/photos': { file: PHOTO_FILE, expectedStatus: 201 },
  'get /admin/api/city': {},
  'get /admin/api/tiles/:scheme/:zoom/:x/:y': {
    params: { scheme: 'light', zoom: 12, x: 1408, y: 2472 },
  },
  'post /admin/api/walks': {
    json: { points: RECORDS.trails.stops.map(({ lat, lng }) => ({ lat, lng })) },
  },
};
