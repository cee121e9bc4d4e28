import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';

/** While `isEnabled` and the screen is focused, Android's back button only calls `onBackPress`. */
export function useBackPress(isEnabled: boolean, onBackPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBackPress();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onBackPress]),
  );
}
