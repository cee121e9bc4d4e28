import {
  findRouteThrough,
  sortByOrder,
  type Coordinates,
  type Trail,
  type WalkingGraph,
} from '@rambla/core';
import { useWalkingGraphState } from './useWalkingGraph';

export interface TrailLeg {
  points: Coordinates[];
  /** A straight line, where the walking graph has no route. */
  isDirect: boolean;
}

const NO_LEGS: TrailLeg[] = [];
const legsByTrail = new WeakMap<Trail, TrailLeg[]>();

function createTrailLegs(trail: Trail, graph: WalkingGraph | undefined): TrailLeg[] {
  const stops = sortByOrder(trail.stops);
  const routes = graph ? findRouteThrough(graph, stops).legs : [];
  return stops.slice(1).map((_, index) => {
    const route = routes[index];
    return { points: route?.points ?? stops.slice(index, index + 2), isDirect: !route };
  });
}

/** `legs[index]` leads from stop `index` to the next. It is empty while the graph loads. */
export function useTrailLegs(trail: Trail): TrailLeg[] {
  const { graph, status } = useWalkingGraphState();
  if (!graph) return status === 'failed' ? createTrailLegs(trail, undefined) : NO_LEGS;
  const legs = legsByTrail.get(trail) ?? createTrailLegs(trail, graph);
  legsByTrail.set(trail, legs);
  return legs;
}
