import {
  compareBuildingNumbers,
  createSearchIndex,
  isVenueDetailMissing,
  normalizeQuery,
  searchVenues,
  VENUE_PAGE_SIZE,
  type Venue,
  type VenuePage,
  type VenueQuery,
} from '@rambla/core';
import type { Pool } from '../../database/pool';
import { createRecordCache, type RecordsById } from '../content/recordCache';

export type ListVenues = (query: VenueQuery) => Promise<VenuePage>;

interface VenueSnapshot {
  /** Ordered by name. */
  venues: Venue[];
  recordsById: RecordsById<'venues'>;
  /** Built for the first search. */
  searchIndex?: ReturnType<typeof createSearchIndex>;
  districts: string[];
}

const compareText = new Intl.Collator('en', { numeric: true, ignorePunctuation: true }).compare;

function createSnapshot(recordsById: RecordsById<'venues'>): VenueSnapshot {
  const venues = Array.from(recordsById.values(), ({ data }) => data);
  venues.sort((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id));
  return {
    venues,
    recordsById,
    districts: [...new Set(venues.map(({ district }) => district))].sort(compareText),
  };
}

function sortVenues(venues: Venue[], { sort, direction }: VenueQuery): Venue[] {
  if (!sort) return venues;
  const compare = {
    name: (a: Venue, b: Venue) => compareText(a.name, b.name),
    street: (a: Venue, b: Venue) =>
      compareText(a.street, b.street) || compareBuildingNumbers(a.buildingNumber, b.buildingNumber),
    updatedAt: (a: Venue, b: Venue) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt),
  }[sort];
  return venues.toSorted(direction === 'asc' ? compare : (a, b) => compare(b, a));
}

function selectPage(snapshot: VenueSnapshot, query: VenueQuery): VenuePage {
  const { venues, recordsById, districts } = snapshot;
  const { search, category, district, missing, page } = query;
  const candidates = normalizeQuery(search)
    ? searchVenues((snapshot.searchIndex ??= createSearchIndex(venues)), search)
    : venues;
  const matches = candidates.filter(
    (venue) =>
      (!category || venue.category === category) &&
      (!district || venue.district === district) &&
      (!missing || isVenueDetailMissing(venue, missing)),
  );
  return {
    records: sortVenues(matches, query)
      .slice((page - 1) * VENUE_PAGE_SIZE, page * VENUE_PAGE_SIZE)
      .map(({ id }) => recordsById.get(id)!),
    matchCount: matches.length,
    totalCount: venues.length,
    districts,
  };
}

/** Searches with the app's own ranking, in memory. A write by any instance shows at once. */
export function createVenueLister(pool: Pool): ListVenues {
  const readVenues = createRecordCache(pool, 'venues');
  let snapshot: VenueSnapshot | undefined;

  return async (query) => {
    const recordsById = await readVenues();
    if (snapshot?.recordsById !== recordsById) snapshot = createSnapshot(recordsById);
    return selectPage(snapshot, query);
  };
}
