import { SUBCATEGORIES, type Subcategory, type VenueCategory } from '@rambla/core';
import type { OsmTags } from '../extract/osmFeature';
import { SUBCATEGORY_TAGS } from './subcategoryTags';

export interface VenueType {
  category: VenueCategory;
  subcategory?: Subcategory;
}

/** Most specific first: a theatre that is also `tourism=attraction` is a theatre. */
const KEYS_BY_PRIORITY = [
  'amenity',
  'shop',
  'leisure',
  'place',
  'information',
  'tourism',
  'historic',
  'healthcare',
  'craft',
  'office',
  'club',
  'natural',
  'man_made',
  'building',
];

const INACTIVE_VALUES = new Set(['no', 'vacant', 'disused', 'closed']);
/** Memorials that are set in a wall or a pavement. A city can have hundreds. */
const MINOR_MEMORIALS = new Set(['plaque', 'stolperstein', 'blue_plaque', 'ghost_bike']);

const SUBCATEGORIES_BY_TAG = new Map(
  Object.entries(SUBCATEGORY_TAGS).flatMap(([subcategory, valuesByKey]) =>
    Object.entries(valuesByKey).flatMap(([key, values]) =>
      values.split(' ').map((value) => [`${key}=${value}`, subcategory as Subcategory] as const),
    ),
  ),
);

function isExcluded(tags: OsmTags): boolean {
  return (
    tags.disused === 'yes' ||
    tags.abandoned === 'yes' ||
    (tags.leisure !== undefined && tags.access === 'private') ||
    MINOR_MEMORIALS.has(tags.memorial ?? tags['memorial:type'] ?? '')
  );
}

/** A building or recreation ground is an attraction only with a `wikipedia` or `wikidata` tag. */
function classifyNotablePlace(tags: OsmTags): VenueType | undefined {
  if (!tags.wikipedia && !tags.wikidata) return undefined;
  if (tags.building) return { category: 'attraction', subcategory: 'landmark' };
  if (tags.landuse === 'recreation_ground') return { category: 'attraction', subcategory: 'park' };
  return undefined;
}

/** Returns undefined for anything that is not a venue, such as a bus stop or a car park. */
export function classifyVenue(tags: OsmTags): VenueType | undefined {
  if (isExcluded(tags)) return undefined;
  for (const key of KEYS_BY_PRIORITY) {
    const value = tags[key]?.split(';')[0];
    if (!value || INACTIVE_VALUES.has(value)) continue;
    const subcategory =
      SUBCATEGORIES_BY_TAG.get(`${key}=${value}`) ?? SUBCATEGORIES_BY_TAG.get(`${key}=*`);
    if (subcategory) return { category: SUBCATEGORIES[subcategory].category, subcategory };
    if (key === 'shop') return { category: 'shop' };
  }
  return classifyNotablePlace(tags);
}
