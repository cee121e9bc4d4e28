import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { useIsFocused } from '@react-navigation/native';
import {
  getArrowDegrees,
  getHeadingDegrees,
  getTurnDegrees,
  smoothHeading,
  type SmoothedHeading,
} from '@rambla/core';
import { useStores } from './useAppContext';

/** A spring keeps its velocity when a reading interrupts it, which a timing curve does not. */
const NEEDLE_SPRING = { mass: 1, stiffness: 90, damping: 16 };

export interface CompassAngles {
  /** False until the first reading: no platform reports the absence of a compass. */
  hasCompass: boolean;
  roseDegrees: SharedValue<number>;
  arrowDegrees: SharedValue<number>;
}

/** Animates on the UI thread. Only the first heading reading renders the caller. */
export function useCompassAngles(bearingDegrees: number): CompassAngles {
  const store = useStores().location;
  const isFocused = useIsFocused();
  const [hasCompass, setHasCompass] = useState(false);
  const roseDegrees = useSharedValue(0);
  const arrowDegrees = useSharedValue(0);
  const heading = useRef<SmoothedHeading | null>(null);
  const bearing = useRef(bearingDegrees);
  const arrowTarget = useRef(0);

  const turnDial = useCallback(() => {
    if (!heading.current) return;
    const degrees = getArrowDegrees(bearing.current, heading.current.degrees);
    arrowTarget.current += getTurnDegrees(arrowTarget.current, degrees);
    arrowDegrees.set(withSpring(arrowTarget.current, NEEDLE_SPRING));
    roseDegrees.set(withSpring(-heading.current.degrees, NEEDLE_SPRING));
  }, [arrowDegrees, roseDegrees]);

  useEffect(() => {
    bearing.current = bearingDegrees;
    turnDial();
  }, [bearingDegrees, turnDial]);

  useEffect(() => {
    if (!isFocused) return;
    return store.getState().acquireHeading((reading) => {
      if (!heading.current) setHasCompass(true);
      heading.current = smoothHeading(heading.current, getHeadingDegrees(reading));
      turnDial();
    });
  }, [store, isFocused, turnDial]);

  return { hasCompass, roseDegrees, arrowDegrees };
}
