import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { LocationAccess, LocationFix } from '@/services/location.types';
import { getLocationStatus, type LocationStatus } from '@/stores/locationStatus';
import type { LocationAccuracy } from '@/stores/locationWatch';
import { useServices, useStores } from './useAppContext';

export type { LocationStatus };

export interface LocationOptions {
  /** `'high'` is for arrivals and directions. The default is `'balanced'`. */
  accuracy?: LocationAccuracy;
  /** With `false`, the hook reports the state and starts no sensor. */
  isWatching?: boolean;
}

export interface UserLocation {
  status: LocationStatus;
  access: LocationAccess | null;
  /** The position for distances. It is `null` unless `status` is `ready` or `approximate`. */
  fix: LocationFix | null;
  /** An accurate position from the current watch. Only this one may decide an arrival. */
  trustedFix: LocationFix | null;
  requestAccess(): void;
  refreshAccess(): void;
  openSettings(): void;
}

/** Watches the position while the calling screen is focused and the app is in the foreground. */
export function useLocation({
  accuracy = 'balanced',
  isWatching = true,
}: LocationOptions = {}): UserLocation {
  const { city, linking } = useServices();
  const store = useStores().location;
  const isFocused = useIsFocused();

  // Tabs stay mounted, and a covered screen must not render on every fix.
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => undefined),
    [store, isFocused],
  );
  const state = useSyncExternalStore(subscribe, store.getState);

  useEffect(() => {
    if (isFocused && isWatching) return store.getState().acquirePosition(accuracy);
  }, [store, isFocused, isWatching, accuracy]);

  const actions = useMemo(
    () => ({
      requestAccess: () => void store.getState().requestAccess(),
      refreshAccess: () => void store.getState().refreshAccess(),
      openSettings() {
        const isServiceOff = store.getState().access?.isServiceEnabled === false;
        void linking.openSettings(isServiceOff ? 'locationServices' : 'app');
      },
    }),
    [store, linking],
  );

  return useMemo(() => {
    const status = getLocationStatus(state, city.bounds);
    const isInCity = status === 'ready' || status === 'approximate';
    return {
      status,
      access: state.access,
      fix: isInCity ? state.fix : null,
      trustedFix: status === 'ready' ? state.trustedFix : null,
      ...actions,
    };
  }, [state, city, actions]);
}
