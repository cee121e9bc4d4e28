/** A larger reversal is the user turning back, not sensor noise. */
const MAX_JITTER_DEGREES = 25;

export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export interface SmoothedHeading {
  /** The value to display. It is continuous, so it can leave [0, 360). */
  degrees: number;
  lastReadingDegrees: number;
  lastTurnDegrees: number;
}

/** Maps any angle to [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest signed rotation, in [-180, 180). Positive is clockwise. */
export function getTurnDegrees(fromDegrees: number, toDegrees: number): number {
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}

/** Bearings refer to true north, so the magnetic heading is only a fallback. */
export function getHeadingDegrees(reading: {
  trueHeading: number;
  magneticHeading: number;
}): number {
  return reading.trueHeading >= 0 ? reading.trueHeading : reading.magneticHeading;
}

/** Returns the angle of the arrow, clockwise from the top of the phone, in [0, 360). */
export function getArrowDegrees(bearingDegrees: number, headingDegrees: number): number {
  return normalizeDegrees(bearingDegrees - headingDegrees);
}

/**
 * Follows a steady turn exactly and averages a reading that reverses the last turn. A moving
 * average would stop short of the heading, because both platforms report only on change.
 */
export function smoothHeading(
  previous: SmoothedHeading | null,
  readingDegrees: number,
): SmoothedHeading {
  if (!previous) {
    return { degrees: readingDegrees, lastReadingDegrees: readingDegrees, lastTurnDegrees: 0 };
  }
  const turnDegrees = getTurnDegrees(previous.lastReadingDegrees, readingDegrees);
  const isJitter =
    turnDegrees * previous.lastTurnDegrees < 0 && Math.abs(turnDegrees) <= MAX_JITTER_DEGREES;
  return {
    degrees: previous.lastReadingDegrees + (isJitter ? turnDegrees / 2 : turnDegrees),
    lastReadingDegrees: previous.lastReadingDegrees + turnDegrees,
    lastTurnDegrees: turnDegrees,
  };
}

export function getCompassPoint(bearingDegrees: number): CompassPoint {
  const index = Math.round(normalizeDegrees(bearingDegrees) / 45) % COMPASS_POINTS.length;
  return COMPASS_POINTS[index] ?? 'N';
}
