import { useCallback, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useFocusEffect, useNavigation } from '@react-navigation/native';

interface MapRecovery {
  /** Changes when the native map must be created again. */
  mapKey: number;
  markReady(): void;
}

/**
 * Android detaches a map with its screen, and initialises it again on return. A map that is
 * detached before `onMapReady` never restores its tiles and markers, so it must be replaced.
 */
export function useMapRecovery(): MapRecovery {
  const navigation = useNavigation();
  const [mapKey, setMapKey] = useState(0);
  const isReadyRef = useRef(false);
  const isRestorableRef = useRef(navigation.isFocused());

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      if (!isRestorableRef.current) setMapKey((key) => key + 1);
      isReadyRef.current = false;
      return () => void (isRestorableRef.current = isReadyRef.current);
    }, []),
  );

  return { mapKey, markReady: () => void (isReadyRef.current = true) };
}
