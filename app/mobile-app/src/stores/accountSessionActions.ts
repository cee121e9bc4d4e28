import type { Session } from '@rambla/core';
import type { AccountApi } from '@/services/sync/accountApi';
import type { LocalAccount } from '@/services/sync/localAccount';
import type { SyncScheduler } from '@/services/sync/syncScheduler';
import { selectFavourites, selectItineraries, selectProgress } from '@/services/sync/userRecords';
import type { AccountServices, SessionActions } from './account.types';

interface SessionDependencies {
  clock: AccountServices['clock'];
  api: AccountApi;
  localAccount: LocalAccount;
  scheduler: SyncScheduler;
  /** Ends `session` if `error` is a 401. */
  handleRequestError(session: Session, error: unknown): Promise<void>;
  onDataDeleted(): void;
}

export function createSessionActions(dependencies: SessionDependencies): SessionActions {
  const { clock, api, localAccount, scheduler, handleRequestError, onDataDeleted } = dependencies;

  /** The phone has already deleted the token; one that the server still holds expires when idle. */
  function revokeInBackground({ token }: Session): void {
    api.revokeToken(token).catch(() => undefined);
  }

  async function startSession(session: Session): Promise<void> {
    const previousSession = localAccount.getState().session;
    await localAccount.startSession(session);
    if (previousSession) revokeInBackground(previousSession);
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
    await localAccount.load();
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
      if (session && (await localAccount.endSession(session))) revokeInBackground(session);
    },

    exportData: async () => JSON.stringify(await collectData(), null, 2),

    async deleteData() {
      // An unreadable database has no session, and deleting it is the user's way to recover.
      await localAccount.load().catch(() => undefined);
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
