import { useMemo } from 'react';
import { useVisibleOffers } from './useVisibleOffers';

export function useVenueIdsWithOffers(): ReadonlySet<string> {
  const offers = useVisibleOffers();
  return useMemo(() => new Set(offers.map(({ venueId }) => venueId)), [offers]);
}
