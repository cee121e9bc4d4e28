import { useCallback } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useBackPress } from '@/hooks/useBackPress';
import type { TabScreenProps } from '@/navigation/routes.types';

/** While results are shown, Android's back button and a tap on the Explore tab call `onReset`. */
export function useSearchReset(isSearching: boolean, onReset: () => void): void {
  const navigation = useNavigation<TabScreenProps<'Explore'>['navigation']>();
  useBackPress(isSearching, onReset);
  useFocusEffect(
    useCallback(
      () => (isSearching ? navigation.addListener('tabPress', onReset) : undefined),
      [navigation, isSearching, onReset],
    ),
  );
}
