import {
  CATEGORY_LABELS,
  formatOpeningHours,
  isSubcategory,
  SUBCATEGORIES,
  type Venue,
} from '@rambla/core';
import { parseOpeningHours } from '../hours/parseOpeningHours';
import * as cells from './parseCells';

export type VenueField = Exclude<
  keyof Venue,
  'id' | 'updatedAt' | 'statusOverride' | 'statusOverrideDate'
>;

export interface VenueColumn {
  field: VenueField;
  /** Other headings for the column, besides the field's name and label. */
  aliases?: string[];
  /** In characters. */
  width: number;
  isRequired?: boolean;
  /** The value of an empty cell, if it isn't `undefined`. */
  emptyValue?: unknown;
  /** Throws a `CellError`. `text` is never empty. */
  parse(text: string): unknown;
  /** Without it, the field is exported as it is. */
  format?(venue: Venue): string | number | undefined;
}

/** Seven decimals are about a centimetre, and as many as a spreadsheet keeps when it saves CSV. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

export const VENUE_COLUMNS: readonly VenueColumn[] = [
  {
    field: 'name',
    aliases: ['venue', 'venue name', 'business name'],
    width: 32,
    isRequired: true,
    parse: cells.parseText,
  },
  {
    field: 'category',
    width: 16,
    isRequired: true,
    parse: cells.parseCategory,
    format: ({ category }) => CATEGORY_LABELS[category],
  },
  {
    field: 'subcategory',
    width: 20,
    parse: cells.parseSubcategory,
    format: ({ subcategory }) =>
      isSubcategory(subcategory) ? SUBCATEGORIES[subcategory].label : subcategory,
  },
  {
    field: 'street',
    aliases: ['street name'],
    width: 28,
    isRequired: true,
    parse: cells.parseText,
  },
  {
    field: 'buildingNumber',
    aliases: ['number', 'house number', 'street number', 'building no'],
    width: 16,
    parse: cells.parseAddressCode,
  },
  {
    field: 'district',
    aliases: ['neighbourhood', 'neighborhood'],
    width: 18,
    isRequired: true,
    parse: cells.parseText,
  },
  {
    field: 'postcode',
    aliases: ['postal code', 'zip', 'zip code'],
    width: 10,
    emptyValue: '',
    parse: cells.parseAddressCode,
  },
  {
    field: 'lat',
    width: 13,
    isRequired: true,
    parse: cells.parseCoordinate,
    format: ({ lat }) => roundCoordinate(lat),
  },
  {
    field: 'lng',
    aliases: ['lon', 'long'],
    width: 13,
    isRequired: true,
    parse: cells.parseCoordinate,
    format: ({ lng }) => roundCoordinate(lng),
  },
  {
    field: 'openingHours',
    aliases: ['hours', 'opening times'],
    width: 40,
    emptyValue: [],
    parse: parseOpeningHours,
    format: ({ openingHours }) => formatOpeningHours(openingHours),
  },
  {
    field: 'threeWordAddress',
    aliases: ['three words', '3 word address', 'what3words', 'w3w'],
    width: 24,
    parse: cells.parseThreeWordAddress,
  },
  {
    field: 'phone',
    aliases: ['telephone', 'tel', 'phone number'],
    width: 18,
    parse: cells.parseCode,
  },
  { field: 'websiteUrl', aliases: ['url', 'web'], width: 32, parse: cells.parseUrl },
  { field: 'photoUrl', aliases: ['image', 'image url'], width: 32, parse: cells.parseUrl },
];

export function formatCell(column: VenueColumn, venue: Venue): string | number {
  const value = column.format ? column.format(venue) : venue[column.field];
  return typeof value === 'number' ? value : String(value ?? '');
}
