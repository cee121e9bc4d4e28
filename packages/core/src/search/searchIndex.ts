import { getVenueTypeLabel, type Venue } from '../content';
import { compareSortKeys, normalizeSearchText } from './normalizeSearchText';

/** A venue with its searchable fields normalised. */
export interface SearchEntry {
  venue: Venue;
  name: string;
  street: string;
  district: string;
  /** All fields, the building number and the type label, each word preceded by a space. */
  text: string;
}

export interface SearchIndex {
  /** Ordered by name, so that every filtered subset is in A–Z order. */
  entries: readonly SearchEntry[];
  /** The `text` of all entries, one a line, so that a native `indexOf` scans them in one call. */
  joinedText: string;
  /** Keyed by the offset of the line break that ends the entry's line in `joinedText`. */
  entriesByLineEnd: ReadonlyMap<number, SearchEntry>;
}

/** Returns one entry for each venue, ordered by name. */
export function createSearchEntries(venues: readonly Venue[]): SearchEntry[] {
  const normalizedTexts = new Map<string, string>();

  function normalizeRepeatedText(text: string): string {
    let normalizedText = normalizedTexts.get(text);
    if (normalizedText === undefined) {
      normalizedText = normalizeSearchText(text);
      normalizedTexts.set(text, normalizedText);
    }
    return normalizedText;
  }

  const entries = venues.map((venue) => {
    const name = normalizeSearchText(venue.name);
    const street = normalizeRepeatedText(venue.street);
    const district = normalizeRepeatedText(venue.district);
    const typeLabel = normalizeRepeatedText(getVenueTypeLabel(venue));
    const buildingNumber = normalizeRepeatedText(venue.buildingNumber ?? '');
    const text = ['', name, street, buildingNumber, district, typeLabel].join(' ');
    return { venue, name, street, district, text };
  });
  return entries.sort((a, b) => compareSortKeys(a.name, b.name));
}

export function createSearchIndex(venues: readonly Venue[]): SearchIndex {
  const entries = createSearchEntries(venues);
  const entriesByLineEnd = new Map<number, SearchEntry>();
  let lineEnd = -1;
  for (const entry of entries) {
    lineEnd += entry.text.length + 1;
    entriesByLineEnd.set(lineEnd, entry);
  }
  const joinedText = `${entries.map(({ text }) => text).join('\n')}\n`;
  return { entries, joinedText, entriesByLineEnd };
}

/** Returns the entries whose `text` contains `word`, which must be normalised and not empty. */
export function findEntriesWithWord(
  { joinedText, entriesByLineEnd }: SearchIndex,
  word: string,
): SearchEntry[] {
  const matches: SearchEntry[] = [];
  let matchOffset = joinedText.indexOf(word);
  while (matchOffset !== -1) {
    const lineEnd = joinedText.indexOf('\n', matchOffset);
    matches.push(entriesByLineEnd.get(lineEnd)!);
    matchOffset = joinedText.indexOf(word, lineEnd);
  }
  return matches;
}
