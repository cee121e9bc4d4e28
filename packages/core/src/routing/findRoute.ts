import { getDistanceMeters, type Coordinates } from '../geo';
import { createRouteSteps } from './createRouteSteps';
import { findShortestPaths } from './findShortestPaths';
import { createWaySection, getEdgePoints } from './graphEdges';
import { getLineLengthMeters } from './polyline';
import type { MultiStopRoute, Route } from './route.types';
import { snapToGraph, type GraphPosition } from './snapToGraph';
import type { WalkingGraph, WaySection } from './walkingGraph.types';

/** A position that snaps to a junction leaves a section of about zero length on one edge. */
const MIN_SECTION_LENGTH_METERS = 0.01;

/** Returns the points of `arc` in walking order, cut at `entry` and `exit` where given. */
function getArcPoints(
  graph: WalkingGraph,
  arc: number,
  entry?: GraphPosition,
  exit?: GraphPosition,
): Coordinates[] {
  const isReversed = arc % 2 === 1;
  const [start, end] = isReversed ? [exit, entry] : [entry, exit];
  let points = getEdgePoints(graph, arc >> 1);
  if (end) points = [...points.slice(0, end.segmentIndex + 1), end.point];
  if (start) points = [start.point, ...points.slice(start.segmentIndex + 1)];
  return isReversed ? points.reverse() : points;
}

function getPathSections(
  graph: WalkingGraph,
  arcs: readonly number[],
  source: GraphPosition,
  target: GraphPosition,
): WaySection[] {
  const sections: WaySection[] = [];
  arcs.forEach((arc, index) => {
    const entry = index === 0 ? source : undefined;
    const exit = index === arcs.length - 1 ? target : undefined;
    const points = getArcPoints(graph, arc, entry, exit);
    if ((entry || exit) && getLineLengthMeters(points) < MIN_SECTION_LENGTH_METERS) return;
    sections.push(createWaySection(graph, arc >> 1, points));
  });
  return sections;
}

/** Two shops in one arcade are nearer to each other than to the street. */
export function isDirectWalk(source: GraphPosition, target: GraphPosition): boolean {
  const directMeters = getDistanceMeters(source.position, target.position);
  return directMeters <= Math.max(source.offsetMeters, target.offsetMeters);
}

function createDirectRoute(from: Coordinates, to: Coordinates): Route {
  return {
    points: [from, to],
    onGraphPoints: [],
    offGraphLegs: [[from, to]],
    distanceMeters: getDistanceMeters(from, to),
    steps: [],
    hasStairs: false,
  };
}

/** Returns the shortest walk, or null if either end is too far from every walkable way. */
export function findRoute(
  graph: WalkingGraph,
  origin: Coordinates,
  destination: Coordinates,
): Route | null {
  const from = { lat: origin.lat, lng: origin.lng };
  const to = { lat: destination.lat, lng: destination.lng };
  const source = snapToGraph(graph, from);
  const target = snapToGraph(graph, to);
  if (!source || !target) return null;

  if (isDirectWalk(source, target)) return createDirectRoute(from, to);

  const [path] = findShortestPaths(graph, source, [target]);
  if (!path) return null;

  const sections = getPathSections(graph, path.arcs, source, target);
  const onGraphPoints = [source.point];
  for (const { points } of sections) onGraphPoints.push(...points.slice(1));
  const distanceMeters = source.offsetMeters + path.lengthMeters + target.offsetMeters;
  return {
    points: [from, ...onGraphPoints, to],
    onGraphPoints,
    offGraphLegs: [
      [from, source.point],
      [target.point, to],
    ],
    distanceMeters,
    steps: createRouteSteps(sections, source.offsetMeters, distanceMeters),
    hasStairs: sections.some((section) => section.kind === 'steps'),
  };
}

/** Returns the walk that visits `stops` in the given order. */
export function findRouteThrough(
  graph: WalkingGraph,
  stops: readonly Coordinates[],
): MultiStopRoute {
  const legs = stops.slice(1).map((stop, index) => findRoute(graph, stops[index]!, stop));
  const distanceMeters = legs.reduce((total, leg) => total + (leg?.distanceMeters ?? 0), 0);
  return { legs, distanceMeters };
}
