import { useCallback } from 'react';
import { getDistanceMeters, type Coordinates, type Venue } from '@rambla/core';
import { useVenueIdsWithOffers } from './useVenueIdsWithOffers';

export interface VenueRowDetails {
  distanceMeters: number | undefined;
  hasOffer: boolean;
}

/** Returns a function that gives a `VenueRow` its distance from `position` and its offer badge. */
export function useVenueRowDetails(
  position: Coordinates | null,
): (venue: Venue) => VenueRowDetails {
  const venueIdsWithOffers = useVenueIdsWithOffers();
  return useCallback(
    (venue) => ({
      distanceMeters: position ? getDistanceMeters(position, venue) : undefined,
      hasOffer: venueIdsWithOffers.has(venue.id),
    }),
    [position, venueIdsWithOffers],
  );
}
