import type { Feature, LineString, MultiLineString, MultiPolygon, Point, Polygon } from 'geojson';

/** OSM tags, plus `@type` (node, way or relation) and `@id`. */
export type OsmTags = Record<string, string | undefined>;
export type OsmGeometry = Point | LineString | MultiLineString | Polygon | MultiPolygon;

/** One OSM element can appear as several features that share `@type` and `@id`. */
export type OsmFeature = Feature<OsmGeometry, OsmTags>;
