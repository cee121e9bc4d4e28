import { describe, expect, it } from 'vitest';
import {
  createNode,
  createRectangle,
  createStreet,
  TEST_CITY,
} from '../../__tests__/support/createFeatures';
import type { OsmFeature, OsmTags } from '../../extract/osmFeature';
import { buildVenues } from '../buildVenues';

const CAFE = { amenity: 'cafe', name: 'Luna' };

const buildCity = (...features: OsmFeature[]) =>
  buildVenues([createStreet('Königstraße'), ...features], TEST_CITY);

function buildCafe(tags: OsmTags, ...otherFeatures: OsmFeature[]) {
  return buildCity(createNode([0, 10], { ...CAFE, ...tags }), ...otherFeatures).venues[0];
}

function createAddress(east: number, street: string, number: string) {
  return createNode([east, 10], { 'addr:street': street, 'addr:housenumber': number });
}

describe('identity', () => {
  it('derives the id from the OSM element', () => {
    expect(buildCafe({ '@id': '42' })?.id).toBe('node-42');
  });

  it('does not depend on the order of the features', () => {
    const features = [createNode([0, 10], CAFE), createNode([300, 10], CAFE)];
    expect(buildCity(...features)).toEqual(buildCity(...features.toReversed()));
  });

  it('rejects an extract without element ids', () => {
    expect(() => buildCafe({ '@id': undefined })).toThrow('has no @type or @id');
  });

  it('lists the pieces of one element once', () => {
    const tags = { leisure: 'park', name: 'Prado', '@id': '7' };
    const pieces = [
      createRectangle([0, 0], [90, 90], tags),
      createRectangle([90, 0], [99, 90], tags),
    ];
    expect(buildCity(...pieces).venues).toHaveLength(1);
  });

  it('merges a node with its building and keeps the details of both', () => {
    const { venues } = buildCity(
      createNode([0, 10], { ...CAFE, phone: '123' }),
      createRectangle([-5, 5], [5, 15], { ...CAFE, website: 'https://luna.example/' }),
    );
    expect(venues).toMatchObject([{ phone: '123', websiteUrl: 'https://luna.example/' }]);
  });

  it('keeps two branches of a chain apart', () => {
    expect(buildCity(createNode([0, 10], CAFE), createNode([90, 10], CAFE)).venues).toHaveLength(2);
  });

  it('omits a venue outside the bounds', () => {
    expect(buildCity(createNode([900, 10], CAFE)).venues).toEqual([]);
  });
});

describe('address', () => {
  it('prefers its own tags to an address point', () => {
    const venue = buildCafe(
      { 'addr:street': 'Markt', 'addr:housenumber': '1' },
      createAddress(5, 'Hof', '2'),
    );
    expect(venue).toMatchObject({ street: 'Markt', buildingNumber: '1' });
  });

  it('comes from the nearest address point', () => {
    const venue = buildCafe({}, createAddress(20, 'Markt', '1'), createAddress(5, 'Hof', '2,4'));
    expect(venue).toMatchObject({ street: 'Hof', buildingNumber: '2' });
  });

  it('takes a missing number only from its own street', () => {
    const venue = buildCafe(
      { 'addr:street': 'Markt' },
      createAddress(20, 'Markt', '1'),
      createAddress(5, 'Hof', '2'),
    );
    expect(venue?.buildingNumber).toBe('1');
  });

  it('is the nearest street without a number if no address point is within 30 m', () => {
    const venue = buildCafe({}, createAddress(40, 'Hof', '2'), createStreet('Markt', 60));
    expect(venue).toMatchObject({ street: 'Königstraße', buildingNumber: undefined });
  });

  it.each(['konigstrasse', 'Königstr.'])('spells %s as the street does', (street) => {
    expect(buildCafe({ 'addr:street': street })?.street).toBe('Königstraße');
  });

  it("does not give a monument its neighbour's number", () => {
    const monument = createNode([0, 10], { historic: 'monument', name: 'Obelisk' });
    expect(
      buildCity(monument, createAddress(5, 'Hof', '2')).venues[0]?.buildingNumber,
    ).toBeUndefined();
  });
});

describe('district', () => {
  const nearDistrict = createNode([50, 0], { place: 'suburb', name: 'Near' });

  it('is the nearest district point', () => {
    const farDistrict = createNode([-200, 0], { place: 'suburb', name: 'Far' });
    expect(buildCafe({}, farDistrict, nearDistrict)?.district).toBe('Near');
  });

  it('is the containing outline rather than a nearer point', () => {
    const outline = createRectangle([-400, -400], [20, 20], { place: 'quarter', name: 'Around' });
    expect(buildCafe({}, nearDistrict, outline)?.district).toBe('Around');
  });

  it('is not the nearest district if that lies within an outline and the venue does not', () => {
    const outline = createRectangle([20, -100], [100, 100], { place: 'quarter', name: 'Beside' });
    const farDistrict = createNode([-200, 0], { place: 'suburb', name: 'Far' });
    expect(buildCafe({}, nearDistrict, outline, farDistrict)?.district).toBe('Far');
  });

  it('is the nearest outline if every district has one', () => {
    const outline = createRectangle([20, -100], [100, 100], { place: 'quarter', name: 'Beside' });
    expect(buildCafe({}, outline)?.district).toBe('Beside');
  });

  it("is the city's own outline rather than a smaller one in the extract", () => {
    const features = [
      createStreet('Markt'),
      createNode([0, 10], CAFE),
      createRectangle([-20, -20], [20, 20], { place: 'quarter', name: 'Mapped' }),
    ];
    const { geometry } = createRectangle([-400, -400], [400, 400], {});
    const { venues } = buildVenues(features, TEST_CITY, [{ name: 'Official', geometry }]);
    expect(venues[0]?.district).toBe('Official');
  });

  it('is the city if the extract has no districts', () => {
    expect(buildCafe({})?.district).toBe('Testville');
  });
});

describe('contact details', () => {
  it('completes a website without a scheme', () => {
    expect(buildCafe({ website: 'WWW.Luna.example' })?.websiteUrl).toBe('http://www.luna.example/');
  });

  it.each(['javascript:alert(1)', 'ftp://luna.example', 'info@luna.example', 'none'])(
    'keeps the venue but omits the website %s',
    (website) => {
      expect(buildCafe({ website })).toMatchObject({ name: 'Luna', websiteUrl: undefined });
    },
  );

  it('takes the first of several phone numbers', () => {
    expect(buildCafe({ 'contact:phone': '+598 1; +598 2' })?.phone).toBe('+598 1');
  });
});

describe('report', () => {
  it('counts hours that stay unknown', () => {
    const { report } = buildCity(
      createNode([0, 10], { ...CAFE, opening_hours: 'Jun-Aug 10:00-18:00' }),
    );
    expect(report.hoursCounts).toMatchObject({ weekly: 0, irregular: 1 });
  });

  it('names an element that is not a valid venue', () => {
    const { report } = buildCity(
      createNode([0, 10], { ...CAFE, '@id': '9', name: 'x'.repeat(201) }),
    );
    expect(report.rejections).toEqual([expect.stringMatching(/^node-9 \(name: /)]);
  });
});
