export { fontAssets, fontFamilies } from './fonts';
export { ThemeProvider, useColors, useScheme } from './ThemeProvider';
export type { ColorName, ThemeColors, Tone } from './themes';
