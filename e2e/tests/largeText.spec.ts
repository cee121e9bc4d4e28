import { createOffer, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { createTrail } from '@rambla/dev/src/testing/walkFixtures';
import { emulateFontScale } from '../screenshots/emulation';
import { findBrokenWords } from '../screenshots/findBrokenWords';
import { expect, test } from '../support/fixtures';

const HEADINGS = [
  { path: 'venues/venue-a', word: 'Otorrinolaringología' },
  { path: 'streets/Circunvalación Durango', word: 'Circunvalación' },
  { path: 'offers/offer-a', word: 'Conmemoración' },
  { path: 'trails/trail-a', word: 'CONSERVATORIO' },
];

const content = {
  venues: [createVenue({ name: 'Otorrinolaringología', street: 'Circunvalación Durango' })],
  offers: [createOffer({ title: 'Conmemoración de mayo' })],
  trails: [createTrail({ title: 'CONSERVATORIO' })],
};

for (const { path, word } of HEADINGS) {
  test(`the heading of ${path} keeps its words whole at 320 pt and 200%`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await emulateFontScale(page, 2);

    await phone.launch({ path, content });

    expect(await findBrokenWords(page.getByRole('heading', { name: word }))).toEqual([]);
  });
}
