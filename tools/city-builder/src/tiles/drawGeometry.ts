import type { Path2D } from '@napi-rs/canvas';
import { groupBy } from '../groupBy';
import type { Scene, Shape } from './createScene';
import {
  getLineWidth,
  LINE_STYLES,
  type AreaStyle,
  type ColorRole,
  type LineStyle,
} from './mapStyle';
import { padBox, scaleBox } from './projection';
import { createPath, type TileView } from './tileView';

/** Exceeds half the widest line, so that a line just outside the tile is drawn too. */
const SEARCH_MARGIN = 16;
const OUTLINE_WIDTH = 0.5;
const CASING_WIDTH = 0.75;
const MIN_CASED_LINE_WIDTH = 1.6;

function strokePath(
  { context, colors }: TileView,
  path: Path2D,
  color: ColorRole,
  width: number,
  dash: number[] = [],
): void {
  context.strokeStyle = colors[color];
  context.lineWidth = width;
  context.lineCap = dash.length > 0 ? 'butt' : 'round';
  context.setLineDash(dash.map((length) => length * width));
  context.stroke(path);
}

export function fillPath({ context, colors }: TileView, path: Path2D, color: ColorRole): void {
  context.fillStyle = colors[color];
  context.fill(path, 'evenodd');
}

function drawAreas(view: TileView, areas: Shape<AreaStyle>[]): void {
  for (const { style, parts } of areas) {
    if (view.zoom < (style.minZoom ?? 0)) continue;
    const path = createPath(view, parts);
    fillPath(view, path, style.fill);
    if (style.outline) strokePath(view, path, style.outline, OUTLINE_WIDTH);
  }
}

/** Draws every casing before any stroke, so that streets merge at junctions. */
function drawLines(view: TileView, lines: Shape<LineStyle>[]): void {
  const linesByStyle = groupBy(lines, ({ style }) => style);
  const layers = LINE_STYLES.flatMap((style) => {
    const width = getLineWidth(style, view.zoom);
    const parts = linesByStyle.get(style)?.flatMap((line) => line.parts);
    return parts && width > 0 ? { style, width, path: createPath(view, parts) } : [];
  });
  for (const { style, width, path } of layers) {
    if (style.casing && width >= MIN_CASED_LINE_WIDTH) {
      strokePath(view, path, style.casing, width + 2 * CASING_WIDTH);
    }
  }
  for (const { style, width, path } of layers) {
    strokePath(view, path, style.stroke, width, style.dash);
  }
}

export function drawGeometry(view: TileView, scene: Scene): void {
  const searchBox = scaleBox(padBox(view.box, SEARCH_MARGIN), 2 ** -view.zoom);
  fillPath(view, createPath(view, scene.sea), 'water');
  drawAreas(view, scene.searchAreas(searchBox));
  drawLines(view, scene.searchLines(searchBox));
}
