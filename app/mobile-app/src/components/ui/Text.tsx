import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fontSizes, lineHeights, type TextVariant } from '@rambla/tokens';
import { fontFamilies, useColors, type ColorName } from '@/theme';

type FontWeight = keyof typeof fontFamilies;

const DEFAULT_WEIGHTS: Record<TextVariant, FontWeight> = {
  display: 'bold',
  heading: 'bold',
  section: 'bold',
  title: 'bold',
  body: 'regular',
  meta: 'medium',
  tab: 'bold',
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

/** Text shrinks in a row, so a long string wraps or truncates instead of overflowing. */
export function Text({
  variant = 'body',
  color = 'text',
  weight = DEFAULT_WEIGHTS[variant],
  align,
  style,
  ...textProps
}: Readonly<TextProps>): ReactElement {
  const colors = useColors();
  const typography = {
    color: colors[color],
    fontFamily: fontFamilies[weight],
    fontSize: fontSizes[variant],
    lineHeight: lineHeights[variant],
    textAlign: align,
  };
  return (
    <NativeText maxFontSizeMultiplier={2} style={[styles.text, typography, style]} {...textProps} />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
