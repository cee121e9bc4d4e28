import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import * as z from 'zod';
import { formatValidationError } from '../formatValidationError';
import { geometrySchema } from '../geometry/geoJson.schema';
import type { OsmFeature } from './osmFeature';

/** RFC 8142 starts each record with this character; newline-delimited GeoJSON omits it. */
const RECORD_SEPARATOR = '\u001e';

const featureSchema = z.object({
  type: z.literal('Feature'),
  geometry: geometrySchema,
  properties: z.record(z.string(), z.coerce.string()),
});

function parseFeature(record: string, lineNumber: number): OsmFeature {
  try {
    return featureSchema.parse(JSON.parse(record));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? formatValidationError(cause) : 'invalid JSON';
    throw new Error(`line ${lineNumber} is not a GeoJSON feature (${reason})`, { cause });
  }
}

export async function readGeoJsonSequence(path: string): Promise<OsmFeature[]> {
  const bytes = await readFile(path);
  const text = new TextDecoder().decode(path.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  return text.split('\n').flatMap((line, index) => {
    const record = line.replace(RECORD_SEPARATOR, '').trim();
    return record ? parseFeature(record, index + 1) : [];
  });
}
