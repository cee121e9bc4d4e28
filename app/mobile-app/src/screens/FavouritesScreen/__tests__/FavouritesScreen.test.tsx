import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  createDailyHours,
  createOffer,
  createVenue,
} from '@rambla/dev/src/testing/contentFixtures';
import {
  addFavourites,
  createAccountTestApi,
  getAccount,
  signIn,
} from '../../../../test/accountApi';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

const content = {
  venues: [
    createVenue({ id: 'a', name: 'Venue A', openingHours: createDailyHours('09:00', '17:00') }),
    createVenue({ id: 'b', name: 'Venue B' }),
  ],
  offers: [createOffer({ venueId: 'b' })],
};

async function renderFavourites(...venueIds: string[]) {
  const { handleRequest } = createAccountTestApi();
  const app = await renderApp({ path: 'favourites', content, handleRequest });
  await addFavourites(app, ...venueIds);
  return app;
}

describe('Favourites', () => {
  it('leads to Explore when empty', async () => {
    await renderFavourites();
    await pressButton('Explore places');
    expect(screen.getByRole('tab', { name: 'Explore' })).toBeSelected();
  });

  it('counts the open venues', async () => {
    await renderFavourites('a', 'b');
    expect(screen.getByText('2 places · 1 open now')).toBeOnTheScreen();
  });

  it('marks a venue that has an offer', async () => {
    await renderFavourites('b');
    expect(screen.getByRole('button', { name: /^Venue B,.*Offer$/ })).toBeOnTheScreen();
  });

  it('restores a removed favourite to its position with Undo', async () => {
    const app = await renderFavourites('a');
    await app.updatePhone({ clockInstant: '2027-01-11T11:00:00-03:00' });
    await addFavourites(app, 'b');
    const { favourites } = getAccount(app);

    await pressButton('Remove Venue A from favourites');
    expect(getAccount(app).favourites).toHaveLength(1);
    await pressButton('Undo');

    expect(getAccount(app).favourites).toEqual(favourites);
  });

  it("doesn't give an account's favourite to the guest with a late Undo", async () => {
    const app = await renderFavourites('a');
    await signIn(app);
    await pressButton('Remove Venue A from favourites');
    await act(() => getAccount(app).signOut());

    await pressButton('Undo');

    expect(getAccount(app).favourites).toEqual([]);
  });

  it('removes a venue that is no longer listed', async () => {
    await renderFavourites('gone');
    expect(screen.getByText('No longer listed')).toBeOnTheScreen();

    fireEvent.press(within(screen.getByTestId('missing-venue-row')).getByRole('button'));

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });
});

describe('FavouriteButton', () => {
  it('toggles the favourite', async () => {
    await renderApp({ path: 'venues/a', content });
    for (const checked of [true, false]) {
      fireEvent.press(screen.getByRole('checkbox', { name: 'Favourite' }));
      expect(await screen.findByRole('checkbox', { name: 'Favourite', checked })).toBeOnTheScreen();
    }
  });

  it('reports a full disk and stays unchecked', async () => {
    const app = await renderApp({ path: 'venues/a', content });
    jest
      .spyOn(app.services.userStorage, 'applyOperations')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    fireEvent.press(screen.getByRole('checkbox', { name: 'Favourite' }));

    expect(await screen.findByText(/We couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Favourite' })).not.toBeChecked();
  });
});
