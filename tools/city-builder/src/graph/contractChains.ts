import type { GraphEdge } from '@rambla/core';
import { groupSegmentsByVertex } from './groupSegmentsByVertex';
import type { Segment, SegmentNetwork } from './segment.types';

/** Merges each run of segments with one name and kind, and no junction, into a single edge. */
export function contractChains(network: SegmentNetwork): GraphEdge[] {
  const segmentsByVertex = groupSegmentsByVertex(network);
  const unvisitedSegments = new Set(network.segments);
  const nodesByVertex = new Map<number, number>();

  function getNode(vertex: number): number {
    if (!nodesByVertex.has(vertex)) nodesByVertex.set(vertex, nodesByVertex.size);
    return nodesByVertex.get(vertex)!;
  }

  function findNextSegment(vertex: number, { name, kind }: Segment): Segment | undefined {
    const segments = segmentsByVertex[vertex]!;
    if (segments.length !== 2) return undefined;
    return segments.find(
      (segment) => unvisitedSegments.has(segment) && segment.name === name && segment.kind === kind,
    );
  }

  /** Returns the vertices from `firstVertex` to the chain's end, and marks their segments. */
  function followChain(firstVertex: number, seed: Segment): number[] {
    const chain = [firstVertex];
    let vertex = firstVertex;
    for (let next = findNextSegment(vertex, seed); next; next = findNextSegment(vertex, seed)) {
      unvisitedSegments.delete(next);
      vertex = next.startVertex === vertex ? next.endVertex : next.startVertex;
      chain.push(vertex);
    }
    return chain;
  }

  const edges: GraphEdge[] = [];
  for (const seed of unvisitedSegments) {
    unvisitedSegments.delete(seed);
    const chain = [
      ...followChain(seed.startVertex, seed).reverse(),
      ...followChain(seed.endVertex, seed),
    ];
    edges.push({
      startNode: getNode(chain[0]!),
      endNode: getNode(chain[chain.length - 1]!),
      name: seed.name,
      kind: seed.kind,
      points: chain.map((vertex) => network.vertices[vertex]!),
    });
  }
  return edges;
}
