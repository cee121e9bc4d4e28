import { createDailyHours, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { BackOffice } from '../support/BackOffice';
import { DESKTOP_VIEWPORT } from '../support/browser';
import { expect, test } from '../support/fixtures';

const STOP = { id: 'stop', order: 1, name: 'Stop', lat: -34.9, lng: -56.19, text: '' };
const TRAIL = { theme: 'art', description: '', lengthMeters: 0 } as const;

test.use({ viewport: DESKTOP_VIEWPORT });

const content = {
  venues: [
    createVenue({ id: 'a', name: 'Without hours' }),
    createVenue({ id: 'b', name: 'With hours', openingHours: createDailyHours('09:00', '17:00') }),
  ],
  trails: [
    { ...TRAIL, id: 'a', title: 'Broken trail', stops: [{ ...STOP, venueId: 'gone' }] },
    { ...TRAIL, id: 'b', title: 'Whole trail', stops: [STOP] },
  ],
};

for (const [figure, expectedName] of [
  ['1 with no opening hours', 'Without hours'],
  ['1 trail stop whose venue is gone', 'Broken trail'],
] as const) {
  test(`"${figure}" links to its list`, async ({ page, apis }) => {
    await new BackOffice(page).launch(await apis.startServer({ content }), '');

    await page.getByRole('link', { name: figure }).click();

    await expect(page.getByRole('row').filter({ has: page.getByRole('gridcell') })).toHaveText([
      new RegExp(expectedName),
    ]);
  });
}
