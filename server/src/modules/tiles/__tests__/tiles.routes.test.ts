import request from 'supertest';
import path from 'node:path';
import { expect, it } from 'vitest';
import { createRouterApp } from '../../../__tests__/support/createRouterApp';
import { readCity } from '../../../config/readCity';
import { DEFAULT_CITY_DIRECTORY } from '../../../paths';
import { createTileRepository } from '../tiles.repository';
import { createTileRouter } from '../tiles.routes';

const repository = createTileRepository(path.join(DEFAULT_CITY_DIRECTORY, 'generated'));
const app = createRouterApp(createTileRouter(readCity(DEFAULT_CITY_DIRECTORY), repository));

/** The XYZ address of the tile that contains the city centre. */
const CENTER_TILE = '15/11268/19779';

it('serves the tile of an XYZ address as PNG', async () => {
  const { body } = await request(app).get(`/tiles/light/${CENTER_TILE}`).expect(200);
  expect(body.subarray(1, 4).toString()).toBe('PNG');
});

it('has different tiles for light and dark', async () => {
  const light = await request(app).get(`/tiles/light/${CENTER_TILE}`);
  const dark = await request(app).get(`/tiles/dark/${CENTER_TILE}`).expect(200);
  expect(dark.body.equals(light.body)).toBe(false);
});

it.each([
  ['light/15/0/0', 404],
  ['sepia/15/0/0', 400],
  ['light/x/0/0', 400],
])('answers %s with %i', async (address, status) => {
  await request(app).get(`/tiles/${address}`).expect(status);
});
