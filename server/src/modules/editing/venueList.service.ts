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
import { createContentRepository } from '../content/content.repository';
import type { ContentRecord } from '../content/content.types';
import { listRecords } from '../content/records.repository';

export type ListVenues = (query: VenueQuery) => Promise<VenuePage>;

interface VenueSnapshot {
  /** Ordered by name. */
  venues: Venue[];
  recordsById: Map<string, ContentRecord<'venues'>>;
  searchIndex: ReturnType<typeof createSearchIndex>;
  districts: string[];
}

const compareText = new Intl.Collator('en', { numeric: true, ignorePunctuation: true }).compare;

async function loadSnapshot(pool: Pool): Promise<VenueSnapshot> {
  const records = await listRecords(pool, 'venues');
  const venues = records.map(({ data }) => data).sort((a, b) => compareText(a.name, b.name));
  return {
    venues,
    recordsById: new Map(records.map((record) => [record.id, record])),
    searchIndex: createSearchIndex(venues),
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
  const { venues, recordsById, searchIndex, districts } = snapshot;
  const { search, category, district, missing, page } = query;
  const isSearching = normalizeQuery(search) !== '';
  const matches = (isSearching ? searchVenues(searchIndex, search) : venues).filter(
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

/**
 * Searches with the app's own ranking, in memory. The snapshot is reloaded when the content cursor
 * changes, so a write by another instance or by a command shows at once.
 */
export function createVenueLister(pool: Pool): ListVenues {
  const contentRepository = createContentRepository(pool);
  let cache: { cursor: string; snapshot: Promise<VenueSnapshot> } | undefined;

  return async (query) => {
    const { currentCursor } = await contentRepository.resolveCursor(undefined);
    if (cache?.cursor !== currentCursor) {
      cache = { cursor: currentCursor, snapshot: loadSnapshot(pool) };
      cache.snapshot.catch(() => (cache = undefined));
    }
    return selectPage(await cache.snapshot, query);
  };
}
