import { convertIndexedToRgb, decode } from 'fast-png';
import { describe, expect, it } from 'vitest';
import { createPngEncoder } from '../createPngEncoder';
import { TILE_PIXELS } from '../projection';

const encodeGreys = createPngEncoder({
  entries: Array.from({ length: 256 }, (_, grey) => [grey, grey, grey]),
  findIndex: ([grey]) => grey!,
});

/** Consecutive pixels cycle through `colorCount` greys. */
function createPixels(colorCount: number, channelCount: number) {
  return Buffer.alloc(TILE_PIXELS ** 2 * channelCount).map(
    (_, offset) => 255 - (Math.floor(offset / channelCount) % colorCount),
  );
}

describe.each([
  [1, 1],
  [2, 1],
  [3, 2],
  [16, 4],
  [17, 8],
])('a tile of %i colours', (colorCount, expectedBitDepth) => {
  const encodeTile = async () => decode(await encodeGreys(createPixels(colorCount, 4)));

  it(`has a bit depth of ${expectedBitDepth}`, async () => {
    expect((await encodeTile()).depth).toBe(expectedBitDepth);
  });

  it('decodes to the same pixels', async () => {
    const decodedPixels = convertIndexedToRgb(await encodeTile());
    expect(Buffer.compare(decodedPixels, createPixels(colorCount, 3))).toBe(0);
  });
});
