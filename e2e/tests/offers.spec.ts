import {
  CITY_CENTER,
  createOffer,
  createVenue,
  moveNorth,
} from '@rambla/dev/src/testing/contentFixtures';
import { expect, test } from '../support/fixtures';

const venues = [
  createVenue({ id: 'near', ...moveNorth(CITY_CENTER, 200) }),
  createVenue({ id: 'far', ...moveNorth(CITY_CENTER, 1500) }),
];
const nearOffer = createOffer({ id: 'near', venueId: 'near', title: 'Near offer' });
const farOffer = createOffer({ id: 'far', venueId: 'far', title: 'Far offer' });

test('the offer 200 m away comes before the one 1.5 km away', async ({ page, phone }) => {
  await phone.launch({ content: { venues, offers: [farOffer, nearOffer] } });
  await phone.openTab('Offers');
  await expect(page.getByTestId('offer-card')).toHaveText([
    /Near offer.*200 m/,
    /Far offer.*1\.5 km/,
  ]);
});

test('an offer whose endsAt has passed is not listed', async ({ page, phone }) => {
  const endedOffer = { ...nearOffer, endsAt: '2027-01-11T09:00:00-03:00' };
  await phone.launch({ path: 'offers', content: { venues, offers: [farOffer, endedOffer] } });
  await expect(page.getByTestId('offer-card')).toHaveText([/Far offer/]);
});

test('an offer leads to its venue', async ({ page, phone }) => {
  await phone.launch({ path: 'offers', content: { venues, offers: [nearOffer] } });
  await phone.pressButton(/^Near offer/);
  await phone.pressButton('View venue');
  await expect(page.getByTestId('venue-offers')).toContainText('Near offer');
});
