import type { CityInfo } from '@rambla/core';
import { queryOptions } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { requestJson } from './client';

export const CityContext = createContext<CityInfo | undefined>(undefined);

export const cityQuery = queryOptions({
  queryKey: ['city'],
  queryFn: () => requestJson<CityInfo>('/city'),
  staleTime: 'static',
});

export function useCity(): CityInfo {
  const city = useContext(CityContext);
  if (!city) throw new Error('useCity requires an enclosing Shell, which provides CityContext');
  return city;
}
