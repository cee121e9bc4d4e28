import { getTonalColor, palettes, type ColorScheme, type Palette } from '@rambla/tokens';

/** The colours that have a tonal fill. */
export type Tone = 'accent' | 'reward' | 'open' | 'closed' | 'unknown';

export type ThemeColors = Palette & Record<`${Tone}Tonal`, string>;
export type ColorName = keyof ThemeColors;

function createThemeColors(palette: Palette): ThemeColors {
  return {
    ...palette,
    accentTonal: getTonalColor(palette.accent),
    rewardTonal: getTonalColor(palette.reward),
    openTonal: getTonalColor(palette.open),
    closedTonal: getTonalColor(palette.closed),
    unknownTonal: getTonalColor(palette.unknown),
  };
}

export const themes: Record<ColorScheme, ThemeColors> = {
  light: createThemeColors(palettes.light),
  dark: createThemeColors(palettes.dark),
};
