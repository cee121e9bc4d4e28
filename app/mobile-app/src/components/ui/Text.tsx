import { memo, type ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { fontSizes, lineHeights, maxFontScales, type TextVariant } from '@rambla/tokens';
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

const typographyCache = new Map<string, TextStyle>();

/** Returns one shared style per combination, so that the renderer need not compare its values. */
function getTypography(
  variant: TextVariant,
  weight: FontWeight,
  color: string,
  textAlign: TextProps['align'],
): TextStyle {
  const key = `${variant} ${weight} ${color} ${textAlign}`;
  const typography =
    typographyCache.get(key) ??
    StyleSheet.create({
      text: {
        flexShrink: 1,
        color,
        fontFamily: fontFamilies[weight],
        fontSize: fontSizes[variant],
        lineHeight: lineHeights[variant],
        textAlign,
      },
    }).text;
  typographyCache.set(key, typography);
  return typography;
}

/** Text shrinks in a row, so a long string wraps or truncates instead of overflowing. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  weight = DEFAULT_WEIGHTS[variant],
  align,
  style,
  ...textProps
}: Readonly<TextProps>): ReactElement {
  const typography = getTypography(variant, weight, useColors()[color], align);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={style ? [typography, style] : typography}
      {...textProps}
    />
  );
});
