import { createHash } from 'node:crypto';
import { getDistanceMeters, type Coordinates } from '@rambla/core';
import { CellError } from '../CellError';
import type { ContentRecord } from '../../content/content.types';
import type { Header } from './header';
import { parseCoordinate, toMatchKey } from './parseCells';
import { isEmptyText, type VenueRow } from './readVenueRow';

type VenueRecord = ContentRecord<'venues'>;

export interface VenueMatch {
  /** The id of the venue that the row changes, or adds. */
  id: string;
  /** The row fits several venues. */
  isAmbiguous?: boolean;
}

interface Identity {
  /** Name, street and building number, as far as the file has these columns. */
  key: string;
  position: Coordinates | undefined;
  hasBuildingNumber: boolean;
}

const ADDRESS_FIELDS = ['name', 'street', 'buildingNumber'] as const;
type AddressField = (typeof ADDRESS_FIELDS)[number];

/** Branches of a chain on one street, without building numbers, are further apart than this. */
const SAME_VENUE_RADIUS_METERS = 50;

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

function groupRecords(
  records: VenueRecord[],
  getGroup: (record: VenueRecord) => string,
): Map<string, VenueRecord[]> {
  const groups = new Map<string, VenueRecord[]>();
  for (const record of records) {
    const group = getGroup(record);
    if (groups.has(group)) groups.get(group)!.push(record);
    else groups.set(group, [record]);
  }
  return groups;
}

/** A deleted venue counts only if no listed one fits. */
function chooseMatch(candidates: VenueRecord[]): VenueMatch | undefined {
  const listed = candidates.filter(({ isDeleted }) => !isDeleted);
  const record = listed[0] ?? candidates[0];
  return record && { id: record.id, isAmbiguous: listed.length > 1 };
}

function isPlausible({ position, hasBuildingNumber }: Identity, { data }: VenueRecord): boolean {
  if (!position || hasBuildingNumber) return true;
  return getDistanceMeters(position, data) <= SAME_VENUE_RADIUS_METERS;
}

/**
 * Finds the venue of each row: by its ID; or else the one with the same name, address and position,
 * now or when it was imported; or else one with that name and address that no other row stands for.
 */
export function matchVenues(
  rows: VenueRow[],
  { columnIndexes }: Header,
  recordsById: ReadonlyMap<string, VenueRecord>,
): VenueMatch[] {
  if (rows.every(({ texts }) => texts.id)) return rows.map(({ texts }) => ({ id: texts.id! }));

  const fields = ADDRESS_FIELDS.filter((field) => columnIndexes.has(field));
  const records = [...recordsById.values()];
  const recordsByDerivedId = groupRecords(records, ({ data }) =>
    deriveId(getKey(fields, data), data),
  );

  const identities = rows.map(({ texts }) => ({
    key: getKey(fields, texts),
    position: readPosition(texts),
    hasBuildingNumber: !isEmptyText(texts.buildingNumber ?? ''),
  }));
  const derivedIds = identities.map(({ key, position }) => deriveId(key, position));
  const exactMatches = rows.map(({ texts }, index) => {
    const derivedId = derivedIds[index]!;
    if (texts.id) return { id: texts.id };
    if (!texts.name || recordsById.has(derivedId)) return { id: derivedId };
    return chooseMatch(recordsByDerivedId.get(derivedId) ?? []);
  });

  const matchedIds = new Set(exactMatches.map((match) => match?.id));
  const unmatchedRecords = records.filter(({ id }) => !matchedIds.has(id));
  const recordsByKey = groupRecords(unmatchedRecords, ({ data }) => getKey(fields, data));
  return identities.map((identity, index) => {
    if (exactMatches[index]) return exactMatches[index];
    const candidates = recordsByKey.get(identity.key) ?? [];
    const plausibleRecords = candidates.filter((record) => isPlausible(identity, record));
    return chooseMatch(plausibleRecords) ?? { id: derivedIds[index]! };
  });
}
