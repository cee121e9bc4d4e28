import { useIsFocused } from '@react-navigation/native';

/** For components, which may not import the navigator. */
export function useIsScreenFocused(): boolean {
  return useIsFocused();
}
