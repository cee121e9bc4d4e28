import { formatDistance, type Walk } from '@rambla/core';

/** Returns a warning if no walkable way passes within `radiusMeters` of point `index`. */
export function getReachWarning(
  walk: Walk | undefined,
  index: number,
  radiusMeters: number,
): string | undefined {
  const wayDistanceMeters = walk?.wayDistancesMeters[index] ?? 0;
  if (wayDistanceMeters <= radiusMeters) return undefined;
  const distance = formatDistance(Math.ceil(wayDistanceMeters));
  return `The nearest street or path is ${distance} away, and people must get within ${radiusMeters} m. Move the pin, unless they can walk right up to it.`;
}

/** A position has no field of its own, so its error is the one to show for the whole waypoint. */
export function getWaypointError(
  errors: object | undefined,
  positionError?: { message?: string },
): string | undefined {
  return errors && (positionError?.message ?? 'Some fields need attention.');
}
