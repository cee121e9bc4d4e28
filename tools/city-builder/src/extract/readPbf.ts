import { readFile } from 'node:fs/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { assembleFeatures, type OsmElement } from './assembleFeatures';
import type { OsmFeature } from './osmFeature';

async function parseElements(bytes: Buffer): Promise<OsmElement[]> {
  try {
    // The parser throws from its write call. In a pipe, that would be an uncaught exception.
    const blocks: OsmElement[][] = await new OSMTransform().end(bytes).toArray();
    return blocks.flat();
  } catch (cause) {
    throw new Error('it is truncated or not in the OSM PBF format', { cause });
  }
}

export async function readPbf(path: string): Promise<OsmFeature[]> {
  return assembleFeatures(await parseElements(await readFile(path)));
}
