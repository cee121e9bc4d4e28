import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { TabScreenProps } from '@/navigation/routes.types';

/** While results are shown, Android's back button and a tap on the Explore tab call `onReset`. */
export function useSearchReset(isSearching: boolean, onReset: () => void): void {
  const navigation = useNavigation<TabScreenProps<'Explore'>['navigation']>();
  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return undefined;
      const unsubscribeFromTabPress = navigation.addListener('tabPress', onReset);
      const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onReset();
        return true;
      });
      return () => {
        unsubscribeFromTabPress();
        backSubscription.remove();
      };
    }, [navigation, isSearching, onReset]),
  );
}
