import { METERS_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE, type Coordinates } from '../geo';
import { getEdgePoints } from './graphEdges';
import { getDistanceAlongLine, projectOntoLine, type LineProjection } from './polyline';
import { UNITS_PER_DEGREE, type WalkingGraph } from './walkingGraph.types';

/** A position further than this from every walkable way has no route. */
const MAX_SNAP_DISTANCE_METERS = 250;

const INITIAL_SEARCH_RADIUS_METERS = 30;

/** The point of the graph that is nearest to a position. */
export interface GraphPosition extends LineProjection {
  /** The position that was snapped. */
  position: Coordinates;
  edge: number;
  /** Distance along the edge from its first point. */
  edgeDistanceMeters: number;
}

function findEdgesNear(graph: WalkingGraph, center: Coordinates, radiusMeters: number): number[] {
  const latitudeRadius = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const longitudeRadius = latitudeRadius / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return graph.spatialIndex.search(
    (center.lng - longitudeRadius) * UNITS_PER_DEGREE,
    (center.lat - latitudeRadius) * UNITS_PER_DEGREE,
    (center.lng + longitudeRadius) * UNITS_PER_DEGREE,
    (center.lat + latitudeRadius) * UNITS_PER_DEGREE,
  );
}

function snapWithinRadius(
  graph: WalkingGraph,
  position: Coordinates,
  radiusMeters: number,
): GraphPosition | null {
  let nearest: GraphPosition | null = null;
  for (const edge of findEdgesNear(graph, position, radiusMeters)) {
    const points = getEdgePoints(graph, edge);
    const projection = projectOntoLine(points, position);
    if (projection.offsetMeters <= (nearest?.offsetMeters ?? radiusMeters)) {
      const edgeDistanceMeters = getDistanceAlongLine(points, projection);
      nearest = { ...projection, position, edge, edgeDistanceMeters };
    }
  }
  return nearest;
}

/** Returns null if no edge is within `maxDistanceMeters` of `position`. */
export function snapToGraph(
  graph: WalkingGraph,
  position: Coordinates,
  maxDistanceMeters = MAX_SNAP_DISTANCE_METERS,
): GraphPosition | null {
  for (let radius = INITIAL_SEARCH_RADIUS_METERS; radius < maxDistanceMeters; radius *= 2) {
    const nearest = snapWithinRadius(graph, position, radius);
    if (nearest) return nearest;
  }
  return snapWithinRadius(graph, position, maxDistanceMeters);
}

/** Returns the distance in metres to the nearest edge, however far away it is. */
export function getDistanceToWalkableWay(graph: WalkingGraph, position: Coordinates): number {
  const equatorLengthMeters = 360 * METERS_PER_LATITUDE_DEGREE;
  return snapToGraph(graph, position, equatorLengthMeters)?.offsetMeters ?? Infinity;
}
