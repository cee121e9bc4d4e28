import { formatInTimeZone } from 'date-fns-tz';
import { useCallback } from 'react';
import { useCity } from '../api/city';

export type FormatInstant = (instant: string | Date, pattern?: string) => string;

/** Formats in the city's time zone, whatever the browser's. `pattern` is a date-fns pattern. */
export function useInstantFormatter(): FormatInstant {
  const { timeZone } = useCity();
  return useCallback(
    (instant, pattern = 'd MMM yyyy, HH:mm') => formatInTimeZone(instant, timeZone, pattern),
    [timeZone],
  );
}
