import { expect, it } from 'vitest';
import { assembleFeatures, type OsmElement } from '../assembleFeatures';
import type { OsmTags } from '../osmFeature';

/** Nodes 1 to 4 form a square, and nodes 5 to 7 a triangle inside it. */
const POSITIONS = [
  [0, 0],
  [9, 0],
  [9, 9],
  [0, 9],
  [1, 1],
  [2, 1],
  [2, 2],
] as const;
const NODES: OsmElement[] = POSITIONS.map(([lon, lat], index) => ({
  type: 'node',
  id: index + 1,
  lon,
  lat,
}));

const getPositions = (...nodeIds: number[]) => nodeIds.map((nodeId) => POSITIONS[nodeId - 1]);
const createWay = (id: number, refs: number[], tags?: OsmTags): OsmElement => ({
  type: 'way',
  id,
  refs,
  tags,
});

function createMultipolygon(rolesByWayId: Record<number, string>): OsmElement {
  const members = Object.entries(rolesByWayId).map(([ref, role]) => ({
    type: 'way' as const,
    ref: Number(ref),
    role,
  }));
  return { type: 'relation', id: 1, tags: { type: 'multipolygon' }, members };
}

function assembleGeometries(...elements: OsmElement[]) {
  return assembleFeatures([...NODES, ...elements]).map(({ geometry }) => geometry);
}

it.each([
  [{ building: 'yes' }, 'Polygon'],
  [{ highway: 'pedestrian', area: 'yes' }, 'Polygon'],
  [{ highway: 'residential' }, 'LineString'],
  [{ natural: 'coastline' }, 'LineString'],
])('makes a closed way with %o a %s', (tags, expectedType) => {
  expect(assembleGeometries(createWay(1, [1, 2, 3, 1], tags))[0]?.type).toBe(expectedType);
});

it('splits a way at a node that the extract omits', () => {
  expect(assembleGeometries(createWay(1, [1, 2, 99, 3, 4], { highway: 'path' }))).toEqual([
    { type: 'MultiLineString', coordinates: [getPositions(1, 2), getPositions(3, 4)] },
  ]);
});

it('joins ways of opposite directions into one ring', () => {
  const geometries = assembleGeometries(
    createWay(1, [1, 2, 3]),
    createWay(2, [1, 4, 3]),
    createMultipolygon({ 1: 'outer', 2: 'outer' }),
  );
  expect(geometries).toEqual([
    { type: 'MultiPolygon', coordinates: [[getPositions(1, 2, 3, 4, 1)]] },
  ]);
});

it('makes an inner ring a hole of its outer ring', () => {
  const geometries = assembleGeometries(
    createWay(1, [1, 2, 3, 4, 1]),
    createWay(2, [5, 6, 7, 5]),
    createMultipolygon({ 1: 'outer', 2: 'inner' }),
  );
  expect(geometries[0]?.coordinates).toEqual([
    [getPositions(1, 2, 3, 4, 1), getPositions(5, 6, 7, 5)],
  ]);
});

it('omits a multipolygon whose ring is incomplete', () => {
  expect(
    assembleGeometries(createWay(1, [1, 2, 3]), createMultipolygon({ 1: 'outer', 2: 'outer' })),
  ).toEqual([]);
});
