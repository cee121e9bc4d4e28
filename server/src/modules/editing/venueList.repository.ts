import { normalizeQuery, VENUE_PAGE_SIZE, type VenueQuery } from '@rambla/core';
import type { Queryable } from '../../database/pool';

/**
 * Takes `toVenueFilterValues` as $1 to $5. The ranks are those of the app's `rankMatches`; without a
 * search phrase, every venue has the first.
 */
const MATCHING_VENUES = `
  (SELECT *, CASE
     WHEN starts_with(search_name, $1) THEN 1
     WHEN strpos(search_name, $1) > 0 THEN 2
     WHEN strpos(search_street, $1) > 0 THEN 3
     WHEN strpos(search_district, $1) > 0 THEN 4
     WHEN cardinality($2::text[]) > 1 AND search_text LIKE ALL ($2) THEN 5
   END AS rank FROM venue_index) venues
  WHERE rank IS NOT NULL AND ($3::text IS NULL OR category = $3)
    AND ($4::text IS NULL OR district = $4) AND ($5::text IS NULL OR $5 = ANY(missing_details))`;

const SORT_COLUMNS = {
  name: ['name_key'],
  street: ['street_key', 'building_number_key'],
  updatedAt: ['updated_at'],
};

/** PostgreSQL refuses a text parameter that contains NUL. */
function removeNulCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

function toVenueFilterValues({ search, category, district, missing }: VenueQuery): unknown[] {
  const phrase = normalizeQuery(removeNulCharacters(search));
  const wordPatterns = phrase.split(' ').map((word) => `% ${word.replace(/[\\%_]/g, '\\$&')}%`);
  return [phrase, wordPatterns, category, district ? removeNulCharacters(district) : null, missing];
}

export async function countMatchingVenues(database: Queryable, query: VenueQuery): Promise<number> {
  const { rows } = await database.query(
    `SELECT count(*)::integer FROM ${MATCHING_VENUES}`,
    toVenueFilterValues(query),
  );
  return rows[0].count;
}

/** Returns the ids of the venues on `query.page`, in order. */
export async function listVenuePageIds(database: Queryable, query: VenueQuery): Promise<string[]> {
  const { sort, direction, page } = query;
  const sortTerms = sort ? SORT_COLUMNS[sort].map((column) => `${column} ${direction}`) : [];
  const { rows } = await database.query(
    `SELECT id FROM ${MATCHING_VENUES}
     ORDER BY ${[...sortTerms, 'rank', 'name_key', 'id'].join(', ')} LIMIT $6 OFFSET $7`,
    [...toVenueFilterValues(query), VENUE_PAGE_SIZE, (page - 1) * VENUE_PAGE_SIZE],
  );
  return rows.map(({ id }) => id);
}

export async function countVenuesByDistrict(
  database: Queryable,
): Promise<{ district: string; count: number }[]> {
  const { rows } = await database.query(
    'SELECT district, count(*)::integer FROM venue_index GROUP BY district',
  );
  return rows;
}
