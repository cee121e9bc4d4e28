import { getPlanarDistance, type MapPoint } from '../projection';
import type { Glyph, TextStyle } from './label.types';
import { shapeText, type ShapedText } from './shapeText';

const MAX_ROW_LENGTH = 14;
const ROW_HEIGHT_RATIO = 1.25;
const CANDIDATE_INTERVAL = 12;
/** A glyph follows the line's direction over this distance on each side, which smooths corners. */
const TANGENT_RADIUS = 8;
const MAX_GLYPH_TURN = 0.16;
const MAX_LABEL_TURN = 0.7;

function wrapText(text: string): string[] {
  const rows: string[] = [];
  for (const word of text.split(' ')) {
    const extendedRow = `${rows.at(-1)} ${word}`;
    if (rows.length > 0 && extendedRow.length <= MAX_ROW_LENGTH)
      rows[rows.length - 1] = extendedRow;
    else rows.push(word);
  }
  return rows;
}

/** Lays `text` out in horizontal rows that are centred on `center`. */
export function layOutAtPoint(text: string, style: TextStyle, center: MapPoint): Glyph[] {
  const rows = wrapText(text);
  return rows.flatMap((row, rowIndex) => {
    const y = center.y + (rowIndex - (rows.length - 1) / 2) * style.size * ROW_HEIGHT_RATIO;
    return shapeText(row, style).graphemes.map((grapheme) => ({
      text: grapheme.text,
      x: center.x + grapheme.offset,
      y,
      angle: 0,
    }));
  });
}

function measureLine(line: readonly MapPoint[]): {
  length: number;
  getPointAt: (distance: number) => MapPoint;
} {
  let length = 0;
  const distances = line.map(
    (point, index) => (length += getPlanarDistance(point, line[index - 1] ?? point)),
  );

  function getPointAt(distance: number): MapPoint {
    const endIndex = distances.findIndex((endDistance) => endDistance > distance);
    const [start, end] = [line[endIndex - 1]!, line[endIndex]!];
    const ratio = (distance - distances[endIndex - 1]!) / getPlanarDistance(start, end);
    return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
  }
  return { length, getPointAt };
}

function getTurn(a: Glyph, b: Glyph): number {
  return Math.acos(Math.cos(a.angle - b.angle));
}

function isLegible(glyphs: readonly Glyph[]): boolean {
  return glyphs.every(
    (glyph, index) =>
      getTurn(glyph, glyphs[index - 1] ?? glyph) <= MAX_GLYPH_TURN &&
      getTurn(glyph, glyphs[0]!) <= MAX_LABEL_TURN,
  );
}

/** Yields each upright, legible layout of `text` along `line`, from the middle outwards. */
export function* layOutAlongLine(text: ShapedText, line: readonly MapPoint[]): Generator<Glyph[]> {
  const { length, getPointAt } = measureLine(line);
  const maxShift = (length - text.width) / 2 - TANGENT_RADIUS;

  function layOutAt(center: number): Glyph[] {
    const isEastward =
      getPointAt(center - text.width / 2).x <= getPointAt(center + text.width / 2).x;
    const direction = isEastward ? 1 : -1;
    return text.graphemes.map(({ text, offset }) => {
      const distance = center + direction * offset;
      const before = getPointAt(distance - direction * TANGENT_RADIUS);
      const after = getPointAt(distance + direction * TANGENT_RADIUS);
      return {
        text,
        x: (before.x + after.x) / 2,
        y: (before.y + after.y) / 2,
        angle: Math.atan2(after.y - before.y, after.x - before.x),
      };
    });
  }

  for (let shift = 0; shift < maxShift; shift += CANDIDATE_INTERVAL) {
    yield* [layOutAt(length / 2 + shift), layOutAt(length / 2 - shift)].filter(isLegible);
  }
}
