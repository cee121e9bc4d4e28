import type Flatbush from 'flatbush';
import type { Coordinates } from '../geo';

/** The asset stores an index into this list, so append new kinds at the end. */
export const WAY_KINDS = ['street', 'path', 'steps', 'square'] as const;
export type WayKind = (typeof WAY_KINDS)[number];

/** The asset stores coordinates as integers of OpenStreetMap's precision, 1e-7 degrees. */
export const UNITS_PER_DEGREE = 1e7;

/** A stretch of one way. `name` is empty if the way has none. */
export interface WaySection {
  name: string;
  kind: WayKind;
  points: Coordinates[];
}

/** A section between two nodes. It is walkable in both directions. */
export interface GraphEdge extends WaySection {
  startNode: number;
  endNode: number;
}

/**
 * An undirected graph in compressed sparse row form. An arc is an edge with a direction: arc
 * `2 * edge` follows the edge's points, and arc `2 * edge + 1` runs against them.
 */
export interface WalkingGraph {
  /** Latitude and longitude of each node, interleaved. */
  nodeCoordinates: Int32Array;
  /** Start of each node's range in `outgoingArcs`, followed by the total count. */
  nodeArcOffsets: Uint32Array;
  outgoingArcs: Uint32Array;
  /** The node that each arc leaves. The node that it enters is `arcSources[arc ^ 1]`. */
  arcSources: Uint32Array;
  edgeLengthsMeters: Float32Array;
  /** Start of each edge's range in `pointCoordinates`, followed by the total length. */
  edgePointOffsets: Uint32Array;
  /** Latitude and longitude of each edge's points, interleaved. */
  pointCoordinates: Int32Array;
  edgeKindIndices: Uint8Array;
  edgeNameIndices: Uint32Array;
  /** Start of each name's range in `nameBytes`, followed by the total length. */
  nameOffsets: Uint32Array;
  /** UTF-8. A name is decoded only when a route uses it. */
  nameBytes: Uint8Array;
  /** Bounding box of each edge, with longitude as x and latitude as y. */
  spatialIndex: Flatbush;
}
