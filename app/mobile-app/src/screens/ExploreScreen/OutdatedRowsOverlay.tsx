import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@rambla/tokens';
import { useColors } from '@/theme';

interface OutdatedRowsOverlayProps {
  /** Continues the card of the top results, in which the new rows will appear. */
  hasPendingRows: boolean;
}

/** Covers the rows below its parent, which is faster than rendering the list without them. */
export function OutdatedRowsOverlay({
  hasPendingRows,
}: Readonly<OutdatedRowsOverlayProps>): ReactElement {
  const { height } = useWindowDimensions();
  const backgroundColor = useColors()[hasPendingRows ? 'card' : 'background'];
  return (
    <View style={[styles.overlay, { height, backgroundColor }]} testID="outdated-rows-overlay" />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: '100%', left: spacing.lg, right: spacing.lg },
});
