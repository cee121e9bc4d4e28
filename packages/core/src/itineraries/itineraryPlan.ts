import type { Venue } from '../content';
import { findRouteThrough, type MultiStopRoute, type Route, type WalkingGraph } from '../routing';
import { getListedVenues } from './itineraryStops';

export interface PlannedStop {
  venue: Venue;
  /** Counts from 1. Venues that are no longer listed take no number. */
  stopNumber: number;
  /** The walk from the previous stop: null if there is no route, undefined if there is no leg. */
  incomingLeg: Route | null | undefined;
}

export interface ItineraryPlan {
  stops: PlannedStop[];
  /** Undefined without a graph, or with fewer than two stops. */
  walk: MultiStopRoute | undefined;
}

export function createItineraryPlan(
  graph: WalkingGraph | undefined,
  venueIds: readonly string[],
  venuesById: ReadonlyMap<string, Venue>,
): ItineraryPlan {
  const venues = getListedVenues(venueIds, venuesById);
  const walk = graph && venues.length > 1 ? findRouteThrough(graph, venues) : undefined;
  const stops = venues.map((venue, index) => ({
    venue,
    stopNumber: index + 1,
    incomingLeg: walk?.legs[index - 1],
  }));
  return { stops, walk };
}
