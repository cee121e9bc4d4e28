import type { WayKind } from '@rambla/core';
import type { OsmTags } from '../extract/osmFeature';

const STREET_HIGHWAYS = new Set([
  'trunk',
  'trunk_link',
  'primary',
  'primary_link',
  'secondary',
  'secondary_link',
  'tertiary',
  'tertiary_link',
  'unclassified',
  'residential',
  'living_street',
  'service',
  'road',
]);
const PATH_HIGHWAYS = new Set(['pedestrian', 'footway', 'path', 'track', 'cycleway', 'corridor']);
/** Walkable only where `foot` says so. */
const OPT_IN_HIGHWAYS = new Set(['bridleway', 'busway']);

const ALLOWING_VALUES = new Set(['yes', 'designated', 'permissive', 'destination', 'customers']);
const DENYING_VALUES = new Set([
  'no',
  'private',
  'permit',
  'military',
  'delivery',
  'emergency',
  'use_sidepath',
]);
const SOLID_BARRIERS = new Set(['wall', 'fence', 'hedge']);

/** `foot` overrides `access`, which overrides `isAllowedByDefault`. */
function isFootAccessAllowed(tags: OsmTags, isAllowedByDefault: boolean): boolean {
  if (ALLOWING_VALUES.has(tags.foot ?? '')) return true;
  if (DENYING_VALUES.has(tags.foot ?? '') || DENYING_VALUES.has(tags.access ?? '')) return false;
  return isAllowedByDefault;
}

function getHighwayKind(highway: string): WayKind | null {
  if (highway === 'steps') return 'steps';
  if (STREET_HIGHWAYS.has(highway)) return 'street';
  return PATH_HIGHWAYS.has(highway) || OPT_IN_HIGHWAYS.has(highway) ? 'path' : null;
}

/** Returns null for a way that pedestrians may not use. `oneway` does not bind them. */
export function getWalkableKind(tags: OsmTags): WayKind | null {
  const highway = tags.highway ?? '';
  const isAllowedByDefault = !OPT_IN_HIGHWAYS.has(highway) && tags.motorroad !== 'yes';
  return isFootAccessAllowed(tags, isAllowedByDefault) ? getHighwayKind(highway) : null;
}

export function isBlockingBarrier(tags: OsmTags): boolean {
  if (!tags.barrier) return false;
  return tags.locked === 'yes' || !isFootAccessAllowed(tags, !SOLID_BARRIERS.has(tags.barrier));
}

/** Whether a walkable polygon may be crossed, rather than only walked around. */
export function isPedestrianArea(tags: OsmTags): boolean {
  const isArea = tags.area === 'yes' || tags.type === 'multipolygon';
  return isArea && (tags.highway === 'pedestrian' || tags.highway === 'footway');
}
