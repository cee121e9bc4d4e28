import type { Subcategory, Venue, VenueCategory } from '../content';
import { getDistanceMeters, METERS_PER_LATITUDE_DEGREE, type Coordinates } from '../geo';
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

/**
 * Returns the `count` nearest venues that satisfy `isCandidate`, nearest first. Only a venue that
 * is near enough is tested, which is a small share of a city.
 */
export function findNearestVenues(
  venues: readonly Venue[],
  origin: Coordinates,
  count: number,
  isCandidate: (venue: Venue) => boolean,
): Venue[] {
  const nearest: { venue: Venue; distanceMeters: number }[] = [];
  let limitMeters = Infinity;
  for (const venue of venues) {
    // The north-south distance is a lower bound that needs no trigonometry.
    if (Math.abs(venue.lat - origin.lat) * METERS_PER_LATITUDE_DEGREE >= limitMeters) continue;
    const distanceMeters = getDistanceMeters(origin, venue);
    if (distanceMeters >= limitMeters || !isCandidate(venue)) continue;
    nearest.push({ venue, distanceMeters });
    nearest.sort((a, b) => a.distanceMeters - b.distanceMeters).splice(count);
    limitMeters = nearest[count - 1]?.distanceMeters ?? Infinity;
  }
  return nearest.map(({ venue }) => venue);
}
