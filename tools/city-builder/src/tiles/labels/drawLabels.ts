import { isInBox, padBox } from '../projection';
import type { TileView } from '../tileView';
import type { Glyph, Label } from './label.types';
import { getFont } from './shapeText';

const HALO_WIDTH = 2.5;
/** Lowers the baseline, so that text is centred on its line. */
const BASELINE_RATIO = 0.32;

export function drawLabels({ context, colors, box }: TileView, labels: readonly Label[]): void {
  context.textAlign = 'center';
  context.strokeStyle = colors.labelHalo;
  context.lineWidth = HALO_WIDTH;
  context.setLineDash([]);

  for (const { style, glyphs } of labels) {
    const drawGlyph = ({ text, x, y, angle }: Glyph, method: 'strokeText' | 'fillText'): void => {
      context.save();
      context.translate(x - box.minX, y - box.minY);
      context.rotate(angle);
      context[method](text, 0, style.size * BASELINE_RATIO);
      context.restore();
    };
    context.font = getFont(style);
    context.fillStyle = colors[style.color];
    const visibleGlyphs = glyphs.filter((glyph) => isInBox(glyph, padBox(box, style.size)));
    for (const glyph of visibleGlyphs) drawGlyph(glyph, 'strokeText');
    for (const glyph of visibleGlyphs) drawGlyph(glyph, 'fillText');
  }
}
