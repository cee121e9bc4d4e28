import { useStore } from 'zustand';
import { useStores } from './useAppContext';

/** The current time. The caller re-renders on the minute. */
export function useNow(): Date {
  return useStore(useStores().clock, (state) => state.now);
}
