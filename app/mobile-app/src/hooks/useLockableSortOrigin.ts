import { useState } from 'react';
import { getDistanceMeters, type Coordinates } from '@rambla/core';
import { useSortOrigin } from './useSortOrigin';

const OUTDATED_DISTANCE_METERS = 100;

export interface LockableSortOrigin {
  origin: Coordinates | null;
  /** Whether the user has moved away from the locked origin. */
  isOutdated: boolean;
  lockOrigin(): void;
  unlockOrigin(): void;
}

/** A sort origin that a list locks when it is touched, so that rows do not jump under a thumb. */
export function useLockableSortOrigin(position: Coordinates | null): LockableSortOrigin {
  const currentOrigin = useSortOrigin(position);
  const [lock, setLock] = useState<{ origin: Coordinates | null }>();
  const origin = lock && position ? lock.origin : currentOrigin;
  const isOutdated =
    lock !== undefined &&
    position !== null &&
    (origin === null || getDistanceMeters(origin, position) >= OUTDATED_DISTANCE_METERS);
  return {
    origin,
    isOutdated,
    lockOrigin: () => setLock(lock ?? { origin }),
    unlockOrigin: () => setLock(undefined),
  };
}
