import type { Position } from 'geojson';
import { isInPolygon } from '../geometry/shapes';

type Line = [Position, Position];

/** Positive if `point` is to the left of the line, negative to the right, zero if collinear. */
function getOrientation([start, end]: Line, point: Position): number {
  return (
    (end[0]! - start[0]!) * (point[1]! - start[1]!) -
    (end[1]! - start[1]!) * (point[0]! - start[0]!)
  );
}

/** Lines that only touch do not cross. */
function areLinesCrossing(first: Line, second: Line): boolean {
  return (
    getOrientation(first, second[0]) * getOrientation(first, second[1]) < 0 &&
    getOrientation(second, first[0]) * getOrientation(second, first[1]) < 0
  );
}

function isLineInside(line: Line, rings: Position[][], boundary: readonly Line[]): boolean {
  const [start, end] = line;
  const midpoint = [(start[0]! + end[0]!) / 2, (start[1]! + end[1]!) / 2];
  return isInPolygon(midpoint, rings) && !boundary.some((side) => areLinesCrossing(line, side));
}

/** Returns the straight lines between a square's entrances that stay inside its `rings`. */
export function findSquareCrossings(
  rings: Position[][],
  isEntrance: (position: Position) => boolean,
): Line[] {
  const boundary = rings.flatMap((ring) =>
    ring.slice(1).map((end, index): Line => [ring[index]!, end]),
  );
  const entrances = boundary.map(([start]) => start).filter(isEntrance);
  return entrances
    .flatMap((start, index) => entrances.slice(index + 1).map((end): Line => [start, end]))
    .filter((line) => isLineInside(line, rings, boundary));
}
