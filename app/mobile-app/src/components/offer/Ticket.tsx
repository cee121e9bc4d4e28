import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { radii, spacing } from '@rambla/tokens';
import { useColors } from '@/theme';

const NOTCH_SIZE = 20;

interface TicketProps {
  children: ReactNode;
  /** The part below the perforation. */
  stub: ReactNode;
}

/** A card with a tear-off stub. The notches match the screen's background. */
export function Ticket({ children, stub }: Readonly<TicketProps>): ReactElement {
  const colors = useColors();
  const notch = <View style={[styles.notch, { backgroundColor: colors.background }]} />;
  return (
    <View style={[styles.ticket, { backgroundColor: colors.card }]}>
      <View style={styles.body}>{children}</View>
      <View aria-hidden style={styles.perforation}>
        {notch}
        <View style={styles.dashes}>
          <Svg width="100%" height={2}>
            <Line
              x1={0}
              y1={1}
              x2="100%"
              y2={1}
              stroke={colors.soft}
              strokeWidth={2}
              strokeDasharray="6 6"
            />
          </Svg>
        </View>
        {notch}
      </View>
      <View style={styles.stub}>{stub}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { borderRadius: radii.card },
  body: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radii.pill },
  dashes: { flex: 1 },
  stub: { paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: spacing.md },
});
