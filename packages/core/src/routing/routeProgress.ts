import type { Coordinates } from '../geo';
import { isWithinRadius, type PositionEstimate } from '../location';
import { getDistanceAlongLine, projectOntoLine } from './polyline';
import type { Route } from './route.types';

/** Wide enough for the far pavement of an avenue, and narrower than a city block. */
const OFF_ROUTE_DISTANCE_METERS = 30;
const ARRIVAL_RADIUS_METERS = 20;
const DEPARTURE_RADIUS_METERS = 80;

export interface RouteProgress {
  remainingMeters: number;
  /** Index of the step being walked, or -1 if the route has no steps. */
  stepIndex: number;
  /** Distance to the end of that step. */
  stepRemainingMeters: number;
}

export function getRouteProgress(route: Route, position: Coordinates): RouteProgress {
  const walkedMeters = getDistanceAlongLine(route.points, projectOntoLine(route.points, position));
  const startedSteps = route.steps.filter((step) => step.startDistanceMeters <= walkedMeters);
  const nextStep = route.steps[startedSteps.length];
  const remainingMeters = Math.max(0, route.distanceMeters - walkedMeters);
  return {
    remainingMeters,
    stepIndex: startedSteps.length - 1,
    stepRemainingMeters: nextStep ? nextStep.startDistanceMeters - walkedMeters : remainingMeters,
  };
}

/** A fix whose accuracy circle reaches the route is no evidence that the walker has left it. */
export function isOffRoute(route: Route, fix: PositionEstimate): boolean {
  const { offsetMeters } = projectOntoLine(route.points, fix);
  return offsetMeters > Math.max(OFF_ROUTE_DISTANCE_METERS, fix.accuracyMeters ?? 0);
}

/** The radius widens once `hasArrived`, so that position noise does not undo an arrival. */
export function isAtDestination(
  position: Coordinates,
  destination: Coordinates,
  hasArrived: boolean,
): boolean {
  const radiusMeters = hasArrived ? DEPARTURE_RADIUS_METERS : ARRIVAL_RADIUS_METERS;
  return isWithinRadius(position, destination, radiusMeters);
}
