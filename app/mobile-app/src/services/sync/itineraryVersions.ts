import { getCopyName, hasSameItineraryContent, type Itinerary } from '@rambla/core';

/** Under another `id` the itinerary is a conflict copy, and is named as the server names one. */
export function moveToId(itinerary: Itinerary, id: string): Itinerary {
  return id === itinerary.id ? itinerary : { ...itinerary, id, name: getCopyName(itinerary.name) };
}

/** A conflict copy differs from its source only in its id and its name. */
function isCopyOf(candidate: Itinerary, source: Itinerary): boolean {
  return (
    candidate.createdAt === source.createdAt &&
    candidate.updatedAt === source.updatedAt &&
    candidate.name.endsWith(getCopyName('')) &&
    hasSameItineraryContent({ ...candidate, name: source.name }, source)
  );
}

/**
 * Finds the itinerary that still holds the content of `version`: the itinerary itself, or the
 * conflict copy that a sync has made of it. There is none if another phone has changed it.
 */
export function findVersion<Item extends Itinerary>(
  itineraries: readonly Item[],
  version: Itinerary,
): Item | undefined {
  const original = itineraries.find(({ id }) => id === version.id);
  if (original && hasSameItineraryContent(original, version)) return original;
  return itineraries.find((candidate) => candidate !== original && isCopyOf(candidate, version));
}

/** Returns `edit` with an id under which it overwrites nothing but `openedVersion`. */
export function resolveEdit(
  itineraries: readonly Itinerary[],
  edit: Itinerary,
  openedVersion: Itinerary,
  unusedId: string,
): Itinerary {
  const target = findVersion(itineraries, openedVersion);
  if (target) return moveToId(edit, target.id);

  const current = itineraries.find(({ id }) => id === edit.id);
  const isConflict = current !== undefined && !hasSameItineraryContent(current, edit);
  return isConflict ? moveToId(edit, unusedId) : edit;
}
