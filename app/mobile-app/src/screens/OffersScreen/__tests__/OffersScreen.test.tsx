import { fireEvent, screen, within } from '@testing-library/react-native';
import type { Offer } from '@rambla/core';
import {
  CITY_CENTER,
  createDailyHours,
  createOffer,
  createVenue,
  moveNorth,
} from '@rambla/dev/src/testing/contentFixtures';
import type { PhoneSettings } from '@rambla/preview/src/simulator/simulator';
import { flushAsyncWork, renderApp } from '../../../../test/renderApp';

const nearVenue = createVenue({
  id: 'near',
  openingHours: createDailyHours('09:00', '17:00'),
  ...moveNorth(CITY_CENTER, 200),
});
const farVenue = createVenue({ id: 'far', ...moveNorth(CITY_CENTER, 1500) });
const nearOffer = createOffer({ id: 'near', venueId: 'near', title: 'Near offer' });
const farOffer = createOffer({ id: 'far', venueId: 'far', title: 'Far offer' });

function renderOffers(offers: Offer[] = [farOffer, nearOffer], phone: Partial<PhoneSettings> = {}) {
  return renderApp({ path: 'offers', content: { venues: [nearVenue, farVenue], offers }, phone });
}

/** FlashList recycles its cells, so the order of the tree is not the order on the screen. */
function getListedTitles() {
  const listings: { offer: Offer }[] = screen.UNSAFE_getAllByProps({ testID: 'offer-list' })[0]!
    .props.data;
  return listings.map(({ offer }) => offer.title);
}

function getCard(title: string) {
  return screen.getByRole('button', { name: new RegExp(`^${title}`) });
}

describe('with location', () => {
  it('shows the offer 200 m away before the one 1.5 km away', async () => {
    await renderOffers();
    const [firstCard, secondCard] = screen.getAllByTestId('offer-card');
    expect(within(firstCard!).getByText('200 m')).toBeOnTheScreen();
    expect(within(secondCard!).getByText('1.5 km')).toBeOnTheScreen();
  });

  it('sorts again when the user moves without touching the list', async () => {
    const app = await renderOffers();
    await app.updatePhone({ position: farVenue });
    expect(getListedTitles()).toEqual(['Far offer', 'Near offer']);
  });

  it('keeps its order once it has been touched', async () => {
    const app = await renderOffers();
    fireEvent(getCard('Near offer'), 'touchStart');
    await app.updatePhone({ position: farVenue });
    expect(getListedTitles()).toEqual(['Near offer', 'Far offer']);
  });

  it('sorts a touched list again on request', async () => {
    const app = await renderOffers();
    fireEvent(getCard('Near offer'), 'touchStart');
    await app.updatePhone({ position: farVenue });
    fireEvent.press(screen.getByRole('button', { name: 'Sort from where I am now' }));
    expect(getListedTitles()).toEqual(['Far offer', 'Near offer']);
  });

  it('sorts a touched list again on return from another tab', async () => {
    const app = await renderOffers();
    fireEvent(getCard('Near offer'), 'touchStart');
    await app.openLink('trails');
    await app.updatePhone({ position: farVenue });
    await app.openLink('offers');
    expect(getListedTitles()).toEqual(['Far offer', 'Near offer']);
  });

  it('sorts a touched list again on return to the app', async () => {
    const app = await renderOffers();
    fireEvent(getCard('Near offer'), 'touchStart');
    await app.updatePhone({ isInForeground: false, position: farVenue });
    await app.updatePhone({ isInForeground: true });
    expect(getListedTitles()).toEqual(['Far offer', 'Near offer']);
  });

  it('sorts a touched list by distance once access is granted', async () => {
    await renderOffers(undefined, { permission: 'undetermined' });
    fireEvent(getCard('Near offer'), 'touchStart');
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    await flushAsyncWork();
    expect(getListedTitles()).toEqual(['Near offer', 'Far offer']);
  });

  it('stops watching the position when another tab opens', async () => {
    const app = await renderOffers();
    expect(app.simulator.getState().positionWatchCount).toBe(1);
    await app.openLink('trails');
    expect(app.simulator.getState().positionWatchCount).toBe(0);
  });
});

describe('with location denied', () => {
  it('sorts alphabetically', async () => {
    await renderOffers([nearOffer, farOffer], { permission: 'denied' });
    expect(getListedTitles()).toEqual(['Far offer', 'Near offer']);
  });

  it('hides distances', async () => {
    await renderOffers(undefined, { permission: 'denied' });
    expect(getCard('Near offer')).not.toHaveTextContent(/200 m/);
  });

  it('opens the settings from the banner', async () => {
    const app = await renderOffers(undefined, { permission: 'denied' });
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(app.simulator.getState().events).toEqual([{ type: 'openSettings', value: '' }]);
  });
});

describe('visibility', () => {
  it('hides an offer whose endsAt has passed', async () => {
    await renderOffers([{ ...nearOffer, endsAt: '2027-01-11T09:00:00-03:00' }, farOffer]);
    expect(getListedTitles()).toEqual(['Far offer']);
  });

  it('removes an offer from the open list on the minute', async () => {
    const endsAt = '2027-01-11T10:01:00-03:00';
    const app = await renderOffers([{ ...nearOffer, endsAt }, farOffer]);
    await app.updatePhone({ clockInstant: endsAt });
    expect(getListedTitles()).toEqual(['Far offer']);
  });

  it('adds an offer on the minute that it starts, even offline', async () => {
    const startsAt = '2027-01-11T10:01:00-03:00';
    const app = await renderOffers([{ ...nearOffer, startsAt }]);
    await app.updatePhone({ isOnline: false, clockInstant: startsAt });
    expect(getListedTitles()).toEqual(['Near offer']);
  });

  it('hides an offer whose venue is gone', async () => {
    await renderOffers([{ ...nearOffer, venueId: 'deleted' }]);
    expect(screen.getByText('No offers right now')).toBeOnTheScreen();
  });
});

describe('a card', () => {
  it.each([
    ['2027-07-01T00:00:00-03:00', 'Until 30 June'],
    ['2027-01-13T00:00:00-03:00', 'Ends tomorrow'],
    ['2027-01-12T00:00:00-03:00', 'Ends today'],
  ])('labels an end at %s "%s"', async (endsAt, expectedLabel) => {
    await renderOffers([{ ...nearOffer, endsAt }]);
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it("shows the venue's status", async () => {
    await renderOffers();
    expect(getCard('Near offer')).toHaveTextContent(/Open · closes 17:00/);
  });

  it('opens the offer', async () => {
    await renderOffers();
    fireEvent.press(getCard('Near offer'));
    expect(await screen.findByTestId('offer-screen')).toHaveTextContent(/Near offer/);
  });
});
