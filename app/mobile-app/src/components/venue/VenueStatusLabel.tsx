import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Venue } from '@rambla/core';
import { lineHeights, maxFontScales, radii } from '@rambla/tokens';
import { Text } from '@/components/ui';
import { useStatusText } from '@/hooks/useStatusText';
import type { StatusText } from '@/i18n/status.strings';
import { useColors } from '@/theme';

const DOT_SIZE = 8;

/** A status dot and its words, for a caller that already has the text. */
export const StatusLine = memo(function StatusLine({
  status,
  headline,
  detail,
}: Readonly<StatusText>): ReactElement {
  const colors = useColors();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.meta);
  // Centres the dot on the first line of the text.
  const marginTop = (lineHeights.meta * fontScale - DOT_SIZE) / 2;
  return (
    <View style={styles.line}>
      <View style={[styles.dot, { marginTop, backgroundColor: colors[status] }]} />
      <Text variant="meta">
        <Text variant="meta" weight="bold" color={status}>
          {headline}
        </Text>
        <Text variant="meta" color="muted">
          {detail === undefined ? '' : ` · ${detail}`}
        </Text>
      </Text>
    </View>
  );
});

/** The current status, such as "Open · closes 18:00". */
export function VenueStatusLabel({ venue }: Readonly<{ venue: Venue }>): ReactElement {
  return <StatusLine {...useStatusText(venue)} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, gap: 6 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
