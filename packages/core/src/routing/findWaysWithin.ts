import type { Bounds, Coordinates } from '../geo';
import { getEdgePoints } from './graphEdges';
import { UNITS_PER_DEGREE, type WalkingGraph } from './walkingGraph.types';

/** Returns the line of every edge whose bounding box intersects `bounds`. */
export function findWaysWithin(graph: WalkingGraph, bounds: Bounds): Coordinates[][] {
  return graph.spatialIndex
    .search(
      bounds.west * UNITS_PER_DEGREE,
      bounds.south * UNITS_PER_DEGREE,
      bounds.east * UNITS_PER_DEGREE,
      bounds.north * UNITS_PER_DEGREE,
    )
    .map((edge) => getEdgePoints(graph, edge));
}
