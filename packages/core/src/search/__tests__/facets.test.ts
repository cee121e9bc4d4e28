import { describe, expect, it } from 'vitest';
import {
  createStreetIndex,
  findMatchingStreets,
  findMatchingSubcategories,
  getDistricts,
  getSubcategories,
} from '..';
import { createVenue } from './createVenue';

function findStreetNames(streetNames: string[], query: string) {
  const streets = createStreetIndex(streetNames.map((street) => createVenue({ street })));
  return findMatchingStreets(streets, query).map(({ name }) => name);
}

describe('getDistricts', () => {
  it('lists the district with most venues first', () => {
    const venues = ['Aguada', 'Centro', 'Centro'].map((district) => createVenue({ district }));
    expect(getDistricts(venues)).toEqual(['Centro', 'Aguada']);
  });
});

describe('getSubcategories', () => {
  it('leaves out missing and unknown subcategories', () => {
    const venues = ['cafe', 'spaceport', undefined].map((subcategory) =>
      createVenue({ subcategory }),
    );
    expect(getSubcategories(venues)).toEqual(['cafe']);
  });
});

describe('findMatchingSubcategories', () => {
  it.each([
    ['pharm', ['pharmacy']],
    ['cafe', ['cafe']],
    ['vets', ['pets']],
    ['arm', []],
    ['p', []],
  ])('matches "%s" to %j', (query, expectedSubcategories) => {
    expect(findMatchingSubcategories(['cafe', 'pharmacy', 'pets'], query)).toEqual(
      expectedSubcategories,
    );
  });
});

describe('findMatchingStreets', () => {
  it('lists the street with most venues first', () => {
    expect(findStreetNames(['Colón', 'Colonia', 'Colonia', 'Zabala'], 'col')).toEqual([
      'Colonia',
      'Colón',
    ]);
  });

  it('lists an exact match before a larger street', () => {
    expect(findStreetNames(['Colón', 'Colonia', 'Colonia'], 'colon')).toEqual(['Colón', 'Colonia']);
  });
});
