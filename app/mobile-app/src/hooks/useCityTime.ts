import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { toCityTime, type CityTime } from '@rambla/core';
import { useServices, useStores } from './useAppContext';
import { useNow } from './useNow';

let lastConversion: { now: Date; timeZone: string; cityTime: CityTime } | undefined;

/** Converts once per clock tick, however many rows ask. */
function getCityTime(now: Date, timeZone: string): CityTime {
  if (lastConversion?.now !== now || lastConversion.timeZone !== timeZone) {
    lastConversion = { now, timeZone, cityTime: toCityTime(now, timeZone) };
  }
  return lastConversion.cityTime;
}

/** The time in the city. The caller re-renders on the minute. */
export function useCityTime(): CityTime {
  return getCityTime(useNow(), useServices().city.timeZone);
}

/** Runs `selector` on the minute, and re-renders only if its result changes shallowly. */
export function useCityTimeSelector<Selection>(
  selector: (cityTime: CityTime) => Selection,
): Selection {
  const { timeZone } = useServices().city;
  return useStore(
    useStores().clock,
    useShallow((state) => selector(getCityTime(state.now, timeZone))),
  );
}
