import { randomUUID } from 'node:crypto';
import type { FavouriteChange, Itinerary, ItineraryChange, Progress } from '@rambla/core';

const INSTANT = '2027-01-11T13:00:00.000Z';

export function createFavouriteChange(venueId: string, isDeleted = false): FavouriteChange {
  return { changeId: randomUUID(), venueId, createdAt: INSTANT, isDeleted };
}

export function createItinerary(name = 'Old town'): Itinerary {
  return { id: randomUUID(), name, venueIds: ['a', 'b'], createdAt: INSTANT, updatedAt: INSTANT };
}

export function createItineraryChange(
  itinerary: Itinerary,
  baseRevision = 0,
  isDeleted = false,
): ItineraryChange {
  return { changeId: randomUUID(), baseRevision, isDeleted, itinerary };
}

export function createProgress(visitedStopIds: string[], attemptNumber = 1): Progress {
  return {
    trailProgress: [{ trailId: 'murals', attemptNumber, startedAt: INSTANT, visitedStopIds }],
    huntProgress: [],
  };
}
