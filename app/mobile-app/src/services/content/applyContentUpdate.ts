import type { Content, ContentUpdate } from '@rambla/core';

export const EMPTY_CONTENT: Content = { venues: [], offers: [], trails: [], hunts: [] };

/** Returns `records` itself if nothing changed, so that memoised results stay valid. */
function mergeRecords<Item extends { id: string }>(
  records: Item[],
  changedRecords: readonly Item[],
  deletedIds: readonly string[],
): Item[] {
  if (changedRecords.length === 0 && deletedIds.length === 0) return records;
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const id of deletedIds) recordsById.delete(id);
  for (const record of changedRecords) recordsById.set(record.id, record);
  return [...recordsById.values()];
}

export function applyContentUpdate(content: Content, update: ContentUpdate): Content {
  const { venues, offers, trails, hunts } = update.isFullSnapshot ? EMPTY_CONTENT : content;
  return {
    venues: mergeRecords(venues, update.venues, update.deletedIds.venues),
    offers: mergeRecords(offers, update.offers, update.deletedIds.offers),
    trails: mergeRecords(trails, update.trails, update.deletedIds.trails),
    hunts: mergeRecords(hunts, update.hunts, update.deletedIds.hunts),
  };
}
