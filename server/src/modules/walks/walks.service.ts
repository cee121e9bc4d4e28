import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  decodeWalkingGraph,
  findRouteThrough,
  getDistanceMeters,
  getDistanceToWalkableWay,
  type Coordinates,
  type Walk,
  type WalkingGraph,
  type WalkLeg,
} from '@rambla/core';
import { CommandError } from '../../cli/CommandError';

export function readWalkingGraph(generatedDirectory: string): WalkingGraph {
  const graphPath = path.join(generatedDirectory, 'walking-graph.bin');
  try {
    return decodeWalkingGraph(new Uint8Array(readFileSync(graphPath)).buffer);
  } catch (cause) {
    throw new CommandError(`CITY_DIRECTORY has no valid walking graph: ${graphPath}`, { cause });
  }
}

function createStraightLeg(from: Coordinates, to: Coordinates): WalkLeg {
  return { points: [from, to], distanceMeters: getDistanceMeters(from, to), isRouted: false };
}

export function measureWalk(graph: WalkingGraph, points: readonly Coordinates[]): Walk {
  const legs = findRouteThrough(graph, points).legs.map((route, index) =>
    route
      ? { points: route.points, distanceMeters: route.distanceMeters, isRouted: true }
      : createStraightLeg(points[index]!, points[index + 1]!),
  );
  return {
    legs,
    lengthMeters: Math.round(legs.reduce((total, leg) => total + leg.distanceMeters, 0)),
    wayDistancesMeters: points.map((point) => getDistanceToWalkableWay(graph, point)),
  };
}
