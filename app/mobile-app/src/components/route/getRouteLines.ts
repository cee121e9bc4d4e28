import type { Route } from '@rambla/core';
import type { RouteLineProps } from '@/components/map/RouteMap';

/** Returns a solid line along the streets, and a dashed line for each leg that leaves them. */
export function getRouteLines({ onGraphPoints, offGraphLegs }: Route): RouteLineProps[] {
  const dashedLines = offGraphLegs.map((points) => ({ points, isDashed: true }));
  return onGraphPoints.length > 1 ? [{ points: onGraphPoints }, ...dashedLines] : dashedLines;
}
