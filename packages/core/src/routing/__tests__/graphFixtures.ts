import { METERS_PER_LATITUDE_DEGREE, type Coordinates } from '../../geo';
import { createWalkingGraph, type WayKind } from '..';

export type MetricPoint = [eastMeters: number, northMeters: number];

/** Near the equator a degree has the same length on both axes. */
export function toPoint([eastMeters, northMeters]: MetricPoint): Coordinates {
  return {
    lat: northMeters / METERS_PER_LATITUDE_DEGREE,
    lng: eastMeters / METERS_PER_LATITUDE_DEGREE,
  };
}

interface TestEdge {
  line: MetricPoint[];
  name?: string;
  kind?: WayKind;
}

/** Edges that share an end point meet at a node. */
export function createTestGraph(...edges: TestEdge[]) {
  const nodeKeys = [...new Set(edges.flatMap(({ line }) => [`${line[0]}`, `${line.at(-1)}`]))];
  return createWalkingGraph(
    edges.map(({ line, name = '', kind = 'street' }) => ({
      startNode: nodeKeys.indexOf(`${line[0]}`),
      endNode: nodeKeys.indexOf(`${line.at(-1)}`),
      name,
      kind,
      points: line.map(toPoint),
    })),
  );
}

/** Sarandí runs 200 m east from the origin; Pérez Castellano then runs 100 m north. */
// prettier-ignore
export const cornerGraph = createTestGraph(
  { name: 'Sarandí', line: [[0, 0], [100, 0], [200, 0]] },
  { name: 'Pérez Castellano', line: [[200, 0], [200, 100]] },
);
