export const FONT_FAMILY = 'Quicksand';

export const fontWeights = { regular: '500', medium: '600', bold: '700' } as const;

export const fontSizes = {
  /** Large numerals, such as the distance in a hunt. */
  display: 48,
  heading: 28,
  section: 19,
  title: 17,
  body: 15,
  meta: 13,
  tab: 11,
} as const;

export type TextVariant = keyof typeof fontSizes;

export const lineHeights: Record<TextVariant, number> = {
  display: 56,
  heading: 34,
  section: 25,
  title: 22,
  body: 21,
  meta: 18,
  tab: 14,
};

/** How far the system's text size enlarges each variant. Text that is already large grows less. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 2,
  heading: 1.4,
  section: 1.6,
  title: 1.8,
  body: 2,
  meta: 2,
  tab: 2,
};
