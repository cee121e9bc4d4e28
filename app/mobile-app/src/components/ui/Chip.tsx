import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '@rambla/tokens';
import { Icon, type IconName } from './Icon';
import { XStack } from './Stack';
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
  return (
    <Touchable
      accessibilityLabel={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
      testID={testID}
    >
      <XStack
        minHeight="$chip"
        gap={6}
        paddingHorizontal={14}
        borderRadius="$pill"
        backgroundColor={isSelected ? '$primary' : `$${fill}`}
      >
        {icon && <Icon name={icon} size={18} color={isSelected ? 'onPrimary' : 'accent'} />}
        <Text variant="meta" weight="bold" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Text>
      </XStack>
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
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
