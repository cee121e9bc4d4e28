import { UNITS_PER_DEGREE, type WayKind } from '@rambla/core';
import type { Position } from 'geojson';
import type { OsmFeature } from '../extract/osmFeature';
import { getLines, getPolygons } from '../geometry/shapes';
import { getWalkableKind, isPedestrianArea } from './accessRules';
import { findSquareCrossings } from './findSquareCrossings';

export interface WalkableLine {
  name: string;
  kind: WayKind;
  positions: Position[];
}

/** GeoJSON ways have no node ids, so equal coordinates identify a shared node. */
export function getPositionKey([lng, lat]: Position): string {
  return `${Math.round(lng! * UNITS_PER_DEGREE)},${Math.round(lat! * UNITS_PER_DEGREE)}`;
}

function countLinesByPosition(lines: readonly WalkableLine[]): Map<string, number> {
  const lineCounts = new Map<string, number>();
  for (const line of lines) {
    for (const key of new Set(line.positions.map(getPositionKey))) {
      lineCounts.set(key, (lineCounts.get(key) ?? 0) + 1);
    }
  }
  return lineCounts;
}

/** Returns walkable ways, the outlines of walkable areas, and the lines across squares. */
export function collectWalkableLines(features: readonly OsmFeature[]): WalkableLine[] {
  const ways = features.flatMap(({ geometry, properties }) => {
    const wayKind = getWalkableKind(properties);
    if (!wayKind) return [];
    const kind: WayKind = isPedestrianArea(properties) ? 'square' : wayKind;
    return [{ geometry, kind, name: properties.name ?? '' }];
  });
  const lines = ways.flatMap(({ geometry, kind, name }) =>
    [...getLines(geometry), ...getPolygons(geometry).flat()].map((positions) => ({
      name,
      kind,
      positions,
    })),
  );

  const lineCounts = countLinesByPosition(lines);
  const isEntrance = (position: Position): boolean => lineCounts.get(getPositionKey(position))! > 1;
  const crossings = ways
    .filter((way) => way.kind === 'square')
    .flatMap(({ geometry, kind, name }) =>
      getPolygons(geometry)
        .flatMap((rings) => findSquareCrossings(rings, isEntrance))
        .map((positions) => ({ name, kind, positions })),
    );
  return [...lines, ...crossings];
}
