import { useMemo } from 'react';
import { createItineraryPlan, type ItineraryPlan } from '@rambla/core';
import { useVenuesById } from './useContent';
import { useDebouncedValue } from './useDebouncedValue';
import { useWalkingGraph } from './useWalkingGraph';

/** Finds the routes after the first frame, and again when the contents of `venueIds` change. */
export function useItineraryPlan(venueIds: readonly string[]): ItineraryPlan {
  const graph = useDebouncedValue(useWalkingGraph(), undefined, 0);
  const venuesById = useVenuesById();
  const serializedIds = JSON.stringify(venueIds);
  return useMemo(
    () => createItineraryPlan(graph, JSON.parse(serializedIds), venuesById),
    [graph, serializedIds, venuesById],
  );
}
