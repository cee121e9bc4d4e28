import { useEffect, useState } from 'react';
import {
  getRouteProgress,
  isAtDestination,
  isWithinBounds,
  type Coordinates,
  type Route,
  type RouteProgress,
} from '@rambla/core';
import { useServices } from '@/hooks/useAppContext';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import type { UserLocation } from '@/hooks/useLocation';
import { useWalkingGraphState } from '@/hooks/useWalkingGraph';
import { useWalkingRoute } from '@/hooks/useWalkingRoute';
import type { LocationFix } from '@/services/location.types';

export type Directions =
  | { status: 'loading' | 'noPosition' | 'outsideMap' | 'noRoute' | 'arrived' }
  | { status: 'graphFailed'; retry: () => void }
  | { status: 'walking'; route: Route; progress: RouteProgress };

function useArrival(trustedFix: LocationFix | null, destination: Coordinates): boolean {
  const { haptics } = useServices();
  const [hasArrived, setHasArrived] = useState(false);
  if (trustedFix && isAtDestination(trustedFix, destination, hasArrived) !== hasArrived) {
    setHasArrived(!hasArrived);
  }
  useEffect(() => {
    if (hasArrived) haptics.playFeedback('success');
  }, [hasArrived, haptics]);
  return hasArrived;
}

export function useDirections(location: UserLocation, destination: Coordinates): Directions {
  const { city } = useServices();
  const { graph, status: graphStatus, loadGraph } = useWalkingGraphState();
  // An approximate position can be kilometres off, so a route from it would mislead.
  const fix = location.status === 'ready' ? location.fix : null;
  const route = useWalkingRoute(graph, fix, destination);
  const hasArrived = useArrival(location.trustedFix, destination);
  useKeepAwake(route !== null && !hasArrived);

  if (hasArrived) return { status: 'arrived' };
  if (location.status === 'checking') return { status: 'loading' };
  if (location.status === 'outsideCity') return { status: 'outsideMap' };
  if (!fix) return { status: 'noPosition' };
  if (graphStatus === 'failed') return { status: 'graphFailed', retry: loadGraph };
  if (!graph) return { status: 'loading' };
  if (!route) return { status: isWithinBounds(fix, city.bounds) ? 'noRoute' : 'outsideMap' };
  return { status: 'walking', route, progress: getRouteProgress(route, fix) };
}
