import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@rambla/tokens';
import { EdgeScrim } from '@/components/navigation/EdgeScrim';

const STOPS = [
  { offset: 0, opacity: 0.8 },
  { offset: 0.45, opacity: 0.55 },
  { offset: 1, opacity: 0 },
];

/** Keeps the status bar legible over a photo, which can be as light or as dark as its text. */
export function StatusBarScrim(): ReactElement {
  const height = useSafeAreaInsets().top + spacing.xxl;
  return <EdgeScrim edge="top" height={height} stops={STOPS} />;
}
