import type { PlannedStop } from '@rambla/core';
import type { RouteLineProps } from '@/components/map/RouteMap';
import { getRouteLines } from '@/components/route/getRouteLines';

/** Returns the lines of every leg, or only of the leg that leads to `selectedStop` if it has one. */
export function getItineraryLines(
  stops: readonly PlannedStop[],
  selectedStop: PlannedStop | undefined,
): RouteLineProps[] {
  const visibleStops = selectedStop?.incomingLeg ? [selectedStop] : stops;
  return visibleStops.flatMap(({ incomingLeg }) => (incomingLeg ? getRouteLines(incomingLeg) : []));
}
