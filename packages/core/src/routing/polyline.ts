import { getDistanceMeters, RADIANS_PER_DEGREE, type Coordinates } from '../geo';

export interface LineProjection {
  /** The point of the line that is nearest to the projected position. */
  point: Coordinates;
  /** `point` lies between the line's points `segmentIndex` and `segmentIndex + 1`. */
  segmentIndex: number;
  /** Distance from the projected position to `point`. */
  offsetMeters: number;
}

export function getLineLengthMeters(line: readonly Coordinates[]): number {
  let lengthMeters = 0;
  for (let index = 1; index < line.length; index++) {
    lengthMeters += getDistanceMeters(line[index - 1]!, line[index]!);
  }
  return lengthMeters;
}

function interpolatePoint(start: Coordinates, end: Coordinates, fraction: number): Coordinates {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

/** `line` must have at least two points. Uses an equirectangular projection around `position`. */
export function projectOntoLine(
  line: readonly Coordinates[],
  position: Coordinates,
): LineProjection {
  const longitudeScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  let nearest = { segmentIndex: 0, fraction: 0, squaredDistance: Infinity };

  for (let segmentIndex = 0; segmentIndex < line.length - 1; segmentIndex++) {
    const start = line[segmentIndex]!;
    const end = line[segmentIndex + 1]!;
    const segmentX = (end.lng - start.lng) * longitudeScale;
    const segmentY = end.lat - start.lat;
    const positionX = (position.lng - start.lng) * longitudeScale;
    const positionY = position.lat - start.lat;
    const squaredLength = segmentX * segmentX + segmentY * segmentY;
    const dotProduct = positionX * segmentX + positionY * segmentY;
    const fraction = squaredLength === 0 ? 0 : Math.max(0, Math.min(1, dotProduct / squaredLength));
    const squaredDistance =
      (positionX - segmentX * fraction) ** 2 + (positionY - segmentY * fraction) ** 2;
    if (squaredDistance < nearest.squaredDistance) {
      nearest = { segmentIndex, fraction, squaredDistance };
    }
  }

  const { segmentIndex, fraction } = nearest;
  const point = interpolatePoint(line[segmentIndex]!, line[segmentIndex + 1]!, fraction);
  return { point, segmentIndex, offsetMeters: getDistanceMeters(position, point) };
}

/** Returns the distance along `line` from its start to `projection`. */
export function getDistanceAlongLine(
  line: readonly Coordinates[],
  { point, segmentIndex }: LineProjection,
): number {
  return getLineLengthMeters([...line.slice(0, segmentIndex + 1), point]);
}

/** Returns the point `distanceMeters` along `line`, or its last point if the line is shorter. */
export function getPointAlongLine(
  line: readonly Coordinates[],
  distanceMeters: number,
): Coordinates {
  let remainingMeters = distanceMeters;
  for (let index = 1; index < line.length; index++) {
    const segmentMeters = getDistanceMeters(line[index - 1]!, line[index]!);
    if (segmentMeters > remainingMeters) {
      return interpolatePoint(line[index - 1]!, line[index]!, remainingMeters / segmentMeters);
    }
    remainingMeters -= segmentMeters;
  }
  return line[line.length - 1]!;
}
