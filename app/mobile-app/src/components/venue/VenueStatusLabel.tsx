import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Venue } from '@rambla/core';
import { radii } from '@rambla/tokens';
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
  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colors[status] }]} />
      <Text variant="meta" weight="bold" color={status}>
        {headline}
        {detail !== undefined && <Text variant="meta" color="muted">{` · ${detail}`}</Text>}
      </Text>
    </View>
  );
});

/** The current status, such as "Open · closes 18:00". */
export function VenueStatusLabel({ venue }: Readonly<{ venue: Venue }>): ReactElement {
  return <StatusLine {...useStatusText(venue)} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', flexShrink: 1, gap: 6 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
