import type { Subcategory, Venue, VenueCategory } from '../content';
import { getDistanceMeters, type Coordinates } from '../geo';
import { getVenueStatus, type CityTime } from '../status';
import { compareSortKeys, normalizeSearchText } from './normalizeSearchText';

export interface VenueFilters {
  /** Empty or absent means every category. */
  categories?: readonly VenueCategory[];
  district?: string;
  subcategory?: Subcategory;
  /** Keeps the venues that are open at this time; those of unknown status are left out. */
  openAt?: CityTime;
}

export function filterVenues(
  venues: readonly Venue[],
  { categories = [], district, subcategory, openAt }: VenueFilters,
): Venue[] {
  return venues.filter(
    (venue) =>
      (categories.length === 0 || categories.includes(venue.category)) &&
      (district === undefined || venue.district === district) &&
      (subcategory === undefined || venue.subcategory === subcategory) &&
      (openAt === undefined || getVenueStatus(venue, openAt) === 'open'),
  );
}

export function sortVenuesByName(venues: readonly Venue[]): Venue[] {
  return venues
    .map((venue) => ({ venue, sortKey: normalizeSearchText(venue.name) }))
    .sort((a, b) => compareSortKeys(a.sortKey, b.sortKey))
    .map(({ venue }) => venue);
}

export function sortVenuesByDistance(venues: readonly Venue[], origin: Coordinates): Venue[] {
  return venues
    .map((venue) => ({ venue, distanceMeters: getDistanceMeters(origin, venue) }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters)
    .map(({ venue }) => venue);
}

/** Returns the first `count` of `sortVenuesByDistance`, without sorting the others. */
export function findNearestVenues(
  venues: readonly Venue[],
  origin: Coordinates,
  count: number,
): Venue[] {
  const nearest: { venue: Venue; distanceMeters: number }[] = [];
  for (const venue of venues) {
    const distanceMeters = getDistanceMeters(origin, venue);
    if (distanceMeters >= (nearest[count - 1]?.distanceMeters ?? Infinity)) continue;
    nearest.push({ venue, distanceMeters });
    nearest.sort((a, b) => a.distanceMeters - b.distanceMeters).splice(count);
  }
  return nearest.map(({ venue }) => venue);
}
