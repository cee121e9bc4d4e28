import { useState } from 'react';
import { getDistanceMeters, type Coordinates } from '@rambla/core';

const MIN_MOVEMENT_METERS = 30;

/** Follows `position` in steps, so that GPS noise doesn't reorder a list that is being read. */
export function useSortOrigin(position: Coordinates | null): Coordinates | null {
  const [origin, setOrigin] = useState(position);
  const hasMoved =
    origin && position
      ? getDistanceMeters(origin, position) >= MIN_MOVEMENT_METERS
      : origin !== position;
  if (hasMoved) setOrigin(position);
  return hasMoved ? position : origin;
}
