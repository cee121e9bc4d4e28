import {
  getBounds,
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  type Bounds,
  type Coordinates,
} from '@rambla/core';

export const SKETCH_WIDTH = 360;
export const SKETCH_HEIGHT = 170;
const MARGIN = 24;
/** Keeps the scale finite for a trail with one stop. */
const MIN_SPAN_DEGREES = 200 / METERS_PER_LATITUDE_DEGREE;

export interface SketchProjection {
  /** The area that the whole sketch covers. */
  bounds: Bounds;
  projectPoint(point: Coordinates): { x: number; y: number };
}

/** Centres `points` in the sketch, north up and at one scale on both axes. */
export function createSketchProjection(points: readonly Coordinates[]): SketchProjection {
  const { west, south, east, north } = getBounds(points);
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const longitudeFactor = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const yScale = Math.min(
    (SKETCH_WIDTH - 2 * MARGIN) / Math.max((east - west) * longitudeFactor, MIN_SPAN_DEGREES),
    (SKETCH_HEIGHT - 2 * MARGIN) / Math.max(north - south, MIN_SPAN_DEGREES),
  );
  const xScale = yScale * longitudeFactor;
  return {
    bounds: {
      west: center.lng - SKETCH_WIDTH / 2 / xScale,
      east: center.lng + SKETCH_WIDTH / 2 / xScale,
      south: center.lat - SKETCH_HEIGHT / 2 / yScale,
      north: center.lat + SKETCH_HEIGHT / 2 / yScale,
    },
    projectPoint: ({ lat, lng }) => ({
      x: SKETCH_WIDTH / 2 + (lng - center.lng) * xScale,
      y: SKETCH_HEIGHT / 2 - (lat - center.lat) * yScale,
    }),
  };
}

/** Returns SVG path data with one subpath per line. */
export function createPathData(
  lines: readonly (readonly Coordinates[])[],
  projection: SketchProjection,
): string {
  const formatPoint = (point: Coordinates): string => {
    const { x, y } = projection.projectPoint(point);
    return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  };
  return lines.map((line) => `M${line.map(formatPoint).join('L')}`).join('');
}
