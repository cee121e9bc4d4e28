import { useDeferredValue, useMemo } from 'react';
import { createItineraryPlan, type ItineraryPlan } from '@rambla/core';
import { useVenuesById } from './useContent';
import { useWalkingGraph } from './useWalkingGraph';

/** Finds the routes after the first frame, and again when the contents of `venueIds` change. */
export function useItineraryPlan(venueIds: readonly string[]): ItineraryPlan {
  const loadedGraph = useWalkingGraph();
  const isFirstRender = useDeferredValue(false, true);
  const graph = isFirstRender ? undefined : loadedGraph;
  const venuesById = useVenuesById();
  const serializedIds = JSON.stringify(venueIds);
  return useMemo(
    () => createItineraryPlan(graph, JSON.parse(serializedIds), venuesById),
    [graph, serializedIds, venuesById],
  );
}
