import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@rambla/tokens';
import { useColors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { XStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value extends string> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: Readonly<SegmentedTabsProps<Value>>): ReactElement {
  const colors = useColors();
  return (
    <XStack
      role="tablist"
      alignItems="stretch"
      padding="$xs"
      borderRadius="$pill"
      backgroundColor="$card"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const labelColor = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && { backgroundColor: colors.primary }]}
          >
            {option.icon && <Icon name={option.icon} color={labelColor} />}
            <Text weight="bold" align="center" color={labelColor} maxFontSizeMultiplier={1.4}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </XStack>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
