import { toCityTime, type CityTime } from '@rambla/core';
import { useMemo } from 'react';
import { useCity } from '../api/city';
import { useNow } from './useNow';

export function useCityTime(): CityTime {
  const { timeZone } = useCity();
  const now = useNow();
  return useMemo(() => toCityTime(now, timeZone), [now, timeZone]);
}
