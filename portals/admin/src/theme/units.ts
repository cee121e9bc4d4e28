const DEFAULT_FONT_SIZE = 16;

/** Converts a length at the default text size to one that follows the browser's text size. */
export function toRem(pixels: number): string {
  return `${pixels / DEFAULT_FONT_SIZE}rem`;
}

/** The browser's text size relative to the default, for libraries that take only pixels. */
export function getFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
}
