import { CONTENT_KINDS, type ContentKind } from '@rambla/core';
import type { Pool, Queryable } from '../../database/pool';
import { runInTransaction } from '../../database/runInTransaction';
import { applyChange, type AppliedChange, type WriteContext } from './applyChange';
import type { ChangeOrigin, ContentChange, ContentRecord, ContentWrite } from './content.types';
import { findRecord, findRecords } from './records.repository';
import { splitIntoBatches } from './splitIntoBatches';
import { updateVenueIndex } from './venueIndex.repository';
import { insertVersion, lockContent, storeChanges } from './versions.repository';

type ChangeBatches = Iterable<ContentChange[]> | AsyncIterable<ContentChange[]>;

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
    const recordsById = await findRecords(client, kind, ids);
    for (const change of changesOfKind) {
      appliedChanges.push(applyChange(change, recordsById.get(change.id), context));
    }
  }
  return appliedChanges.filter(({ action }) => action !== undefined);
}

async function writeBatches(
  client: Queryable,
  { author, fileName, isFromCityFiles = false }: ChangeOrigin,
  batches: ChangeBatches,
): Promise<void> {
  await lockContent(client);
  const timestamp = new Date().toISOString();

  let version: number | undefined;
  let storedCount = 0;
  for await (const batch of batches) {
    const appliedChanges = await applyBatch(client, batch, { author, timestamp, isFromCityFiles });
    if (appliedChanges.length === 0) continue;
    version ??= await insertVersion(client, { author, fileName, timestamp });
    await storeChanges(client, version, storedCount, appliedChanges);
    await updateVenueIndex(
      client,
      appliedChanges.map(({ record }) => record),
    );
    storedCount += appliedChanges.length;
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
  return writeContentBatches(pool, write, splitIntoBatches(write.changes));
}

/** `writeContent` for changes that are produced meanwhile. If `batches` throws, none is written. */
export function writeContentBatches(
  pool: Pool,
  origin: ChangeOrigin,
  batches: ChangeBatches,
): Promise<void> {
  return runInTransaction(pool, (client) => writeBatches(client, origin, batches));
}

/** `writeContent` for one change. Returns the record as it then stands. */
export function writeRecord<Kind extends ContentKind>(
  pool: Pool,
  author: string,
  change: ContentChange & { kind: Kind },
): Promise<ContentRecord<Kind>> {
  return runInTransaction(pool, async (client) => {
    await writeBatches(client, { author }, [[change]]);
    return (await findRecord<Kind>(client, change.kind, change.id))!;
  });
}
