import { ApiError } from '../api/apiClient';
import type { AppServices, Unsubscribe } from '../services.types';
import { RECORD_KINDS, type RecordKind } from './userRecords';

export const INITIAL_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 5 * 60_000;

export type SyncStatus = 'idle' | 'syncing' | 'failed';

export interface SyncScheduler {
  /** Syncs at launch, on reconnect and on return to the foreground, until unsubscribed. */
  start(): Unsubscribe;
  /** Syncs `kind` at once, or after the current backoff delay, or on reconnect. */
  scheduleSync(kind: RecordKind): void;
  /** Syncs every kind, without a backoff delay. Never rejects: the outcome goes to `onStatus`. */
  syncAll(): Promise<void>;
}

/** Doubles with each failure. The jitter spreads the retries of many phones after an outage. */
function getRetryDelayMs(failureCount: number, errors: readonly unknown[]): number {
  const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const serverDelaysMs = errors.map((error) =>
    error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0,
  );
  return Math.max(backoffMs * (0.5 + Math.random() / 2), ...serverDelaysMs);
}

export function createSyncScheduler(
  { network, lifecycle }: Pick<AppServices, 'network' | 'lifecycle'>,
  syncKind: (kind: RecordKind) => Promise<void>,
  onStatus: (status: SyncStatus) => void,
): SyncScheduler {
  const dueKinds = new Set<RecordKind>();
  let isOnline = false;
  let failureCount = 0;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let activeRun: Promise<void> | undefined;

  function cancelRetry(): void {
    clearTimeout(retryTimeoutId);
    retryTimeoutId = undefined;
  }

  /** Returns the errors. A kind that failed is due again. */
  async function syncDueKinds(): Promise<unknown[]> {
    const kinds = [...dueKinds];
    const errors: unknown[] = [];
    dueKinds.clear();
    await Promise.all(
      kinds.map((kind) =>
        syncKind(kind).catch((error: unknown) => {
          errors.push(error);
          dueKinds.add(kind);
        }),
      ),
    );
    return errors;
  }

  async function syncUntilDone(): Promise<void> {
    let errors: unknown[];
    do {
      errors = await syncDueKinds();
    } while (errors.length === 0 && dueKinds.size > 0);

    activeRun = undefined;
    failureCount = errors.length > 0 ? failureCount + 1 : 0;
    if (failureCount > 0 && isOnline) {
      retryTimeoutId = setTimeout(startRun, getRetryDelayMs(failureCount, errors));
    }
    onStatus(failureCount > 0 ? 'failed' : 'idle');
  }

  function startRun(): Promise<void> {
    cancelRetry();
    const run = (activeRun ??= syncUntilDone());
    onStatus('syncing');
    return run;
  }

  function syncAll(): Promise<void> {
    failureCount = 0;
    RECORD_KINDS.forEach((kind) => dueKinds.add(kind));
    return startRun();
  }

  return {
    syncAll,

    scheduleSync(kind) {
      dueKinds.add(kind);
      if (isOnline && retryTimeoutId === undefined) void startRun();
    },

    start() {
      const unsubscribeFromNetwork = network.subscribe((isNowOnline) => {
        const hasReconnected = isNowOnline && !isOnline;
        isOnline = isNowOnline;
        if (hasReconnected) void syncAll();
        if (!isOnline) cancelRetry();
      });
      const unsubscribeFromLifecycle = lifecycle.subscribe((isInForeground) => {
        if (isInForeground && isOnline) void syncAll();
      });
      return () => {
        isOnline = false;
        cancelRetry();
        unsubscribeFromNetwork();
        unsubscribeFromLifecycle();
      };
    },
  };
}
