import {
  createSearchEntries,
  isVenueDetailMissing,
  normalizeSearchText,
  VENUE_DETAILS,
  type SearchEntry,
  type Venue,
} from '@rambla/core';
import type { Queryable } from '../../database/pool';
import type { ContentRecord } from './content.types';

const SORT_KEY_DIGIT_COUNT = 10;

/** Compared byte by byte, these keys ignore case, accents and punctuation, and put 2 before 10. */
function createSortKey(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

function createIndexRow({ venue, name, street, district, text }: SearchEntry): object {
  return {
    id: venue.id,
    category: venue.category,
    district: venue.district,
    missing_details: VENUE_DETAILS.filter((detail) => isVenueDetailMissing(venue, detail)),
    updated_at: venue.updatedAt,
    name_key: createSortKey(venue.name),
    street_key: createSortKey(venue.street),
    building_number_key: venue.buildingNumber && createSortKey(venue.buildingNumber),
    search_name: name,
    search_street: street,
    search_district: district,
    search_text: text,
  };
}

/** Replaces the index rows of the venues among `records`. A deleted venue has none. */
export async function updateVenueIndex(
  client: Queryable,
  records: readonly ContentRecord[],
): Promise<void> {
  const venueRecords = records.filter(({ kind }) => kind === 'venues');
  if (venueRecords.length === 0) return;

  const venues = venueRecords
    .filter(({ isDeleted }) => !isDeleted)
    .map(({ data }) => data as Venue);
  await client.query('DELETE FROM venue_index WHERE id = ANY($1)', [
    venueRecords.map(({ id }) => id),
  ]);
  await client.query(
    'INSERT INTO venue_index SELECT * FROM json_populate_recordset(NULL::venue_index, $1)',
    [JSON.stringify(createSearchEntries(venues).map(createIndexRow))],
  );
}
