export { fontAssets, fontFamilies } from './fonts';
export { ThemeProvider, useColors, useFloatingShadow, useScheme } from './ThemeProvider';
export type { ColorName, ThemeColors, Tone } from './themes';
