import type { Favourite, FavouriteChange } from './sync.schema';

/** Applies `changes` in order. Adding a venue that is already a favourite has no effect. */
export function applyFavouriteChanges(
  favourites: readonly Favourite[],
  changes: readonly FavouriteChange[],
): Favourite[] {
  const favouritesByVenueId = new Map(
    favourites.map((favourite) => [favourite.venueId, favourite]),
  );
  for (const { venueId, createdAt, isDeleted } of changes) {
    if (isDeleted) {
      favouritesByVenueId.delete(venueId);
    } else if (!favouritesByVenueId.has(venueId)) {
      favouritesByVenueId.set(venueId, { venueId, createdAt });
    }
  }
  return [...favouritesByVenueId.values()];
}
