import { getStepTarget } from '@rambla/core';
import { moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import type { PhoneSettings } from '@rambla/preview/src/simulator/simulator';
import { cityHunts, solveHunt, solveHuntStep } from '../../support/walks';
import { longestHunt } from '../longestWalks';
import type { Scene, SceneContext } from '../scene';

const hunt = cityHunts[0]!;
const firstTarget = getStepTarget(hunt.steps[0]!);
const huntPath = `hunts/${hunt.id}`;

async function openLongestClue({ phone }: SceneContext): Promise<void> {
  await phone.launch({ path: `hunts/${longestHunt.id}`, content: { hunts: [longestHunt] } });
  await solveHuntStep(phone, longestHunt.steps[0]!);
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
    name: 'hunts',
    async prepare({ page, phone }) {
      await phone.launch({ path: huntPath });
      await solveHunt(phone, hunt);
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
  createHuntScene('hunt-location-not-asked', { permission: 'undetermined' }, /needs to find you/),
  createHuntScene('hunt-location-denied', { permission: 'denied' }, 'Open settings'),
  createHuntScene('hunt-no-fix', { position: null }, 'Finding you…'),
  createHuntScene('hunt-outside-city', { position: { lat: 51.5, lng: 0 } }, /a long way from/),
  {
    name: 'hunt-hint',
    async prepare(context) {
      await openLongestClue(context);
      await context.phone.pressButton('Hint');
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
    async prepare({ phone }) {
      await phone.launch({ path: huntPath });
      await solveHunt(phone, hunt);
    },
  },
  {
    name: 'hunt-last-question',
    async prepare(context) {
      await openLongestClue(context);
      await context.phone.update({ position: getStepTarget(longestHunt.steps[1]!) });
      await context.phone.pressButton('I’m here');
    },
  },
  {
    name: 'hunts-empty',
    async prepare({ page, phone }) {
      await phone.launch({ path: 'hunts', content: {} });
      await page.getByText('No hunts yet').waitFor();
    },
  },
  {
    name: 'hunt-missing',
    async prepare({ page, phone }) {
      await phone.launch({ path: 'hunts/deleted', content: {} });
      await page.getByText('This hunt is no longer listed').waitFor();
    },
  },
];
