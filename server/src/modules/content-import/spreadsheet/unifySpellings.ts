import { GROUPING_FIELDS } from '../../content/groupingFields';
import type { VenueSummary } from '../venues.repository';
import { toMatchKey } from './parseCells';
import type { VenueRow } from './readVenueRow';

export function hasGroupingText({ texts }: VenueRow): boolean {
  return GROUPING_FIELDS.some((field) => texts[field]);
}

function findCommonestSpellings(texts: string[]): Map<string, string> {
  const counts = new Map<string, number>();
  for (const text of texts) counts.set(text, (counts.get(text) ?? 0) + 1);

  const spellingsByKey = new Map<string, string>();
  for (const [text] of [...counts].sort((first, second) => second[1] - first[1])) {
    const key = toMatchKey(text);
    if (key && !spellingsByKey.has(key)) spellingsByKey.set(key, text);
  }
  return spellingsByKey;
}

/**
 * Rewrites new streets and districts in `rows` ("CENTRO", "Centro.") to the spelling that the guide
 * keeps, or else to the file's commonest. A file that respells every venue of a street succeeds.
 * `ids[index]` is the venue of `rows[index]`.
 */
export function unifySpellings(rows: VenueRow[], ids: string[], venues: VenueSummary[]): void {
  for (const field of GROUPING_FIELDS) {
    const keptTextsById = new Map(venues.map((venue) => [venue.id, venue[field]]));
    const changedRows = rows.filter(({ texts }, index) => {
      const id = ids[index]!;
      if (!texts[field] || texts[field] === keptTextsById.get(id)) return false;
      keptTextsById.delete(id);
      return true;
    });

    const guideSpellings = findCommonestSpellings([...keptTextsById.values()]);
    const fileSpellings = findCommonestSpellings(changedRows.map(({ texts }) => texts[field]!));
    for (const { texts } of changedRows) {
      const key = toMatchKey(texts[field]!);
      texts[field] = guideSpellings.get(key) ?? fileSpellings.get(key) ?? texts[field];
    }
  }
}
