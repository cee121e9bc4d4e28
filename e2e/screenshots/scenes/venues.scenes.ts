import { createSampleContent } from '@rambla/dev/src/samples/createSampleContent';
import {
  createDailyHours,
  createOffer,
  createVenue,
  MONDAY_MORNING,
} from '@rambla/dev/src/testing/contentFixtures';
import type { LaunchOptions } from '../../support/Phone';
import { createLaunchScene } from '../createLaunchScene';
import { longestContent, longestVenue } from '../longestContent';
import type { Scene } from '../scene';

const { venues, offers } = createSampleContent(new Date(MONDAY_MORNING));

const completeVenue = venues.find(
  ({ id, category, websiteUrl, phone }) =>
    category === 'food' && websiteUrl && phone && offers.some(({ venueId }) => venueId === id),
);
const venuesWithoutHours = venues
  .filter(({ street }) => street === 'Miguelete')
  .map((venue) => ({ ...venue, openingHours: [] }));

function createScrolledScene(name: string, options: LaunchOptions, testId: string): Scene {
  return {
    name,
    async prepare({ page, phone }) {
      await phone.launch(options);
      await page.getByTestId(testId).evaluate((view) => view.scrollIntoView({ block: 'center' }));
    },
  };
}

const longestVenueLaunch = { path: `venues/${longestVenue.id}`, content: longestContent };
const manyOffersLaunch = {
  path: 'venues/venue-a',
  content: {
    venues: [createVenue({ name: 'Casa Mario', openingHours: createDailyHours('09:00', '20:00') })],
    offers: offers.slice(0, 5).map(({ id, title, terms }) => createOffer({ id, title, terms })),
  },
};

export const scenes: Scene[] = [
  createLaunchScene('street', { path: 'streets/Sarandí' }, 'venue-row'),
  createLaunchScene(
    'street-longest-names',
    { path: `streets/${longestVenue.street}`, content: longestContent },
    'venue-row',
  ),
  createLaunchScene(
    'street-no-hours',
    { path: 'streets/Miguelete', content: { venues: venuesWithoutHours } },
    'venue-row',
  ),
  createLaunchScene('street-empty', { path: 'streets/Nowhere', content: {} }, 'street-empty'),
  createLaunchScene('venue', { path: `venues/${completeVenue?.id}` }, 'venue-status'),
  createScrolledScene('venue-hours', { path: `venues/${completeVenue?.id}` }, 'weekly-hours'),
  createLaunchScene('venue-longest-names', longestVenueLaunch, 'venue-status'),
  createLaunchScene(
    'venue-longest-word',
    { ...longestVenueLaunch, path: 'venues/long-word' },
    'venue-status',
  ),
  createScrolledScene('venue-longest-address', longestVenueLaunch, 'three-word-address'),
  createLaunchScene(
    'venue-few-details',
    { path: 'venues/venue-a', content: { venues: [createVenue({ name: 'Casa Mario' })] } },
    'venue-status',
  ),
  createScrolledScene('venue-many-offers', manyOffersLaunch, 'weekly-hours'),
  {
    name: 'venue-all-offers',
    async prepare({ phone }) {
      await phone.launch(manyOffersLaunch);
      await phone.pressButton('See all 5 offers');
    },
  },
  {
    name: 'venue-loading',
    async prepare({ page, phone }) {
      await page.route('**/content', () => undefined);
      await phone.launch({ path: 'venues/venue-a' });
      await page.getByTestId('venue-screen').getByTestId('skeleton').waitFor();
    },
  },
  createLaunchScene(
    'venue-no-longer-listed',
    { path: 'venues/deleted', content: {} },
    'venue-not-listed',
  ),
  {
    name: 'favourites-longest-names-offline',
    async prepare({ page, phone }) {
      await phone.launch({ content: longestContent });
      for (const { id } of longestContent.venues) {
        await phone.restart(`venues/${id}`);
        await page.getByRole('checkbox', { name: 'Favourite' }).click();
        await page.getByText('Saved to favourites').waitFor();
      }
      await phone.update({ isOnline: false });
      await phone.restart('favourites');
      await page.getByTestId('favourites-screen').getByTestId('venue-row').first().waitFor();
    },
  },
];
