import { venueSchema } from '@rambla/core';
import { expect, it } from 'vitest';
import realVenues from '../../../../cities/montevideo/generated/venues.json';
import { MONDAY_MORNING } from '../../testing/contentFixtures';
import { createSampleContent } from '../createSampleContent';

const content = createSampleContent(new Date(MONDAY_MORNING));

it('is the same on every run', () => {
  expect(createSampleContent(new Date(MONDAY_MORNING))).toEqual(content);
});

it('has only valid venues', () => {
  expect(content.venues.filter((venue) => !venueSchema.safeParse(venue).success)).toEqual([]);
});

it('gives most venues hours, but not all', () => {
  const venuesWithHours = content.venues.filter(({ openingHours }) => openingHours.length > 0);
  const share = venuesWithHours.length / content.venues.length;

  expect(share).toBeGreaterThan(0.8);
  expect(share).toBeLessThan(0.95);
});

it('keeps real hours', () => {
  const index = realVenues.findIndex(({ openingHours }) => openingHours.length > 0);

  expect(content.venues[index]?.openingHours).toEqual(realVenues[index]?.openingHours);
});
