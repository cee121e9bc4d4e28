import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Venue } from '@rambla/core';
import { readExtract } from './extract/readExtract';
import { buildWalkingGraph } from './graph/buildWalkingGraph';
import { readCityConfig } from './readCityConfig';
import { buildTiles, type ProgressListener } from './tiles/buildTiles';
import { buildVenues, type VenueReport } from './venues/buildVenues';
import { readDistricts } from './venues/readDistricts';

export interface BuildOptions {
  configPath: string;
  outputDirectory: string;
  shouldSkipTiles: boolean;
  onTileProgress: ProgressListener;
}

export interface BuildResult {
  venueReport: VenueReport;
  files: Map<string, Uint8Array | string>;
}

/** One venue per line keeps the file's diffs readable. */
function serializeVenues(venues: readonly Venue[]): string {
  return `[\n${venues.map((venue) => JSON.stringify(venue)).join(',\n')}\n]\n`;
}

/** Replaces no file until all are written, so that a failed write keeps the previous assets. */
async function writeFiles(directory: string, files: BuildResult['files']): Promise<void> {
  for (const [name, contents] of files) await writeFile(join(directory, `${name}.tmp`), contents);
  for (const name of files.keys())
    await rename(join(directory, `${name}.tmp`), join(directory, name));
}

export async function buildCity(options: BuildOptions): Promise<BuildResult> {
  const config = await readCityConfig(options.configPath);
  const districts = await readDistricts(config);
  const features = await readExtract(config.extractPath);
  const { venues, report } = buildVenues(features, config, districts);
  const files: BuildResult['files'] = new Map();
  files.set('venues.json', serializeVenues(venues));
  files.set('walking-graph.bin', buildWalkingGraph(features, config.bounds));

  await mkdir(options.outputDirectory, { recursive: true });
  if (!options.shouldSkipTiles) {
    const { databases, manifest } = await buildTiles(features, config, options.onTileProgress);
    files.set('tiles-light.db', databases.light);
    files.set('tiles-dark.db', databases.dark);
    files.set('tiles.json', `${JSON.stringify(manifest, null, 2)}\n`);
  }
  await writeFiles(options.outputDirectory, files);
  return { venueReport: report, files };
}
