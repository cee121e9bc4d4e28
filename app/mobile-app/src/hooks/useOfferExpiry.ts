import { useMemo } from 'react';
import { getOfferExpiry, type Offer, type OfferExpiry } from '@rambla/core';
import { useServices } from './useAppContext';
import { useCityTimeSelector } from './useCityTime';

export function useOfferExpiry(offer: Offer): OfferExpiry {
  const { timeZone } = useServices().city;
  const cityDate = useCityTimeSelector(({ date }) => date);
  return useMemo(() => getOfferExpiry(offer, cityDate, timeZone), [offer, cityDate, timeZone]);
}
