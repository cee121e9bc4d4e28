import { createSampleContent } from '@rambla/dev/src/samples/createSampleContent';
import { MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import type { LaunchOptions } from '../../support/Phone';
import type { Scene, SceneContext } from '../scene';

const { venues, offers } = createSampleContent(new Date(MONDAY_MORNING));

const completeVenue = venues.find(
  ({ id, category, websiteUrl, phone }) =>
    category === 'food' && websiteUrl && phone && offers.some(({ venueId }) => venueId === id),
);
const longestNameVenue = venues.reduce((a, b) => (b.name.length > a.name.length ? b : a));

async function openExplore({ page, phone }: SceneContext, options?: LaunchOptions): Promise<void> {
  await phone.launch(options);
  await page.getByText('Streets A–Z').waitFor();
}

function createSearchScene(name: string, query: string, expectedTestId: string): Scene {
  return {
    name,
    async prepare(context) {
      await openExplore(context);
      await context.page.getByRole('searchbox').fill(query);
      await context.page.getByTestId(expectedTestId).first().waitFor();
    },
  };
}

function createLaunchScene(name: string, options: LaunchOptions, expectedTestId: string): Scene {
  return {
    name,
    async prepare({ page, phone }) {
      await phone.launch(options);
      await page.getByTestId(expectedTestId).first().waitFor();
    },
  };
}

export const scenes: Scene[] = [
  createLaunchScene('explore', {}, 'venue-card'),
  createLaunchScene(
    'explore-location-denied',
    { settings: { permission: 'denied' } },
    'location-notice',
  ),
  createLaunchScene(
    'explore-first-launch-offline',
    { settings: { isOnline: false } },
    'content-unavailable',
  ),
  {
    name: 'explore-loading',
    async prepare({ page, phone }) {
      await page.route('**/content', () => undefined);
      await phone.launch();
      await page.getByTestId('skeleton').waitFor();
    },
  },
  {
    name: 'explore-streets',
    async prepare(context) {
      await openExplore(context);
      await context.page.mouse.move(160, 600);
      await context.page.mouse.wheel(0, 2000);
    },
  },
  {
    name: 'explore-types',
    async prepare(context) {
      await openExplore(context);
      await context.phone.pressButton('All types');
    },
  },
  {
    name: 'explore-filtered-offline',
    async prepare(context) {
      await openExplore(context);
      await context.phone.pressButton('Restaurant');
      await context.phone.update({ isOnline: false });
      await context.page.getByTestId('last-updated').waitFor();
      await context.page.getByTestId('venue-row').nth(5).waitFor();
    },
  },
  createSearchScene('explore-search', 'caf', 'venue-row'),
  createSearchScene('explore-no-results', 'sarandy', 'no-results'),
  createLaunchScene('street', { path: 'streets/Sarandí' }, 'venue-row'),
  createLaunchScene('venue', { path: `venues/${completeVenue?.id}` }, 'venue-status'),
  {
    name: 'venue-hours',
    async prepare({ page, phone }) {
      await phone.launch({ path: `venues/${completeVenue?.id}` });
      await page.getByTestId('weekly-hours').scrollIntoViewIfNeeded();
    },
  },
  createLaunchScene(
    'venue-few-details',
    {
      path: `venues/${longestNameVenue.id}`,
      content: { venues: [{ ...longestNameVenue, openingHours: [], threeWordAddress: undefined }] },
    },
    'venue-status',
  ),
  {
    name: 'venue-row-long-word',
    async prepare({ page, phone }) {
      const venue = { ...longestNameVenue, name: 'Otorrinolaringología' };
      await phone.launch({ path: `venues/${venue.id}`, content: { venues: [venue] } });
      await page.getByTestId('favourite-button').click();
      await page.getByTestId('favourite-button').and(page.locator('[aria-checked=true]')).waitFor();
      await phone.restart('favourites');
      await page.getByTestId('venue-row').waitFor();
    },
  },
  {
    name: 'venue-no-longer-listed',
    async prepare({ page, phone }) {
      await phone.launch({ path: 'venues/deleted', content: {} });
      await page.getByText('No longer listed').waitFor();
    },
  },
];
