import { normalizeSearchText, type Venue } from '@rambla/core';
import type { Queryable } from '../../database/pool';
import { GROUPING_FIELDS, type GroupingField } from '../content/groupingFields';
import { findRecord } from '../content/records.repository';
import { findCommonestSpelling } from './editing.repository';

/** Whether `spelling` has every accent of `text`, given that they are equal when normalised. */
function keepsAccents(spelling: string, text: string): boolean {
  const hasAccents = /\p{Mark}/u.test(text.normalize('NFD'));
  return !hasAccents || spelling.toLowerCase() === text.toLowerCase();
}

/**
 * Returns `venue` with a new street or district ("sarandi") in the spelling that the other
 * venues have ("Sarandí"). A typed accent, and a correction of the stored spelling, are kept.
 */
export async function canonicalizeSpellings<VenueInput extends Pick<Venue, GroupingField>>(
  database: Queryable,
  id: string,
  venue: VenueInput,
): Promise<VenueInput> {
  const storedVenue = (await findRecord(database, 'venues', id))?.data;
  const result = { ...venue };
  for (const field of GROUPING_FIELDS) {
    const searchText = normalizeSearchText(venue[field]);
    if (storedVenue && searchText === normalizeSearchText(storedVenue[field])) continue;
    const spelling = await findCommonestSpelling(database, field, searchText, id);
    if (spelling && keepsAccents(spelling, venue[field])) result[field] = spelling;
  }
  return result;
}
