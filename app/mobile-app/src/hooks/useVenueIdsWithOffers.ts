import { useMemo } from 'react';
import { useOfferListings } from './useOfferListings';

export function useVenueIdsWithOffers(): ReadonlySet<string> {
  const listings = useOfferListings();
  return useMemo(() => new Set(listings.map(({ venue }) => venue.id)), [listings]);
}
