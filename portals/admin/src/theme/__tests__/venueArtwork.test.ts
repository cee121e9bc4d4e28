import { SUBCATEGORIES, VENUE_CATEGORIES } from '@rambla/core';
import { expect, it } from 'vitest';
import { getVenueArtworkUrl } from '../venueArtwork';

it('finds a file of the app for every category and subcategory', () => {
  const venueTypes = [
    ...VENUE_CATEGORIES.map((category) => ({ category })),
    ...Object.entries(SUBCATEGORIES).map(([subcategory, { category }]) => ({
      category,
      subcategory,
    })),
  ];

  expect(venueTypes.filter((venueType) => !getVenueArtworkUrl(venueType))).toEqual([]);
});

it('uses the artwork of the category for an unknown subcategory', () => {
  expect(getVenueArtworkUrl({ category: 'food', subcategory: 'kiosk' })).toContain('food.webp');
});
