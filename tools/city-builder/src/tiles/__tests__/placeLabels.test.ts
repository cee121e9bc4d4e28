import { expect, it } from 'vitest';
import {
  createNode,
  createRectangle,
  createStreet,
  createWay,
  TEST_CITY,
  type Offset,
} from '../../__tests__/support/createFeatures';
import type { OsmFeature } from '../../extract/osmFeature';
import { createScene } from '../createScene';
import { collectLabelSources } from '../labels/collectLabelSources';
import { placeLabels } from '../labels/placeLabels';

const getLabels = (zoom: number, ...features: OsmFeature[]) =>
  placeLabels(collectLabelSources(features), zoom, createScene(features, TEST_CITY));
const getTexts = (zoom: number, ...features: OsmFeature[]) =>
  getLabels(zoom, ...features).map(({ text }) => text);
const createStreetPart = (...offsets: Offset[]) =>
  createWay(offsets, { highway: 'residential', name: 'Wilhelmstraße' });

it('writes a name upright on a street that runs westwards', () => {
  const [label] = getLabels(17, createStreetPart([100, 0], [-100, 0]));
  expect(label?.glyphs[0]?.angle).toBeCloseTo(0);
});

it('omits a name that is longer than its street', () => {
  expect(getTexts(17, createStreetPart([0, 0], [70, 0]))).toEqual([]);
});

it('joins the short ways of a street to fit its name', () => {
  const ways = [createStreetPart([0, 0], [70, 0]), createStreetPart([140, 0], [70, 0])];
  expect(getTexts(17, ...ways)).toEqual(['Wilhelmstraße']);
});

it('does not bend a name around a corner', () => {
  expect(getTexts(17, createStreetPart([0, 0], [70, 0], [70, 70]))).toEqual([]);
});

it('repeats the name of a long street', () => {
  expect(getTexts(17, createStreet('Markt')).length).toBeGreaterThan(1);
});

it('omits the less important of two labels that collide', () => {
  const neighbourhood = createNode([20, 0], { place: 'neighbourhood', name: 'Minor' });
  const suburb = createNode([0, 0], { place: 'suburb', name: 'Major' });
  expect(getTexts(14, neighbourhood, suburb)).toEqual(['MAJOR']);
});

it('names a park only at a zoom where it is large enough', () => {
  const park = createRectangle([0, 0], [80, 80], { leisure: 'park', name: 'Prado' });
  expect([getTexts(15, park), getTexts(17, park)]).toEqual([[], ['Prado']]);
});
