import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import type { TextStyle } from './label.types';

const FONT_FILES: Record<TextStyle['weight'], string> = {
  medium: '@expo-google-fonts/quicksand/600SemiBold/Quicksand_600SemiBold.ttf',
  bold: '@expo-google-fonts/quicksand/700Bold/Quicksand_700Bold.ttf',
};
/** Text is measured large, because advances are rounded at small sizes. */
const MEASUREMENT_SIZE = 200;

for (const [weight, file] of Object.entries(FONT_FILES)) {
  GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(file), `map-${weight}`);
}
const measurementContext = createCanvas(1, 1).getContext('2d');
const graphemeSegmenter = new Intl.Segmenter();

export interface ShapedText {
  width: number;
  /** Each `offset` is from the centre of the text to the centre of the grapheme. */
  graphemes: { text: string; offset: number }[];
}

export function getFont({ weight, size }: Pick<TextStyle, 'weight' | 'size'>): string {
  return `${size}px map-${weight}`;
}

export function shapeText(text: string, { weight, size, letterSpacing }: TextStyle): ShapedText {
  measurementContext.font = getFont({ weight, size: MEASUREMENT_SIZE });
  const measureWidth = (part: string): number =>
    (measurementContext.measureText(part).width * size) / MEASUREMENT_SIZE;

  let width = 0;
  let previousText = '';
  const graphemes = [...graphemeSegmenter.segment(text)].map(({ segment }) => {
    const kernedAdvance = measureWidth(previousText + segment) - measureWidth(previousText);
    width += kernedAdvance + (previousText ? letterSpacing : 0);
    previousText = segment;
    return { text: segment, center: width - measureWidth(segment) / 2 };
  });
  return {
    width,
    graphemes: graphemes.map(({ text, center }) => ({ text, offset: center - width / 2 })),
  };
}
