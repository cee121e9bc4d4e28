import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { fontSizes, maxFontScales, spacing, type TextVariant } from '@rambla/tokens';
import { Text, type TextProps } from './Text';

/** A word that needs a smaller font than this share of its variant's size breaks instead. */
const MIN_FONT_SCALE = 0.75;

/** The screen's gutters and a card's padding. */
export const CARD_INSET = 4 * spacing.lg;

/** Approximates the glyph's advance width in Quicksand Bold, in ems. */
function getGlyphWidth(character: string): number {
  if (/[iíjlftrI.,:'’]/.test(character)) return 0.34;
  if (/[mwMW]/.test(character)) return 0.95;
  return character === character.toLowerCase() ? 0.62 : 0.72;
}

function getLongestWordWidth(text: string): number {
  const wordWidths = text
    .split(/[\s-]/)
    .map((word) => [...word].reduce((width, character) => width + getGlyphWidth(character), 0));
  return Math.max(...wordWidths);
}

interface FittedTextProps extends Omit<TextProps, 'style' | 'maxFontSizeMultiplier'> {
  variant: TextVariant;
  /** The part of the window's width that is unavailable to the text. By default, a card's. */
  inset?: number;
  children: string;
}

/** A heading or a name from the content. It is only as large as keeps its longest word on one line. */
export function FittedText({
  inset = CARD_INSET,
  ...textProps
}: Readonly<FittedTextProps>): ReactElement {
  const { variant, children } = textProps;
  const fontSize = fontSizes[variant];
  const availableWidth = useWindowDimensions().width - inset;
  const fitScale = availableWidth / (getLongestWordWidth(children) * fontSize);
  if (fitScale >= 1) {
    return (
      <Text {...textProps} maxFontSizeMultiplier={Math.min(fitScale, maxFontScales[variant])} />
    );
  }
  // React Native ignores a `maxFontSizeMultiplier` below 1.
  if (fitScale >= MIN_FONT_SCALE) {
    return (
      <Text {...textProps} maxFontSizeMultiplier={1} style={{ fontSize: fontSize * fitScale }} />
    );
  }
  return <Text {...textProps} />;
}
