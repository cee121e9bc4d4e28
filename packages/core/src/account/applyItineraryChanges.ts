import { MAX_ITINERARY_NAME_LENGTH, type Itinerary } from '../itineraries';
import type { ItineraryChange, SyncedItinerary } from './sync.schema';

export interface ItinerarySet {
  itineraries: SyncedItinerary[];
  /** One counter for the set, so that a restored itinerary never repeats an earlier revision. */
  lastRevision: number;
}

const COPY_SUFFIX = ' (copy)';
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export function getCopyName(name: string): string {
  const prefix = name.slice(0, MAX_ITINERARY_NAME_LENGTH - COPY_SUFFIX.length);
  return prefix.replace(TRAILING_HIGH_SURROGATE, '').trimEnd() + COPY_SUFFIX;
}

export function hasSameItineraryContent(a: Itinerary, b: Itinerary): boolean {
  return (
    a.name === b.name &&
    a.date === b.date &&
    a.venueIds.length === b.venueIds.length &&
    a.venueIds.every((venueId, index) => venueId === b.venueIds[index])
  );
}

/**
 * Applies `changes` in order. A change is stale if its `baseRevision` is not the stored revision.
 * A stale deletion is ignored, and a stale edit becomes a copy whose id is the `changeId`.
 */
export function applyItineraryChanges(
  set: ItinerarySet,
  changes: readonly ItineraryChange[],
): ItinerarySet {
  const itinerariesById = new Map(set.itineraries.map((itinerary) => [itinerary.id, itinerary]));
  let { lastRevision } = set;

  function storeItinerary(itinerary: Itinerary): void {
    lastRevision += 1;
    itinerariesById.set(itinerary.id, { ...itinerary, revision: lastRevision });
  }

  for (const { changeId, baseRevision, isDeleted, itinerary } of changes) {
    const storedItinerary = itinerariesById.get(itinerary.id);
    const isStale = storedItinerary !== undefined && storedItinerary.revision !== baseRevision;

    if (isDeleted) {
      if (!isStale) itinerariesById.delete(itinerary.id);
    } else if (!isStale) {
      storeItinerary(itinerary);
    } else if (!hasSameItineraryContent(storedItinerary, itinerary)) {
      storeItinerary({ ...itinerary, id: changeId, name: getCopyName(itinerary.name) });
    }
  }
  return { itineraries: [...itinerariesById.values()], lastRevision };
}
