import { MAX_CHANGES_PER_REQUEST, type Session } from '@rambla/core';
import { isRefusal, isUnauthorized, type AccountApi } from './accountApi';
import {
  acknowledgeBatch,
  claimBatch,
  hasPendingEntries,
  rejectEntry,
  selectSentEntries,
} from './batches';
import type { LocalAccount } from './localAccount';
import type { RecordKind } from './userRecords';

/** Sends every pending change of `kind`, and stores the server's current records. */
export async function syncRecords(
  api: AccountApi,
  localAccount: LocalAccount,
  session: Session,
  kind: RecordKind,
): Promise<void> {
  let batchSize = MAX_CHANGES_PER_REQUEST;

  while (true) {
    const claimedRecords = await localAccount.updateRecords(session, (records) =>
      claimBatch(records, kind, MAX_CHANGES_PER_REQUEST),
    );
    const batch = selectSentEntries(claimedRecords, kind).slice(0, batchSize);

    try {
      const serverRecords = await api.putBatch(session.token, kind, batch);
      const remainingRecords = await localAccount.updateRecords(session, (records) =>
        acknowledgeBatch(records, batch, serverRecords),
      );
      if (!hasPendingEntries(remainingRecords, kind)) return;
    } catch (error) {
      const [firstEntry] = batch;
      if (!firstEntry || !isRefusal(error) || isUnauthorized(error)) throw error;

      // The server refuses a batch as a whole. Single changes show which one it refuses.
      if (batch.length > 1) batchSize = 1;
      else await localAccount.updateRecords(session, (records) => rejectEntry(records, firstEntry));
    }
  }
}
