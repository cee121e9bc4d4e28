import type { VenuePage, VenueQuery } from '@rambla/core';
import type { Pool } from '../../database/pool';
import { findRecords } from '../content/records.repository';
import {
  countMatchingVenues,
  countVenuesByDistrict,
  listVenuePageIds,
} from './venueList.repository';

const compareText = new Intl.Collator('en', { numeric: true, ignorePunctuation: true }).compare;

export async function listVenues(pool: Pool, query: VenueQuery): Promise<VenuePage> {
  const [ids, matchCount, districtCounts] = await Promise.all([
    listVenuePageIds(pool, query),
    countMatchingVenues(pool, query),
    countVenuesByDistrict(pool),
  ]);
  const recordsById = await findRecords(pool, 'venues', ids);
  return {
    records: ids.map((id) => recordsById.get(id)!),
    matchCount,
    totalCount: districtCounts.reduce((sum, { count }) => sum + count, 0),
    districts: districtCounts.map(({ district }) => district).sort(compareText),
  };
}
