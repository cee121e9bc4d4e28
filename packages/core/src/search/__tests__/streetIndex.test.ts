import { describe, expect, it } from 'vitest';
import { compareBuildingNumbers, createStreetIndex, getStreetVenues } from '..';
import { createVenue } from './createVenue';

function createStreets(names: string[]) {
  return createStreetIndex(names.map((street) => createVenue({ street })));
}

describe('compareBuildingNumbers', () => {
  it('orders by number, then by suffix', () => {
    const buildingNumbers = ['10', '2', '1A', '19 b-e', '1', '19'];
    expect(buildingNumbers.sort(compareBuildingNumbers)).toEqual([
      '1',
      '1A',
      '2',
      '10',
      '19',
      '19 b-e',
    ]);
  });

  it('ignores the case of a suffix', () => {
    expect(compareBuildingNumbers('1a', '1B')).toBeLessThan(0);
  });

  it('orders text without a number after numbers', () => {
    expect(compareBuildingNumbers('s/n', '9999')).toBeGreaterThan(0);
  });

  it('orders a missing number last', () => {
    expect(compareBuildingNumbers(undefined, 's/n')).toBeGreaterThan(0);
  });

  it('treats two missing numbers as equal', () => {
    expect(compareBuildingNumbers(undefined, undefined)).toBe(0);
  });
});

describe('createStreetIndex', () => {
  it('orders numbered streets first, then A–Z ignoring accents', () => {
    const streets = createStreets(['Zabala', 'Éxodo', '25 de Mayo', 'Florida', '8 de Octubre']);
    expect(streets.map(({ name }) => name)).toEqual([
      '8 de Octubre',
      '25 de Mayo',
      'Éxodo',
      'Florida',
      'Zabala',
    ]);
  });

  it('gives each street an unaccented initial, or # for a non-letter', () => {
    const streets = createStreets(['Éxodo', '25 de Mayo', 'Łódź']);
    expect(streets.map(({ initial }) => initial)).toEqual(['#', 'E', 'L']);
  });

  it('groups the venues of a street', () => {
    const streets = createStreets(['Zabala', 'Florida', 'Zabala']);
    expect(streets.map(({ venues }) => venues.length)).toEqual([1, 2]);
  });
});

describe('getStreetVenues', () => {
  it('orders the venues of one street by building number, then by name', () => {
    const venues = [
      createVenue({ name: 'Unnumbered' }),
      createVenue({ name: 'Zeta', buildingNumber: '10' }),
      createVenue({ name: 'Ámbar', buildingNumber: '10' }),
      createVenue({ name: 'First', buildingNumber: '2' }),
      createVenue({ name: 'Elsewhere', street: 'Main Street North' }),
    ];
    expect(getStreetVenues(venues, 'Main Street').map(({ name }) => name)).toEqual([
      'First',
      'Ámbar',
      'Zeta',
      'Unnumbered',
    ]);
  });
});
