import type { Venue } from '../content';
import { normalizeSearchText } from './normalizeSearchText';
import type { SearchIndex } from './searchIndex';

export const MIN_QUERY_LENGTH = 2;

/** Returns the normalised query, or '' if `query` is too short to search for. */
export function normalizeQuery(query: string): string {
  return query.trim().length < MIN_QUERY_LENGTH ? '' : normalizeSearchText(query);
}

/**
 * Returns every match, ranked: name prefix, name substring, street, district, then venues in whose
 * fields each word of a multi-word query starts a word. Each rank is in A–Z order.
 */
export function searchVenues(index: SearchIndex, query: string): Venue[] {
  const phrase = normalizeQuery(query);
  if (phrase === '') return [];

  const words = phrase.split(' ');
  const wordPrefixes = words.map((word) => ` ${word}`);
  const longestWord = words.reduce((a, b) => (b.length > a.length ? b : a));
  const candidates = index.entries.filter(({ text }) => text.includes(longestWord));

  const namePrefixMatches: Venue[] = [];
  const nameMatches: Venue[] = [];
  const streetMatches: Venue[] = [];
  const districtMatches: Venue[] = [];
  const wordMatches: Venue[] = [];
  for (const { venue, name, street, district, text } of candidates) {
    const nameOffset = name.indexOf(phrase);
    if (nameOffset === 0) namePrefixMatches.push(venue);
    else if (nameOffset > 0) nameMatches.push(venue);
    else if (street.includes(phrase)) streetMatches.push(venue);
    else if (district.includes(phrase)) districtMatches.push(venue);
    else if (words.length > 1 && wordPrefixes.every((prefix) => text.includes(prefix))) {
      wordMatches.push(venue);
    }
  }
  return namePrefixMatches.concat(nameMatches, streetMatches, districtMatches, wordMatches);
}
