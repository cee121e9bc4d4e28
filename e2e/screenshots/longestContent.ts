import type { Venue } from '@rambla/core';
import { createSampleContent } from '@rambla/dev/src/samples/createSampleContent';
import {
  CITY_CENTER,
  createDailyHours,
  createOffer,
  createVenue,
  MONDAY_MORNING,
  moveNorth,
} from '@rambla/dev/src/testing/contentFixtures';

const { venues } = createSampleContent(new Date(MONDAY_MORNING));

type TextField = 'name' | 'street' | 'district' | 'buildingNumber' | 'phone' | 'threeWordAddress';

function findLongestValue(field: TextField): string {
  return venues.map((venue) => venue[field] ?? '').reduce((a, b) => (b.length > a.length ? b : a));
}

/** Has the city's longest value in each text field, and the longest form of a status. */
export const longestVenue: Venue = createVenue({
  ...moveNorth(CITY_CENTER, 300),
  name: findLongestValue('name'),
  street: findLongestValue('street'),
  district: findLongestValue('district'),
  buildingNumber: findLongestValue('buildingNumber'),
  phone: findLongestValue('phone'),
  threeWordAddress: findLongestValue('threeWordAddress'),
  postcode: '11300',
  category: 'attraction',
  subcategory: 'monument',
  websiteUrl: 'https://example.com/',
  openingHours: [...createDailyHours('06:00', '08:00'), ...createDailyHours('08:30', '09:30')],
});

const longWordVenue = createVenue({
  id: 'long-word',
  name: 'Otorrinolaringología',
  street: longestVenue.street,
  buildingNumber: '2489 BIS',
});

const longestOffer = createOffer({
  title: 'Two guided visits for the price of one, with a coffee and a pastry on the house',
  terms: 'Book at the front desk.\n\nOne per person, and not together with any other offer.',
});

/** Content with which every layout is checked for clipping and wrapping. */
export const longestContent = { venues: [longestVenue, longWordVenue], offers: [longestOffer] };
