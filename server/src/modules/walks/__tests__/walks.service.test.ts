import { createWalkingGraph } from '@rambla/core';
import { CITY_CENTER, moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import { expect, it } from 'vitest';
import { measureWalk } from '../walks.service';

const streetEnd = moveNorth(CITY_CENTER, 100);
const graph = createWalkingGraph([
  { name: '', kind: 'street', startNode: 0, endNode: 1, points: [CITY_CENTER, streetEnd] },
]);

it('counts a leg without a route as its straight line', () => {
  const walk = measureWalk(graph, [CITY_CENTER, streetEnd, moveNorth(streetEnd, 900)]);
  expect(walk).toMatchObject({
    lengthMeters: 1000,
    legs: [{ isRouted: true }, { isRouted: false }],
  });
});

it('gives each point’s distance to the nearest way', () => {
  const { wayDistancesMeters } = measureWalk(graph, [CITY_CENTER, moveNorth(streetEnd, 26)]);
  expect(wayDistancesMeters.map(Math.round)).toEqual([0, 26]);
});

it('measures no points as an empty walk', () => {
  expect(measureWalk(graph, [])).toEqual({ legs: [], lengthMeters: 0, wayDistancesMeters: [] });
});
