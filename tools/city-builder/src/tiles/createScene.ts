import type { City } from '@rambla/core';
import type { Position } from 'geojson';
import type { OsmFeature } from '../extract/osmFeature';
import { getAreaSquareMeters, getLines, getPolygons } from '../geometry/shapes';
import { buildSeaRings } from './buildSeaRings';
import { createBoxIndex, type BoxSearch } from './createBoxIndex';
import { AREA_STYLES, findStyle, LINE_STYLES, type AreaStyle, type LineStyle } from './mapStyle';
import {
  getBox,
  getPointsPerMeter,
  padBox,
  projectBounds,
  projectPosition,
  type Box,
  type MapPoint,
} from './projection';

export interface Shape<Style> {
  style: Style;
  parts: MapPoint[][];
}

/** The map's geometry, projected to zoom 0. */
export interface Scene {
  sea: MapPoint[][];
  searchAreas: BoxSearch<Shape<AreaStyle>>;
  searchLines: BoxSearch<Shape<LineStyle>>;
  /** Detail fades out from `detailBox` to `fadeBox`, which hides the edge of the extract. */
  detailBox: Box;
  fadeBox: Box;
  pointsPerMeter: number;
}

const DETAIL_MARGIN_METERS = 300;
const FADE_MARGIN_METERS = 900;

function projectParts(parts: Position[][]): MapPoint[][] {
  return parts.map((part) => part.map(projectPosition));
}

function indexShapes<Style>(shapes: Shape<Style>[]): BoxSearch<Shape<Style>> {
  return createBoxIndex(shapes, ({ parts }) => getBox(parts.flat()));
}

/** Largest first, so that a lawn shows on its square and a square in its park. */
function collectAreas(features: readonly OsmFeature[]): Shape<AreaStyle>[] {
  return features
    .flatMap(({ geometry, properties }) =>
      getPolygons(geometry).flatMap((rings) => {
        const style = findStyle(AREA_STYLES, properties);
        return style ? { style, parts: projectParts(rings), size: getAreaSquareMeters(rings) } : [];
      }),
    )
    .sort((a, b) => b.size - a.size);
}

function collectLines(features: readonly OsmFeature[]): Shape<LineStyle>[] {
  return features.flatMap(({ geometry, properties }) =>
    getLines(geometry).flatMap((line) => {
      const style = findStyle(LINE_STYLES, properties);
      return style ? { style, parts: projectParts([line]) } : [];
    }),
  );
}

export function createScene(features: readonly OsmFeature[], { center, bounds }: City): Scene {
  const cityBox = projectBounds(bounds);
  const pointsPerMeter = getPointsPerMeter(bounds);
  return {
    sea: projectParts(buildSeaRings(features, center)),
    searchAreas: indexShapes(collectAreas(features)),
    searchLines: indexShapes(collectLines(features)),
    detailBox: padBox(cityBox, DETAIL_MARGIN_METERS * pointsPerMeter),
    fadeBox: padBox(cityBox, FADE_MARGIN_METERS * pointsPerMeter),
    pointsPerMeter,
  };
}
