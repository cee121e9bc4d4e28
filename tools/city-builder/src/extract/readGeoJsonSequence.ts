import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import * as z from 'zod';
import { formatValidationError } from '../formatValidationError';
import type { OsmFeature } from './osmFeature';

/** RFC 8142 starts each record with this character; newline-delimited GeoJSON omits it. */
const RECORD_SEPARATOR = '\u001e';

const positionSchema = z.array(z.number()).min(2);
const lineSchema = z.array(positionSchema).min(2);
const polygonSchema = z.array(z.array(positionSchema).min(4)).min(1);

const featureSchema = z.object({
  type: z.literal('Feature'),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Point'), coordinates: positionSchema }),
    z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
    z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
    z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
  ]),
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
