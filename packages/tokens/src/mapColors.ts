import { palettes, type ColorScheme } from './colors';

const lightMapColors = {
  land: '#eaeef5',
  water: '#b7d4f1',
  park: '#d2e8d3',
  woodland: '#c3dfc6',
  pitch: '#bcddc9',
  sand: '#f2e9d0',
  campus: '#eeebe8',
  industry: '#e3e7f0',
  square: '#faf8f3',
  building: '#dfe4ee',
  buildingOutline: '#d6dde9',
  street: palettes.light.card,
  streetCasing: '#d6dde9',
  avenue: '#fff8e3',
  avenueCasing: '#e4d8b8',
  path: palettes.light.card,
  railway: '#c3cad9',
  streetLabel: palettes.light.muted,
  districtLabel: '#46526b',
  parkLabel: '#3c6a4a',
  waterLabel: '#33608f',
  labelHalo: palettes.light.card,
};

/** Darker than a card, so that cards stand out against the map. */
const DARK_LAND = '#131821';

export type MapColors = typeof lightMapColors;

/** Low in contrast and saturation, so that status markers and the route stand out. */
export const mapColors: Record<ColorScheme, MapColors> = {
  light: lightMapColors,
  dark: {
    land: DARK_LAND,
    water: '#10233f',
    park: '#172b27',
    woodland: '#19332b',
    pitch: '#1e3b34',
    sand: '#35342f',
    campus: '#1b1e27',
    industry: '#171d28',
    square: '#262d3a',
    building: '#1c2330',
    buildingOutline: '#242c3b',
    street: '#2b3444',
    streetCasing: DARK_LAND,
    avenue: '#3d475b',
    avenueCasing: DARK_LAND,
    path: '#3a4656',
    railway: '#414b5e',
    streetLabel: palettes.dark.muted,
    districtLabel: '#c5cddc',
    parkLabel: '#8fbfa2',
    waterLabel: '#86a9d8',
    labelHalo: DARK_LAND,
  },
};
