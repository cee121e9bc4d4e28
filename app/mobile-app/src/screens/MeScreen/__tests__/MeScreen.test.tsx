import { screen } from '@testing-library/react-native';
import { createInMemoryRecordStorage } from '@rambla/dev/src/testing/createInMemoryRecordStorage';
import {
  addFavourites,
  createAccountTestApi,
  createRefusal,
  EMAIL,
  getAccount,
  signIn,
} from '../../../../test/accountApi';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

async function renderSignedIn() {
  const api = createAccountTestApi();
  const app = await renderApp({ path: 'me', handleRequest: api.handleRequest });
  await signIn(app);
  return { api, app };
}

describe('for a guest', () => {
  it('offers sign-in and no sign-out', async () => {
    await renderApp({ path: 'me' });
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });

  it('counts favourites', async () => {
    await addFavourites(await renderApp({ path: 'me' }), 'a', 'b');
    expect(screen.getByRole('button', { name: 'Favourites, 2' })).toBeOnTheScreen();
  });

  it('exports the records on the phone', async () => {
    const app = await renderApp({ path: 'me' });
    await addFavourites(app, 'a');

    await pressButton(/Export my data/);

    const file = app.simulator.getState().events.find(({ type }) => type === 'shareFile');
    expect(JSON.parse(file!.value)).toMatchObject({ favourites: [{ venueId: 'a' }] });
  });

  it('does not report unreadable records as empty', async () => {
    const userStorage = createInMemoryRecordStorage();
    jest.spyOn(userStorage, 'readCollection').mockRejectedValue(new Error('IOERR'));

    await renderApp({ path: 'me', services: { userStorage } });

    expect(screen.getByTestId('me-screen')).not.toHaveTextContent(/Favourites|Passport/);
  });

  it('recovers with Retry after storage could not be read', async () => {
    const userStorage = createInMemoryRecordStorage();
    const read = jest.spyOn(userStorage, 'readCollection').mockRejectedValue(new Error('IOERR'));
    await renderApp({ path: 'me', services: { userStorage } });
    expect(screen.getByText('We couldn’t open your saved places')).toBeOnTheScreen();

    read.mockRestore();
    await pressButton('Retry');

    expect(screen.getByTestId('guest-card')).toBeOnTheScreen();
  });
});

describe('for an account', () => {
  it('shows the address and that everything is synced', async () => {
    await renderSignedIn();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('says that changes are waiting until the phone reconnects', async () => {
    const { app } = await renderSignedIn();
    await app.updatePhone({ isOnline: false });
    await addFavourites(app, 'a', 'b');
    expect(screen.getByText('2 changes waiting to sync')).toBeOnTheScreen();

    await app.updatePhone({ isOnline: true });

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('signs out without a warning when nothing is unsent', async () => {
    await renderSignedIn();
    await pressButton('Sign out');
    expect(screen.getByTestId('guest-card')).toBeOnTheScreen();
  });

  it('warns before signing out with unsent changes', async () => {
    const { app } = await renderSignedIn();
    await app.updatePhone({ isOnline: false });
    await addFavourites(app, 'a');

    await pressButton('Sign out');
    expect(getAccount(app).user).not.toBeNull();
    await pressButton('Sign out anyway');

    expect(getAccount(app).user).toBeNull();
  });

  it('explains a 401', async () => {
    const { api } = await renderSignedIn();
    api.overrides.set('/me/favourites', () => createRefusal(401, 'unauthorized'));

    await pressButton('Sync now');

    expect(await screen.findByTestId('guest-card')).toHaveTextContent(/You’ve been signed out/);
    expect(screen.getByTestId('toast')).toHaveTextContent(/You’ve been signed out/);
  });

  it('reports a refused change, which can be discarded', async () => {
    const { api, app } = await renderSignedIn();
    api.overrides.set('/me/favourites', () => createRefusal(422, 'limit_exceeded'));
    await addFavourites(app, 'a');

    await pressButton(/1 change not synced/);
    await pressButton('Discard 1 change');

    expect(screen.getByRole('button', { name: 'Favourites, 0' })).toBeOnTheScreen();
  });
});
