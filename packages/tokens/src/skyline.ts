import type { ColorScheme } from './colors';

/** The colours of the skyline drawing that the palette doesn't have. */
export const skylineColors: Record<ColorScheme, Record<'sun' | 'far' | 'near', string>> = {
  light: { sun: '#ffc94d', far: '#ccdaf5', near: '#86a9f0' },
  dark: { sun: '#ffe29a', far: '#1f2d4a', near: '#2a4a8f' },
};
