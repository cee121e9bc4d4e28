import { isWithinBounds, venueSchema } from '@rambla/core';
import * as z from 'zod';
import { areaGeometrySchema } from '../geometry/geoJson.schema';
import { getPositions, toCoordinates } from '../geometry/shapes';
import type { CityConfig } from '../readCityConfig';
import { readJsonFile } from '../readJsonFile';
import type { District } from './createDistrictResolver';

const districtFileSchema = z.object({
  features: z.array(
    z.object({
      properties: z.object({ name: venueSchema.shape.district }),
      geometry: areaGeometrySchema,
    }),
  ),
});

/** Reads the city's own district outlines. A city without `districtsPath` has none. */
export async function readDistricts({
  districtsPath,
  bounds,
}: Pick<CityConfig, 'districtsPath' | 'bounds'>): Promise<District[]> {
  if (!districtsPath) return [];
  const schema = districtFileSchema.refine(
    ({ features }) =>
      features
        .flatMap(({ geometry }) => getPositions(geometry))
        .some((position) => isWithinBounds(toCoordinates(position), bounds)),
    'no outline has a position within bounds; positions must be [longitude, latitude] in WGS 84',
  );
  const { features } = await readJsonFile(districtsPath, schema, 'districts');
  return features.map(({ properties, geometry }) => ({ name: properties.name, geometry }));
}
