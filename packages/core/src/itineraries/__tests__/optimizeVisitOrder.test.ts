import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getOrderLength, optimizeVisitOrder } from '../optimizeVisitOrder';

const PROPERTY_OPTIONS = { seed: 41, numRuns: 60 };

function createMatrixArbitrary(maxLength: number) {
  const point = fc.tuple(fc.nat(3000), fc.nat(3000));
  return fc
    .array(point, { minLength: 1, maxLength, size: 'max' })
    .map((points) =>
      points.map(([x, y]) => points.map(([u, v]) => Math.abs(x - u) + Math.abs(y - v))),
    );
}

function listPermutations(stops: number[]): number[][] {
  if (stops.length === 0) return [[]];
  return stops.flatMap((stop) =>
    listPermutations(stops.filter((other) => other !== stop)).map((rest) => [stop, ...rest]),
  );
}

describe('optimizeVisitOrder', () => {
  it('is as short as the best permutation for a few stops', () => {
    const property = fc.property(createMatrixArbitrary(7), (distances) => {
      const lengths = listPermutations([...distances.keys()].slice(1)).map((rest) =>
        getOrderLength([0, ...rest], distances),
      );
      expect(getOrderLength(optimizeVisitOrder(distances), distances)).toBe(Math.min(...lengths));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('visits every stop once', () => {
    const property = fc.property(createMatrixArbitrary(30), (distances) => {
      expect(optimizeVisitOrder(distances).sort((a, b) => a - b)).toEqual([...distances.keys()]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the first stop first', () => {
    const property = fc.property(createMatrixArbitrary(30), (distances) => {
      expect(optimizeVisitOrder(distances)[0]).toBe(0);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is never longer than the given order', () => {
    const property = fc.property(createMatrixArbitrary(30), (distances) => {
      const givenLength = getOrderLength([...distances.keys()], distances);
      expect(getOrderLength(optimizeVisitOrder(distances), distances)).toBeLessThanOrEqual(
        givenLength,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('sorts 30 shuffled stops along one street', () => {
    const offsets = Array.from({ length: 30 }, (_value, index) => ((index * 7) % 30) * 100);
    const order = optimizeVisitOrder(offsets.map((a) => offsets.map((b) => Math.abs(a - b))));
    expect(order.map((index) => offsets[index])).toEqual([...offsets].sort((a, b) => a - b));
  });
});
