import { mapColors, type ColorScheme } from '@rambla/tokens';
import { convertIndexedToRgb, decode } from 'fast-png';
import { describe, expect, it } from 'vitest';
import {
  createRectangle,
  createStreet,
  createWay,
  TEST_CITY,
  toPosition,
  type Offset,
} from '../../__tests__/support/createFeatures';
import type { OsmFeature } from '../../extract/osmFeature';
import { createScene } from '../createScene';
import { createTileRenderer } from '../createTileRenderer';
import { collectLabelSources } from '../labels/collectLabelSources';
import { placeLabels } from '../labels/placeLabels';
import { PIXEL_RATIO, projectPosition, scalePoint, TILE_PIXELS } from '../projection';

const ZOOM = 17;
const { light } = mapColors;
const COASTLINE = { natural: 'coastline' };

/** Renders the tile that contains `offset`, and returns the pixel there and all of its colours. */
async function renderAt(features: OsmFeature[], offset: Offset, scheme: ColorScheme = 'light') {
  const scene = createScene(features, TEST_CITY);
  const labels = placeLabels(collectLabelSources(features), ZOOM, scene);
  const { x, y } = scalePoint(projectPosition(toPosition(offset)), 2 ** ZOOM * PIXEL_RATIO);
  const tile = { zoom: ZOOM, x: Math.floor(x / TILE_PIXELS), y: Math.floor(y / TILE_PIXELS) };
  const image = decode(await createTileRenderer(scene, labels, scheme)(tile), { checkCrc: true });
  const colors = Buffer.from(convertIndexedToRgb(image)).toString('hex').match(/.{6}/g)!;
  const pixelIndex = (Math.floor(y) % TILE_PIXELS) * TILE_PIXELS + (Math.floor(x) % TILE_PIXELS);
  return {
    image,
    color: `#${colors[pixelIndex]}`,
    colors: [...new Set(colors)].map((color) => `#${color}`),
  };
}

it('draws tiles of 512 pixels', async () => {
  expect((await renderAt([], [0, 0])).image).toMatchObject({ width: 512, height: 512 });
});

it.each(['light', 'dark'] as const)('fills a park with the exact %s token', async (scheme) => {
  const park = createRectangle([10, 10], [90, 90], { leisure: 'park' });
  expect((await renderAt([park], [50, 50], scheme)).color).toBe(mapColors[scheme].park);
});

it('draws a pond above the park that follows it in the extract', async () => {
  const pond = createRectangle([40, 40], [60, 60], { natural: 'water' });
  const park = createRectangle([10, 10], [90, 90], { leisure: 'park' });
  expect((await renderAt([pond, park], [50, 50])).color).toBe(light.water);
});

it('draws a street', async () => {
  expect((await renderAt([createStreet('', 100)], [50, 100])).color).toBe(light.street);
});

it("does not tint the edge of a dark street with the park's colour", async () => {
  const street = createWay(
    [
      [0, 0],
      [200, 130],
    ],
    { highway: 'residential' },
  );
  expect((await renderAt([street], [50, 50], 'dark')).colors).not.toContain(mapColors.dark.park);
});

it('does not draw a street in a tunnel', async () => {
  const tunnel = createWay(
    [
      [0, 100],
      [200, 100],
    ],
    { highway: 'primary', tunnel: 'yes' },
  );
  expect((await renderAt([tunnel], [50, 100])).color).toBe(light.land);
});

it('draws a label in both tiles that it crosses', async () => {
  // The middle of the street, and so of its label, is on the tile edge at longitude 0.
  const street = createWay(
    [
      [-100, 100],
      [100, 100],
    ],
    { highway: 'residential', name: 'Wilhelmstraße' },
  );
  expect((await renderAt([street], [-1, 100])).colors).toContain(light.streetLabel);
  expect((await renderAt([street], [1, 100])).colors).toContain(light.streetLabel);
});

it('fades to plain land beyond the margin of the city', async () => {
  const forest = createRectangle([-3000, -3000], [3000, 3000], { natural: 'wood' });
  expect((await renderAt([forest], [1500, 50])).color).toBe(light.land);
});

describe('the sea', () => {
  const eastwardCoast = [
    createWay(
      [
        [0, 0],
        [2000, 0],
      ],
      COASTLINE,
    ),
    createWay(
      [
        [-2000, 0],
        [0, 0],
      ],
      COASTLINE,
    ),
  ];
  const island = createRectangle([100, -300], [200, -200], COASTLINE);

  it('lies on the right of a coastline', async () => {
    expect((await renderAt(eastwardCoast, [50, -50])).color).toBe(light.water);
  });

  it('leaves the left of a coastline as land', async () => {
    expect((await renderAt(eastwardCoast, [50, 50])).color).toBe(light.land);
  });

  it('continues beyond the extract', async () => {
    expect((await renderAt(eastwardCoast, [5000, -5000])).color).toBe(light.water);
  });

  it('leaves an island as land', async () => {
    expect((await renderAt([...eastwardCoast, island], [150, -250])).color).toBe(light.land);
  });

  it('surrounds a city that has only islands', async () => {
    expect((await renderAt([island], [50, 50])).color).toBe(light.water);
  });

  it('fills only the strait between two coastlines', async () => {
    const strait = [
      ...eastwardCoast,
      createWay(
        [
          [2000, -200],
          [-2000, -200],
        ],
        COASTLINE,
      ),
    ];
    expect((await renderAt(strait, [50, -100])).color).toBe(light.water);
    expect((await renderAt(strait, [50, -300])).color).toBe(light.land);
  });
});
