import { isWithinBounds, type Bounds, type Coordinates } from '@rambla/core';
import type { Position } from 'geojson';
import type { OsmFeature } from '../extract/osmFeature';
import { toCoordinates } from '../geometry/shapes';
import { isBlockingBarrier } from './accessRules';
import { collectWalkableLines, getPositionKey } from './collectWalkableLines';
import { selectLargestComponent } from './selectLargestComponent';
import type { Segment, SegmentNetwork } from './segment.types';

/** About 500 m: the shortest walk between two places in the city may leave its bounds. */
const BOUNDS_MARGIN_DEGREES = 0.005;

function expandBounds({ west, south, east, north }: Bounds): Bounds {
  return {
    west: west - BOUNDS_MARGIN_DEGREES,
    south: south - BOUNDS_MARGIN_DEGREES,
    east: east + BOUNDS_MARGIN_DEGREES,
    north: north + BOUNDS_MARGIN_DEGREES,
  };
}

function collectBarrierKeys(features: readonly OsmFeature[]): Set<string> {
  return new Set(
    features.flatMap(({ geometry, properties }) =>
      geometry.type === 'Point' && isBlockingBarrier(properties)
        ? [getPositionKey(geometry.coordinates)]
        : [],
    ),
  );
}

/** Returns the largest connected network of walkable segments in and around `bounds`. */
export function buildSegmentNetwork(
  features: readonly OsmFeature[],
  bounds: Bounds,
): SegmentNetwork {
  const expandedBounds = expandBounds(bounds);
  const isNearCity = (position: Position): boolean =>
    isWithinBounds(toCoordinates(position), expandedBounds);
  const barrierKeys = collectBarrierKeys(features);
  const vertices: Coordinates[] = [];
  const verticesByKey = new Map<string, number>();
  const segmentsByKey = new Map<string, Segment>();

  /** A barrier gets a new vertex for each segment, so the ways reach it but do not connect. */
  function getVertex(position: Position): number {
    const key = getPositionKey(position);
    if (!verticesByKey.has(key) || barrierKeys.has(key)) {
      verticesByKey.set(key, vertices.push(toCoordinates(position)) - 1);
    }
    return verticesByKey.get(key)!;
  }

  for (const { name, kind, positions } of collectWalkableLines(features)) {
    for (let index = 1; index < positions.length; index++) {
      const start = positions[index - 1]!;
      const end = positions[index]!;
      const endKeys = [getPositionKey(start), getPositionKey(end)].sort();
      const segmentKey = endKeys.join(' ');
      if (endKeys[0] === endKeys[1] || segmentsByKey.has(segmentKey)) continue;
      if (!isNearCity(start) && !isNearCity(end)) continue;

      const segment = { startVertex: getVertex(start), endVertex: getVertex(end), name, kind };
      segmentsByKey.set(segmentKey, segment);
    }
  }
  return selectLargestComponent({ vertices, segments: [...segmentsByKey.values()] });
}
