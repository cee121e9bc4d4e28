import type { OsmFeature } from './osmFeature';
import { readGeoJsonSequence } from './readGeoJsonSequence';
import { readPbf } from './readPbf';

export type { OsmFeature, OsmGeometry, OsmTags } from './osmFeature';

/** Reads an `.osm.pbf` file, or a GeoJSON sequence that is gzipped if `path` ends in `.gz`. */
export async function readExtract(path: string): Promise<OsmFeature[]> {
  try {
    const features = await (path.endsWith('.pbf') ? readPbf(path) : readGeoJsonSequence(path));
    if (features.length === 0) throw new Error('it contains no features');
    return features;
  } catch (cause) {
    throw new Error(`Cannot read the extract ${path}: ${(cause as Error).message}`, { cause });
  }
}
