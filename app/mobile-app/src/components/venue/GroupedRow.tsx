import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '@rambla/tokens';
import { useColors } from '@/theme';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const RowDivider = memo(function RowDivider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().soft }]} />;
});

/** One row's slice of a card, so that the rows of a virtualised list look like a `RowGroup`. */
export function GroupedRow({
  isFirst,
  isLast,
  style,
  children,
}: Readonly<GroupedRowProps>): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        { backgroundColor: colors.card },
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {children}
      {!isLast && <RowDivider />}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: 0, height: 1 },
});
