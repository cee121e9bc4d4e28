import FlatQueue from 'flatqueue';
import { METERS_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE, type Coordinates } from '../geo';
import type { GraphPosition } from './snapToGraph';
import { UNITS_PER_DEGREE, type WalkingGraph } from './walkingGraph.types';

export interface GraphPath {
  /** The first arc is entered at the source, and the last is left at the target. */
  arcs: number[];
  lengthMeters: number;
}

interface SearchTree {
  graph: WalkingGraph;
  source: GraphPosition;
  /** The shortest known distance from `source` to each node, and the last arc on that path. */
  distancesMeters: Float64Array;
  incomingArcs: Uint32Array;
}

/** Keeps the planar estimate below the haversine edge lengths, as A* requires. */
const HEURISTIC_SCALE = 0.999;

function createHeuristic(graph: WalkingGraph, target: Coordinates): (node: number) => number {
  const { nodeCoordinates, spatialIndex } = graph;
  const maxLatitude = Math.max(-spatialIndex.minY, spatialIndex.maxY) / UNITS_PER_DEGREE;
  const latitudeScale = (HEURISTIC_SCALE * METERS_PER_LATITUDE_DEGREE) / UNITS_PER_DEGREE;
  const longitudeScale = latitudeScale * Math.cos(maxLatitude * RADIANS_PER_DEGREE);
  const targetLatitude = target.lat * UNITS_PER_DEGREE;
  const targetLongitude = target.lng * UNITS_PER_DEGREE;

  return (node) => {
    const north = (nodeCoordinates[2 * node]! - targetLatitude) * latitudeScale;
    const east = (nodeCoordinates[2 * node + 1]! - targetLongitude) * longitudeScale;
    return Math.sqrt(north * north + east * east);
  };
}

/** Returns the distance from the node that `arc` leaves to `position`, which lies on its edge. */
function getDistanceAlongArc(graph: WalkingGraph, arc: number, position: GraphPosition): number {
  return arc % 2 === 0
    ? position.edgeDistanceMeters
    : graph.edgeLengthsMeters[position.edge]! - position.edgeDistanceMeters;
}

function findPathWithinEdge(source: GraphPosition, target: GraphPosition): GraphPath | null {
  if (source.edge !== target.edge) return null;
  const signedLengthMeters = target.edgeDistanceMeters - source.edgeDistanceMeters;
  return {
    arcs: [2 * source.edge + (signedLengthMeters < 0 ? 1 : 0)],
    lengthMeters: Math.abs(signedLengthMeters),
  };
}

function getArcs({ edge }: GraphPosition): number[] {
  return [2 * edge, 2 * edge + 1];
}

function traceArcs({ graph, source, incomingArcs }: SearchTree, lastArc: number): number[] {
  const arcs = [lastArc];
  let arc = lastArc;
  do {
    arc = incomingArcs[graph.arcSources[arc]!]!;
    arcs.push(arc);
  } while (arc >> 1 !== source.edge);
  return arcs.reverse();
}

/** Returns the shortest path to `target` that the search has found so far. */
function getBestPath(tree: SearchTree, target: GraphPosition): GraphPath | null {
  const { graph, source, distancesMeters } = tree;
  let bestPath = findPathWithinEdge(source, target);
  for (const arc of getArcs(target)) {
    const nodeDistanceMeters = distancesMeters[graph.arcSources[arc]!]!;
    const lengthMeters = nodeDistanceMeters + getDistanceAlongArc(graph, arc, target);
    if (lengthMeters < (bestPath?.lengthMeters ?? Infinity)) {
      bestPath = { arcs: traceArcs(tree, arc), lengthMeters };
    }
  }
  return bestPath;
}

function getLongestLength(paths: readonly (GraphPath | null)[]): number {
  return Math.max(0, ...paths.map((path) => path?.lengthMeters ?? Infinity));
}

/**
 * Returns the shortest path to each of `targets`, or null for one that is not connected to
 * `source`. The search is A* for one target, and Dijkstra's algorithm for several.
 */
export function findShortestPaths(
  graph: WalkingGraph,
  source: GraphPosition,
  targets: readonly GraphPosition[],
): (GraphPath | null)[] {
  const { nodeArcOffsets, outgoingArcs, arcSources, edgeLengthsMeters } = graph;
  const nodeCount = nodeArcOffsets.length - 1;
  const distancesMeters = new Float64Array(nodeCount).fill(Infinity);
  const incomingArcs = new Uint32Array(nodeCount);
  const tree = { graph, source, distancesMeters, incomingArcs };
  const estimateRemainingMeters =
    targets.length === 1 ? createHeuristic(graph, targets[0]!.point) : () => 0;
  const isSettled = new Uint8Array(nodeCount);
  const queue = new FlatQueue<number>();

  function enqueueNode(node: number, arc: number, distanceMeters: number): void {
    distancesMeters[node] = distanceMeters;
    incomingArcs[node] = arc;
    queue.push(node, distanceMeters + estimateRemainingMeters(node));
  }

  for (const arc of getArcs(source)) {
    const node = arcSources[arc ^ 1]!;
    const distanceMeters = getDistanceAlongArc(graph, arc ^ 1, source);
    if (distanceMeters < distancesMeters[node]!) enqueueNode(node, arc, distanceMeters);
  }

  const targetNodes = targets.map((target) => getArcs(target).map((arc) => arcSources[arc]!));
  const isTargetNode = new Uint8Array(nodeCount);
  for (const node of targetNodes.flat()) isTargetNode[node] = 1;
  const paths = targets.map((target) => getBestPath(tree, target));
  let searchLimitMeters = getLongestLength(paths);

  while ((queue.peekValue() ?? Infinity) < searchLimitMeters) {
    const node = queue.pop()!;
    if (isSettled[node]) continue;
    isSettled[node] = 1;

    if (isTargetNode[node]) {
      targets.forEach((target, index) => {
        if (targetNodes[index]!.includes(node)) paths[index] = getBestPath(tree, target);
      });
      searchLimitMeters = getLongestLength(paths);
    }
    const distanceMeters = distancesMeters[node]!;
    const endOffset = nodeArcOffsets[node + 1]!;
    for (let offset = nodeArcOffsets[node]!; offset < endOffset; offset++) {
      const arc = outgoingArcs[offset]!;
      const nextNode = arcSources[arc ^ 1]!;
      if (isSettled[nextNode]) continue;
      const nextMeters = distanceMeters + edgeLengthsMeters[arc >> 1]!;
      if (nextMeters < distancesMeters[nextNode]!) enqueueNode(nextNode, arc, nextMeters);
    }
  }
  return paths;
}
