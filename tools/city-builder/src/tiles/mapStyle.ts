import type { MapColors } from '@rambla/tokens';
import type { OsmTags } from '../extract/osmFeature';

export type ColorRole = keyof MapColors;

/** OSM keys with their space-separated values; `*` matches any value but `no`. */
type TagFilter = Record<string, string>;

export interface AreaStyle {
  tags: TagFilter;
  fill: ColorRole;
  outline?: ColorRole;
  minZoom?: number;
}

export interface LineStyle {
  tags: TagFilter;
  stroke: ColorRole;
  casing?: ColorRole;
  /** Widths in points at zoom 12, 13 and so on. Zero hides the line. */
  widths: number[];
  /** Dash and gap lengths, as multiples of the width. */
  dash?: [number, number];
  label?: { minZoom: number; color: ColorRole };
}

const FIRST_WIDTH_ZOOM = 12;

/** A feature takes the last style that matches it. */
export const AREA_STYLES: AreaStyle[] = [
  { tags: { man_made: 'pier breakwater' }, fill: 'land' },
  { tags: { landuse: 'industrial railway port' }, fill: 'industry', minZoom: 14 },
  { tags: { amenity: 'hospital university college school' }, fill: 'campus', minZoom: 14 },
  { tags: { amenity: 'parking' }, fill: 'industry', minZoom: 16 },
  {
    tags: {
      leisure: 'park garden golf_course recreation_ground playground stadium',
      landuse: 'grass meadow recreation_ground village_green cemetery allotments orchard',
      natural: 'grassland heath scrub wetland',
      tourism: 'zoo',
    },
    fill: 'park',
  },
  { tags: { highway: 'pedestrian footway', place: 'square' }, fill: 'square', minZoom: 14 },
  { tags: { landuse: 'forest', natural: 'wood' }, fill: 'woodland' },
  { tags: { natural: 'beach sand' }, fill: 'sand' },
  { tags: { leisure: 'pitch track' }, fill: 'pitch', outline: 'park', minZoom: 14 },
  {
    tags: {
      natural: 'water',
      waterway: 'riverbank dock',
      landuse: 'reservoir basin',
      leisure: 'swimming_pool',
      amenity: 'fountain',
    },
    fill: 'water',
  },
  { tags: { building: '*' }, fill: 'building', outline: 'buildingOutline', minZoom: 15 },
];

/** In drawing order. Labels are placed in the reverse order. */
export const LINE_STYLES: LineStyle[] = [
  { tags: { waterway: 'stream' }, stroke: 'water', widths: [0, 0, 0.8, 1.2, 2, 3] },
  {
    tags: { waterway: 'river canal' },
    stroke: 'water',
    widths: [1, 1.5, 2.5, 4, 7, 12],
    label: { minZoom: 14, color: 'waterLabel' },
  },
  {
    tags: { man_made: 'pier breakwater groyne' },
    stroke: 'land',
    widths: [0.5, 0.8, 1.2, 2, 3.5, 6],
  },
  { tags: { railway: 'rail light_rail' }, stroke: 'railway', widths: [0, 0.3, 0.4, 0.6, 0.9, 1.2] },
  {
    tags: { highway: 'footway path cycleway track bridleway' },
    stroke: 'path',
    widths: [0, 0, 0, 0.7, 1.3, 2.2],
  },
  { tags: { highway: 'steps' }, stroke: 'path', widths: [0, 0, 0, 0, 2.5, 4], dash: [0.4, 0.3] },
  {
    tags: { highway: 'service' },
    stroke: 'street',
    casing: 'streetCasing',
    widths: [0, 0, 0, 1, 2.4, 4.5],
  },
  {
    tags: { highway: 'pedestrian' },
    stroke: 'square',
    widths: [0, 0.6, 1.3, 2.6, 5, 10],
    label: { minZoom: 16, color: 'streetLabel' },
  },
  {
    tags: { highway: 'residential unclassified living_street road' },
    stroke: 'street',
    casing: 'streetCasing',
    widths: [0.35, 0.7, 1.4, 2.8, 5.5, 11],
    label: { minZoom: 16, color: 'streetLabel' },
  },
  {
    tags: { highway: 'tertiary tertiary_link secondary_link' },
    stroke: 'street',
    casing: 'streetCasing',
    widths: [0.6, 1.1, 2.1, 4, 7, 13],
    label: { minZoom: 15, color: 'streetLabel' },
  },
  {
    tags: { highway: 'secondary' },
    stroke: 'avenue',
    casing: 'avenueCasing',
    widths: [1, 1.7, 3, 5.2, 9, 15],
    label: { minZoom: 14, color: 'streetLabel' },
  },
  {
    tags: { highway: 'primary_link trunk_link motorway_link' },
    stroke: 'avenue',
    casing: 'avenueCasing',
    widths: [0, 0.8, 1.5, 3, 5.5, 9],
  },
  {
    tags: { highway: 'primary trunk motorway' },
    stroke: 'avenue',
    casing: 'avenueCasing',
    widths: [1.4, 2.2, 3.5, 5.6, 9.5, 15],
    label: { minZoom: 14, color: 'streetLabel' },
  },
];

export function getLineWidth({ widths }: LineStyle, zoom: number): number {
  return widths[Math.min(Math.max(zoom - FIRST_WIDTH_ZOOM, 0), widths.length - 1)]!;
}

function matchesFilter(tags: OsmTags, filter: TagFilter): boolean {
  return Object.entries(filter).some(([key, values]) => {
    const value = tags[key];
    if (!value || value === 'no') return false;
    return values === '*' || values.split(' ').includes(value);
  });
}

/** Features below ground, and pavements that would double their street, are not drawn. */
function isHidden(tags: OsmTags): boolean {
  return matchesFilter(tags, {
    tunnel: 'yes culvert',
    location: 'underground',
    parking: 'underground',
    footway: 'sidewalk crossing',
    indoor: '*',
  });
}

export function findStyle<Style extends { tags: TagFilter }>(
  styles: readonly Style[],
  tags: OsmTags,
): Style | undefined {
  return isHidden(tags) ? undefined : styles.findLast((style) => matchesFilter(tags, style.tags));
}
