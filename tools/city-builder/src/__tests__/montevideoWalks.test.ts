import { readFileSync } from 'node:fs';
import {
  decodeWalkingGraph,
  findRouteThrough,
  getDistanceMeters,
  getDistanceToWalkableWay,
  getStepTarget,
  huntSchema,
  TRAIL_CHECK_IN_RADIUS_METERS,
  trailSchema,
  venueSchema,
} from '@rambla/core';
import { describe, expect, it } from 'vitest';

const MAX_TARGET_OFFSET_METERS = 15;
/** Leaves 5 m of the arrival radius for GPS error. */
const MAX_LANDMARK_OFFSET_METERS = 20;

/** The other steps lead to the front of a large building, not to a venue's point. */
const LANDMARK_IDS_BY_STEP_ID = {
  gate: 'node-1894028842',
  brasilero: 'node-3454449533',
  zabala: 'node-4983881821',
  market: 'way-179066483',
  museum: 'way-175956021',
  photographs: 'way-414871368',
  confucius: 'node-4447034512',
  yemanja: 'node-4986680429',
  obelisk: 'node-642809502',
  gattamelata: 'node-1891688711',
  wagon: 'node-1897632844',
  champions: 'node-3247913952',
  stadium: 'node-652532297',
};

function readCityFile(filePath: string) {
  return readFileSync(new URL(`../../../../cities/montevideo/${filePath}`, import.meta.url));
}

function readCityJson(filePath: string): unknown {
  return JSON.parse(readCityFile(filePath).toString());
}

const graph = decodeWalkingGraph(
  new Uint8Array(readCityFile('generated/walking-graph.bin')).buffer,
);
const venues = venueSchema.array().parse(readCityJson('generated/venues.json'));
const trails = trailSchema.array().parse(readCityJson('trails.json'));
const hunts = huntSchema.array().parse(readCityJson('hunts.json'));

describe.each(trails)('the trail $id', ({ stops, lengthMeters }) => {
  it('has the length of its route in the walking graph', () => {
    expect(lengthMeters).toBe(Math.round(findRouteThrough(graph, stops).distanceMeters));
  });

  it('has every stop within check-in range of a walkable way', () => {
    const offsets = stops.map((stop) => getDistanceToWalkableWay(graph, stop));
    expect(Math.max(...offsets)).toBeLessThan(TRAIL_CHECK_IN_RADIUS_METERS);
  });

  it('links only to venues that exist', () => {
    const venueIds = new Set(venues.map((venue) => venue.id));
    expect(stops.filter(({ venueId }) => venueId && !venueIds.has(venueId))).toEqual([]);
  });
});

describe.each(hunts)('the hunt $id', ({ steps }) => {
  it('has every target within 15 m of a walkable way', () => {
    const offsets = steps.map((step) => getDistanceToWalkableWay(graph, getStepTarget(step)));
    expect(Math.max(...offsets)).toBeLessThanOrEqual(MAX_TARGET_OFFSET_METERS);
  });

  it('has its correct answers at varied indexes', () => {
    expect(new Set(steps.map((step) => step.correctIndex)).size).toBeGreaterThan(2);
  });
});

it.each(Object.entries(LANDMARK_IDS_BY_STEP_ID))(
  'has the target of the step %s within 20 m of its landmark',
  (stepId, venueId) => {
    const step = hunts.flatMap(({ steps }) => steps).find(({ id }) => id === stepId)!;
    const landmark = venues.find(({ id }) => id === venueId)!;
    expect(getDistanceMeters(getStepTarget(step), landmark)).toBeLessThanOrEqual(
      MAX_LANDMARK_OFFSET_METERS,
    );
  },
);
