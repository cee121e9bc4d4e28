import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Venue } from '@rambla/core';
import { expect, it } from 'vitest';
import { readExtract } from '../extract/readExtract';
import { readCityConfig } from '../readCityConfig';
import { buildVenues } from '../venues/buildVenues';
import { getNameKey } from '../venues/names';
import { readDistricts } from '../venues/readDistricts';

const getPath = (name: string) =>
  fileURLToPath(new URL(`../../../../cities/montevideo/${name}`, import.meta.url));
const readAsset = (name: string) => readFileSync(getPath(`generated/${name}`));

const venues: Venue[] = JSON.parse(readAsset('venues.json').toString());
const tileDatabases = Buffer.concat([readAsset('tiles-light.db'), readAsset('tiles-dark.db')]);

it('ships the venues that the extract builds', async () => {
  const config = await readCityConfig(getPath('city.json'));
  const features = await readExtract(config.extractPath);
  expect(buildVenues(features, config, await readDistricts(config)).venues).toEqual(venues);
});

it('has more than 1,900 venues', () => {
  expect(venues.length).toBeGreaterThan(1900);
});

it.each([
  ['Palacio Salvo', 'Centro'],
  ['Teatro Solís', 'Ciudad Vieja'],
  ['Biblioteca Nacional', 'Cordón'],
  ['Estadio Centenario', 'Parque Batlle'],
])('lists %s under %s', (venueName, expectedDistrict) => {
  expect(venues.find(({ name }) => name === venueName)?.district).toBe(expectedDistrict);
});

it('spells each street in one way', () => {
  const streets = [...new Set(venues.map(({ street }) => street))];
  expect(new Set(streets.map(getNameKey)).size).toBe(streets.length);
});

it('ships at most 30 MB of tiles', () => {
  expect(tileDatabases.length).toBeLessThanOrEqual(30_000_000);
});

it('ships the tile version that belongs to its tiles', () => {
  const { version } = JSON.parse(readAsset('tiles.json').toString());
  expect(createHash('sha256').update(tileDatabases).digest('hex').slice(0, 16)).toBe(version);
});
