import { getDistanceMeters, type Coordinates } from '../geo';

export const HUNT_ARRIVAL_RADIUS_METERS = 25;
export const TRAIL_CHECK_IN_RADIUS_METERS = 30;
export const MAX_TRUSTED_ACCURACY_METERS = 50;

/** Absorbs floating-point error for a position exactly on the radius. */
const RADIUS_TOLERANCE_METERS = 0.05;

export interface PositionEstimate extends Coordinates {
  /** `null` where the platform reports none. */
  accuracyMeters: number | null;
}

/**
 * Returns the fix on which an arrival may be decided. A weak `nextFix` never proves an arrival,
 * and discards `trustedFix` only if the accuracy circles of the two do not overlap.
 */
export function selectTrustedFix<Fix extends PositionEstimate>(
  trustedFix: Fix | null,
  nextFix: Fix,
): Fix | null {
  const accuracyMeters = nextFix.accuracyMeters ?? 0;
  if (accuracyMeters <= MAX_TRUSTED_ACCURACY_METERS) return nextFix;
  if (!trustedFix) return null;
  const uncertaintyMeters = accuracyMeters + (trustedFix.accuracyMeters ?? 0);
  return getDistanceMeters(trustedFix, nextFix) <= uncertaintyMeters ? trustedFix : null;
}

export function isWithinRadius(
  position: Coordinates,
  target: Coordinates,
  radiusMeters: number,
): boolean {
  return getDistanceMeters(position, target) <= radiusMeters + RADIUS_TOLERANCE_METERS;
}

/** Rounds up, so that a position outside the radius never displays as the radius itself. */
export function formatHuntDistance(distanceMeters: number): string {
  const wholeMeters = Math.max(0, Math.ceil(distanceMeters - RADIUS_TOLERANCE_METERS));
  return `${wholeMeters.toLocaleString('en-GB')} m`;
}

const APPROACH_START_METERS = 600;

/** Maps `distanceMeters` logarithmically from 0, at 600 m or more, to 1, at the arrival radius. */
export function getApproachRatio(distanceMeters: number): number {
  const remainingRatio =
    Math.log(distanceMeters / HUNT_ARRIVAL_RADIUS_METERS) /
    Math.log(APPROACH_START_METERS / HUNT_ARRIVAL_RADIUS_METERS);
  return Math.min(1, Math.max(0, 1 - remainingRatio));
}
