import type { Coordinates, Walk } from '@rambla/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { requestJson } from './client';

export function useWalk(points: readonly Coordinates[]): UseQueryResult<Walk> {
  return useQuery({
    queryKey: ['walk', points],
    queryFn: () => requestJson<Walk>('/walks', { method: 'POST', body: { points } }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
