import { markStopsVisited, startTrail, type Trail } from '@rambla/core';
import type { AppWindow } from '../../support/Phone';
import { cityHunts, cityTrails, solveHunt } from '../../support/walks';
import { longestTrail } from '../longestWalks';
import type { Scene, SceneContext } from '../scene';

const artTrail = cityTrails[0]!;
const architectureTrail = cityTrails[2]!;
const hunt = cityHunts[0]!;

async function markStops({ phone }: SceneContext, trail: Trail, stopCount: number): Promise<void> {
  await phone.pressButton('Start');
  for (const { name } of trail.stops.slice(0, stopCount)) {
    await phone.pressButton(`Mark as visited: ${name}`);
    await phone.page.getByRole('button', { name: `Undo visit to ${name}` }).waitFor();
  }
}

/** Eight trails are completed, and eight are under way. */
async function launchWithFullPassport({ page, phone }: SceneContext): Promise<void> {
  const trails = Array.from({ length: 16 }, (_, index) => ({
    ...cityTrails[index % cityTrails.length]!,
    id: `trail-${index}`,
  }));
  const trailProgress = trails.map((trail, index) => {
    const now = new Date(Date.UTC(2026, 11, index + 1, 15));
    const stopIds = trail.stops.slice(0, index < 8 ? undefined : 2).map(({ id }) => id);
    return markStopsVisited(trail, startTrail(trail, undefined, now), stopIds, now);
  });
  await phone.launch({ path: 'me', content: { trails } });
  await page.evaluate(
    (progress) =>
      (window as unknown as AppWindow).appContext.stores.account.getState().saveProgress(progress),
    { trailProgress },
  );
}

export const scenes: Scene[] = [
  {
    name: 'trails',
    async prepare({ page, phone }) {
      await phone.launch({ path: 'trails' });
      await page.getByTestId('trail-card').first().waitFor();
    },
  },
  {
    name: 'trails-empty',
    async prepare({ page, phone }) {
      await phone.launch({ path: 'trails', content: {} });
      await page.getByText('No trails yet').waitFor();
    },
  },
  {
    name: 'trail-missing',
    async prepare({ page, phone }) {
      await phone.launch({ path: 'trails/deleted', content: {} });
      await page.getByText('This trail is no longer listed').waitFor();
    },
  },
  {
    name: 'trail',
    async prepare({ page, phone }) {
      await phone.launch({ path: `trails/${architectureTrail.id}` });
      await page.getByText(architectureTrail.description).waitFor();
    },
  },
  {
    name: 'trail-in-progress',
    async prepare(context) {
      await context.phone.launch({ path: `trails/${architectureTrail.id}` });
      await markStops(context, architectureTrail, 2);
      await context.page.getByTestId('route-pin-solis').click();
    },
  },
  {
    name: 'trail-location-denied',
    async prepare(context) {
      await context.phone.launch({
        path: `trails/${artTrail.id}`,
        settings: { permission: 'denied' },
      });
      await markStops(context, artTrail, 0);
      await context.page.getByText('You can still mark stops yourself.').waitFor();
    },
  },
  {
    name: 'trail-completed',
    async prepare(context) {
      await context.phone.launch({ path: `trails/${artTrail.id}` });
      await markStops(context, artTrail, artTrail.stops.length);
    },
  },
  {
    name: 'trail-longest',
    async prepare({ phone }) {
      await phone.launch({
        path: `trails/${longestTrail.id}`,
        content: { trails: [longestTrail] },
      });
      await phone.pressButton('Start');
    },
  },
  {
    name: 'trails-progress-offline',
    async prepare(context) {
      const { page, phone } = context;
      // The default position is at a stop of the second trail, and would check in there.
      await phone.launch({ path: `trails/${artTrail.id}`, settings: { position: null } });
      await markStops(context, artTrail, artTrail.stops.length);
      await phone.restart(`trails/${cityTrails[1]!.id}`);
      await markStops(context, cityTrails[1]!, 2);
      await phone.update({ isOnline: false });
      await phone.restart('trails');
      await page.getByTestId('last-updated').waitFor();
    },
  },
  {
    name: 'passport',
    async prepare(context) {
      const { page, phone } = context;
      await phone.launch({ path: `trails/${artTrail.id}` });
      await markStops(context, artTrail, artTrail.stops.length);
      await phone.restart(`trails/${architectureTrail.id}`);
      await markStops(context, architectureTrail, 3);
      await phone.restart(`hunts/${hunt.id}`);
      await solveHunt(phone, hunt);
      await phone.pressButton('My passport');
      await page.getByTestId('passport-progress').waitFor();
    },
  },
  {
    name: 'passport-full',
    async prepare(context) {
      await launchWithFullPassport(context);
      await context.page.getByText('See all 8 stamps').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'passport-all-stamps',
    async prepare(context) {
      await launchWithFullPassport(context);
      await context.phone.pressButton('See all 8 stamps');
    },
  },
  {
    name: 'passport-all-under-way',
    async prepare(context) {
      await launchWithFullPassport(context);
      await context.phone.pressButton('See all 8 under way');
    },
  },
];
