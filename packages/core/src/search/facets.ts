import { isSubcategory, SUBCATEGORIES, type Subcategory, type Venue } from '../content';
import { normalizeSearchText } from './normalizeSearchText';
import { normalizeQuery } from './searchVenues';
import type { Street } from './streetIndex';

function sortByFrequency<Value>(values: readonly Value[]): Value[] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]).map(([value]) => value);
}

/** Returns the districts of `venues`, the one with most venues first. */
export function getDistricts(venues: readonly Venue[]): string[] {
  return sortByFrequency(venues.map((venue) => venue.district));
}

/** Returns the known subcategories of `venues`, the one with most venues first. */
export function getSubcategories(venues: readonly Venue[]): Subcategory[] {
  return sortByFrequency(venues.map((venue) => venue.subcategory)).filter(isSubcategory);
}

/** Returns the subcategories in whose label a word starts with `query`. */
export function findMatchingSubcategories(
  subcategories: readonly Subcategory[],
  query: string,
): Subcategory[] {
  const phrase = normalizeQuery(query);
  if (phrase === '') return [];
  return subcategories.filter((subcategory) =>
    ` ${normalizeSearchText(SUBCATEGORIES[subcategory].label)}`.includes(` ${phrase}`),
  );
}

/** Returns the streets in whose name a word starts with `query`: an exact match, then by size. */
export function findMatchingStreets(streets: readonly Street[], query: string): Street[] {
  const phrase = normalizeQuery(query);
  if (phrase === '') return [];
  return streets
    .filter(({ normalizedName }) => ` ${normalizedName}`.includes(` ${phrase}`))
    .sort(
      (a, b) =>
        Number(b.normalizedName === phrase) - Number(a.normalizedName === phrase) ||
        b.venues.length - a.venues.length,
    );
}
