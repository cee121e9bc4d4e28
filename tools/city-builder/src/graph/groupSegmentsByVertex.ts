import type { Segment, SegmentNetwork } from './segment.types';

/** Returns the segments that meet at each vertex, indexed by vertex. */
export function groupSegmentsByVertex({ vertices, segments }: SegmentNetwork): Segment[][] {
  const segmentsByVertex = vertices.map((): Segment[] => []);
  for (const segment of segments) {
    segmentsByVertex[segment.startVertex]!.push(segment);
    segmentsByVertex[segment.endVertex]!.push(segment);
  }
  return segmentsByVertex;
}
