const WALKING_METERS_PER_MINUTE = 80;

/** Rounds up to whole minutes, so that an estimate never promises too early an arrival. */
export function getWalkingMinutes(distanceMeters: number): number {
  return Math.ceil(Math.round(distanceMeters) / WALKING_METERS_PER_MINUTE);
}

/** Formats a duration as "12 min", "1 h" or "1 h 5 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatWalkingTime(distanceMeters: number): string {
  return formatDuration(getWalkingMinutes(distanceMeters));
}
