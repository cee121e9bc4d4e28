import { accountDataSchema, type Session } from '@rambla/core';
import {
  createFavouriteChange,
  createItinerary,
  createItineraryChange,
  createProgress,
} from '@rambla/server/src/__tests__/support/accountFixtures';
import { listRoutes } from '@rambla/server/src/__tests__/support/listRoutes';
import type { TestApi } from '@rambla/server/src/__tests__/support/TestApi';
import { createAccountService } from '@rambla/server/src/modules/account/account.service';
import { hashToken } from '@rambla/server/src/security/tokens';
import { beforeEach, describe, expect, it } from 'vitest';
import { describeContract } from './describeContract';

const NO_RECORDS = { favourites: [], itineraries: [], trailProgress: [], huntProgress: [] };

const favouriteChange = createFavouriteChange('x');
const itinerary = createItinerary();

describeContract((createApi) => {
  let api: TestApi;
  let owner: Session;
  beforeEach(async () => {
    api = createApi();
    owner = await api.signIn();
    await api.sendRequestAs(owner, 'put', '/me/favourites', { changes: [favouriteChange] });
    await api.sendRequestAs(owner, 'put', '/me/itineraries', {
      changes: [createItineraryChange(itinerary)],
    });
    await api.sendRequestAs(owner, 'put', '/me/progress', createProgress(['a']));
  });

  async function getAccountData(session: Session, query = '') {
    const { body } = await api.sendRequestAs(session, 'get', `/me${query}`).expect(200);
    return accountDataSchema.parse(body);
  }

  describe('GET /me', () => {
    it('returns the profile and every record', async () => {
      expect(await getAccountData(owner)).toEqual({
        user: owner.user,
        favourites: [{ venueId: 'x', createdAt: favouriteChange.createdAt }],
        itineraries: [{ ...itinerary, revision: expect.any(Number) }],
        ...createProgress(['a']),
      });
    });

    it('is not cacheable', async () => {
      await api.sendRequestAs(owner, 'get', '/me').expect('Cache-Control', 'no-store');
    });
  });

  describe('every /me route', () => {
    it.each([{}, { Authorization: 'Bearer unknown' }])(
      'is a 401 with the headers %j',
      async (headers) => {
        const routes = listRoutes(api.app).filter(({ path }) => path.startsWith('/me'));

        const responses = await Promise.all(
          routes.map(({ method, path }) => api.sendRequest(method, path, {}, headers)),
        );

        expect(responses.map(({ status }) => status)).toEqual([401, 401, 401, 401, 401]);
      },
    );
  });

  describe('another account that knows the owner’s ids', () => {
    let stranger: Session;
    let ownerIds: object;
    beforeEach(async () => {
      stranger = await api.signIn();
      ownerIds = { ...owner.user, userId: owner.user.uid };
    });

    it('reads none of the records', async () => {
      const query = `?uid=${owner.user.uid}&userId=${owner.user.uid}`;

      expect(await getAccountData(stranger, query)).toEqual({ user: stranger.user, ...NO_RECORDS });
    });

    it.each([
      ['put', '/me/favourites', { changes: [createFavouriteChange('x', true)] }],
      ['put', '/me/itineraries', { changes: [createItineraryChange(itinerary, 1, true)] }],
      [
        'put',
        '/me/itineraries',
        { changes: [createItineraryChange({ ...itinerary, name: 'Mine' }, 1)] },
      ],
      ['put', '/me/progress', createProgress(['b'], 2)],
      ['post', '/auth/signout', {}],
      ['delete', '/me', {}],
    ] as const)('changes nothing with %s %s (%#)', async (method, path, body) => {
      const expectedData = await getAccountData(owner);

      const response = await api.sendRequestAs(stranger, method, path, { ...ownerIds, ...body });

      expect(response.ok).toBe(true);
      expect(await getAccountData(owner)).toEqual(expectedData);
    });

    it('gets its own session when several are read at once', async () => {
      const tokens = [stranger.token, 'unknown', owner.token];

      const sessions = await Promise.all(
        tokens.map((token) => api.storage.authRepository.findSession(hashToken(token), api.now)),
      );

      expect(sessions.map((session) => session?.user)).toEqual([
        stranger.user,
        undefined,
        owner.user,
      ]);
    });

    it('gets its own document when several are read at once', async () => {
      const snapshots = await Promise.all(
        [stranger, owner, stranger].map(({ user }) =>
          api.storage.accountRepository.readDocument(user.uid, 'favourites', [
            favouriteChange.changeId,
          ]),
        ),
      );

      const emptySnapshot = { json: null, appliedChangeIds: [] };
      expect(snapshots).toMatchObject([
        emptySnapshot,
        {
          json: expect.stringContaining('"venueId":"x"'),
          appliedChangeIds: [favouriteChange.changeId],
        },
        emptySnapshot,
      ]);
    });

    it('has change ids of its own', async () => {
      await api.sendRequestAs(stranger, 'put', '/me/favourites', { changes: [favouriteChange] });

      expect((await getAccountData(stranger)).favourites).toHaveLength(1);
    });
  });

  describe('DELETE /me', () => {
    it('ends the sessions of every phone', async () => {
      const secondSession = await api.signIn(owner.user.email);
      await api.sendRequestAs(owner, 'delete', '/me').expect(204);

      await api.sendRequestAs(secondSession, 'get', '/me').expect(401);
    });

    it('invalidates a pending code', async () => {
      const { email } = owner.user;
      const code = await api.requestCode(email);
      await api.sendRequestAs(owner, 'delete', '/me');

      await api.sendRequest('post', '/auth/verify', { email, code }).expect(400);
    });

    it('leaves no records for a new account with the same address', async () => {
      await api.sendRequestAs(owner, 'delete', '/me');

      expect(await getAccountData(await api.signIn(owner.user.email))).toMatchObject(NO_RECORDS);
    });

    it('refuses a write that was authenticated before it', async () => {
      const service = createAccountService({
        repository: api.storage.accountRepository,
        getNow: () => api.now,
      });
      await api.sendRequestAs(owner, 'delete', '/me');

      const write = service.syncFavourites(owner.user.uid, [createFavouriteChange('y')]);

      await expect(write).rejects.toMatchObject({ status: 401 });
    });
  });
});
