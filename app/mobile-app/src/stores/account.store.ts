import type { Session } from '@rambla/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient } from '@/services/api/apiClient';
import { createAccountApi, isUnauthorized } from '@/services/sync/accountApi';
import { hasSameJson } from '@/services/sync/accountStorage';
import { createLocalAccount, type LocalState } from '@/services/sync/localAccount';
import { syncRecords } from '@/services/sync/syncRecords';
import { createSyncScheduler } from '@/services/sync/syncScheduler';
import { createTokenRevoker } from '@/services/sync/tokenRevoker';
import {
  countChangedRecords,
  EMPTY_RECORDS,
  selectFavourites,
  selectItineraries,
  selectProgress,
  type RecordKind,
} from '@/services/sync/userRecords';
import type { AccountServices, AccountState } from './account.types';
import { createRecordActions } from './accountRecordActions';
import { createSessionActions } from './accountSessionActions';

export type { AccountState };
export type AccountStore = StoreApi<AccountState>;

/** Keeps the identity of an unchanged value, so that its subscribers don't render again. */
function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return hasSameJson(previous, next) ? previous : next;
}

function deriveState(previous: AccountState, localState: LocalState): Partial<AccountState> {
  const { session, records, signInRequest } = localState;
  const queue = session ? records.queue : [];
  return {
    loadStatus: 'ready',
    user: session?.user ?? null,
    favourites: reuseIfEqual(previous.favourites, selectFavourites(records)),
    itineraries: reuseIfEqual(previous.itineraries, selectItineraries(records)),
    progress: reuseIfEqual(previous.progress, selectProgress(records)),
    signInRequest,
    hasSessionExpired: previous.hasSessionExpired && !session,
    pendingChangeCount: countChangedRecords(queue.filter(({ status }) => status !== 'rejected')),
    rejectedEntries: reuseIfEqual(
      previous.rejectedEntries,
      queue.filter(({ status }) => status === 'rejected'),
    ),
  };
}

export function createAccountStore(services: AccountServices): AccountStore {
  return createStore<AccountState>()((set) => {
    const api = createAccountApi(createApiClient(services));
    const localAccount = createLocalAccount(services, (localState) =>
      set((previous) => deriveState(previous, localState)),
    );
    const scheduler = createSyncScheduler(services, syncKind, (syncStatus) => set({ syncStatus }));
    const tokenRevoker = createTokenRevoker(services, api);

    async function loadRecords(): Promise<void> {
      await localAccount.loadRecords().catch(() => set({ loadStatus: 'failed' }));
    }

    async function handleRequestError(session: Session, error: unknown): Promise<void> {
      if (isUnauthorized(error) && (await localAccount.endSession(session))) {
        set({ hasSessionExpired: true });
      }
    }

    async function syncKind(kind: RecordKind): Promise<void> {
      await loadRecords();
      const { session } = localAccount.getState();
      if (!session) return;
      try {
        await syncRecords(api, localAccount, session, kind);
      } catch (error) {
        await handleRequestError(session, error);
        if (localAccount.getState().session === session) throw error;
      }
    }

    return {
      loadStatus: 'loading',
      user: null,
      ...EMPTY_RECORDS.snapshot,
      signInRequest: null,
      hasSessionExpired: false,
      syncStatus: 'idle',
      pendingChangeCount: 0,
      rejectedEntries: [],
      loadRecords,
      syncNow: scheduler.syncAll,
      start() {
        void loadRecords();
        const subscriptions = [scheduler.start(), tokenRevoker.start()];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
      ...createRecordActions(services, localAccount, scheduler),
      ...createSessionActions({
        clock: services.clock,
        api,
        localAccount,
        scheduler,
        tokenRevoker,
        handleRequestError,
        onDataDeleted: () => set({ hasSessionExpired: false }),
      }),
    };
  });
}
