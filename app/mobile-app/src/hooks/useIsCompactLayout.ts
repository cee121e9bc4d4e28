import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 260;

/** Whether the text is too large, relative to the window's width, for side-by-side labels. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
