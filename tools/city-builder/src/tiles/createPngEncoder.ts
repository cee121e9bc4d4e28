import { promisify } from 'node:util';
import { deflate } from 'node:zlib';
import encodeChunks from 'png-chunks-encode';
import type { Palette } from './createPalette';
import { TILE_PIXELS } from './projection';

export type PngEncoder = (rgba: Uint8Array) => Promise<Uint8Array>;

const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;
/** Level 9 takes twice as long and saves 2%. */
const DEFLATE_OPTIONS = { level: 8, chunkSize: 128 * 1024 };

function createHeader(): Buffer {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(TILE_PIXELS, 0);
  header.writeUInt32BE(TILE_PIXELS, 4);
  header.set([BIT_DEPTH, INDEXED_COLOR_TYPE], 8);
  return header;
}

/** Image libraries that compress off the main thread do not accept a fixed palette. */
export function createPngEncoder(palette: Palette): PngEncoder {
  const paletteIndexesByPixel = new Map<number, number>();

  function getPaletteIndex(pixel: number): number {
    let paletteIndex = paletteIndexesByPixel.get(pixel);
    if (paletteIndex === undefined) {
      paletteIndex = palette.findIndex([...new Uint8Array(Int32Array.of(pixel).buffer, 0, 3)]);
      paletteIndexesByPixel.set(pixel, paletteIndex);
    }
    return paletteIndex;
  }

  /** Each scanline is a zero byte (no filter), then one palette index per pixel. */
  function createScanlines(pixels: Int32Array): Uint8Array {
    const scanlines = new Uint8Array(pixels.length + TILE_PIXELS);
    let runPixel = pixels[0]!;
    let runIndex = getPaletteIndex(runPixel);
    for (let row = 0; row < TILE_PIXELS; row++) {
      const rowEnd = (row + 1) * TILE_PIXELS;
      for (let offset = row * TILE_PIXELS; offset < rowEnd; offset++) {
        if (pixels[offset] !== runPixel) {
          runPixel = pixels[offset]!;
          runIndex = getPaletteIndex(runPixel);
        }
        scanlines[offset + row + 1] = runIndex;
      }
    }
    return scanlines;
  }

  return async (rgba) => {
    const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, TILE_PIXELS ** 2);
    return encodeChunks([
      { name: 'IHDR', data: createHeader() },
      { name: 'PLTE', data: Uint8Array.from(palette.entries.flat()) },
      { name: 'IDAT', data: await promisify(deflate)(createScanlines(pixels), DEFLATE_OPTIONS) },
      { name: 'IEND', data: new Uint8Array() },
    ]);
  };
}
