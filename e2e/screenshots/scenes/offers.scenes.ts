import { CITY_CENTER, moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import type { PhoneSettings } from '@rambla/preview/src/simulator/simulator';
import { createLaunchScene } from '../createLaunchScene';
import { longestContent } from '../longestContent';
import { waitUntilSettled, type Scene } from '../scene';

const LOCATION_STATES: Record<string, Partial<PhoneSettings>> = {
  on: {},
  'not-asked': { permission: 'undetermined' },
  denied: { permission: 'denied' },
  'services-off': { isServiceEnabled: false },
  approximate: { isPrecise: false, accuracyMeters: 3000 },
};

export const scenes: Scene[] = [
  createLaunchScene('offers', { path: 'offers' }, 'offer-card'),
  createLaunchScene(
    'offers-longest-names',
    { path: 'offers', content: longestContent },
    'offer-card',
  ),
  {
    name: 'offers-loading',
    async prepare({ page, phone }) {
      await page.route('**/content', () => undefined);
      await phone.launch({ path: 'offers' });
      await page.getByTestId('skeleton').waitFor();
    },
  },
  createLaunchScene(
    'offers-first-launch-offline',
    { path: 'offers', settings: { isOnline: false } },
    'content-unavailable',
  ),
  {
    name: 'offers-after-moving',
    async prepare({ page, phone }) {
      await phone.launch({ path: 'offers' });
      await page.getByTestId('offer-card').nth(3).scrollIntoViewIfNeeded();
      await waitUntilSettled(page);
      await phone.update({ position: moveNorth(CITY_CENTER, 500) });
      await page.getByRole('button', { name: 'Sort from where I am now' }).waitFor();
    },
  },
  createLaunchScene(
    'offers-location-denied',
    { path: 'offers', settings: { permission: 'denied' } },
    'offer-card',
  ),
  {
    name: 'offers-empty',
    async prepare({ page, phone }) {
      await phone.launch({ path: 'offers', content: {} });
      await page.getByText('No offers right now').waitFor();
    },
  },
  {
    name: 'offer',
    async prepare({ page, phone }) {
      await phone.launch({ path: 'offers/sample-offer-2' });
      await page.getByText('Valid until').waitFor();
    },
  },
  createLaunchScene(
    'offer-longest-names',
    { path: 'offers/offer-a', content: longestContent },
    'venue-row',
  ),
  {
    name: 'offer-ended',
    async prepare({ page, phone }) {
      await phone.launch({ path: 'offers/ended', content: {} });
      await page.getByText('This offer isn’t available').waitFor();
    },
  },
  ...Object.entries(LOCATION_STATES).map(([name, settings]): Scene => ({
    name: `location-settings-${name}`,
    async prepare({ page, phone }) {
      await phone.launch({ path: 'location-settings', content: {}, settings });
      await page.getByTestId('location-settings-screen').getByTestId('location-notice').waitFor();
    },
  })),
];
