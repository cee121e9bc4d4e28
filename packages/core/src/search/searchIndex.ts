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
}

export function createSearchIndex(venues: readonly Venue[]): SearchIndex {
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
  return { entries: entries.sort((a, b) => compareSortKeys(a.name, b.name)) };
}
