import { scaleBox, scalePoint, type Box } from '../projection';
import type { LabelSources } from './collectLabelSources';
import type { Label, TextStyle } from './label.types';
import { LabelCollector } from './LabelCollector';
import { layOutAlongLine, layOutAtPoint } from './layOutText';
import { shapeText } from './shapeText';

const MAX_DISTRICT_ZOOM = 16;
const MIN_MINOR_DISTRICT_ZOOM = 14;
const MIN_AREA_ZOOM = 14;
/** An area is labelled once it covers this many square points. */
const MIN_LABELLED_AREA = 1500;

function getDistrictStyle(zoom: number): TextStyle {
  const size = Math.max(8, zoom - 3.5);
  return { weight: 'bold', size, letterSpacing: size * 0.08, color: 'districtLabel' };
}

/**
 * Places the labels of a whole zoom level at once. Every tile then draws its part of the same
 * layout, so no label is cut at a tile edge.
 */
export function placeLabels(
  sources: LabelSources,
  zoom: number,
  { detailBox, pointsPerMeter }: { detailBox: Box; pointsPerMeter: number },
): Label[] {
  const scale = 2 ** zoom;
  const collector = new LabelCollector(scaleBox(detailBox, scale));

  for (const { text, point, isMinor } of sources.districts) {
    if (zoom > MAX_DISTRICT_ZOOM || (isMinor && zoom < MIN_MINOR_DISTRICT_ZOOM)) continue;
    const style = getDistrictStyle(zoom);
    collector.addLabel({
      text,
      style,
      glyphs: layOutAtPoint(text, style, scalePoint(point, scale)),
    });
  }

  for (const { text, point, color, squareMeters } of sources.areas) {
    const squarePoints = squareMeters * (pointsPerMeter * scale) ** 2;
    if (zoom < MIN_AREA_ZOOM || squarePoints < MIN_LABELLED_AREA) continue;
    const style: TextStyle = { weight: 'bold', size: zoom < 16 ? 10 : 11, letterSpacing: 0, color };
    collector.addLabel({
      text,
      style,
      glyphs: layOutAtPoint(text, style, scalePoint(point, scale)),
    });
  }

  for (const { text, line, color, minZoom } of sources.lines) {
    if (zoom < minZoom) continue;
    const style: TextStyle = {
      weight: 'medium',
      size: zoom < 17 ? 10 : 11,
      letterSpacing: 0.15,
      color,
    };
    const scaledLine = line.map((point) => scalePoint(point, scale));
    for (const glyphs of layOutAlongLine(shapeText(text, style), scaledLine)) {
      collector.addLabel({ text, style, glyphs });
    }
  }
  return collector.labels;
}
