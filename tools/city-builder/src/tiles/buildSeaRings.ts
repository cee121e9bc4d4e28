import type { Coordinates } from '@rambla/core';
import type { Position } from 'geojson';
import type { OsmFeature } from '../extract/osmFeature';
import { isClosedLine, joinLines } from '../geometry/joinLines';
import { getLines, getPolygons } from '../geometry/shapes';

const FULL_TURN = 2 * Math.PI;
/** The sea is closed along a circle around the city that lies beyond every tile. */
const CIRCLE_RADIUS_DEGREES = 3;
const ARC_SEGMENT_COUNT = 32;

function getAngle(center: Coordinates, position: Position): number {
  return Math.atan2(position[1]! - center.lat, position[0]! - center.lng);
}

function getClockwiseSweep(fromAngle: number, toAngle: number): number {
  return (fromAngle - toAngle + FULL_TURN) % FULL_TURN;
}

function createClockwiseArc(center: Coordinates, startAngle: number, sweep: number): Position[] {
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = startAngle - (sweep * index) / ARC_SEGMENT_COUNT;
    return [
      center.lng + CIRCLE_RADIUS_DEGREES * Math.cos(angle),
      center.lat + CIRCLE_RADIUS_DEGREES * Math.sin(angle),
    ];
  });
}

/** Water lies on the right of a coastline, so each end connects clockwise to the next start. */
function closeCoastlines(coastlines: Position[][], center: Coordinates): Position[][] {
  const remainingCoastlines = new Set(coastlines);
  const rings: Position[][] = [];
  for (const firstCoastline of remainingCoastlines) {
    const parts: Position[][] = [];
    let coastline = firstCoastline;
    while (remainingCoastlines.delete(coastline)) {
      const endAngle = getAngle(center, coastline.at(-1)!);
      const getSweep = (line: Position[]): number =>
        getClockwiseSweep(endAngle, getAngle(center, line[0]!));
      const nextCoastline = coastlines.toSorted((a, b) => getSweep(a) - getSweep(b))[0]!;
      parts.push(coastline, createClockwiseArc(center, endAngle, getSweep(nextCoastline)));
      coastline = nextCoastline;
    }
    rings.push(parts.flat());
  }
  return rings;
}

/** Returns the rings of the sea, islands included, to be filled with the even-odd rule. */
export function buildSeaRings(features: readonly OsmFeature[], center: Coordinates): Position[][] {
  const lines = features
    .filter(({ properties }) => properties.natural === 'coastline')
    .flatMap(({ geometry }) => [...getLines(geometry), ...getPolygons(geometry).flat()]);
  // osmium exports a closed way twice: as a line and as a polygon.
  const uniqueLines = new Map(lines.map((line) => [line.map(String).sort().join(), line]));
  const coastlines = joinLines([...uniqueLines.values()]);
  if (coastlines.length === 0) return [];

  const islands = coastlines.filter(isClosedLine);
  const openCoastlines = coastlines.filter((line) => !isClosedLine(line));
  return openCoastlines.length > 0
    ? [...closeCoastlines(openCoastlines, center), ...islands]
    : [createClockwiseArc(center, 0, FULL_TURN), ...islands];
}
