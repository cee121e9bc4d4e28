import { normalizeSearchText, type Venue } from '@rambla/core';
import type { Queryable } from '../../database/pool';
import { GROUPING_FIELDS, type GroupingField } from '../content/groupingFields';
import { findRecord } from '../content/records.repository';
import { findCommonestSpelling } from './editing.repository';

/**
 * Returns `venue` with a changed street or district ("sarandi") in the spelling that the other
 * venues have ("Sarandí").
 */
export async function adoptSpellings<VenueInput extends Pick<Venue, GroupingField>>(
  database: Queryable,
  id: string,
  venue: VenueInput,
): Promise<VenueInput> {
  const storedVenue = (await findRecord(database, 'venues', id))?.data;
  const result = { ...venue };
  for (const field of GROUPING_FIELDS) {
    if (venue[field] === storedVenue?.[field]) continue;
    const searchText = normalizeSearchText(venue[field]);
    const spelling = await findCommonestSpelling(database, field, searchText, id);
    if (spelling) result[field] = spelling;
  }
  return result;
}
