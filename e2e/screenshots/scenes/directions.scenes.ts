import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import type { LaunchOptions } from '../../support/Phone';
import { longestContent, longestVenue } from '../longestContent';
import type { Scene } from '../scene';

const MARKET_PATH = 'directions?venueId=way-179066483';
const MUSEUM_PATH = 'directions?venueId=node-3000665176';
const PATH_WITH_STAIRS = 'directions?venueId=node-2420120623';

function createScene(name: string, expectedText: string, options: LaunchOptions): Scene {
  return {
    name,
    async prepare({ phone, page }) {
      await phone.launch(options);
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  createScene('directions', 'Step by step', {
    path: MARKET_PATH,
    settings: { clockInstant: '2027-01-11T12:00:00-03:00' },
  }),
  {
    name: 'directions-step-list',
    async prepare({ phone, page }) {
      await phone.launch({ path: PATH_WITH_STAIRS });
      await page.getByText('Step by step').evaluate((heading) => heading.scrollIntoView());
    },
  },
  createScene('directions-stairs', 'Includes steps', { path: PATH_WITH_STAIRS }),
  createScene('directions-closing', 'It closes before you get there', {
    path: MARKET_PATH,
    settings: { clockInstant: '2027-01-11T15:52:00-03:00' },
  }),
  createScene('directions-trail-stop', 'Step by step', {
    path: 'directions?trailId=old-town-masters&stopId=decorative-arts',
  }),
  createScene('directions-longest-names', 'Step by step', {
    path: `directions?venueId=${longestVenue.id}`,
    content: longestContent,
  }),
  createScene('directions-weak-signal', 'Your starting point may be off', {
    path: MUSEUM_PATH,
    settings: { accuracyMeters: 120 },
  }),
  createScene('directions-arrived', 'You’ve arrived', {
    path: 'directions?venueId=venue-a',
    content: { venues: [createVenue({ name: 'Kiosco Independencia' })] },
  }),
  createScene('directions-no-position', 'Where are you starting from?', {
    path: MUSEUM_PATH,
    settings: { permission: 'undetermined' },
  }),
  createScene('directions-outside-city', 'You’re outside our map', {
    path: MUSEUM_PATH,
    settings: { position: { lat: -34.6, lng: -58.38 } },
  }),
  createScene('directions-not-listed', 'no longer listed', { path: 'directions?venueId=deleted' }),
];
