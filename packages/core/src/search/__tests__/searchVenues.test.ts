import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Venue } from '../../content';
import { createSearchIndex, searchVenues } from '..';
import { createVenue } from './createVenue';

function searchNames(venues: Partial<Venue>[], query: string) {
  return searchVenues(createSearchIndex(venues.map(createVenue)), query).map(({ name }) => name);
}

describe('searchVenues', () => {
  it('ranks name prefix, name substring, street, district, then separate words', () => {
    const venues = [
      { name: 'A Sol', street: 'Del Prado' },
      { name: 'B', district: 'Barrio del Sol' },
      { name: 'C', street: 'Calle del Sol' },
      { name: 'Da Casa del Sol' },
      { name: 'Del Sol' },
      { name: 'Unrelated' },
    ];
    expect(searchNames(venues, 'del sol')).toEqual([
      'Del Sol',
      'Da Casa del Sol',
      'C',
      'B',
      'A Sol',
    ]);
  });

  it('orders a rank A–Z, ignoring case and accents', () => {
    const venues = [{ name: 'Zeta' }, { name: 'beta' }, { name: 'Ámbar' }];
    expect(searchNames(venues, 'centro')).toEqual(['Ámbar', 'beta', 'Zeta']);
  });

  it('lists a venue once when several fields match', () => {
    expect(searchNames([{ name: 'Centro', street: 'Centro' }], 'centro')).toEqual(['Centro']);
  });

  it.each(['', 'b', ' b ', '--'])('returns nothing for the query "%s"', (query) => {
    expect(searchNames([{ name: 'Bar' }], query)).toEqual([]);
  });

  it('searches from two characters', () => {
    expect(searchNames([{ name: 'Bar' }], 'ba')).toEqual(['Bar']);
  });

  it('has no cap on results', () => {
    const venues = Array.from({ length: 3000 }, (_, index) => ({ name: `Bar ${index}` }));
    expect(searchNames(venues, 'bar')).toHaveLength(3000);
  });

  it.each(['bens', "ben's", 'ben’s', 'BEN´S'])("finds Ben's Fish for %s", (query) => {
    expect(searchNames([{ name: "Ben's Fish" }, { name: 'Bengal' }], query)).toEqual([
      "Ben's Fish",
    ]);
  });

  it.each([
    ['konigstrasse', 'Königstraße'],
    ['ostrigs', 'Østrigsgade'],
    ['lodz', 'Łódź'],
    ['penarol', 'Peñarol'],
    ['PEÑAROL', 'Penarol'],
    ['istiklal', 'İstiklal'],
    ['paul lincke', 'Paul-Lincke-Ufer'],
    ['paul  lincke', 'Paul-Lincke-Ufer'],
    ['paul lincke ', 'Paul-Lincke-Ufer'],
    ['dr luis', 'Dr. Luis Piera'],
  ])('matches "%s" to the street %s', (query, street) => {
    expect(searchNames([{ name: 'A', street }, { name: 'B' }], query)).toEqual(['A']);
  });

  it.each(['(a', '%_', '.*'])('treats %s as text', (query) => {
    const name = `Bar ${query}b`;
    expect(searchNames([{ name }, { name: 'Casa' }], query)).toEqual([name]);
  });

  it('matches words across the name and the street', () => {
    const venues = [
      { name: 'Café Uno', street: 'Sarandí' },
      { name: 'Café Dos', street: 'Colonia' },
    ];
    expect(searchNames(venues, 'cafe sarandi')).toEqual(['Café Uno']);
  });

  it('matches a word of a multi-word query to the subcategory', () => {
    const venues = [
      { name: 'Uno', subcategory: 'cafe', street: 'Sarandí' },
      { name: 'Dos', subcategory: 'bank', street: 'Sarandí' },
    ];
    expect(searchNames(venues, 'cafe sarandi')).toEqual(['Uno']);
  });

  it('does not match a single word to the subcategory', () => {
    expect(searchNames([{ name: 'Uno', subcategory: 'cafe' }], 'cafe')).toEqual([]);
  });

  it('finds an address by street and building number', () => {
    const venues = [
      { name: 'Uno', street: 'Sarandí', buildingNumber: '675' },
      { name: 'Dos', street: 'Sarandí', buildingNumber: '1675' },
    ];
    expect(searchNames(venues, 'sarandi 675')).toEqual(['Uno']);
  });

  it('finds any venue by its full name', () => {
    const suffixes = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(suffixes, (suffix) => {
        const name = `La ${suffix}`;
        expect(searchNames([{ name }], name)).toEqual([name]);
      }),
      { seed: 1 },
    );
  });
});
