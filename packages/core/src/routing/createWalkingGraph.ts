import Flatbush from 'flatbush';
import { getBounds, type Coordinates } from '../geo';
import { getLineLengthMeters } from './polyline';
import {
  UNITS_PER_DEGREE,
  WAY_KINDS,
  type GraphEdge,
  type WalkingGraph,
} from './walkingGraph.types';

function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

function packCoordinates(points: readonly Coordinates[]): Int32Array {
  return Int32Array.from(points.flatMap(({ lat, lng }) => [toUnits(lat), toUnits(lng)]));
}

/** Returns the prefix sums of `lengths`, starting with 0 and ending with the total. */
function getOffsets(lengths: readonly number[]): Uint32Array {
  const offsets = new Uint32Array(lengths.length + 1);
  lengths.forEach((length, index) => (offsets[index + 1] = offsets[index]! + length));
  return offsets;
}

function createSpatialIndex(edges: readonly GraphEdge[]): Flatbush {
  const index = new Flatbush(edges.length, undefined, Int32Array);
  for (const edge of edges) {
    const { west, south, east, north } = getBounds(edge.points);
    index.add(toUnits(west), toUnits(south), toUnits(east), toUnits(north));
  }
  index.finish();
  return index;
}

/** `edges` must not be empty, and must number their nodes from 0 without gaps. */
export function createWalkingGraph(edges: readonly GraphEdge[]): WalkingGraph {
  const nodePoints: Coordinates[] = [];
  const arcsByNode: number[][] = [];
  edges.forEach(({ startNode, endNode, points }, edge) => {
    nodePoints[startNode] = points[0]!;
    nodePoints[endNode] = points[points.length - 1]!;
    (arcsByNode[startNode] ??= []).push(2 * edge);
    (arcsByNode[endNode] ??= []).push(2 * edge + 1);
  });

  const names = [...new Set(edges.map((edge) => edge.name))];
  const nameIndices = new Map(names.map((name, index) => [name, index]));
  const encodedNames = names.map((name) => [...new TextEncoder().encode(name)]);

  return {
    nodeCoordinates: packCoordinates(nodePoints),
    nodeArcOffsets: getOffsets(arcsByNode.map((arcs) => arcs.length)),
    outgoingArcs: Uint32Array.from(arcsByNode.flat()),
    arcSources: Uint32Array.from(edges.flatMap((edge) => [edge.startNode, edge.endNode])),
    edgeLengthsMeters: Float32Array.from(edges, (edge) => getLineLengthMeters(edge.points)),
    edgePointOffsets: getOffsets(edges.map((edge) => 2 * edge.points.length)),
    pointCoordinates: packCoordinates(edges.flatMap((edge) => edge.points)),
    edgeKindIndices: Uint8Array.from(edges, (edge) => WAY_KINDS.indexOf(edge.kind)),
    edgeNameIndices: Uint32Array.from(edges, (edge) => nameIndices.get(edge.name)!),
    nameOffsets: getOffsets(encodedNames.map((bytes) => bytes.length)),
    nameBytes: Uint8Array.from(encodedNames.flat()),
    spatialIndex: createSpatialIndex(edges),
  };
}
