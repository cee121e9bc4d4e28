import type { Venue } from '../content';
import { createDistanceMatrix, type WalkingGraph } from '../routing';
import { MAX_ITINERARY_VENUE_COUNT } from './itinerary.schema';
import { getOrderLength, optimizeVisitOrder } from './optimizeVisitOrder';

export type AddStopRefusal = 'duplicate' | 'full';

/** Returns the reason why `venueId` cannot be added to `venueIds`, or null if it can. */
export function getAddStopRefusal(
  venueIds: readonly string[],
  venueId: string,
): AddStopRefusal | null {
  if (venueIds.includes(venueId)) return 'duplicate';
  return venueIds.length >= MAX_ITINERARY_VENUE_COUNT ? 'full' : null;
}

/** Returns a copy of `venueIds` with the entry at `fromIndex` moved to `toIndex`. */
export function moveStop(
  venueIds: readonly string[],
  fromIndex: number,
  toIndex: number,
): string[] {
  const movedIds = [...venueIds];
  movedIds.splice(toIndex, 0, ...movedIds.splice(fromIndex, 1));
  return movedIds;
}

/** Returns the venues of `venueIds` in order, without those that are no longer listed. */
export function getListedVenues(
  venueIds: readonly string[],
  venuesById: ReadonlyMap<string, Venue>,
): Venue[] {
  return venueIds.flatMap((venueId) => venuesById.get(venueId) ?? []);
}

export interface ShortestOrder {
  venueIds: string[];
  /** The length of the given order minus the length of `venueIds`. */
  savedMeters: number;
}

/** Keeps the first listed venue first, and moves venues that are no longer listed to the end. */
export function findShortestOrder(
  graph: WalkingGraph,
  venueIds: readonly string[],
  venuesById: ReadonlyMap<string, Venue>,
): ShortestOrder {
  const venues = getListedVenues(venueIds, venuesById);
  const distances = createDistanceMatrix(graph, venues);
  const order = optimizeVisitOrder(distances);
  const unlistedIds = venueIds.filter((venueId) => !venuesById.has(venueId));
  return {
    venueIds: [...order.map((index) => venues[index]!.id), ...unlistedIds],
    savedMeters: getOrderLength([...venues.keys()], distances) - getOrderLength(order, distances),
  };
}
