import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { citySchema, isWithinBounds } from '@rambla/core';
import * as z from 'zod';
import { formatValidationError } from './formatValidationError';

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
  })
  .refine(({ center, bounds }) => isWithinBounds(center, bounds), 'center must be within bounds');

export type CityConfig = z.infer<typeof cityConfigSchema>;

/** The result's `extractPath` is absolute. */
export async function readCityConfig(path: string): Promise<CityConfig> {
  try {
    const config = cityConfigSchema.parse(JSON.parse(await readFile(path, 'utf8')));
    return { ...config, extractPath: resolve(dirname(path), config.extractPath) };
  } catch (cause) {
    const reason =
      cause instanceof z.ZodError ? formatValidationError(cause) : (cause as Error).message;
    throw new Error(`Cannot read the config ${path}: ${reason}`, { cause });
  }
}
