import type { Content } from '@rambla/core';
import { createSampleContent } from '@rambla/dev/src/samples/createSampleContent';
import { MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import { findRecord } from '@rambla/server/src/modules/content/records.repository';
import { writeRecord } from '@rambla/server/src/modules/content/writeContent';
import type { DevApi } from '../../support/apiPool';
import { BackOffice } from '../../support/BackOffice';
import { PHONE_VIEWPORT } from '../../support/browser';
import { longestContent, longestVenue } from '../longestContent';
import type { Scene } from '../scene';

const samples = createSampleContent(new Date(MONDAY_MORNING));
const venue = samples.venues.find(
  ({ category, openingHours }) => category === 'food' && openingHours.length > 7,
)!;
const venuePath = `venues/${venue.id}`;
const trailPath = `trails/${samples.trails[0]!.id}`;
const huntPath = `hunts/${samples.hunts[0]!.id}`;

interface SceneOptions {
  content?: Partial<Content>;
  act?(office: BackOffice, server: DevApi): Promise<unknown>;
}

function createScene(name: string, path: string, { content, act }: SceneOptions = {}): Scene {
  return {
    name: `admin-${name}`,
    isDesktop: true,
    isWebPage: true,
    async prepare({ page, apis }) {
      const server = await apis.startServer({ content });
      const office = new BackOffice(page);
      await office.launch(server, path);
      await page.getByRole('heading', { level: 1 }).waitFor();
      await page.waitForLoadState('networkidle');
      await act?.(office, server);
    },
  };
}

async function createConflict(office: BackOffice, { pool }: DevApi): Promise<void> {
  const { id, revision, data } = (await findRecord(pool!, 'venues', venue.id))!;
  await writeRecord(pool!, 'colleague@example.com', {
    action: 'save',
    kind: 'venues',
    id,
    baseRevision: revision,
    data: { ...data, name: `${data.name} Centro`, postcode: '11100' },
  });
  await office.fillFields({ Name: `Café ${venue.name}` });
  await office.pressButton('Save');
  await office.page.getByRole('dialog').waitFor();
}

async function uploadPhoto({ page }: BackOffice): Promise<void> {
  const buffer = await page.getByRole('application').screenshot();
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: 'Remove photo' }).scrollIntoViewIfNeeded();
}

async function addUnreachableClue(office: BackOffice): Promise<void> {
  const map = office.page.getByRole('application');
  // The river is south of the first view of the map.
  for (let index = 0; index < 5; index++) await map.press('ArrowDown', { delay: 300 });
  await map.press('Enter');
  await office.pressButton('Publish');
  await office.page.getByText('The nearest street or path').waitFor();
}

const longestVenuePath = `venues/${longestVenue.id}`;
const longestOptions = { content: longestContent };

export const scenes: Scene[] = [
  createScene('page-not-found', 'unknown'),
  createScene('menu', '', {
    async act(office) {
      await office.page.setViewportSize(PHONE_VIEWPORT);
      await office.pressButton('Open menu');
    },
  }),
  createScene('venues-longest', 'venues', {
    ...longestOptions,
    act: ({ page }) => page.getByRole('button', { name: 'change today’s status' }).last().click(),
  }),
  createScene('venue-longest', longestVenuePath, longestOptions),
  createScene('venue-delete-longest', longestVenuePath, {
    ...longestOptions,
    act: (office) => office.pressButton('Delete'),
  }),
  createScene('offers-longest', 'offers', longestOptions),
  createScene('offer-longest', `offers/${longestContent.offers[0]!.id}`, longestOptions),
  createScene('history-longest', 'history', longestOptions),
  createScene('history-photo', venuePath, {
    async act(office) {
      await uploadPhoto(office);
      await office.save();
      await office.page.getByRole('main').getByRole('link', { name: 'History' }).click();
      await office.page.getByRole('img', { name: 'Photo' }).waitFor();
    },
  }),
  createScene('venues-loading', 'offers', {
    async act(office) {
      await office.page.route('**/api/venues?*', () => undefined);
      await office.open('venues');
      await office.page.getByRole('grid').waitFor();
    },
  }),
  createScene('offer-invalid', 'offers/new', { act: (office) => office.pressButton('Publish') }),
  createScene('offer-unsaved', 'offers/new', {
    async act(office) {
      await office.fillFields({ Title: 'Two for one' });
      await office.page.getByRole('link', { name: 'Back to offers' }).click();
    },
  }),
  createScene('venues', 'venues'),
  createScene('venues-filtered', 'venues?search=cafe&category=food&missing=photo'),
  createScene('venues-no-matches', 'venues?search=zzzz'),
  createScene('venues-empty', 'venues', { content: {} }),
  createScene('venues-narrow', 'venues', {
    act: ({ page }) => page.setViewportSize(PHONE_VIEWPORT),
  }),
  createScene('venues-error', 'offers', {
    async act(office) {
      await office.page.route('**/api/venues?*', (route) => route.abort());
      await office.open('venues');
      await office.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  }),
  createScene('venue-not-found', 'venues/unknown'),
  createScene('venue-deleted', venuePath, {
    async act(office) {
      await office.deleteRecord();
      await office.open(venuePath);
      await office.page.getByRole('button', { name: 'Restore' }).waitFor();
    },
  }),
  createScene('venue-copy-hours', venuePath, {
    act: ({ page }) => page.getByRole('button', { name: 'Copy to other days' }).first().click(),
  }),
  createScene('offer-new', 'offers/new', {
    async act({ page }) {
      await page.getByRole('combobox', { name: 'Venue' }).fill('cafe');
      await page.getByRole('option', { name: 'Café' }).first().waitFor();
    },
  }),
  createScene('venue', venuePath),
  createScene('venue-photo', venuePath, {
    act: uploadPhoto,
  }),
  createScene('venue-street-suggestions', 'venues/new', {
    async act({ page }) {
      await page.getByRole('combobox', { name: 'Street' }).pressSequentially('25 de');
      await page.getByRole('option', { name: '25 de Mayo' }).waitFor();
    },
  }),
  createScene('venue-narrow', venuePath, {
    async act({ page }) {
      await page.setViewportSize(PHONE_VIEWPORT);
      await page.getByRole('group', { name: 'Wednesday' }).scrollIntoViewIfNeeded();
    },
  }),
  createScene('venue-invalid', 'venues/new', { act: (office) => office.pressButton('Save') }),
  createScene('venue-conflict', venuePath, { act: createConflict }),
  createScene('venue-session-expired', venuePath, {
    async act(office) {
      await office.page.context().clearCookies();
      await office.pressButton('Save');
      await office.page.getByRole('dialog').waitFor();
    },
  }),
  createScene('offers', 'offers'),
  createScene('offers-empty', 'offers', { content: {} }),
  createScene('offer', `offers/${samples.offers[0]!.id}`),
  createScene('trails', 'trails'),
  createScene('trail', trailPath, {
    act: (office) => office.expandWaypoint('stop 2'),
  }),
  createScene('trail-new', 'trails/new'),
  createScene('trail-route-error', trailPath, {
    async act({ page }) {
      await page.route('**/api/walks', (route) => route.abort());
      await page.reload();
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  }),
  createScene('hunts', 'hunts'),
  createScene('hunt', huntPath, {
    act: (office) => office.expandWaypoint('clue 1'),
  }),
  createScene('hunt-invalid', 'hunts/new', { act: addUnreachableClue }),
];
