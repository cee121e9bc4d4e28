import TinyQueue from 'tinyqueue';
import { RADIANS_PER_DEGREE, type Coordinates } from '../geo';
import { METERS_PER_LATITUDE_DEGREE } from './polyline';
import type { GraphPosition } from './snapToGraph';
import { UNITS_PER_DEGREE, type WalkingGraph } from './walkingGraph.types';

export interface GraphPath {
  /** The first arc is entered at the source, and the last is left at the target. */
  arcs: number[];
  lengthMeters: number;
}

interface QueueEntry {
  node: number;
  distanceMeters: number;
  estimatedTotalMeters: number;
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

function traceArcs(
  graph: WalkingGraph,
  incomingArcs: Uint32Array,
  sourceEdge: number,
  lastArc: number,
): number[] {
  const arcs = [lastArc];
  let arc = lastArc;
  do {
    arc = incomingArcs[graph.arcSources[arc]!]!;
    arcs.push(arc);
  } while (arc >> 1 !== sourceEdge);
  return arcs.reverse();
}

/** A* search between two positions on edges. Returns null if they are not connected. */
export function findShortestPath(
  graph: WalkingGraph,
  source: GraphPosition,
  target: GraphPosition,
): GraphPath | null {
  const { nodeArcOffsets, outgoingArcs, arcSources, edgeLengthsMeters } = graph;
  const nodeCount = nodeArcOffsets.length - 1;
  const distancesMeters = new Float64Array(nodeCount).fill(Infinity);
  const incomingArcs = new Uint32Array(nodeCount);
  const estimateRemainingMeters = createHeuristic(graph, target.point);
  const queue = new TinyQueue<QueueEntry>(
    [],
    (a, b) => a.estimatedTotalMeters - b.estimatedTotalMeters,
  );

  function relaxArc(arc: number, distanceMeters: number): void {
    const node = arcSources[arc ^ 1]!;
    if (distanceMeters >= distancesMeters[node]!) return;
    distancesMeters[node] = distanceMeters;
    incomingArcs[node] = arc;
    const estimatedTotalMeters = distanceMeters + estimateRemainingMeters(node);
    queue.push({ node, distanceMeters, estimatedTotalMeters });
  }

  for (const arc of [2 * source.edge, 2 * source.edge + 1]) {
    relaxArc(arc, getDistanceAlongArc(graph, arc ^ 1, source));
  }

  let bestPath = findPathWithinEdge(source, target);
  let bestLengthMeters = bestPath?.lengthMeters ?? Infinity;

  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    const { node, distanceMeters, estimatedTotalMeters } = entry;
    if (estimatedTotalMeters >= bestLengthMeters) break;
    if (distanceMeters > distancesMeters[node]!) continue;

    for (let offset = nodeArcOffsets[node]!; offset < nodeArcOffsets[node + 1]!; offset++) {
      const arc = outgoingArcs[offset]!;
      const edge = arc >> 1;
      if (edge === target.edge) {
        const lengthMeters = distanceMeters + getDistanceAlongArc(graph, arc, target);
        if (lengthMeters < bestLengthMeters) {
          bestLengthMeters = lengthMeters;
          bestPath = { arcs: traceArcs(graph, incomingArcs, source.edge, arc), lengthMeters };
        }
      } else if (edge !== source.edge) {
        relaxArc(arc, distanceMeters + edgeLengthsMeters[edge]!);
      }
    }
  }
  return bestPath;
}
