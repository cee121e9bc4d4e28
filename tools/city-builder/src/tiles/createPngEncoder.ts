import { promisify } from 'node:util';
import { deflate } from 'node:zlib';
import encodeChunks from 'png-chunks-encode';
import type { Palette } from './createPalette';
import { TILE_PIXELS } from './projection';

export type PngEncoder = (rgba: Uint8Array) => Promise<Uint8Array>;

interface IndexedImage {
  /** The palette entries that the image uses. */
  paletteIndexes: number[];
  /** For each pixel, an index into `paletteIndexes`. */
  samples: Uint8Array;
}

const BIT_DEPTHS = [1, 2, 4, 8];
const INDEXED_COLOR_TYPE = 3;
/** Level 9 takes twice as long and saves 2%. */
const DEFLATE_OPTIONS = { level: 8, chunkSize: 128 * 1024 };

function createHeader(bitDepth: number): Buffer {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(TILE_PIXELS, 0);
  header.writeUInt32BE(TILE_PIXELS, 4);
  header.set([bitDepth, INDEXED_COLOR_TYPE], 8);
  return header;
}

function indexImage(pixels: Int32Array, getPaletteIndex: (pixel: number) => number): IndexedImage {
  const paletteIndexes: number[] = [];
  const samples = new Uint8Array(pixels.length);
  let sample = 0;
  for (let offset = 0; offset < pixels.length; offset++) {
    if (offset === 0 || pixels[offset] !== pixels[offset - 1]) {
      const paletteIndex = getPaletteIndex(pixels[offset]!);
      sample = paletteIndexes.indexOf(paletteIndex);
      if (sample === -1) sample = paletteIndexes.push(paletteIndex) - 1;
    }
    samples[offset] = sample;
  }
  return { paletteIndexes, samples };
}

/** Each scanline is a zero byte (no filter), then its samples, most significant bits first. */
function packScanlines(samples: Uint8Array, bitDepth: number): Uint8Array {
  const rowByteCount = (TILE_PIXELS * bitDepth) / 8;
  const scanlines = new Uint8Array((rowByteCount + 1) * TILE_PIXELS);
  let offset = 0;
  for (let rowOffset = 0; rowOffset < scanlines.length; rowOffset += rowByteCount + 1) {
    for (let column = 1; column <= rowByteCount; column++) {
      let byte = 0;
      for (let bit = 0; bit < 8; bit += bitDepth) byte = (byte << bitDepth) | samples[offset++]!;
      scanlines[rowOffset + column] = byte;
    }
  }
  return scanlines;
}

/**
 * A tile stores only the entries of `palette` that it uses, at the lowest bit depth that fits them.
 * Image libraries that compress off the main thread do not accept a fixed palette.
 */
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

  return async (rgba) => {
    const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, TILE_PIXELS ** 2);
    const { paletteIndexes, samples } = indexImage(pixels, getPaletteIndex);
    const bitDepth = BIT_DEPTHS.find((depth) => 2 ** depth >= paletteIndexes.length)!;
    const colors = paletteIndexes.flatMap((index) => palette.entries[index]!);
    const scanlines = packScanlines(samples, bitDepth);
    return encodeChunks([
      { name: 'IHDR', data: createHeader(bitDepth) },
      { name: 'PLTE', data: Uint8Array.from(colors) },
      { name: 'IDAT', data: await promisify(deflate)(scanlines, DEFLATE_OPTIONS) },
      { name: 'IEND', data: new Uint8Array() },
    ]);
  };
}
