import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@rambla/tokens';
import { useColors, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isFilled?: boolean;
}

export function Badge({
  label,
  tone = 'accent',
  icon,
  isFilled = false,
}: Readonly<BadgeProps>): ReactElement {
  const backgroundColor = useColors()[isFilled ? tone : (`${tone}Tonal` as const)];
  const labelColor = isFilled ? 'onStatus' : tone;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} color={labelColor} />}
      <Text variant="meta" weight="bold" color={labelColor}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    // A pill on one line, and a rounded rectangle when the label wraps.
    borderRadius: radii.card,
  },
});
