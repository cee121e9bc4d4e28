import { BackHandler } from 'react-native';
import type { Unsubscribe } from '../services.types';

export function subscribeToBackPress(listener: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
