import { getDistanceMeters, isWithinBounds, type Bounds, type Coordinates } from '@rambla/core';
import type { OsmFeature, OsmGeometry, OsmTags } from '../extract/osmFeature';
import {
  containsPoint,
  getPositions,
  getRepresentativePoint,
  toCoordinates,
} from '../geometry/shapes';
import { groupBy } from '../groupBy';
import { classifyVenue, type VenueType } from './classifyVenue';
import { cleanText, getNameKey } from './names';

/** An OSM element that is a venue. */
export interface Candidate {
  id: string;
  name: string;
  type: VenueType;
  point: Coordinates;
  tags: OsmTags;
  geometries: OsmGeometry[];
}

const MAX_DUPLICATE_DISTANCE_METERS = 50;

function getElementId({ properties }: OsmFeature): string {
  if (!properties['@type'] || !properties['@id']) {
    throw new Error(
      `The feature "${properties.name}" has no @type or @id property. Export with "osmium export -a type,id".`,
    );
  }
  return `${properties['@type']}-${properties['@id']}`;
}

/** Returns the named venues in `bounds`, one per OSM element, ordered by id. */
export function findCandidates(features: readonly OsmFeature[], bounds: Bounds): Candidate[] {
  const venueFeatures = features.filter(
    ({ properties }) => cleanText(properties.name) && classifyVenue(properties),
  );
  return [...groupBy(venueFeatures, getElementId)]
    .map(([id, elementFeatures]) => {
      const tags = elementFeatures[0]!.properties;
      const geometries = elementFeatures.map(({ geometry }) => geometry);
      const point = getRepresentativePoint(geometries);
      return {
        id,
        name: cleanText(tags.name)!,
        type: classifyVenue(tags)!,
        point,
        tags,
        geometries,
      };
    })
    .filter(({ point }) => isWithinBounds(point, bounds))
    .sort((a, b) => a.id.localeCompare(b.id, 'en', { numeric: true }));
}

function listPoints({ point, geometries }: Candidate): Coordinates[] {
  return [point, ...geometries.flatMap(getPositions).map(toCoordinates)];
}

function isNear(a: Candidate, b: Candidate): boolean {
  const otherPoints = listPoints(b);
  return listPoints(a).some((point) =>
    otherPoints.some((other) => getDistanceMeters(point, other) <= MAX_DUPLICATE_DISTANCE_METERS),
  );
}

function isSameVenue(a: Candidate, b: Candidate): boolean {
  if (a.type.category !== b.type.category) return false;
  return (
    isNear(a, b) ||
    a.geometries.some((geometry) => containsPoint(geometry, b.point)) ||
    b.geometries.some((geometry) => containsPoint(geometry, a.point))
  );
}

/**
 * Merges elements that map one venue twice, such as a node and its building. The first of them
 * keeps its id and tags, and gains the tags that it lacks.
 */
export function mergeDuplicates(candidates: readonly Candidate[]): Candidate[] {
  return [...groupBy(candidates, ({ name }) => getNameKey(name)).values()].flatMap(
    (sameNameCandidates) => {
      const merged: Candidate[] = [];
      for (const candidate of sameNameCandidates) {
        const original = merged.find((other) => isSameVenue(other, candidate));
        if (original) original.tags = { ...candidate.tags, ...original.tags };
        else merged.push({ ...candidate });
      }
      return merged;
    },
  );
}
