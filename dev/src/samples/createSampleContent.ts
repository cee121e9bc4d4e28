import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Content, Venue } from '@rambla/core';
import { CommandError } from '@rambla/server/src/cli/CommandError';
import { readCity } from '@rambla/server/src/config/readCity';
import { DEFAULT_CITY_DIRECTORY } from '@rambla/server/src/paths';
import { createSampleHours } from './sampleHours';
import { createSampleOffers } from './sampleOffers';
import { createSampleThreeWordAddress } from './sampleThreeWordAddress';

/** A new city has no trails or hunts, so a missing file is an empty list. */
function readRecords<Item>(filePath: string): Item[] {
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : [];
}

function addSampleDetails(venue: Venue): Venue {
  return {
    ...venue,
    openingHours: venue.openingHours.length > 0 ? venue.openingHours : createSampleHours(venue),
    threeWordAddress: venue.threeWordAddress ?? createSampleThreeWordAddress(venue),
  };
}

/** The city's real venues, trails and hunts, with invented hours, addresses and offers. */
export function createSampleContent(now: Date, cityDirectory = DEFAULT_CITY_DIRECTORY): Content {
  const { timeZone } = readCity(cityDirectory);
  const venuesPath = path.join(cityDirectory, 'generated/venues.json');
  const venues = readRecords<Venue>(venuesPath).map(addSampleDetails);
  if (venues.length === 0) {
    throw new CommandError(`${venuesPath} is missing or empty. Run npm run city:build first.`);
  }
  return {
    venues,
    offers: createSampleOffers(venues, now, timeZone),
    trails: readRecords(path.join(cityDirectory, 'trails.json')),
    hunts: readRecords(path.join(cityDirectory, 'hunts.json')),
  };
}
