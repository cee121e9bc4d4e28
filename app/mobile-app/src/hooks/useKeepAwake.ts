import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useServices } from './useAppContext';

/** Prevents the screen from locking while `isEnabled` and the calling screen is focused. */
export function useKeepAwake(isEnabled: boolean): void {
  const services = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isEnabled && isFocused) return services.keepScreenAwake();
  }, [services, isEnabled, isFocused]);
}
