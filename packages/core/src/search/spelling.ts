import { distance as getEditDistance } from 'fastest-levenshtein';
import type { Venue } from '../content';
import { normalizeSearchText } from './normalizeSearchText';
import type { SearchIndex } from './searchIndex';
import { normalizeQuery, searchVenues } from './searchVenues';

const MIN_CORRECTED_WORD_LENGTH = 4;
const MIN_WORD_LENGTH_FOR_TWO_EDITS = 5;

/** The normalised words of all venue names, streets and districts, the most frequent first. */
export type SpellingDictionary = readonly string[];

export function createSpellingDictionary({ entries }: SearchIndex): SpellingDictionary {
  const wordCounts = new Map<string, number>();
  for (const { name, street, district } of entries) {
    for (const word of `${name} ${street} ${district}`.split(' ')) {
      wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
    }
  }
  return [...wordCounts].sort((a, b) => b[1] - a[1]).map(([word]) => word);
}

function correctWord(word: string, dictionary: SpellingDictionary): string {
  if (word.length < MIN_CORRECTED_WORD_LENGTH) return word;
  if (dictionary.some((candidate) => candidate.startsWith(word))) return word;

  let nearestWord = word;
  let maxDistance = word.length < MIN_WORD_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  for (const candidate of dictionary) {
    if (Math.abs(candidate.length - word.length) > maxDistance) continue;
    const distance = getEditDistance(word, candidate);
    if (distance > maxDistance) continue;
    if (distance === 1) return candidate;
    nearestWord = candidate;
    maxDistance = distance - 1;
  }
  return nearestWord;
}

/** Returns the normalised `word` as `venue` writes it, with its case and accents. */
function restoreWord(word: string, { name, street, district }: Venue): string {
  const venueWords = `${name} ${street} ${district}`.split(/[\s,-]+/);
  return venueWords.find((venueWord) => normalizeSearchText(venueWord) === word) ?? word;
}

/** Returns the nearest other spelling of `query` that has results, if there is one. */
export function suggestSpelling(
  index: SearchIndex,
  dictionary: SpellingDictionary,
  query: string,
): string | undefined {
  const phrase = normalizeQuery(query);
  const words = phrase.split(' ').map((word) => correctWord(word, dictionary));
  if (words.join(' ') === phrase) return undefined;
  const [bestMatch] = searchVenues(index, words.join(' '));
  return bestMatch && words.map((word) => restoreWord(word, bestMatch)).join(' ');
}
