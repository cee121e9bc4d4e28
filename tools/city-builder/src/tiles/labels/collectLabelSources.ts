import { getBounds } from '@rambla/core';
import type { OsmFeature, OsmTags } from '../../extract/osmFeature';
import { joinLines } from '../../geometry/joinLines';
import {
  containsPoint,
  getAreaSquareMeters,
  getLines,
  getPolygons,
  getPositions,
  getRepresentativePoint,
  toCoordinates,
} from '../../geometry/shapes';
import { groupBy } from '../../groupBy';
import { isDistrict } from '../../venues/createDistrictResolver';
import { cleanText } from '../../venues/names';
import { AREA_STYLES, findStyle, LINE_STYLES, type ColorRole } from '../mapStyle';
import { projectPosition, type MapPoint } from '../projection';

interface PointSource {
  text: string;
  point: MapPoint;
}

/** Everything that can be labelled, projected to zoom 0. Each list is in order of priority. */
export interface LabelSources {
  districts: (PointSource & { isMinor: boolean })[];
  areas: (PointSource & { color: ColorRole; squareMeters: number })[];
  lines: { text: string; line: MapPoint[]; color: ColorRole; minZoom: number }[];
}

const AREA_LABEL_COLORS: Partial<Record<ColorRole, ColorRole>> = {
  park: 'parkLabel',
  woodland: 'parkLabel',
  water: 'waterLabel',
  sand: 'waterLabel',
  square: 'streetLabel',
  campus: 'streetLabel',
};

function getName({ properties }: OsmFeature): string {
  return cleanText(properties.name) ?? '';
}

/** Prefers the centre of an area, unless that lies outside it. */
function getAnchor(elementFeatures: readonly OsmFeature[]): MapPoint {
  const geometries = elementFeatures.map(({ geometry }) => geometry);
  const { west, south, east, north } = getBounds(
    geometries.flatMap(getPositions).map(toCoordinates),
  );
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const isCenterInside = geometries.some((geometry) => containsPoint(geometry, center));
  const { lat, lng } = isCenterInside ? center : getRepresentativePoint(geometries);
  return projectPosition([lng, lat]);
}

function getAreaLabelColor(tags: OsmTags): ColorRole | undefined {
  const style = findStyle(AREA_STYLES, tags);
  return style && AREA_LABEL_COLORS[style.fill];
}

function collectDistricts(features: readonly OsmFeature[]): LabelSources['districts'] {
  return features
    .filter(({ properties }) => isDistrict(properties))
    .map((feature) => ({
      text: getName(feature).toUpperCase(),
      point: getAnchor([feature]),
      isMinor: feature.properties.place === 'neighbourhood',
    }))
    .sort((a, b) => Number(a.isMinor) - Number(b.isMinor));
}

function collectAreas(features: readonly OsmFeature[]): LabelSources['areas'] {
  const elements = groupBy(
    features,
    ({ properties }) => `${properties['@type']}${properties['@id']}`,
  );
  return [...elements.values()]
    .flatMap((elementFeatures) => {
      const color = getAreaLabelColor(elementFeatures[0]!.properties);
      const polygons = elementFeatures.flatMap(({ geometry }) => getPolygons(geometry));
      if (!color || polygons.length === 0) return [];
      const squareMeters = polygons.reduce((sum, rings) => sum + getAreaSquareMeters(rings), 0);
      return {
        text: getName(elementFeatures[0]!),
        point: getAnchor(elementFeatures),
        color,
        squareMeters,
      };
    })
    .sort((a, b) => b.squareMeters - a.squareMeters);
}

/** Joins the ways of each street, which takes the style of its most important way. */
function collectLines(features: readonly OsmFeature[]): LabelSources['lines'] {
  const ways = features.flatMap((feature) =>
    getLines(feature.geometry).flatMap((line) => {
      const style = findStyle(LINE_STYLES, feature.properties);
      return style?.label
        ? { text: getName(feature), line, label: style.label, rank: LINE_STYLES.indexOf(style) }
        : [];
    }),
  );
  ways.sort((a, b) => b.rank - a.rank);
  return [...groupBy(ways, ({ text }) => text)].flatMap(([text, streetWays]) =>
    joinLines(streetWays.map(({ line }) => line)).map((line) => ({
      text,
      line: line.map(projectPosition),
      ...streetWays[0]!.label,
    })),
  );
}

export function collectLabelSources(features: readonly OsmFeature[]): LabelSources {
  const namedFeatures = features.filter(getName);
  return {
    districts: collectDistricts(namedFeatures),
    areas: collectAreas(namedFeatures),
    lines: collectLines(namedFeatures),
  };
}
