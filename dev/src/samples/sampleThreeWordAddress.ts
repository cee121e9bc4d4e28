import type { Coordinates } from '@rambla/core';
import { pickItem, pickNumber } from './pickItem';

const NO_ADDRESS_PERCENTAGE = 8;

const WORDS = `
  acorn amber anchor apple arrow atlas badge bamboo basil beach bell berry birch blend bloom boat
  brave bread breeze brick bridge brush cabin calm candle canoe canvas cedar chalk cherry chime
  cider clay clever cloud clover coast cocoa comet copper coral cotton crane crisp daisy dance dawn
  delta dream drift drum dune eager eagle early echo ember fable feather fern ferry field flute
  forest fresh garden gentle ginger glad globe grape grove harbour hazel heron honey island ivory
  jolly kettle kite ladder lagoon lamp lantern lemon lilac linen lively lucky mango maple marble
  meadow mellow melon mint misty moss noble ocean olive orbit otter paddle palm paper peach pearl
  pebble pepper piano pine plum pocket poem polite puzzle quiet quilt rapid ribbon river robin sail
  sandy shell silver slate smile spark spice spring stone sugar sunny swift table thyme tidy tiger
  timber toast tower tulip valley velvet violet wagon walnut wander warm wave willow window zebra
`
  .trim()
  .split(/\s+/);

/** Returns invented words, the same for the same point, or nothing for some points. */
export function createSampleThreeWordAddress({ lat, lng }: Coordinates): string | undefined {
  const seed = `${lat},${lng}`;
  if (pickNumber(seed, 100) < NO_ADDRESS_PERCENTAGE) return undefined;

  const words: string[] = [];
  for (let index = 0; words.length < 3; index++) {
    const word = pickItem(`${seed}:${index}`, WORDS);
    if (!words.includes(word)) words.push(word);
  }
  return words.join('.');
}
