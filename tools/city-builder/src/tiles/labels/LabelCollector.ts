import { getBox, getPlanarDistance, isInBox, padBox, scaleBox, type Box } from '../projection';
import type { Glyph, Label } from './label.types';

const CELL_SIZE = 4;
const GLYPH_PADDING = 1.5;
/** The gap between labels with the same text. A phone then shows most streets' names once. */
const MIN_REPEAT_DISTANCE = 230;

function getCells({ glyphs, style }: Label): string[] {
  return glyphs.flatMap((glyph) => {
    const glyphBox = padBox(getBox([glyph]), style.size / 2 + GLYPH_PADDING);
    const { minX, minY, maxX, maxY } = scaleBox(glyphBox, 1 / CELL_SIZE);
    const cells: string[] = [];
    for (let x = Math.floor(minX); x <= maxX; x++) {
      for (let y = Math.floor(minY); y <= maxY; y++) cells.push(`${x},${y}`);
    }
    return cells;
  });
}

/** Accepts the labels of one zoom level in order of priority, and rejects those that collide. */
export class LabelCollector {
  readonly labels: Label[] = [];
  private readonly occupiedCells = new Set<string>();
  private readonly endGlyphsByText = new Map<string, Glyph[]>();

  constructor(private readonly allowedBox: Box) {}

  /** Returns whether `label` was accepted. */
  addLabel(label: Label): boolean {
    const endGlyphs = [label.glyphs[0]!, label.glyphs.at(-1)!];
    const previousEndGlyphs = this.endGlyphsByText.get(label.text) ?? [];
    const isRepeat = previousEndGlyphs.some((previous) =>
      endGlyphs.some((glyph) => getPlanarDistance(glyph, previous) < MIN_REPEAT_DISTANCE),
    );
    if (isRepeat || !endGlyphs.every((glyph) => isInBox(glyph, this.allowedBox))) return false;

    const cells = getCells(label);
    if (cells.some((cell) => this.occupiedCells.has(cell))) return false;
    for (const cell of cells) this.occupiedCells.add(cell);
    this.endGlyphsByText.set(label.text, [...previousEndGlyphs, ...endGlyphs]);
    this.labels.push(label);
    return true;
  }
}
