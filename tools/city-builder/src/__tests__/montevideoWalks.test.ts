import { readFileSync } from 'node:fs';
import {
  decodeWalkingGraph,
  findRouteThrough,
  getDistanceToWalkableWay,
  getStepTarget,
  huntSchema,
  TRAIL_CHECK_IN_RADIUS_METERS,
  trailSchema,
  venueSchema,
} from '@rambla/core';
import { describe, expect, it } from 'vitest';

const MAX_TARGET_OFFSET_METERS = 15;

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
