import { createHash } from 'node:crypto';
import { getDistanceMeters, type Coordinates } from '@rambla/core';
import { CellError } from '../CellError';
import type { Header } from './header';
import type { VenueSummary } from '../venues.repository';
import { parseCoordinate, toMatchKey } from './parseCells';
import { isEmptyText, type VenueRow } from './readVenueRow';

export interface VenueMatch {
  /** The id of the venue that the row changes, or adds. */
  id: string;
  /** The row fits several venues. */
  isAmbiguous?: boolean;
}

const ADDRESS_FIELDS = ['name', 'street', 'buildingNumber'] as const;
type AddressField = (typeof ADDRESS_FIELDS)[number];

/** Branches of a chain on one street, without building numbers, are further apart than this. */
const SAME_VENUE_RADIUS_METERS = 50;

/** Name, street and building number, as far as the file has these columns. */
function getKey(fields: AddressField[], values: Partial<Record<AddressField, string>>): string {
  const texts = fields.map((field) => values[field] ?? '');
  return texts
    .map((text) => (isEmptyText(text) ? '' : toMatchKey(text.replace(/[.,]0$/, '')) || text))
    .map((key) => key.replace(/^0+(?=\d)/, ''))
    .join('|');
}

function readPosition({ lat = '', lng = '' }: VenueRow['texts']): Coordinates | undefined {
  try {
    return { lat: parseCoordinate(lat), lng: parseCoordinate(lng) };
  } catch (error) {
    if (error instanceof CellError) return undefined;
    throw error;
  }
}

/** The same venue at the same position gets the same id in any file, at any time. */
function deriveId(key: string, position: Coordinates | undefined): string {
  const source = `${key}|${position?.lat.toFixed(6)}|${position?.lng.toFixed(6)}`;
  return `venue-${createHash('sha256').update(source).digest('hex').slice(0, 16)}`;
}

/** Narrows the venues to those that `rows` can match, so that only they are hashed and grouped. */
function filterByName(venues: VenueSummary[], rows: VenueRow[]): VenueSummary[] {
  if (venues.length === 0 || rows.length === 0) return [];
  const nameKeys = new Set(rows.map(({ texts }) => getKey(['name'], texts)));
  return venues.filter((venue) => nameKeys.has(getKey(['name'], venue)));
}

function groupVenues(
  venues: VenueSummary[],
  getGroup: (venue: VenueSummary) => string,
): Map<string, VenueSummary[]> {
  const groups = new Map<string, VenueSummary[]>();
  for (const venue of venues) {
    const group = getGroup(venue);
    if (groups.has(group)) groups.get(group)!.push(venue);
    else groups.set(group, [venue]);
  }
  return groups;
}

/** A deleted venue counts only if no listed one fits. */
function chooseMatch(candidates: VenueSummary[]): VenueMatch | undefined {
  const listed = candidates.filter(({ isDeleted }) => !isDeleted);
  const venue = listed[0] ?? candidates[0];
  return venue && { id: venue.id, isAmbiguous: listed.length > 1 };
}

function isPlausible({ texts }: VenueRow, venue: VenueSummary): boolean {
  const position = readPosition(texts);
  if (!position || !isEmptyText(texts.buildingNumber ?? '')) return true;
  return getDistanceMeters(position, venue) <= SAME_VENUE_RADIUS_METERS;
}

/**
 * Finds the venue of each row: by its ID; or else the one with the same name, address and position,
 * now or when it was imported; or else one with that name and address that no other row stands for.
 */
export function matchVenues(
  rows: VenueRow[],
  { columnIndexes }: Header,
  venues: VenueSummary[],
): VenueMatch[] {
  if (rows.every(({ texts }) => texts.id)) return rows.map(({ texts }) => ({ id: texts.id! }));

  const fields = ADDRESS_FIELDS.filter((field) => columnIndexes.has(field));
  const storedIds = new Set(venues.map(({ id }) => id));
  const derivedIds = rows.map(({ texts }) => deriveId(getKey(fields, texts), readPosition(texts)));
  const idMatches = rows.map(({ texts }, index) => {
    const id = texts.id || derivedIds[index]!;
    return texts.id || !texts.name || storedIds.has(id) ? { id } : undefined;
  });

  const remainingRows = rows.filter((_, index) => !idMatches[index]);
  const sameNameVenues = filterByName(venues, remainingRows);
  const venuesByDerivedId = groupVenues(sameNameVenues, (venue) =>
    deriveId(getKey(fields, venue), venue),
  );
  const exactMatches = derivedIds.map(
    (derivedId, index) => idMatches[index] ?? chooseMatch(venuesByDerivedId.get(derivedId) ?? []),
  );

  const matchedIds = new Set(exactMatches.map((match) => match?.id));
  const unmatchedVenues = sameNameVenues.filter(({ id }) => !matchedIds.has(id));
  const venuesByKey = groupVenues(unmatchedVenues, (venue) => getKey(fields, venue));
  return rows.map((row, index) => {
    if (exactMatches[index]) return exactMatches[index];
    const candidates = venuesByKey.get(getKey(fields, row.texts)) ?? [];
    const plausibleVenues = candidates.filter((venue) => isPlausible(row, venue));
    return chooseMatch(plausibleVenues) ?? { id: derivedIds[index]! };
  });
}
