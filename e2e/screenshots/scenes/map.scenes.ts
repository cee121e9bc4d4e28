import type { Page } from '@playwright/test';
import { createDailyHours, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import type { LaunchOptions, Phone } from '../../support/Phone';
import { createLaunchScene } from '../createLaunchScene';
import { longestContent, longestVenue } from '../longestContent';
import type { Scene } from '../scene';

const VENUES_IN_ONE_BUILDING = (['cafe', 'books', 'florist', 'shoes'] as const).map(
  (subcategory, index) =>
    createVenue({
      id: subcategory,
      name: `Galería Central, local ${index + 1}`,
      subcategory,
      buildingNumber: '675',
      openingHours: createDailyHours(index % 2 === 0 ? '09:00' : '14:00', '20:00'),
    }),
);

async function openMap(phone: Phone, options: LaunchOptions = {}): Promise<void> {
  await phone.launch({ path: 'map', ...options });
  await phone.page.getByTestId('cluster-marker').first().waitFor();
}

async function selectVisibleVenue(page: Page): Promise<void> {
  await page.waitForTimeout(1000);
  for (const marker of await page.getByTestId(/^venue-marker-/).all()) {
    const box = await marker.boundingBox();
    if (box && box.x > 60 && box.x < 260 && box.y > 160 && box.y < 420) return marker.click();
  }
  throw new Error('No venue marker is in the middle of the map');
}

export const scenes: Scene[] = [
  { name: 'map', prepare: ({ phone }) => openMap(phone) },
  {
    name: 'map-whole-city',
    async prepare({ phone, page }) {
      await openMap(phone);
      await page.mouse.move(160, 400);
      await page.mouse.wheel(0, 5000);
    },
  },
  {
    name: 'map-venue-card',
    async prepare({ phone, page }) {
      await openMap(phone);
      await phone.pressButton('Show my position');
      await selectVisibleVenue(page);
    },
  },
  {
    name: 'map-longest-names-offline',
    async prepare({ phone, page }) {
      await phone.launch({ path: `map?venueId=${longestVenue.id}`, content: longestContent });
      await page.getByTestId('map-venue-card').waitFor();
      await phone.update({ isOnline: false });
    },
  },
  {
    name: 'map-filters',
    async prepare({ phone, page }) {
      await openMap(phone);
      await phone.pressButton('Filters');
      await page.getByRole('checkbox', { name: 'Food and drink' }).click();
    },
  },
  {
    name: 'map-list',
    async prepare({ phone }) {
      await openMap(phone);
      await phone.pressButton(/Show as a list$/);
    },
  },
  {
    name: 'map-same-building',
    async prepare({ phone, page }) {
      await openMap(phone, { content: { venues: VENUES_IN_ONE_BUILDING } });
      await page.getByTestId('cluster-marker').click();
    },
  },
  {
    name: 'map-large-building',
    async prepare({ phone, page }) {
      const venues = [1, 2, 3].flatMap((floor) =>
        VENUES_IN_ONE_BUILDING.map((venue) => ({
          ...venue,
          id: `${venue.id}-${floor}`,
          name: `${venue.name}0${floor}`,
        })),
      );
      await openMap(phone, { content: { venues } });
      await page.getByTestId('cluster-marker').click();
    },
  },
  {
    name: 'map-no-matches',
    async prepare({ phone, page }) {
      await openMap(phone, { content: { venues: VENUES_IN_ONE_BUILDING } });
      await phone.pressButton('Filters');
      await page.getByRole('checkbox', { name: 'Attraction' }).click();
      await phone.pressButton('Show 0 places');
    },
  },
  {
    name: 'map-location-denied',
    async prepare({ phone }) {
      await openMap(phone, { settings: { permission: 'denied' } });
      await phone.pressButton('Show my position');
    },
  },
  createLaunchScene(
    'map-first-launch-offline',
    { path: 'map', settings: { isOnline: false } },
    'map-screen',
  ),
];
