import type { HistoryPage } from '@rambla/core';
import type { Pool } from '../../database/pool';
import { listChangeSets, listEntries, type HistoryFilter } from './history.repository';

const PAGE_SIZE = 30;
const PREVIEW_ENTRY_COUNT = 3;

export async function getHistoryPage(
  pool: Pool,
  filter: HistoryFilter,
  beforeVersion: number | undefined,
): Promise<HistoryPage> {
  const rows = await listChangeSets(pool, filter, { beforeVersion, limit: PAGE_SIZE + 1 });
  const changeSets = rows.slice(0, PAGE_SIZE);
  const versions = changeSets.map(({ version }) => version);
  const entries = await listEntries(pool, filter, { versions, limit: PREVIEW_ENTRY_COUNT });

  return {
    changeSets: changeSets.map((changeSet) => ({
      ...changeSet,
      entries: entries.filter(({ version }) => version === changeSet.version),
    })),
    nextVersion: rows.length > PAGE_SIZE ? versions.at(-1)! : null,
  };
}
