import { getDistanceMeters, type Coordinates } from '../geo';
import { isDirectWalk } from './findRoute';
import { findShortestPaths } from './findShortestPaths';
import { snapToGraph } from './snapToGraph';
import type { WalkingGraph } from './walkingGraph.types';

/** Symmetric: `distances[a][b]` is the distance in metres between stops `a` and `b`. */
export type DistanceMatrix = readonly (readonly number[])[];

/** Runs one search per stop. A pair without a route gets its straight-line distance. */
export function createDistanceMatrix(
  graph: WalkingGraph,
  stops: readonly Coordinates[],
): DistanceMatrix {
  const distances = stops.map((from) => stops.map((to) => getDistanceMeters(from, to)));
  const snappedStops = stops.flatMap((stop, stopIndex) => {
    const graphPosition = snapToGraph(graph, stop);
    return graphPosition ? [{ ...graphPosition, stopIndex }] : [];
  });
  // A search ends at its furthest target, so removing outlying stops first shortens the others.
  const totalDistances = distances.map((row) => row.reduce((total, meters) => total + meters, 0));
  snappedStops.sort((a, b) => totalDistances[b.stopIndex]! - totalDistances[a.stopIndex]!);

  snappedStops.forEach((source, index) => {
    const targets = snappedStops.slice(index + 1);
    const paths = findShortestPaths(graph, source, targets);
    targets.forEach((target, targetIndex) => {
      const path = paths[targetIndex];
      if (!path || isDirectWalk(source, target)) return;
      const distanceMeters = source.offsetMeters + path.lengthMeters + target.offsetMeters;
      distances[source.stopIndex]![target.stopIndex] = distanceMeters;
      distances[target.stopIndex]![source.stopIndex] = distanceMeters;
    });
  });
  return distances;
}
