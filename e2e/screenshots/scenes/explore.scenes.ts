import type { LaunchOptions } from '../../support/Phone';
import { createLaunchScene } from '../createLaunchScene';
import type { Scene, SceneContext } from '../scene';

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
      await context.page.getByTestId('venue-row').first().waitFor();
    },
  },
  createSearchScene('explore-one-character', 'c', 'result-list'),
  createSearchScene('explore-long-names', 'placa de', 'venue-row'),
  createSearchScene('explore-search', 'caf', 'venue-row'),
  createSearchScene('explore-no-results', 'sarandy', 'no-results'),
];
