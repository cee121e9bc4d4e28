import { createStore, type StoreApi } from 'zustand/vanilla';
import { decodeWalkingGraph, type WalkingGraph } from '@rambla/core';
import type { AppServices } from '@/services/services.types';

export interface WalkingGraphState {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  graph: WalkingGraph | undefined;
  /** Reads the bundled graph. Does nothing if it is loading or loaded. */
  loadGraph(): Promise<void>;
}

export function createWalkingGraphStore(
  services: Pick<AppServices, 'loadWalkingGraph'>,
): StoreApi<WalkingGraphState> {
  return createStore<WalkingGraphState>((set, get) => ({
    status: 'idle',
    graph: undefined,
    async loadGraph() {
      if (get().status === 'loading' || get().status === 'ready') return;
      set({ status: 'loading' });
      try {
        set({ status: 'ready', graph: decodeWalkingGraph(await services.loadWalkingGraph()) });
      } catch {
        set({ status: 'failed' });
      }
    },
  }));
}
