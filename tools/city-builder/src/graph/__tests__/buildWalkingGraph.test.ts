import { describe, expect, it } from 'vitest';
import { decodeWalkingGraph, findRoute, getLineLengthMeters } from '@rambla/core';
import { toPoint, type MetricPoint } from '@rambla/core/src/routing/__tests__/graphFixtures';
import type { OsmFeature, OsmTags } from '../../extract/osmFeature';
import { buildWalkingGraph } from '../buildWalkingGraph';

const BOUNDS = { west: -0.01, south: -0.01, east: 0.01, north: 0.01 };
const STREET = { highway: 'residential' };

/** Parses "east,north east,north ...", in metres. */
function parsePositions(line: string) {
  return line.split(' ').map((pair) => {
    const { lat, lng } = toPoint(pair.split(',').map(Number) as MetricPoint);
    return [lng, lat];
  });
}

function createWay(properties: OsmTags, line: string): OsmFeature {
  const geometry = { type: 'LineString' as const, coordinates: parsePositions(line) };
  return { type: 'Feature', properties, geometry };
}

function createArea(properties: OsmTags, ...rings: string[]): OsmFeature {
  const geometry = { type: 'Polygon' as const, coordinates: rings.map(parsePositions) };
  return { type: 'Feature', properties, geometry };
}

function createNode(properties: OsmTags, point: string): OsmFeature {
  const geometry = { type: 'Point' as const, coordinates: parsePositions(point)[0]! };
  return { type: 'Feature', properties, geometry };
}

function buildGraph(...features: OsmFeature[]) {
  return decodeWalkingGraph(buildWalkingGraph(features, BOUNDS).buffer);
}

/** Returns the rounded length of the walk from the origin to the point 100 m east of it. */
function measureWalk(...features: OsmFeature[]) {
  const route = findRoute(buildGraph(...features), toPoint([0, 0]), toPoint([100, 0]));
  return Math.round(route!.distanceMeters);
}

const detour = createWay(STREET, '0,0 0,100 100,100 100,0');

describe('access', () => {
  it.each<OsmTags>([
    { ...STREET, foot: 'no' },
    { ...STREET, access: 'private' },
    { highway: 'footway', access: 'yes', foot: 'private' },
    { highway: 'motorway' },
    { highway: 'trunk', motorroad: 'yes' },
    { highway: 'construction' },
    { highway: 'bridleway' },
  ])('avoids a way tagged %o', (tags) => {
    expect(measureWalk(detour, createWay(tags, '0,0 100,0'))).toBe(300);
  });

  it.each<OsmTags>([
    { highway: 'footway' },
    { highway: 'steps' },
    { ...STREET, access: 'no', foot: 'yes' },
    { highway: 'bridleway', foot: 'designated' },
  ])('uses a way tagged %o', (tags) => {
    expect(measureWalk(detour, createWay(tags, '0,0 100,0'))).toBe(100);
  });

  it('walks against the direction of a one-way street', () => {
    expect(measureWalk(detour, createWay({ ...STREET, oneway: 'yes' }, '100,0 0,0'))).toBe(100);
  });
});

describe('barriers', () => {
  const path = createWay({ highway: 'footway' }, '0,0 50,0 100,0');

  it.each<OsmTags>([
    { barrier: 'gate', locked: 'yes' },
    { barrier: 'gate', access: 'private' },
    { barrier: 'wall' },
  ])('avoids a node tagged %o', (tags) => {
    expect(measureWalk(detour, path, createNode(tags, '50,0'))).toBe(300);
  });

  it.each<OsmTags>([
    { barrier: 'gate' },
    { barrier: 'bollard' },
    { barrier: 'lift_gate', access: 'private', foot: 'yes' },
  ])('passes a node tagged %o', (tags) => {
    expect(measureWalk(detour, path, createNode(tags, '50,0'))).toBe(100);
  });
});

describe('squares', () => {
  const square = { highway: 'pedestrian', area: 'yes' };
  const outline = '0,0 0,50 100,50 100,0 100,-50 0,-50 0,0';
  const approaches = [createWay(STREET, '-80,0 0,0'), createWay(STREET, '100,0 180,0')];

  it('crosses a pedestrian square between its entrances', () => {
    expect(measureWalk(...approaches, createArea(square, outline))).toBe(100);
  });

  it('does not cross a hole in a square', () => {
    const hole = '10,-10 30,-10 30,10 10,10 10,-10';
    expect(measureWalk(...approaches, createArea(square, outline, hole))).toBe(200);
  });

  it('walks around a closed street that is not an area', () => {
    expect(measureWalk(...approaches, createArea(STREET, outline))).toBe(200);
  });
});

describe('topology', () => {
  it('starts on the connected street 20 m away, not on the isolated path 5 m away', () => {
    const graph = buildGraph(
      createWay({ highway: 'footway' }, '40,25 60,25'),
      createWay(STREET, '0,0 300,0'),
    );
    const route = findRoute(graph, toPoint([50, 20]), toPoint([300, 0]))!;
    expect(getLineLengthMeters(route.offGraphLegs[0]!)).toBeCloseTo(20, 1);
  });

  it('contracts the pieces of one street into one edge', () => {
    const graph = buildGraph(createWay(STREET, '0,0 50,9'), createWay(STREET, '100,0 70,5 50,9'));
    expect(graph.edgeLengthsMeters).toHaveLength(1);
  });

  it('keeps the geometry of a contracted chain', () => {
    const route = findRoute(buildGraph(detour), toPoint([0, 0]), toPoint([100, 0]))!;
    expect(route.onGraphPoints).toHaveLength(4);
  });

  it('keeps both names where a street changes its name', () => {
    const graph = buildGraph(
      createWay({ ...STREET, name: 'Rambla Sur' }, '0,0 50,0'),
      createWay({ ...STREET, name: 'Rambla Wilson' }, '50,0 100,0'),
    );
    const route = findRoute(graph, toPoint([0, 0]), toPoint([100, 0]))!;
    expect(route.steps.map((step) => step.name)).toEqual(['Rambla Sur', 'Rambla Wilson']);
  });

  it('takes the shorter side of a loop without junctions', () => {
    expect(measureWalk(createWay(STREET, '50,0 100,0 100,100 0,100 0,0 50,0'))).toBe(100);
  });

  it('rejects an extract without a walkable way in bounds', () => {
    expect(() => buildGraph(createWay(STREET, '9000,0 9100,0'))).toThrow(/no walkable way/);
  });
});
