import { createWalkingGraph, encodeWalkingGraph, type Bounds } from '@rambla/core';
import type { OsmFeature } from '../extract/osmFeature';
import { buildSegmentNetwork } from './buildSegmentNetwork';
import { contractChains } from './contractChains';

/** Returns the contents of `walking-graph.bin`. */
export function buildWalkingGraph(
  features: readonly OsmFeature[],
  bounds: Bounds,
): Uint8Array<ArrayBuffer> {
  const network = buildSegmentNetwork(features, bounds);
  if (network.segments.length === 0) {
    throw new Error(`The extract has no walkable way within bounds ${JSON.stringify(bounds)}`);
  }
  return encodeWalkingGraph(createWalkingGraph(contractChains(network)));
}
