import { useMemo } from 'react';
import { createItineraryPlan, type ItineraryPlan } from '@rambla/core';
import { useContent } from './useContent';
import { useWalkingGraph } from './useWalkingGraph';

/** Routes again only when the contents of `venueIds` change, not on each new array. */
export function useItineraryPlan(venueIds: readonly string[]): ItineraryPlan {
  const graph = useWalkingGraph();
  const venuesById = useContent((state) => state.venuesById);
  const serializedIds = JSON.stringify(venueIds);
  return useMemo(
    () => createItineraryPlan(graph, JSON.parse(serializedIds), venuesById),
    [graph, serializedIds, venuesById],
  );
}
