import { getDistanceMeters } from '@rambla/core';
import { groupSegmentsByVertex } from './groupSegmentsByVertex';
import type { Segment, SegmentNetwork } from './segment.types';

function collectComponent(seed: Segment, segmentsByVertex: readonly Segment[][]): Set<Segment> {
  const component = new Set([seed]);
  // Breadth-first search: a Set's iterator also visits the entries added during iteration.
  for (const { startVertex, endVertex } of component) {
    for (const neighbor of segmentsByVertex[startVertex]!) component.add(neighbor);
    for (const neighbor of segmentsByVertex[endVertex]!) component.add(neighbor);
  }
  return component;
}

/** Keeps the connected component of greatest length, so that no route starts on an island. */
export function selectLargestComponent(network: SegmentNetwork): SegmentNetwork {
  const { vertices, segments } = network;
  const segmentsByVertex = groupSegmentsByVertex(network);
  const unvisitedSegments = new Set(segments);
  let largest = { component: new Set<Segment>(), lengthMeters: 0 };

  for (const seed of unvisitedSegments) {
    const component = collectComponent(seed, segmentsByVertex);
    let lengthMeters = 0;
    for (const segment of component) {
      unvisitedSegments.delete(segment);
      lengthMeters += getDistanceMeters(
        vertices[segment.startVertex]!,
        vertices[segment.endVertex]!,
      );
    }
    if (lengthMeters > largest.lengthMeters) largest = { component, lengthMeters };
  }
  return { vertices, segments: [...largest.component] };
}
