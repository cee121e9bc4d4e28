import type { Venue } from '../content';
import { sortVenuesByName } from './filterVenues';
import { compareSortKeys, normalizeSearchText } from './normalizeSearchText';

/** The index letter of a street whose name doesn't start with a letter. */
const NON_LETTER_INITIAL = '#';

export interface Street {
  name: string;
  normalizedName: string;
  initial: string;
  venues: Venue[];
}

/** Text that doesn't start with a number sorts last. */
function parseLeadingNumber(text: string): number {
  const number = Number.parseInt(text, 10);
  return Number.isNaN(number) ? Number.MAX_SAFE_INTEGER : number;
}

function compareNumberedTexts(a: string, b: string): number {
  return parseLeadingNumber(a) - parseLeadingNumber(b) || compareSortKeys(a, b);
}

/** Orders 1, 1A, 2, 10, and a missing number last. */
export function compareBuildingNumbers(a: string | undefined, b: string | undefined): number {
  if (!a || !b) return Number(!a) - Number(!b);
  return compareNumberedTexts(a.toLowerCase(), b.toLowerCase());
}

function createStreet(name: string): Street {
  const normalizedName = normalizeSearchText(name);
  const firstCharacter = normalizedName.charAt(0);
  const isLetter = firstCharacter !== firstCharacter.toUpperCase();
  const initial = isLetter ? firstCharacter.toUpperCase() : NON_LETTER_INITIAL;
  return { name, normalizedName, initial, venues: [] };
}

/** Returns the streets in A–Z order, with those that start with a number first. */
export function createStreetIndex(venues: readonly Venue[]): Street[] {
  const streetsByName = new Map<string, Street>();
  for (const venue of venues) {
    let street = streetsByName.get(venue.street);
    if (!street) {
      street = createStreet(venue.street);
      streetsByName.set(venue.street, street);
    }
    street.venues.push(venue);
  }
  return [...streetsByName.values()].sort(
    (a, b) =>
      compareSortKeys(a.initial, b.initial) ||
      compareNumberedTexts(a.normalizedName, b.normalizedName),
  );
}

/** Returns the venues on `street`, ordered by building number and then by name. */
export function getStreetVenues(venues: readonly Venue[], street: string): Venue[] {
  return sortVenuesByName(venues.filter((venue) => venue.street === street)).sort((a, b) =>
    compareBuildingNumbers(a.buildingNumber, b.buildingNumber),
  );
}
