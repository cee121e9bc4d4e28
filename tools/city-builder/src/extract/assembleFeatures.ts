import type { Position } from 'geojson';
import { isClosedLine, joinLines } from '../geometry/joinLines';
import { isInPolygon } from '../geometry/shapes';
import type { OsmFeature, OsmGeometry, OsmTags } from './osmFeature';

interface RelationMember {
  type: OsmElement['type'];
  ref: number;
  role: string;
}

export type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: RelationMember[] }
);

/** A closed way with one of these keys is a loop, unless it has `area=yes`. */
const LINEAR_KEYS = ['highway', 'railway', 'barrier'];
const AREA_KEYS = ['building', 'landuse', 'leisure', 'amenity', 'tourism'];

function isArea(tags: OsmTags): boolean {
  if (tags.area) return tags.area !== 'no';
  if (tags.natural === 'coastline') return false;
  return AREA_KEYS.some((key) => tags[key]) || !LINEAR_KEYS.some((key) => tags[key]);
}

/** Splits a way at the nodes that the extract omits, so that no segment is invented. */
function resolveWay(nodeIds: number[], positionsById: Map<number, Position>): Position[][] {
  let line: Position[] = [];
  const lines = [line];
  for (const nodeId of nodeIds) {
    const position = positionsById.get(nodeId);
    if (position) line.push(position);
    else lines.push((line = []));
  }
  return lines.filter((candidate) => candidate.length >= 2);
}

function createWayGeometry(lines: Position[][], tags: OsmTags): OsmGeometry | undefined {
  const [line] = lines;
  if (!line) return undefined;
  if (lines.length > 1) return { type: 'MultiLineString', coordinates: lines };
  return isClosedLine(line) && isArea(tags)
    ? { type: 'Polygon', coordinates: [line] }
    : { type: 'LineString', coordinates: line };
}

function createRelationGeometry(
  members: RelationMember[],
  linesByWayId: Map<number, Position[][]>,
): OsmGeometry | undefined {
  const getRings = (roles: string[]): Position[][] => {
    const ways = members.filter(({ type, role }) => type === 'way' && roles.includes(role));
    return joinLines(ways.flatMap(({ ref }) => linesByWayId.get(ref) ?? [])).filter(isClosedLine);
  };
  const innerRings = getRings(['inner']);
  const coordinates = getRings(['outer', '']).map((outerRing) => [
    outerRing,
    ...innerRings.filter((innerRing) => isInPolygon(innerRing[0]!, [outerRing])),
  ]);
  return coordinates.length > 0 ? { type: 'MultiPolygon', coordinates } : undefined;
}

/** Builds the geometry of every tagged node, way, multipolygon and boundary. */
export function assembleFeatures(elements: readonly OsmElement[]): OsmFeature[] {
  const positionsById = new Map<number, Position>();
  const linesByWayId = new Map<number, Position[][]>();
  for (const element of elements) {
    if (element.type === 'node') positionsById.set(element.id, [element.lon, element.lat]);
  }
  for (const element of elements) {
    if (element.type === 'way')
      linesByWayId.set(element.id, resolveWay(element.refs, positionsById));
  }

  function createGeometry(element: OsmElement, tags: OsmTags): OsmGeometry | undefined {
    switch (element.type) {
      case 'node':
        return { type: 'Point', coordinates: [element.lon, element.lat] };
      case 'way':
        return createWayGeometry(linesByWayId.get(element.id) ?? [], tags);
      case 'relation':
        return tags.type === 'multipolygon' || tags.type === 'boundary'
          ? createRelationGeometry(element.members, linesByWayId)
          : undefined;
    }
  }

  return elements.flatMap((element) => {
    const geometry = element.tags && createGeometry(element, element.tags);
    if (!geometry) return [];
    const properties = { ...element.tags, '@type': element.type, '@id': String(element.id) };
    return { type: 'Feature', geometry, properties };
  });
}
