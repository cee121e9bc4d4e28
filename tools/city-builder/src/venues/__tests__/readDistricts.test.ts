import { expect, it } from 'vitest';
import { createNode, createRectangle, TEST_CITY } from '../../__tests__/support/createFeatures';
import { useTemporaryDirectory } from '../../__tests__/support/useTemporaryDirectory';
import type { OsmFeature } from '../../extract/osmFeature';
import { readDistricts } from '../readDistricts';

const OUTLINE = createRectangle([0, 0], [100, 100], { name: 'Altstadt' });

const { createFile } = useTemporaryDirectory();

function readFeature(feature: OsmFeature, prefix = '') {
  const text = prefix + JSON.stringify({ type: 'FeatureCollection', features: [feature] });
  return readDistricts({ ...TEST_CITY, districtsPath: createFile('districts.geojson', text) });
}

it('reads the name and outline of a feature', async () => {
  expect(await readFeature(OUTLINE)).toEqual([{ name: 'Altstadt', geometry: OUTLINE.geometry }]);
});

it('accepts a byte order mark', async () => {
  expect(await readFeature(OUTLINE, '\uFEFF')).toHaveLength(1);
});

it('rejects a feature without a name', async () => {
  await expect(readFeature({ ...OUTLINE, properties: {} })).rejects.toThrow(
    'features.0.properties.name',
  );
});

it('rejects a feature that is not an area', async () => {
  await expect(readFeature(createNode([0, 0], { name: 'Altstadt' }))).rejects.toThrow(
    'features.0.geometry.type',
  );
});

it('rejects outlines that all lie outside the city, as projected coordinates do', async () => {
  const outline = createRectangle([5000, 5000], [6000, 6000], { name: 'Altstadt' });
  await expect(readFeature(outline)).rejects.toThrow('[longitude, latitude] in WGS 84');
});
