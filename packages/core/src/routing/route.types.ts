import type { Coordinates } from '../geo';
import type { WayKind } from './walkingGraph.types';

export type Maneuver =
  | 'depart'
  | 'straight'
  | 'slightLeft'
  | 'left'
  | 'sharpLeft'
  | 'slightRight'
  | 'right'
  | 'sharpRight';

export interface RouteStep {
  maneuver: Maneuver;
  /** Empty if the way has no name. */
  name: string;
  kind: WayKind;
  /** The direction in which the step begins, clockwise from true north. */
  bearingDegrees: number;
  /** Distance from the start of the route to the maneuver. */
  startDistanceMeters: number;
  distanceMeters: number;
}

export interface Route {
  /** The whole line from the origin to the destination, off-graph legs included. */
  points: Coordinates[];
  /** The part of `points` that follows walkable ways. Empty if the route uses none. */
  onGraphPoints: Coordinates[];
  /** Straight lines that join the origin and the destination to the ways. Drawn dashed. */
  offGraphLegs: [Coordinates, Coordinates][];
  /** Length of `points`. */
  distanceMeters: number;
  steps: RouteStep[];
  /** Whether the route includes a flight of steps. */
  hasStairs: boolean;
}

export interface MultiStopRoute {
  /** `legs[index]` leads from stop `index` to stop `index + 1`, or is null if there is no route. */
  legs: (Route | null)[];
  /** Total length of the legs that have a route. */
  distanceMeters: number;
}
