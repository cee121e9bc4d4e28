import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { palettes, type Palette } from '@rambla/tokens';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../../app/mobile-app/assets');
const SVG_DENSITY = 72;

/** Status is never colour alone: each marker carries a glyph, drawn in a 24 × 24 box. */
const STATUS_GLYPHS = {
  open: 'M7.5 12.3l3.1 3.1 6-6.4',
  closed: 'M8.5 8.5l7 7m0-7l-7 7',
  unknown: 'M9.4 9.7a2.7 2.7 0 1 1 3.9 2.4c-.9.5-1.3.9-1.3 1.5m0 3v.01',
};
type Status = keyof typeof STATUS_GLYPHS;

/** The transparent margin extends the marker to a 44 pt touch target. */
function drawStatusMarker(palette: Palette, status: Status, isSelected: boolean): string {
  const halo = `<circle r="26" fill="${palette[status]}" opacity="0.22"/>`;
  const size = isSelected ? 52 : 44;
  return `<svg width="${size}" height="${size}" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">
    ${isSelected ? halo : ''}
    <g transform="scale(${isSelected ? 1.5 : 1})">
      <circle cy="1" r="13.5" fill="${palette.shadow}"/>
      <circle r="12" fill="${palette[status]}" stroke="${palette.card}" stroke-width="2"/>
      <path transform="translate(-12 -12)" d="${STATUS_GLYPHS[status]}" fill="none"
        stroke="${palette.onStatus}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>
    </g>
  </svg>`;
}

function drawUserMarker({ primary, onPrimary }: Palette): string {
  return `<svg width="64" height="64" viewBox="-32 -32 64 64">
    <circle r="32" fill="${primary}" opacity="0.2"/>
    <circle r="8.5" fill="${primary}" stroke="${onPrimary}" stroke-width="3"/>
  </svg>`;
}

async function writeMarker(name: string, svg: string): Promise<void> {
  for (const scale of [1, 2, 3]) {
    const fileName = scale === 1 ? `${name}.png` : `${name}@${scale}x.png`;
    await sharp(Buffer.from(svg), { density: SVG_DENSITY * scale })
      .png()
      .toFile(path.join(ASSET_DIRECTORY, 'markers', fileName));
  }
}

async function renderBrandImage(name: string, size: number): Promise<sharp.Sharp> {
  const svg = await readFile(path.join(ASSET_DIRECTORY, 'brand', name));
  return sharp(svg, { density: SVG_DENSITY * 12 }).resize(size, size);
}

async function writeBrandImages(): Promise<void> {
  const getOutputPath = (name: string): string => path.join(ASSET_DIRECTORY, 'brand', name);
  const logo = await renderBrandImage('logo.svg', 512);
  await logo.toFile(getOutputPath('logo.png'));

  const icon = await renderBrandImage('mark.svg', 1024);
  await icon.flatten({ background: palettes.light.primary }).toFile(getOutputPath('icon.png'));

  // Android crops an adaptive icon to its central two thirds.
  const margin = 156;
  const adaptiveIcon = await renderBrandImage('mark.svg', 1024 - 2 * margin);
  await adaptiveIcon
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
    .toFile(getOutputPath('adaptive-icon.png'));
}

for (const [colorScheme, palette] of Object.entries(palettes)) {
  for (const status of Object.keys(STATUS_GLYPHS) as Status[]) {
    await writeMarker(`${status}-${colorScheme}`, drawStatusMarker(palette, status, false));
    await writeMarker(`${status}-${colorScheme}-selected`, drawStatusMarker(palette, status, true));
  }
}
await writeMarker('user', drawUserMarker(palettes.dark));
await writeBrandImages();
