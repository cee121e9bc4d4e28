import { useState } from 'react';
import { getDistanceMeters, type Coordinates } from '@rambla/core';

const MIN_MOVE_METERS = 100;

export interface SortOrigin {
  origin: Coordinates | null;
  /** Whether the user has moved away from a locked origin. */
  isOutdated: boolean;
  lockOrigin(): void;
  unlockOrigin(): void;
}

/**
 * The position by which to sort a list. It ignores small moves, and all moves once the user has
 * touched the list, so that rows do not jump under a thumb.
 */
export function useSortOrigin(position: Coordinates | null): SortOrigin {
  const [origin, setOrigin] = useState(position);
  const [isLocked, setIsLocked] = useState(false);

  const hasMoved =
    position && origin
      ? getDistanceMeters(position, origin) >= MIN_MOVE_METERS
      : position !== origin;
  if (hasMoved && (!isLocked || !position)) setOrigin(position);

  return {
    origin,
    isOutdated: hasMoved && isLocked,
    lockOrigin: () => setIsLocked(true),
    unlockOrigin: () => setIsLocked(false),
  };
}
