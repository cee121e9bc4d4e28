import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '@rambla/tokens';
import { useColors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle. Without it the chip is a button. */
  isSelected?: boolean;
  icon?: IconName;
  /** The fill while not selected: `soft` on a card, `card` on the background. */
  fill?: 'card' | 'soft';
  testID?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  fill = 'card',
  testID,
}: Readonly<ChipProps>): ReactElement {
  const backgroundColor = useColors()[isSelected ? 'primary' : fill];
  return (
    <Touchable
      accessibilityLabel={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
      testID={testID}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={18} color={isSelected ? 'onPrimary' : 'accent'} />}
        <Text variant="meta" weight="bold" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row with its own gutter. Render it at the full screen width. */
export function ChipRow({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.chip,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
