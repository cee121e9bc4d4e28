import { useMemo } from 'react';
import { getOfferListings, type OfferListing } from '@rambla/core';
import { useVenuesById } from './useContent';
import { useVisibleOffers } from './useVisibleOffers';

/** The visible offers with their venues. */
export function useOfferListings(): OfferListing[] {
  const offers = useVisibleOffers();
  const venuesById = useVenuesById();
  return useMemo(() => getOfferListings(offers, venuesById), [offers, venuesById]);
}
