import { getStepTarget, type Trail } from '@rambla/core';
import { moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import type { PhoneSettings } from '@rambla/preview/src/simulator/simulator';
import { cityHunts, cityTrails, solveHuntStep } from '../../support/walks';
import type { Scene, SceneContext } from '../scene';

const artTrail = cityTrails[0]!;
const architectureTrail = cityTrails[2]!;
const hunt = cityHunts[0]!;
const firstTarget = getStepTarget(hunt.steps[0]!);
const huntPath = `hunts/${hunt.id}`;

async function markStops({ phone }: SceneContext, trail: Trail, stopCount: number): Promise<void> {
  await phone.pressButton('Start');
  for (const { name } of trail.stops.slice(0, stopCount)) {
    await phone.pressButton(`Mark as visited: ${name}`);
    await phone.page.getByRole('button', { name: `Undo visit to ${name}` }).waitFor();
  }
}

async function finishHunt({ page, phone }: SceneContext): Promise<void> {
  for (const step of hunt.steps) await solveHuntStep(phone, step);
  await page.getByText('Treasure found!').waitFor();
}

function createHuntScene(
  name: string,
  settings: Partial<PhoneSettings>,
  expectedText: string | RegExp,
): Scene {
  return {
    name,
    async prepare({ page, phone }) {
      await phone.launch({ path: huntPath, settings });
      await page.getByTestId('hunt-screen').getByText(expectedText).waitFor();
    },
  };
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
    name: 'hunts',
    async prepare(context) {
      const { page, phone } = context;
      await phone.launch({ path: huntPath });
      await finishHunt(context);
      await phone.restart(`hunts/${cityHunts[1]!.id}`);
      await solveHuntStep(phone, cityHunts[1]!.steps[0]!);
      await phone.restart('trails');
      await page.getByRole('tab', { name: 'Hunts' }).click();
    },
  },
  createHuntScene('hunt', { headingDegrees: 230 }, 'Getting warmer'),
  createHuntScene('hunt-far', { position: moveNorth(firstTarget, 1240) }, '1,240 m'),
  createHuntScene('hunt-arrived', { position: moveNorth(firstTarget, 12) }, 'You’ve found it!'),
  createHuntScene(
    'hunt-no-compass',
    { position: moveNorth(firstTarget, 240), headingDegrees: null },
    /No compass/,
  ),
  createHuntScene('hunt-weak-signal', { accuracyMeters: 400 }, /signal is weak/),
  createHuntScene('hunt-location-not-asked', { permission: 'undetermined' }, 'Use my location'),
  createHuntScene('hunt-location-denied', { permission: 'denied' }, 'Open settings'),
  createHuntScene('hunt-no-fix', { position: null }, 'Finding you…'),
  createHuntScene('hunt-outside-city', { position: { lat: 51.5, lng: 0 } }, /a long way from/),
  {
    name: 'hunt-hint',
    async prepare({ phone }) {
      await phone.launch({ path: huntPath });
      await solveHuntStep(phone, hunt.steps[0]!);
      await phone.pressButton('Hint');
    },
  },
  {
    name: 'hunt-start-again',
    async prepare({ page, phone }) {
      await phone.launch({ path: huntPath });
      await solveHuntStep(phone, hunt.steps[0]!);
      await phone.pressButton('Start again');
      await page.getByText('Start again?').waitFor();
    },
  },
  {
    name: 'hunt-wrong-answer',
    async prepare({ phone }) {
      await phone.launch({ path: huntPath, settings: { position: firstTarget } });
      await phone.pressButton('I’m here');
      await phone.pressButton(hunt.steps[0]!.choices[0]!);
    },
  },
  {
    name: 'hunt-completed',
    async prepare(context) {
      await context.phone.launch({ path: huntPath });
      await finishHunt(context);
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
      await phone.restart(huntPath);
      await finishHunt(context);
      await phone.pressButton('My passport');
      await page.getByTestId('passport-progress').scrollIntoViewIfNeeded();
    },
  },
];
