import { describe, expect, it } from 'vitest';
import { palettes } from '..';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(a, b) {
  const [darker, lighter] = [getLuminance(a), getLuminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const STATUS_COLORS = ['reward', 'open', 'closed', 'unknown'];
const PAIRS = [
  ...['text', 'muted', 'accent', ...STATUS_COLORS].flatMap((foreground) =>
    ['background', 'card', 'soft'].map((background) => [foreground, background]),
  ),
  ...STATUS_COLORS.map((background) => ['onStatus', background]),
  ['onPrimary', 'primary'],
];

describe.each(Object.entries(palettes))('%s palette', (_colorScheme, palette) => {
  it.each(PAIRS)('gives %s on %s a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
