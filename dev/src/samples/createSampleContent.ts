import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Content, Venue } from '@rambla/core';
import { DEFAULT_CITY_DIRECTORY } from '@rambla/server/src/paths';
import { createSampleHours } from './sampleHours';
import { createSampleOffers } from './sampleOffers';
import { createSampleThreeWordAddress } from './sampleThreeWordAddress';

function readCityFile<Item>(filePath: string): Item[] {
  return JSON.parse(readFileSync(path.join(DEFAULT_CITY_DIRECTORY, filePath), 'utf8'));
}

export function addSampleDetails(venue: Venue): Venue {
  return {
    ...venue,
    openingHours: venue.openingHours.length > 0 ? venue.openingHours : createSampleHours(venue),
    threeWordAddress: venue.threeWordAddress ?? createSampleThreeWordAddress(venue),
  };
}

/** The city's real venues, trails and hunts, with invented hours, addresses and offers. */
export function createSampleContent(now: Date): Content {
  const venues = readCityFile<Venue>('generated/venues.json').map(addSampleDetails);
  return {
    venues,
    offers: createSampleOffers(venues, now),
    trails: readCityFile('trails.json'),
    hunts: readCityFile('hunts.json'),
  };
}
