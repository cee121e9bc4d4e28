import { fontSizes, fontWeights, radii } from '@rambla/tokens';
import { toRem } from '../theme/units';

/** Themes Leaflet's own elements, and the pins and lines that this directory draws. */
export const mapStyle = {
  position: 'relative',
  isolation: 'isolate',
  overflow: 'hidden',
  border: 1,
  borderColor: 'divider',
  borderRadius: `${radii.tile}px`,
  '&:has(.leaflet-container:focus-visible)': { outline: 2, outlineColor: 'primary.main' },
  '& .leaflet-container': {
    height: '100%',
    cursor: 'crosshair',
    fontFamily: 'inherit',
    bgcolor: 'background.soft',
    // Marks the centre, where Enter places a pin.
    '&:focus-visible::after': {
      content: '"+"',
      position: 'absolute',
      zIndex: 'appBar',
      inset: 0,
      display: 'grid',
      placeItems: 'center',
      fontSize: toRem(fontSizes.heading),
      pointerEvents: 'none',
    },
  },
  '& .leaflet-touch .leaflet-bar': { overflow: 'hidden', border: 0, borderRadius: 1, boxShadow: 2 },
  '& .leaflet-touch .leaflet-bar a': {
    width: toRem(32),
    height: toRem(32),
    lineHeight: toRem(32),
    fontSize: toRem(fontSizes.section),
  },
  '& .leaflet-bar a': {
    color: 'text.primary',
    bgcolor: 'background.paper',
    borderColor: 'divider',
    '&:hover, &:focus': { bgcolor: 'background.soft' },
    '&.leaflet-disabled': { color: 'text.disabled', bgcolor: 'background.paper' },
  },
  '& .leaflet-container .leaflet-control-attribution': {
    px: 1,
    typography: 'caption',
    color: 'text.secondary',
    bgcolor: 'background.paper',
    borderTopLeftRadius: 8,
    '& a': { color: 'inherit', textDecoration: 'underline' },
  },
  '& .map-pin': {
    display: 'grid',
    placeItems: 'center',
    boxSizing: 'border-box',
    border: 3,
    borderRadius: '50%',
    borderColor: 'brand.contrastText',
    boxShadow: 3,
    cursor: 'grab',
    fontSize: toRem(fontSizes.meta),
    fontWeight: fontWeights.bold,
    color: 'brand.contrastText',
    bgcolor: 'brand.main',
    '&.has-warning': { color: 'warning.contrastText', bgcolor: 'warning.main' },
    '&.is-selected': { outline: 3, outlineColor: 'text.primary' },
  },
  '& .map-line': { stroke: 'var(--mui-palette-primary-main)' },
  '& .map-radius': {
    stroke: 'var(--mui-palette-primary-main)',
    fill: 'var(--mui-palette-primary-main)',
  },
};
