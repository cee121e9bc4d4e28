import type { PaletteOptions } from '@mui/material';
import { applyOpacity, getTonalColor, type Palette as Tokens } from '@rambla/tokens';

declare module '@mui/material/styles' {
  interface TypeBackground {
    soft: string;
  }
  interface Palette {
    brand: { main: string; contrastText: string };
    outline: string;
  }
  interface PaletteOptions {
    brand?: Palette['brand'];
    outline?: string;
  }
}

/** MUI uses `primary` for text as well as fills, so it is the accent; `brand` is the solid fill. */
export function createPalette(tokens: Tokens): PaletteOptions {
  return {
    brand: { main: tokens.primary, contrastText: tokens.onPrimary },
    primary: { main: tokens.accent, contrastText: tokens.onStatus },
    info: { main: tokens.accent, contrastText: tokens.onStatus },
    success: { main: tokens.open, contrastText: tokens.onStatus },
    warning: { main: tokens.reward, contrastText: tokens.onStatus },
    error: { main: tokens.closed, contrastText: tokens.onStatus },
    background: { default: tokens.background, paper: tokens.card, soft: tokens.soft },
    text: { primary: tokens.text, secondary: tokens.muted },
    action: {
      active: tokens.muted,
      disabled: applyOpacity(tokens.muted, 0.45),
      disabledBackground: tokens.soft,
      hover: applyOpacity(tokens.accent, 0.05),
      selected: getTonalColor(tokens.accent),
    },
    divider: tokens.soft,
    outline: tokens.outline,
  };
}

/** A CSS colour: the palette colour `name` at the opacity of a tonal fill. */
export function getTonalFill(name: 'primary' | 'success' | 'warning' | 'error'): string {
  return `color-mix(in srgb, var(--mui-palette-${name}-main) 12%, var(--mui-palette-background-paper))`;
}
