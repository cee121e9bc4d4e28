import { selectTrustedFix } from '@rambla/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HeadingReading, LocationAccess } from '@/services/location.types';
import type { AppServices, Unsubscribe } from '@/services/services.types';
import { isAccessUsable, type LocationSnapshot } from './locationStatus';
import { startLocationWatch, type LocationAccuracy } from './locationWatch';

export interface LocationState extends LocationSnapshot {
  start(): Unsubscribe;
  /** Keeps the shared watch running, whenever it may run, until the returned function is called. */
  acquirePosition(accuracy: LocationAccuracy): Unsubscribe;
  /** Readings bypass the state, so that they cause no render. */
  acquireHeading(onReading: (reading: HeadingReading) => void): Unsubscribe;
  /** Shows the system's permission prompt. */
  requestAccess(): Promise<void>;
  /** Rechecks access without a prompt, and restarts a watch that has failed. */
  refreshAccess(): Promise<void>;
}

export type LocationStore = StoreApi<LocationState>;

type LocationServices = Pick<AppServices, 'location' | 'clock' | 'lifecycle'>;

export function createLocationStore(services: LocationServices): LocationStore {
  const { location, clock, lifecycle } = services;
  const positionRequests = new Set<{ accuracy: LocationAccuracy }>();
  const headingListeners = new Set<(reading: HeadingReading) => void>();
  let positionWatch: { accuracy: LocationAccuracy; stop: Unsubscribe } | undefined;
  let stopHeadingWatch: Unsubscribe | undefined;

  return createStore<LocationState>((set, get) => {
    function canUseSensors(): boolean {
      return lifecycle.isInForeground() && isAccessUsable(get().access);
    }

    function getRequiredAccuracy(): LocationAccuracy | undefined {
      if (!canUseSensors() || positionRequests.size === 0) return undefined;
      return [...positionRequests].some(({ accuracy }) => accuracy === 'high')
        ? 'high'
        : 'balanced';
    }

    function stopPositionWatch(): void {
      positionWatch?.stop();
      positionWatch = undefined;
      set({ trustedFix: null });
    }

    function updatePositionWatch(): void {
      const accuracy = getRequiredAccuracy();
      if (accuracy === positionWatch?.accuracy) return;
      stopPositionWatch();
      if (!accuracy) return;
      const stop = startLocationWatch(services, accuracy, {
        onCachedFix: (fix) => set({ fix }),
        onLiveFix: (fix) =>
          set({ fix, trustedFix: selectTrustedFix(get().trustedFix, fix), hasFailed: false }),
        onError: () => set({ hasFailed: true }),
      });
      positionWatch = { accuracy, stop };
    }

    function updateHeadingWatch(): void {
      if (canUseSensors() && headingListeners.size > 0) {
        stopHeadingWatch ??= location.watchHeading((reading) =>
          headingListeners.forEach((listener) => listener(reading)),
        );
      } else {
        stopHeadingWatch?.();
        stopHeadingWatch = undefined;
      }
    }

    function updateWatches(): void {
      updatePositionWatch();
      updateHeadingWatch();
    }

    async function applyAccess(pendingAccess: Promise<LocationAccess>): Promise<void> {
      try {
        const access = await pendingAccess;
        if (get().hasFailed) stopPositionWatch();
        set({ access, hasFailed: false, fix: isAccessUsable(access) ? get().fix : null });
      } catch {
        set({ hasFailed: true });
      }
      updateWatches();
    }

    function handleLifecycleChange(isInForeground: boolean): void {
      // Access can change in Settings, so the sensors resume only after the recheck.
      if (isInForeground) void get().refreshAccess();
      else updateWatches();
    }

    // Android's quick settings switch location on and off without a lifecycle event.
    function handleMinute(): void {
      if (positionRequests.size > 0 && lifecycle.isInForeground()) void get().refreshAccess();
    }

    return {
      access: null,
      fix: null,
      trustedFix: null,
      hasFailed: false,

      start: () => {
        void get().refreshAccess();
        const subscriptions = [
          lifecycle.subscribe(handleLifecycleChange),
          clock.subscribeToMinutes(handleMinute),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },

      acquirePosition: (accuracy) => {
        const request = { accuracy };
        positionRequests.add(request);
        updatePositionWatch();
        return () => {
          positionRequests.delete(request);
          updatePositionWatch();
        };
      },

      acquireHeading: (onReading) => {
        headingListeners.add(onReading);
        updateHeadingWatch();
        return () => {
          headingListeners.delete(onReading);
          updateHeadingWatch();
        };
      },

      requestAccess: () => applyAccess(location.requestAccess()),
      refreshAccess: () => applyAccess(location.getAccess()),
    };
  });
}
