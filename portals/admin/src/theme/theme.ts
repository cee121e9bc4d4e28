import { createTheme, type CSSProperties } from '@mui/material';
import {
  FONT_FAMILY,
  fontSizes,
  fontWeights,
  lineHeights,
  palettes,
  radii,
  type TextVariant,
} from '@rambla/tokens';
import { components } from './components';
import { createPalette } from './palette';
import { toRem } from './units';

function createTextStyle(variant: TextVariant, weight: keyof typeof fontWeights): CSSProperties {
  return {
    fontSize: toRem(fontSizes[variant]),
    lineHeight: lineHeights[variant] / fontSizes[variant],
    fontWeight: fontWeights[weight],
  };
}

export const theme = createTheme({
  cssVariables: true,
  colorSchemes: {
    light: { palette: createPalette(palettes.light) },
    dark: { palette: createPalette(palettes.dark) },
  },
  // In em, so that large text gets the layout of a narrower window.
  breakpoints: { unit: 'em', values: { xs: 0, sm: 37.5, md: 56.25, lg: 75, xl: 96 } },
  // Grows with the text, as far as the window has room for it.
  spacing: `clamp(8px, ${toRem(8)}, 2.5vw)`,
  shape: { borderRadius: radii.input },
  typography: {
    fontFamily: `${FONT_FAMILY}, system-ui, sans-serif`,
    fontWeightRegular: fontWeights.regular,
    fontWeightMedium: fontWeights.bold,
    fontWeightBold: fontWeights.bold,
    h1: { ...createTextStyle('heading', 'bold'), letterSpacing: '-0.02em' },
    h2: createTextStyle('section', 'bold'),
    h3: createTextStyle('title', 'bold'),
    subtitle1: createTextStyle('body', 'bold'),
    subtitle2: createTextStyle('meta', 'bold'),
    body1: createTextStyle('body', 'regular'),
    body2: createTextStyle('meta', 'medium'),
    caption: createTextStyle('tab', 'bold'),
    button: { ...createTextStyle('body', 'bold'), textTransform: 'none' },
  },
  components: {
    ...components,
    MuiTypography: { defaultProps: { variantMapping: { subtitle1: 'p', subtitle2: 'p' } } },
  },
});
