import { dirname, resolve } from 'node:path';
import { citySchema, isWithinBounds } from '@rambla/core';
import * as z from 'zod';
import { readJsonFile } from './readJsonFile';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const cityConfigSchema = citySchema
  .extend({
    timeZone: z.string().refine(isTimeZone, 'must be an IANA time zone, such as Europe/London'),
    extractPath: z.string().min(1),
    districtsPath: z.string().min(1).optional(),
  })
  .refine(({ center, bounds }) => isWithinBounds(center, bounds), 'center must be within bounds');

export type CityConfig = z.infer<typeof cityConfigSchema>;

/** The result's `extractPath` and `districtsPath` are absolute. */
export async function readCityConfig(path: string): Promise<CityConfig> {
  const config = await readJsonFile(path, cityConfigSchema, 'config');
  return {
    ...config,
    extractPath: resolve(dirname(path), config.extractPath),
    districtsPath: config.districtsPath && resolve(dirname(path), config.districtsPath),
  };
}
