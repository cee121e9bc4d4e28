import {
  createVenueInputSchema,
  formatOpeningHours,
  getVenueTypeLabel,
  type Coordinates,
  type OpeningPeriod,
  type Venue,
  type VenueCategory,
} from '@rambla/core';
import type { EditorDefinition } from '../../../editing/editor.types';
import { createFieldUnit } from '../../../editing/mergeUnits';
import { OVERRIDE_LABELS, type StatusOverride } from '../venueLabels';

const EMPTY_TEXTS = {
  name: '',
  subcategory: '',
  street: '',
  buildingNumber: '',
  district: '',
  postcode: '',
  lat: '',
  lng: '',
  threeWordAddress: '',
  phone: '',
  websiteUrl: '',
  photoUrl: '',
  statusOverrideDate: '',
};

export type VenueValues = typeof EMPTY_TEXTS & {
  category: VenueCategory;
  openingHours: OpeningPeriod[];
  statusOverride: StatusOverride;
};

/** Accepts a decimal comma. Returns NaN for anything but a number. */
function parseDegrees(text: string): number {
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

export function parsePosition({ lat, lng }: Pick<VenueValues, 'lat' | 'lng'>): Coordinates {
  return { lat: parseDegrees(lat), lng: parseDegrees(lng) };
}

/** Reads "-34.9068, -56.2012", as map websites copy a position. */
export function parseCoordinatePair(text: string): Coordinates | undefined {
  const [, lat, lng] = /^\s*(-?\d+\.\d+)[,;\s]+(-?\d+\.\d+)\s*$/.exec(text) ?? [];
  return lat && lng ? parsePosition({ lat, lng }) : undefined;
}

/** Prefixes `https://` to text that starts with a host name. */
function completeWebUrl(text: string): string {
  return /^[\p{L}\d-]+(\.[\p{L}\d-]+)+([/?#]|$)/u.test(text) ? `https://${text}` : text;
}

function toOptionalText(text: string): string | undefined {
  return text.trim() || undefined;
}

function toValues({ id: _id, updatedAt: _updatedAt, ...venue }: Venue): VenueValues {
  const { lat, lng, statusOverride = 'none' } = venue;
  return { ...EMPTY_TEXTS, ...venue, statusOverride, lat: String(lat), lng: String(lng) };
}

function toData(values: VenueValues): object {
  const threeWords = values.threeWordAddress.trim().replace(/^\/+/, '').toLowerCase();
  return {
    ...values,
    ...parsePosition(values),
    subcategory: toOptionalText(values.subcategory),
    buildingNumber: toOptionalText(values.buildingNumber),
    threeWordAddress: toOptionalText(threeWords),
    phone: toOptionalText(values.phone),
    websiteUrl: toOptionalText(completeWebUrl(values.websiteUrl.trim())),
    photoUrl: toOptionalText(values.photoUrl),
    statusOverride: values.statusOverride === 'none' ? undefined : values.statusOverride,
    statusOverrideDate: toOptionalText(values.statusOverrideDate),
  };
}

export const venueEditor: EditorDefinition<'venues', VenueValues> = {
  kind: 'venues',
  noun: 'venue',
  hasDrafts: false,
  deletionNotice:
    'Its offers are hidden, and favourites and itineraries show it as “No longer listed”.',
  emptyValues: { ...EMPTY_TEXTS, category: 'shop', openingHours: [], statusOverride: 'none' },
  toValues,
  toData,
  createSchema: createVenueInputSchema,
  createMergeUnits: () => [
    createFieldUnit('Name', ['name']),
    createFieldUnit<VenueValues>('Category', ['category', 'subcategory'], getVenueTypeLabel),
    createFieldUnit('Phone', ['phone']),
    createFieldUnit('Website', ['websiteUrl']),
    createFieldUnit('Today', ['statusOverride', 'statusOverrideDate'], (values) =>
      `${OVERRIDE_LABELS[values.statusOverride]} ${values.statusOverrideDate}`.trim(),
    ),
    createFieldUnit('Opening hours', ['openingHours'], ({ openingHours }) =>
      formatOpeningHours(openingHours),
    ),
    createFieldUnit('Pin', ['lat', 'lng']),
    createFieldUnit('Street', ['street']),
    createFieldUnit('Number', ['buildingNumber']),
    createFieldUnit('District', ['district']),
    createFieldUnit('Postcode', ['postcode']),
    createFieldUnit('Three-word address', ['threeWordAddress']),
    createFieldUnit('Photo', ['photoUrl']),
  ],
};
