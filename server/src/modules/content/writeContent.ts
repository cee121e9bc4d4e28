import { CONTENT_KINDS, type ContentKind } from '@rambla/core';
import type { Pool, Queryable } from '../../database/pool';
import { runInTransaction } from '../../database/runInTransaction';
import { applyChange, type AppliedChange, type WriteContext } from './applyChange';
import type { ContentChange, ContentRecord, ContentWrite } from './content.types';
import { findRecord, findRecords } from './records.repository';
import { updateVenueIndex } from './venueIndex.repository';
import { insertVersion, lockContent, storeChanges } from './versions.repository';

/** Bounds the memory that a large import takes, and lets other requests run between batches. */
const BATCH_SIZE = 1000;

async function applyBatch(
  client: Queryable,
  changes: readonly ContentChange[],
  context: WriteContext,
): Promise<AppliedChange[]> {
  const appliedChanges: AppliedChange[] = [];
  for (const kind of CONTENT_KINDS) {
    const changesOfKind = changes.filter((change) => change.kind === kind);
    if (changesOfKind.length === 0) continue;

    const ids = changesOfKind.map(({ id }) => id);
    const records = await findRecords(client, kind, ids);
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const change of changesOfKind) {
      appliedChanges.push(applyChange(change, recordsById.get(change.id), context));
    }
  }
  return appliedChanges.filter(({ action }) => action !== undefined);
}

async function writeChanges(client: Queryable, write: ContentWrite): Promise<void> {
  const { author, changes, fileName, isFromCityFiles = false } = write;
  await lockContent(client);
  const timestamp = new Date().toISOString();

  let version: number | undefined;
  for (let offset = 0; offset < changes.length; offset += BATCH_SIZE) {
    const batch = changes.slice(offset, offset + BATCH_SIZE);
    const appliedChanges = await applyBatch(client, batch, { author, timestamp, isFromCityFiles });
    if (appliedChanges.length === 0) continue;
    version ??= await insertVersion(client, { author, fileName, timestamp });
    await storeChanges(client, version, offset, appliedChanges);
    await updateVenueIndex(
      client,
      appliedChanges.map(({ record }) => record),
    );
  }
}

/**
 * The only way in which content changes: all of `write.changes`, as one version with its history,
 * or none. A change that alters nothing leaves no trace. Each record may appear once.
 *
 * Throws an `HttpError`: 409 `revision_conflict` for a stale `baseRevision`, 404 for an unknown
 * record, and 400 for invalid data that is not a draft.
 */
export function writeContent(pool: Pool, write: ContentWrite): Promise<void> {
  return runInTransaction(pool, (client) => writeChanges(client, write));
}

/** `writeContent` for one change. Returns the record as it then stands. */
export function writeRecord<Kind extends ContentKind>(
  pool: Pool,
  author: string,
  change: ContentChange & { kind: Kind },
): Promise<ContentRecord<Kind>> {
  return runInTransaction(pool, async (client) => {
    await writeChanges(client, { author, changes: [change] });
    return (await findRecord<Kind>(client, change.kind, change.id))!;
  });
}
