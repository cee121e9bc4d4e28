import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import type { Scene, SceneContext } from '../scene';

const MUSEUM_PATH = 'directions?venueId=node-3000665176';
/** Within the city's bounds, and far from any street. */
const OFFSHORE_POSITION = { lat: -34.93, lng: -56.2 };

/** Launches the app with a user database on which every call of `methodName` throws. */
async function launchWithFailingStorage(
  { page, phone }: SceneContext,
  methodName: 'getAll' | 'put',
  path: string,
): Promise<void> {
  await page.addInitScript((name) => {
    IDBObjectStore.prototype[name] = new Proxy(IDBObjectStore.prototype[name], {
      apply(method, store: IDBObjectStore, parameters) {
        if (store.transaction.db.name === 'user') throw new Error(`${name} failed on user storage`);
        return Reflect.apply(method, store, parameters);
      },
    }) as never;
  }, methodName);
  await phone.launch({ path, content: { venues: [createVenue({ name: 'Casa Mario' })] } });
}

export const scenes: Scene[] = [
  {
    name: 'directions-no-route',
    async prepare({ page, phone }) {
      await phone.launch({ path: MUSEUM_PATH, settings: { position: OFFSHORE_POSITION } });
      await page.getByText('We can’t find a walk to this place').waitFor();
    },
  },
  {
    name: 'directions-graph-failed',
    async prepare({ page, phone }) {
      await page.route(/walking-graph/, (route) => route.abort());
      await phone.launch({ path: MUSEUM_PATH });
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  ...['me', 'favourites', 'itineraries'].map((path): Scene => ({
    name: `${path}-storage-failed`,
    async prepare(context) {
      await launchWithFailingStorage(context, 'getAll', path);
      await context.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  })),
  {
    name: 'itinerary-add-sheet-storage-failed',
    async prepare(context) {
      await launchWithFailingStorage(context, 'getAll', 'venues/venue-a');
      await context.phone.pressButton('Add to itinerary');
      await context.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'venue-save-failed',
    async prepare(context) {
      await launchWithFailingStorage(context, 'put', 'venues/venue-a');
      await context.page.getByRole('checkbox', { name: 'Favourite' }).click();
      await context.page.getByText(/couldn’t save/).waitFor();
    },
  },
];
