import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices, Unsubscribe } from '@/services/services.types';

export interface ClockState {
  /** Updated on the minute, and on return to the foreground. */
  now: Date;
  start(): Unsubscribe;
}

export function createClockStore({
  clock,
  lifecycle,
}: Pick<AppServices, 'clock' | 'lifecycle'>): StoreApi<ClockState> {
  return createStore<ClockState>((set) => ({
    now: clock.getNow(),
    start() {
      const updateNow = (): void => {
        if (lifecycle.isInForeground()) set({ now: clock.getNow() });
      };
      const subscriptions = [clock.subscribeToMinutes(updateNow), lifecycle.subscribe(updateNow)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  }));
}
