import type { Coordinates, WayKind } from '@rambla/core';

/** A straight piece of a way between two vertices of a `SegmentNetwork`. */
export interface Segment {
  startVertex: number;
  endVertex: number;
  name: string;
  kind: WayKind;
}

/** The uncontracted walking graph: every point of every walkable way is a vertex. */
export interface SegmentNetwork {
  vertices: Coordinates[];
  segments: Segment[];
}
