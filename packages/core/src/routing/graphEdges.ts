import type { Coordinates } from '../geo';
import {
  UNITS_PER_DEGREE,
  WAY_KINDS,
  type WalkingGraph,
  type WaySection,
} from './walkingGraph.types';

const nameDecoder = new TextDecoder();

export function getEdgePoints(graph: WalkingGraph, edge: number): Coordinates[] {
  const { edgePointOffsets, pointCoordinates } = graph;
  const points: Coordinates[] = [];
  for (let offset = edgePointOffsets[edge]!; offset < edgePointOffsets[edge + 1]!; offset += 2) {
    points.push({
      lat: pointCoordinates[offset]! / UNITS_PER_DEGREE,
      lng: pointCoordinates[offset + 1]! / UNITS_PER_DEGREE,
    });
  }
  return points;
}

/** Combines the name and kind of `edge` with `points`, the part of it that a route uses. */
export function createWaySection(
  graph: WalkingGraph,
  edge: number,
  points: Coordinates[],
): WaySection {
  const { nameBytes, nameOffsets } = graph;
  const nameIndex = graph.edgeNameIndices[edge]!;
  const encodedName = nameBytes.subarray(nameOffsets[nameIndex], nameOffsets[nameIndex + 1]);
  return {
    name: nameDecoder.decode(encodedName),
    kind: WAY_KINDS[graph.edgeKindIndices[edge]!]!,
    points,
  };
}
