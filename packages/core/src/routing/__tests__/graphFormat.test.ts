import { describe, expect, it } from 'vitest';
import { decodeWalkingGraph, encodeWalkingGraph, findRoute } from '..';
import { cornerGraph, toPoint } from './graphFixtures';

const { buffer } = encodeWalkingGraph(cornerGraph);

describe('decodeWalkingGraph', () => {
  it('returns a graph that gives the same route as the encoded one', () => {
    const ends = [toPoint([10, 5]), toPoint([205, 90])] as const;
    expect(findRoute(decodeWalkingGraph(buffer), ...ends)).toEqual(findRoute(cornerGraph, ...ends));
  });

  it('preserves accented street names', () => {
    const route = findRoute(decodeWalkingGraph(buffer), toPoint([0, 0]), toPoint([200, 100]))!;
    expect(route.steps.map((step) => step.name)).toEqual(['Sarandí', 'Pérez Castellano']);
  });

  it('does not copy the buffer', () => {
    expect(decodeWalkingGraph(buffer).pointCoordinates.buffer).toBe(buffer);
  });

  it('rejects a truncated asset', () => {
    expect(() => decodeWalkingGraph(buffer.slice(0, -8))).toThrow(/must have \d+ bytes/);
  });

  it.each([0, 1024])('rejects %d bytes without the signature', (byteLength) => {
    expect(() => decodeWalkingGraph(new ArrayBuffer(byteLength))).toThrow(/signature/);
  });
});
