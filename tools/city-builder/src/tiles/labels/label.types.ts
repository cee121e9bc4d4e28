import type { ColorRole } from '../mapStyle';
import type { MapPoint } from '../projection';

export interface TextStyle {
  weight: 'medium' | 'bold';
  size: number;
  letterSpacing: number;
  color: ColorRole;
}

/** A grapheme cluster, centred on its coordinates and rotated clockwise by `angle` radians. */
export interface Glyph extends MapPoint {
  text: string;
  angle: number;
}

/** Coordinates are in points at the zoom that the label is placed for. */
export interface Label {
  text: string;
  style: TextStyle;
  glyphs: Glyph[];
}
