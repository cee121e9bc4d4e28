import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { maxFontScales, radii, sizes, spacing } from '@rambla/tokens';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useColors, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  solid: { fill: 'primary', label: 'onPrimary' },
  soft: { fill: 'accentTonal', label: 'accent' },
  outline: { border: 'outline', label: 'text' },
  ghost: { label: 'accent' },
  destructive: { fill: 'closed', label: 'onStatus' },
  destructiveGhost: { label: 'closed' },
} as const;

interface VariantColors {
  fill?: ColorName;
  border?: ColorName;
  label: ColorName;
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  size?: 'medium' | 'large';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Limits the label's growth, for a bar that is pinned to the screen. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'solid',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  maxFontScale = maxFontScales.body,
  style,
  testID,
}: Readonly<ButtonProps>): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const { fill, border, label: labelColor }: VariantColors = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        { minHeight: size === 'large' ? sizes.control : sizes.touchTarget },
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && !isCompact && icon && <Icon name={icon} color={labelColor} />}
      <Text weight="bold" align="center" color={labelColor} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
