import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { venueSchema } from '@rambla/core';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import city from '../../../../cities/montevideo/city.json';
import realVenues from '../../../../cities/montevideo/generated/venues.json';
import { createVenue, MONDAY_MORNING } from '../../testing/contentFixtures';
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

describe('another city', () => {
  let cityDirectory: string;

  beforeEach(() => {
    cityDirectory = mkdtempSync(path.join(tmpdir(), 'city-'));
    mkdirSync(path.join(cityDirectory, 'generated'));
    writeFileSync(
      path.join(cityDirectory, 'city.json'),
      JSON.stringify({ ...city, timeZone: 'Europe/Berlin' }),
    );
  });
  afterEach(() => rmSync(cityDirectory, { recursive: true }));

  function createContentWithCafe() {
    const venues = [createVenue({ id: 'luna', subcategory: 'cafe' })];
    writeFileSync(path.join(cityDirectory, 'generated/venues.json'), JSON.stringify(venues));
    return createSampleContent(new Date(MONDAY_MORNING), cityDirectory);
  }

  it('needs no trails or hunts', () => {
    expect(createContentWithCafe()).toMatchObject({
      venues: [{ id: 'luna' }],
      trails: [],
      hunts: [],
    });
  });

  it('starts offers at its own midnight', () => {
    expect(createContentWithCafe().offers[0]?.startsAt).toMatch(/T23:00:00/);
  });

  it('says to build it if it has no venues', () => {
    expect(() => createSampleContent(new Date(), cityDirectory)).toThrow('npm run city:build');
  });
});
