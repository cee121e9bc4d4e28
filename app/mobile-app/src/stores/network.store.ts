import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices, Unsubscribe } from '@/services/services.types';

export interface NetworkState {
  isOnline: boolean;
  start(): Unsubscribe;
}

export function createNetworkStore({
  network,
}: Pick<AppServices, 'network'>): StoreApi<NetworkState> {
  return createStore<NetworkState>((set) => ({
    isOnline: true,
    start: () => network.subscribe((isOnline) => set({ isOnline })),
  }));
}
