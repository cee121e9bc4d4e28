export type ColorScheme = 'light' | 'dark';

const lightPalette = {
  background: '#f1f4f9',
  card: '#ffffff',
  soft: '#e3e9f3',
  text: '#141a26',
  muted: '#5a6477',
  outline: '#788296',
  primary: '#1f56c9',
  onPrimary: '#ffffff',
  accent: '#1a48a8',
  reward: '#8a4e00',
  open: '#11702f',
  closed: '#bf2222',
  unknown: '#5b626e',
  /** Label colour on a `reward`, `open`, `closed` or `unknown` fill. */
  onStatus: '#ffffff',
  scrim: '#0f131a80',
  shadow: '#141a2629',
};

export type Palette = typeof lightPalette;

const darkPalette: Palette = {
  background: '#0f131a',
  card: '#191e28',
  soft: '#252c39',
  text: '#eff2f7',
  muted: '#a8b1c2',
  outline: '#6e798e',
  primary: '#356be0',
  onPrimary: '#ffffff',
  accent: '#8db2ff',
  reward: '#fbbf24',
  open: '#4ade80',
  closed: '#f87171',
  unknown: '#9aa2af',
  onStatus: '#0f131a',
  scrim: '#000000a6',
  shadow: '#00000099',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

const lightArtworkTints = {
  blue: '#dce7fb',
  peach: '#fde6d5',
  violet: '#e9e1fa',
  teal: '#d6f0ee',
  sand: '#f8eecb',
  rose: '#fbe0e8',
};

export type ArtworkTint = keyof typeof lightArtworkTints;

/** Background colours for illustrations. They carry no meaning. */
export const artworkTints: Record<ColorScheme, Record<ArtworkTint, string>> = {
  light: lightArtworkTints,
  dark: {
    blue: '#1f2d4a',
    peach: '#3d2c25',
    violet: '#2f2848',
    teal: '#1a3538',
    sand: '#383220',
    rose: '#3c2531',
  },
};

const TONAL_OPACITY = 0.12;

/** Appends an alpha channel to `hexColor`, which has the form `#rrggbb`. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

export function getTonalColor(hexColor: string): string {
  return applyOpacity(hexColor, TONAL_OPACITY);
}
