import type { MapColors } from '@rambla/tokens';

export type Rgb = number[];

/**
 * A palette that is shared by the tiles of a theme. A palette per tile would shift flat colours,
 * which shows as seams.
 */
export interface Palette {
  entries: Rgb[];
  findIndex: (color: Rgb) => number;
}

/** Excludes `park`: in the dark theme it is nearest to most edges, and would tint them green. */
const BASE_EDGE_ROLES = ['land', 'street', 'avenue', 'water', 'buildingOutline'] as const;
const MAX_ENTRY_COUNT = 256;
const BLEND_STEP_COUNT = 24;
/** Finer anti-aliasing would double the size of the tiles for no visible gain. */
const MIN_EDGE_COLOR_DISTANCE = 22;
const MIN_GRADIENT_COLOR_DISTANCE = 2.5;

function parseHexColor(hexColor: string): Rgb {
  return [...Buffer.from(hexColor.slice(1), 'hex')];
}

function getColorDistance(a: Rgb, b: Rgb): number {
  return Math.hypot(a[0]! - b[0]!, a[1]! - b[1]!, a[2]! - b[2]!);
}

function listBlends(from: Rgb, to: Rgb): Rgb[] {
  return Array.from({ length: BLEND_STEP_COUNT }, (_, step) =>
    from.map((value, channel) =>
      Math.round(value + ((to[channel]! - value) * step) / BLEND_STEP_COUNT),
    ),
  );
}

/** Extends `colors` by each candidate that is at least `minDistance` from all of them. */
function addDistinctColors(colors: Rgb[], candidates: Rgb[], minDistance: number): Rgb[] {
  const result = [...colors];
  for (const candidate of candidates) {
    const isDistinct = result.every((color) => getColorDistance(color, candidate) >= minDistance);
    if (isDistinct) result.push(candidate);
  }
  return result;
}

function findNearestIndex(entries: Rgb[], color: Rgb): number {
  const distances = entries.map((entry) => getColorDistance(entry, color));
  return distances.indexOf(Math.min(...distances));
}

/** Keeps the theme's colours exact, and rounds anti-aliased pixels to a few edge colours. */
export function createCompactPalette(colors: MapColors): Palette {
  const themeColors = Object.values(colors).map(parseHexColor);
  const edgeColors = addDistinctColors(
    BASE_EDGE_ROLES.map((role) => parseHexColor(colors[role])),
    [...themeColors, ...themeColors.flatMap((a) => themeColors.flatMap((b) => listBlends(a, b)))],
    MIN_EDGE_COLOR_DISTANCE,
  );
  const entries = addDistinctColors(edgeColors, themeColors, 1);
  return {
    entries,
    findIndex(color) {
      const exactIndex = entries.findIndex((entry) => getColorDistance(entry, color) === 0);
      return exactIndex >= 0 ? exactIndex : findNearestIndex(edgeColors, color);
    },
  };
}

/** Adds the shades of each colour as it fades into land, for tiles at the edge of the map. */
export function createGradientPalette(colors: MapColors): Palette {
  const land = parseHexColor(colors.land);
  const entries = addDistinctColors(
    createCompactPalette(colors).entries,
    Object.values(colors).flatMap((color) => listBlends(land, parseHexColor(color))),
    MIN_GRADIENT_COLOR_DISTANCE,
  ).slice(0, MAX_ENTRY_COUNT);
  return { entries, findIndex: (color) => findNearestIndex(entries, color) };
}
