import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { WalkingGraph } from '@rambla/core';
import type { WalkingGraphState } from '@/stores/walkingGraph.store';
import { useStores } from './useAppContext';

/** Loads the graph on first use, and again on a later mount if loading failed. */
export function useWalkingGraphState(): WalkingGraphState {
  const store = useStores().walkingGraph;
  useEffect(() => void store.getState().loadGraph(), [store]);
  return useStore(store);
}

/** Returns `undefined` until the graph has loaded. */
export function useWalkingGraph(): WalkingGraph | undefined {
  return useWalkingGraphState().graph;
}
