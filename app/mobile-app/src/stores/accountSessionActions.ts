import type { Session } from '@rambla/core';
import type { AccountApi } from '@/services/sync/accountApi';
import type { LocalAccount } from '@/services/sync/localAccount';
import type { SyncScheduler } from '@/services/sync/syncScheduler';
import type { TokenRevoker } from '@/services/sync/tokenRevoker';
import { selectFavourites, selectItineraries, selectProgress } from '@/services/sync/userRecords';
import type { AccountServices, SessionActions } from './account.types';

interface SessionDependencies {
  clock: AccountServices['clock'];
  api: AccountApi;
  localAccount: LocalAccount;
  scheduler: SyncScheduler;
  tokenRevoker: TokenRevoker;
  /** Ends `session` if `error` is a 401. */
  handleRequestError(session: Session, error: unknown): Promise<void>;
  onDataDeleted(): void;
}

export function createSessionActions(dependencies: SessionDependencies): SessionActions {
  const { clock, api, localAccount, scheduler, tokenRevoker, handleRequestError, onDataDeleted } =
    dependencies;

  async function startSession(session: Session): Promise<void> {
    const previousSession = localAccount.getState().session;
    await localAccount.startSession(session);
    if (previousSession) tokenRevoker.revokeInBackground(previousSession.token);
    void scheduler.syncAll();
  }

  async function requestWithToken<Result>(
    session: Session,
    request: (token: string) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await request(session.token);
    } catch (error) {
      await handleRequestError(session, error);
      throw error;
    }
  }

  async function collectData(): Promise<object> {
    await localAccount.loadRecords();
    const { session, records } = localAccount.getState();
    if (!session) {
      return {
        favourites: selectFavourites(records),
        itineraries: selectItineraries(records),
        ...selectProgress(records),
      };
    }
    const accountData = await requestWithToken(session, api.getAccountData);
    return { ...accountData, unsentChanges: records.queue.map(({ change }) => change) };
  }

  return {
    async requestSignInCode(email, purpose) {
      await api.requestEmailLink(email);
      const requestedAt = clock.getNow().toISOString();
      await localAccount.saveSignInRequest({ email, purpose, requestedAt });
    },

    signInWithCode: async (request) => startSession(await api.verifyCode(request)),
    signInWithPassword: async (request) => startSession(await api.verifyPassword(request)),

    async signOut() {
      const { session } = localAccount.getState();
      if (session && (await localAccount.endSession(session))) {
        tokenRevoker.revokeInBackground(session.token);
      }
    },

    exportData: async () => JSON.stringify(await collectData(), null, 2),

    async deleteData() {
      // No load here: it could find a session after the user confirmed only a local deletion.
      const { session } = localAccount.getState();
      if (session) {
        await requestWithToken(session, api.deleteAccount);
        await localAccount.deleteAccount(session.user);
      } else {
        await localAccount.deleteDatabase();
      }
      onDataDeleted();
    },
  };
}
