import { expect, it } from 'vitest';
import { classifyVenue } from '../classifyVenue';

it.each([
  [{ amenity: 'cafe' }, { category: 'food', subcategory: 'cafe' }],
  [{ shop: 'hairdresser' }, { category: 'service', subcategory: 'hairdresser' }],
  [{ shop: 'books;gift' }, { category: 'shop', subcategory: 'books' }],
  [{ shop: 'saddlery' }, { category: 'shop' }],
  [{ office: 'lawyer' }, { category: 'other', subcategory: 'office' }],
  [
    { amenity: 'theatre', tourism: 'attraction' },
    { category: 'attraction', subcategory: 'theatre' },
  ],
  [
    { building: 'yes', wikidata: 'Q1' },
    { category: 'attraction', subcategory: 'landmark' },
  ],
])('classifies %o as %o', (tags, expectedType) => {
  expect(classifyVenue(tags)).toEqual(expectedType);
});

it.each([
  { amenity: 'parking_entrance' },
  { amenity: 'atm' },
  { highway: 'bus_stop' },
  { building: 'apartments' },
  { shop: 'vacant' },
  { amenity: 'cafe', disused: 'yes' },
  { leisure: 'garden', access: 'private' },
  { historic: 'memorial', memorial: 'plaque' },
])('does not take %o for a venue', (tags) => {
  expect(classifyVenue(tags)).toBeUndefined();
});
