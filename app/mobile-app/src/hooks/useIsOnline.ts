import { useStore } from 'zustand';
import { useStores } from './useAppContext';

export function useIsOnline(): boolean {
  return useStore(useStores().network, (state) => state.isOnline);
}
