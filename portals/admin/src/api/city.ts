import type { CityInfo } from '@rambla/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { requestJson } from './client';

export const CityContext = createContext<CityInfo | undefined>(undefined);

export function useCityQuery(): UseQueryResult<CityInfo> {
  return useQuery({
    queryKey: ['city'],
    queryFn: () => requestJson<CityInfo>('/city'),
    staleTime: 'static',
  });
}

export function useCity(): CityInfo {
  const city = useContext(CityContext);
  if (!city) throw new Error('useCity requires an enclosing Shell, which provides CityContext');
  return city;
}
