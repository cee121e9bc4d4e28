import type { Favourite, FavouriteChange } from './sync.schema';

/** Applies `changes` in order. Adding a venue that is already a favourite has no effect. */
export function applyFavouriteChanges(
  favourites: readonly Favourite[],
  changes: readonly FavouriteChange[],
): Favourite[] {
  const result = [...favourites];
  for (const { venueId, createdAt, isDeleted } of changes) {
    const index = result.findIndex((favourite) => favourite.venueId === venueId);
    if (isDeleted && index !== -1) result.splice(index, 1);
    if (!isDeleted && index === -1) result.push({ venueId, createdAt });
  }
  return result;
}
