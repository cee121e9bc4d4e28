import { readFileSync } from 'node:fs';
import path from 'node:path';
import { citySchema, type City } from '@rambla/core';
import { CommandError } from '../cli/CommandError';

export function readCity(cityDirectory: string): City {
  const configPath = path.join(cityDirectory, 'city.json');
  try {
    return citySchema.parse(JSON.parse(readFileSync(configPath, 'utf8')));
  } catch (cause) {
    throw new CommandError(`CITY_DIRECTORY has no valid city.json: ${configPath}`, { cause });
  }
}
