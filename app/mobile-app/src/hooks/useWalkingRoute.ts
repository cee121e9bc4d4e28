import { useMemo, useState } from 'react';
import {
  findRoute,
  isOffRoute,
  type Coordinates,
  type Route,
  type WalkingGraph,
} from '@rambla/core';
import type { LocationFix } from '@/services/location.types';

/** Returns the route from `fix`, and keeps it until a later `fix` leaves it. */
export function useWalkingRoute(
  graph: WalkingGraph | undefined,
  fix: LocationFix | null,
  { lat, lng }: Coordinates,
): Route | null {
  const [origin, setOrigin] = useState(fix);
  const route = useMemo(
    () => (graph && origin ? findRoute(graph, origin, { lat, lng }) : null),
    [graph, origin, lat, lng],
  );
  if (fix && fix !== origin && (!route || isOffRoute(route, fix))) setOrigin(fix);
  return fix ? route : null;
}
