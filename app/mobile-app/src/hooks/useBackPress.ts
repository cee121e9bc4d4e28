import { useCallback } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useServices } from './useAppContext';

/** While `isEnabled` and the screen is focused, Android's back button only calls `onBackPress`. */
export function useBackPress(isEnabled: boolean, onBackPress: () => void): void {
  const { subscribeToBackPress } = useServices();
  useFocusEffect(
    useCallback(
      () => (isEnabled ? subscribeToBackPress(onBackPress) : undefined),
      [isEnabled, subscribeToBackPress, onBackPress],
    ),
  );
}
