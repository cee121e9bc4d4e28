import { useCallback, useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { getDistanceMeters, type Coordinates } from '@rambla/core';
import { isAccessUsable } from '@/stores/locationStatus';
import { useServices } from './useAppContext';
import type { UserLocation } from './useLocation';
import { useSortOrigin } from './useSortOrigin';

const OUTDATED_DISTANCE_METERS = 100;

export interface LockableSortOrigin {
  origin: Coordinates | null;
  /** Whether the user has moved away from the locked origin. */
  isOutdated: boolean;
  lockOrigin(): void;
  unlockOrigin(): void;
}

/**
 * A sort origin that a list locks when it is touched, so that a fix does not reorder its rows.
 * The lock ends when the user leaves the screen or the app, or changes location access.
 */
export function useLockableSortOrigin({ fix: position, access }: UserLocation): LockableSortOrigin {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const hasAccess = isAccessUsable(access);
  const currentOrigin = useSortOrigin(position);
  const [lock, setLock] = useState<{ origin: Coordinates | null }>();
  const unlockOrigin = useCallback(() => setLock(undefined), []);

  useEffect(() => unlockOrigin, [isFocused, hasAccess, unlockOrigin]);
  useEffect(() => lifecycle.subscribe(unlockOrigin), [lifecycle, unlockOrigin]);

  const origin = lock && position ? lock.origin : currentOrigin;
  const isOutdated =
    lock !== undefined &&
    position !== null &&
    (origin === null || getDistanceMeters(origin, position) >= OUTDATED_DISTANCE_METERS);
  return {
    origin,
    isOutdated,
    lockOrigin: () => setLock(lock ?? { origin }),
    unlockOrigin,
  };
}
