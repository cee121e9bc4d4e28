import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { emulateFontScale } from '../screenshots/emulation';
import { longestContent, longestVenue } from '../screenshots/longestContent';
import { expect, test } from '../support/fixtures';

const content = {
  venues: [createVenue({ openingHours: [{ day: 1, opens: '09:00', closes: '17:00' }] })],
};

test('a marker is green on Monday at 10:00 and red at 17:00', async ({ phone, page }) => {
  await phone.launch({ path: 'map', content });
  const markerImage = page.getByTestId('venue-marker-venue-a').locator('img');
  await expect(markerImage).toHaveAttribute('src', /open-light/);

  await phone.update({ clockInstant: '2027-01-11T17:00:00-03:00' });

  await expect(markerImage).toHaveAttribute('src', /closed-light/);
});

test('in flight mode, a marker leads to a walking route on the bundled map', async ({
  phone,
  page,
}) => {
  await phone.launch({ content, settings: { position: { lat: -34.9075, lng: -56.2035 } } });
  await page.getByText('Sarandí').first().waitFor();
  await phone.update({ isOnline: false });
  await phone.restart('map');

  await page.getByTestId('venue-marker-venue-a').click();
  await phone.pressButton('Directions');

  await expect(page.getByText(/^\d+ min/).first()).toBeVisible();
  await expect(page.locator('.leaflet-tile-loaded:visible').first()).toBeVisible();
});

test('a notice in enlarged text stays above the tab bar of a small phone', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await emulateFontScale(page, 2);
  await phone.launch({ path: 'map', content, settings: { permission: 'denied' } });
  await phone.pressButton('Show my position');
  const settingsButton = page.getByRole('button', { name: 'Open settings' });

  await settingsButton.scrollIntoViewIfNeeded();

  const buttonBox = (await settingsButton.boundingBox())!;
  const tabBarBox = (await page.getByTestId('tab-bar').boundingBox())!;
  expect(buttonBox.y + buttonBox.height).toBeLessThan(tabBarBox.y);
});

test('a venue card in enlarged text leaves its marker uncovered on a small phone', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await emulateFontScale(page, 2);

  await phone.launch({ path: `map?venueId=${longestVenue.id}`, content: longestContent });

  await page.getByTestId('map-venue-card').waitFor();
  await expect(async () => {
    const markerBox = (await page.getByTestId('selected-marker').boundingBox())!;
    const toolbarBox = (await page.getByRole('button', { name: 'Filters' }).boundingBox())!;
    const cardBox = (await page.getByTestId('map-venue-card').boundingBox())!;
    expect(markerBox.y).toBeGreaterThan(toolbarBox.y + toolbarBox.height);
    expect(markerBox.y + markerBox.height).toBeLessThan(cardBox.y);
  }).toPass();
});
