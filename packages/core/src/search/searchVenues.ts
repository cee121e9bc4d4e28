import type { Venue } from '../content';
import { normalizeSearchText } from './normalizeSearchText';
import { findEntriesWithWord, type SearchEntry, type SearchIndex } from './searchIndex';

const MIN_QUERY_LENGTH = 2;

/** Returns the normalised query, or '' if `query` is too short to search for. */
export function normalizeQuery(query: string): string {
  return query.trim().length < MIN_QUERY_LENGTH ? '' : normalizeSearchText(query);
}

/**
 * Returns the `candidates` that match the normalised `phrase`, ranked: name prefix, name substring,
 * street, district, then those in which each word of a multi-word phrase starts a word of any
 * field. Each rank keeps the order of `candidates`.
 */
export function rankMatches(candidates: readonly SearchEntry[], phrase: string): Venue[] {
  const wordPrefixes = phrase.split(' ').map((word) => ` ${word}`);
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
    else if (wordPrefixes.length > 1 && wordPrefixes.every((prefix) => text.includes(prefix))) {
      wordMatches.push(venue);
    }
  }
  return namePrefixMatches.concat(nameMatches, streetMatches, districtMatches, wordMatches);
}

/** Returns every match of `query` in rank order, and A–Z within a rank. */
export function searchVenues(index: SearchIndex, query: string): Venue[] {
  const phrase = normalizeQuery(query);
  if (phrase === '') return [];
  const longestWord = phrase.split(' ').reduce((a, b) => (b.length > a.length ? b : a));
  return rankMatches(findEntriesWithWord(index, longestWord), phrase);
}
