import { describe, expect, it } from 'vitest';
import { getTonalColor, palettes } from '..';

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function blendColors(translucentColor, backgroundColor) {
  const channels = parseChannels(translucentColor);
  const alpha = channels[3];
  return parseChannels(backgroundColor).map(
    (channel, index) => channels[index] * alpha + channel * (1 - alpha),
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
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

const TONAL_PAIRS = ['accent', ...STATUS_COLORS].flatMap((tone) =>
  ['background', 'card'].map((background) => [tone, background]),
);

describe.each(Object.entries(palettes))('%s palette', (_colorScheme, palette) => {
  it.each(PAIRS)('gives %s on %s a contrast of 4.5', (foreground, background) => {
    const ratio = getContrastRatio(
      parseChannels(palette[foreground]),
      parseChannels(palette[background]),
    );
    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TONAL_PAIRS)(
    'gives %s on its tonal fill over %s a contrast of 4.5',
    (tone, background) => {
      const fill = blendColors(getTonalColor(palette[tone]), palette[background]);
      expect(getContrastRatio(parseChannels(palette[tone]), fill)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
