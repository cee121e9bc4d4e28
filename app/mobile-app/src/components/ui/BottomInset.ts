import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@rambla/tokens';

/** The height that covers the bottom of a screen's content. `null` means the safe area. */
export const BottomInsetContext = createContext<number | null>(null);

/** The padding that keeps the end of a list clear of the tab bar and the home indicator. */
export function useBottomPadding(): number {
  const safeAreaBottom = useSafeAreaInsets().bottom;
  return (useContext(BottomInsetContext) ?? safeAreaBottom) + spacing.lg;
}
