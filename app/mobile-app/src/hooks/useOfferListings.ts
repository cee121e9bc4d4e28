import { useMemo } from 'react';
import { getOfferListings, isOfferVisible, type OfferListing } from '@rambla/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from './useAppContext';
import { useContent } from './useContent';

/** The visible offers. They are checked each minute, and the result changes only if they do. */
export function useOfferListings(): OfferListing[] {
  const offers = useContent((state) => state.offers);
  const venuesById = useContent((state) => state.venuesById);
  const visibleOffers = useStore(
    useStores().clock,
    useShallow(({ now }) => offers.filter((offer) => isOfferVisible(offer, now))),
  );
  return useMemo(() => getOfferListings(visibleOffers, venuesById), [visibleOffers, venuesById]);
}
