import { randomUUID } from 'node:crypto';
import { MAX_ITINERARY_VENUE_COUNT } from '@rambla/core';
import { createSampleContent } from '@rambla/dev/src/samples/createSampleContent';
import { MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import { createItinerary } from '@rambla/dev/src/testing/itineraryFixtures';
import { openItinerary, storeItineraries } from '../../support/itineraryActions';
import type { Phone } from '../../support/Phone';
import type { Scene, SceneContext } from '../scene';

const PALACE = 'way-463297039';
const THEATRE = 'way-81799045';
const MUSEUM = 'node-3000665176';
const BOOKSHOP = 'node-3200079362';
const CATHEDRAL = 'way-116767301';
const CAFE = 'node-3454449533';
const MARKET = 'way-179066483';

const oldTown = createItinerary({
  name: 'Sunday in the old town',
  date: '2027-01-17',
  venueIds: [PALACE, THEATRE, MUSEUM, CATHEDRAL, CAFE, MARKET],
});
/** Has a name of the maximum length, and the venues with the longest names, up to the limit. */
const longestItinerary = createItinerary({
  id: randomUUID(),
  name: 'Everything that we did not manage to see on our last weekend',
  date: '2028-09-27',
  venueIds: createSampleContent(new Date(MONDAY_MORNING))
    .venues.toSorted((a, b) => b.name.length - a.name.length)
    .slice(0, MAX_ITINERARY_VENUE_COUNT)
    .map(({ id }) => id),
});
const itineraries = [
  oldTown,
  createItinerary({
    id: randomUUID(),
    name: 'Books and coffee',
    date: '2027-01-11',
    venueIds: [BOOKSHOP, CAFE, MUSEUM],
  }),
  createItinerary({ id: randomUUID(), name: 'For a rainy day', venueIds: [THEATRE, PALACE] }),
  longestItinerary,
];

async function launchWithItineraries(phone: Phone, path: string): Promise<void> {
  await phone.launch({ path });
  await storeItineraries(phone, itineraries);
}

function createEditorScene(
  name: string,
  interact?: (context: SceneContext) => Promise<unknown>,
  itinerary = oldTown,
): Scene {
  return {
    name,
    async prepare(context) {
      await context.phone.launch({ path: 'itineraries' });
      await openItinerary(context.phone, itinerary);
      await interact?.(context);
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'itineraries',
    async prepare({ phone, page }) {
      await launchWithItineraries(phone, 'itineraries');
      await page
        .getByText(/min\swalk/)
        .first()
        .waitFor();
    },
  },
  {
    name: 'itineraries-empty',
    async prepare({ phone, page }) {
      await phone.launch({ path: 'itineraries' });
      await page.getByText('Plan a day out').waitFor();
    },
  },
  {
    name: 'itinerary-add-sheet',
    async prepare({ phone }) {
      await launchWithItineraries(phone, `venues/${MARKET}`);
      await phone.pressButton('Add to itinerary');
    },
  },
  {
    name: 'itinerary-add-sheet-long',
    async prepare({ phone }) {
      await launchWithItineraries(phone, `venues/${MARKET}`);
      await storeItineraries(
        phone,
        Array.from({ length: 20 }, (_, index) =>
          createItinerary({ id: randomUUID(), name: `Walk ${index + 1}`, venueIds: [CAFE] }),
        ),
      );
      await phone.pressButton('Add to itinerary');
    },
  },
  {
    name: 'itinerary-editor-empty-name',
    async prepare({ phone }) {
      await phone.launch({ path: 'itineraries/edit' });
      await phone.pressButton('Save');
    },
  },
  {
    name: 'itinerary-add-sheet-empty',
    async prepare({ phone }) {
      await phone.launch({ path: `venues/${MARKET}` });
      await phone.pressButton('Add to itinerary');
    },
  },
  {
    name: 'itinerary-missing',
    async prepare({ phone, page }) {
      await phone.launch({ path: `itineraries/edit?itineraryId=${oldTown.id}`, content: {} });
      await page.getByText('This itinerary isn’t here').waitFor();
    },
  },
  createEditorScene('itinerary-editor'),
  createEditorScene('itinerary-editor-longest', undefined, longestItinerary),
  createEditorScene('itinerary-editor-picker', ({ phone }) => phone.pressButton('Add places')),
  createEditorScene(
    'itinerary-editor-full',
    async ({ phone, page }) => {
      await phone.pressButton('Add places');
      await page.getByRole('searchbox').fill('teatro');
      await phone.pressButton('Add Teatro Solís');
    },
    longestItinerary,
  ),
  createEditorScene('itinerary-editor-not-listed', undefined, {
    ...oldTown,
    venueIds: ['deleted', CAFE],
  }),
  createEditorScene('itinerary-editor-search', async ({ phone, page }) => {
    await phone.pressButton('Add places');
    await page.getByRole('searchbox').fill('museo t');
    await page.getByTestId('venue-picker').getByTestId('venue-row').first().waitFor();
  }),
  createEditorScene('itinerary-editor-discard', async ({ phone }) => {
    await phone.pressButton('Remove the date');
    await phone.pressButton('Back');
  }),
  createEditorScene('itinerary-editor-delete', ({ phone }) =>
    phone.pressButton('Delete itinerary'),
  ),
  createEditorScene('itinerary-map', ({ phone }) => phone.pressButton('View on map')),
  createEditorScene(
    'itinerary-map-longest',
    ({ phone }) => phone.pressButton('View on map'),
    longestItinerary,
  ),
  createEditorScene('itinerary-map-stop', async ({ phone }) => {
    await phone.pressButton('View on map');
    await phone.pressButton(/^Stop 2, .*from stop 1/);
  }),
];
