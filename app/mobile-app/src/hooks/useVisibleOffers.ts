import { isOfferVisible, type Offer } from '@rambla/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from './useAppContext';
import { useContent } from './useContent';

/** The offers are checked each minute, and the result changes only if they do. */
export function useVisibleOffers(): Offer[] {
  const offers = useContent((state) => state.offers);
  return useStore(
    useStores().clock,
    useShallow(({ now }) => offers.filter((offer) => isOfferVisible(offer, now))),
  );
}
