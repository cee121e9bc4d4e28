import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ScrollThreshold {
  isPastThreshold: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Re-renders only when the vertical scroll offset crosses `thresholdOffset`. */
export function useScrollThreshold(thresholdOffset: number): ScrollThreshold {
  const [isPastThreshold, setIsPastThreshold] = useState(false);
  return {
    isPastThreshold,
    onScroll: ({ nativeEvent }) =>
      setIsPastThreshold(nativeEvent.contentOffset.y > thresholdOffset),
  };
}
