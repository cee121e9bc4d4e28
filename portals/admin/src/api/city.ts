import type { CityInfo } from '@rambla/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { requestJson } from './client';

export function useCity(): CityInfo {
  return useSuspenseQuery({
    queryKey: ['city'],
    queryFn: () => requestJson<CityInfo>('/city'),
    staleTime: 'static',
  }).data;
}
