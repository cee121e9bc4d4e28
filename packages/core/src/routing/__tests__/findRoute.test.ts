import { describe, expect, it } from 'vitest';
import { getDistanceMeters } from '../../geo';
import { findRoute, findRouteThrough, getDistanceToWalkableWay, getLineLengthMeters } from '..';
import { cornerGraph, createTestGraph, toPoint } from './graphFixtures';

describe('findRoute', () => {
  it('joins the street at its nearest point rather than at a junction', () => {
    const route = findRoute(cornerGraph, toPoint([70, 20]), toPoint([200, 100]))!;
    expect(getDistanceMeters(route.onGraphPoints[0]!, toPoint([70, 0]))).toBeCloseTo(0, 1);
  });

  it('returns an off-graph leg for each end', () => {
    const route = findRoute(cornerGraph, toPoint([70, 20]), toPoint([210, 50]))!;
    expect(route.offGraphLegs.map((leg) => Math.round(getLineLengthMeters(leg)))).toEqual([20, 10]);
  });

  it('counts the off-graph legs in the distance', () => {
    const route = findRoute(cornerGraph, toPoint([70, 20]), toPoint([210, 50]))!;
    expect(route.distanceMeters).toBeCloseTo(20 + 130 + 50 + 10, 1);
  });

  it.each([
    ['along', 30, 150],
    ['against', 150, 30],
  ])('walks %s the direction of an edge that holds both ends', (_direction, fromEast, toEast) => {
    const route = findRoute(cornerGraph, toPoint([fromEast, 0]), toPoint([toEast, 0]))!;
    expect(getLineLengthMeters(route.points)).toBeCloseTo(120, 1);
  });

  it('leaves an edge that holds both ends if another way is shorter', () => {
    // prettier-ignore
    const graph = createTestGraph(
      { line: [[0, 0], [0, 500], [100, 500], [100, 0]] },
      { line: [[0, 0], [100, 0]] },
    );
    expect(findRoute(graph, toPoint([0, 40]), toPoint([100, 40]))!.distanceMeters).toBeCloseTo(
      180,
      1,
    );
  });

  it('walks directly between points that are nearer to each other than to a way', () => {
    const route = findRoute(cornerGraph, toPoint([50, 40]), toPoint([60, 40]))!;
    expect(route.distanceMeters).toBeCloseTo(10, 1);
  });

  it('has zero length between two venues at one coordinate', () => {
    expect(findRoute(cornerGraph, toPoint([50, 40]), toPoint([50, 40]))!.distanceMeters).toBe(0);
  });

  it('returns null for an origin far from every way', () => {
    expect(findRoute(cornerGraph, toPoint([0, -251]), toPoint([200, 100]))).toBeNull();
  });

  it('returns null for ends that are not connected', () => {
    // prettier-ignore
    const graph = createTestGraph({ line: [[0, 0], [100, 0]] }, { line: [[0, 90], [100, 90]] });
    expect(findRoute(graph, toPoint([0, 0]), toPoint([0, 90]))).toBeNull();
  });
});

describe('hasStairs', () => {
  // prettier-ignore
  const graph = createTestGraph(
    { line: [[0, 0], [100, 0]] },
    { line: [[100, 0], [110, 0]], kind: 'steps' },
    { line: [[110, 0], [200, 0]] },
  );

  it('is true for a route over steps', () => {
    expect(findRoute(graph, toPoint([0, 0]), toPoint([200, 0]))!.hasStairs).toBe(true);
  });

  it('is false for a route that ends at the foot of the steps', () => {
    expect(findRoute(graph, toPoint([0, 0]), toPoint([100, 0]))!.hasStairs).toBe(false);
  });
});

describe('findRouteThrough', () => {
  it('adds up the legs between consecutive stops', () => {
    const stops = [toPoint([0, 0]), toPoint([200, 100]), toPoint([200, 50])];
    expect(findRouteThrough(cornerGraph, stops).distanceMeters).toBeCloseTo(350, 1);
  });

  it('has a null leg for an unreachable stop', () => {
    const stops = [toPoint([0, 0]), toPoint([100, 0]), toPoint([5000, 0])];
    expect(findRouteThrough(cornerGraph, stops).legs).toEqual([expect.anything(), null]);
  });
});

describe('getDistanceToWalkableWay', () => {
  it.each([12, 5000])('measures a point %d m from the street', (distanceMeters) => {
    const position = toPoint([50, -distanceMeters]);
    expect(getDistanceToWalkableWay(cornerGraph, position)).toBeCloseTo(distanceMeters, 1);
  });
});
