import { getStepTarget } from '@rambla/core';
import { moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import { signInWithPassword, waitUntilSynced } from '../support/accountFlows';
import { expect, test } from '../support/fixtures';
import { cityHunts, cityTrails, solveHuntStep } from '../support/walks';

const trail = cityTrails[0]!;
const hunt = cityHunts[0]!;
const content = { trails: [trail], hunts: [hunt] };
const firstTarget = getStepTarget(hunt.steps[0]!);

test('"I’m here" is enabled at 24 m and disabled at 40 m', async ({ page, phone }) => {
  await phone.launch({ path: `hunts/${hunt.id}`, content });
  const arrivalButton = page.getByRole('button', { name: 'I’m here' });

  await phone.update({ position: moveNorth(firstTarget, 24) });
  await expect(arrivalButton).toBeEnabled();

  await phone.update({ position: moveNorth(firstTarget, 40) });
  await expect(arrivalButton).toBeDisabled();
});

test('a whole trail is walked offline, with a restart half-way', async ({ page, phone }) => {
  await phone.launch({ path: 'trails', content });
  await phone.pressButton(new RegExp(`^${trail.title}`));
  await phone.update({ isOnline: false });
  await phone.pressButton('Start');

  for (const { order, name, lat, lng } of trail.stops) {
    if (order === 4) await phone.restart(`trails/${trail.id}`);
    await expect(page.getByTestId('next-stop-bar')).toContainText(name);
    await phone.update({ position: { lat, lng } });
    await expect(page.getByRole('button', { name: `Undo visit to ${name}` })).toBeAttached();
  }

  await phone.pressButton('My passport');
  await expect(page.getByTestId('passport-stamp')).toHaveAccessibleName(
    `${trail.title}, stamped on 11 January 2027`,
  );
});

test('a whole hunt is played offline, with a restart half-way', async ({ page, phone }) => {
  await phone.launch({ path: 'trails', content });
  await page.getByRole('tab', { name: 'Hunts' }).click();
  await phone.pressButton(new RegExp(`^${hunt.title}`));
  await phone.update({ isOnline: false });

  for (const step of hunt.steps) {
    if (step.order === 4) await phone.restart(`hunts/${hunt.id}`);
    await solveHuntStep(phone, step);
  }

  await phone.pressButton('My passport');
  await expect(page.getByTestId('passport-stamp')).toHaveAccessibleName(
    `${hunt.title}, stamped on 11 January 2027`,
  );
});

test('"My passport" scrolls to the passport', async ({ page, phone }) => {
  const [stop] = trail.stops;
  const trails = [{ ...trail, stops: [stop!] }];
  await phone.launch({ path: `trails/${trail.id}`, content: { trails } });
  await page.setViewportSize({ width: 320, height: 480 });
  await phone.pressButton('Start');
  await phone.pressButton(`Mark as visited: ${stop!.name}`);

  await phone.pressButton('My passport');

  await expect(page.getByTestId('passport-stamp')).toBeInViewport({ ratio: 1 });
});

test("the preview's panel walks to the current clue", async ({ page, phone }) => {
  await phone.launch({ path: `hunts/${hunt.id}`, content });
  await page.setViewportSize({ width: 1280, height: 960 });
  await page.reload();
  const app = page.frameLocator('iframe');
  await app.getByTestId('clue-card').waitFor();

  await page.getByRole('button', { name: 'Walk to the current target' }).click();

  await expect(app.getByRole('button', { name: 'I’m here' })).toBeEnabled();
});

test('an undo on one phone reaches another', async ({ phone, secondPhone, apis }) => {
  const api = await apis.startApi({ content });
  const stopName = trail.stops[0]!.name;
  await phone.launch({ api, path: 'me' });
  await signInWithPassword(phone);
  await phone.restart(`trails/${trail.id}`);
  await phone.pressButton('Start');
  await phone.pressButton(`Mark as visited: ${stopName}`);
  await expect(phone.page.getByText('1 of 6 stops')).toBeVisible();
  await phone.restart('me');
  await waitUntilSynced(phone);
  await secondPhone.launch({ api, path: 'me' });
  await signInWithPassword(secondPhone);
  await secondPhone.restart(`trails/${trail.id}`);

  await secondPhone.pressButton(`Undo visit to ${stopName}`);
  await expect(secondPhone.page.getByText('0 of 6 stops')).toBeVisible();
  await secondPhone.restart('me');
  await waitUntilSynced(secondPhone);
  await phone.pressButton('Sync now');

  await expect(phone.page.getByTestId('passport-progress')).toContainText('0 of 6 stops');
});
