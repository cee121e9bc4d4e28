import { fireEvent, screen } from '@testing-library/react-native';
import { createInMemoryRecordStorage } from '@rambla/dev/src/testing/createInMemoryRecordStorage';
import {
  addFavourites,
  createAccountTestApi,
  createRefusal,
  getAccount,
  signIn,
} from '../../../../test/accountApi';
import { flushAsyncWork, renderApp } from '../../../../test/renderApp';

async function renderWithFavourite({ isSignedIn }: { isSignedIn: boolean }) {
  const api = createAccountTestApi();
  const app = await renderApp({ path: 'delete-data', handleRequest: api.handleRequest });
  await addFavourites(app, 'a');
  if (isSignedIn) await signIn(app);
  return { api, app };
}

async function submitConfirmation(text = 'DELETE') {
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  fireEvent.press(screen.getByTestId('delete-data-submit'));
  await flushAsyncWork();
}

describe('Delete my data', () => {
  it('deletes nothing until DELETE is typed', async () => {
    const { app } = await renderWithFavourite({ isSignedIn: false });
    await submitConfirmation('delet');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Type DELETE/);
    expect(getAccount(app).favourites).toHaveLength(1);
  });

  it("clears a guest's records without a request", async () => {
    const { api, app } = await renderWithFavourite({ isSignedIn: false });
    await submitConfirmation();
    await app.restart();
    expect(getAccount(app).favourites).toEqual([]);
    expect(api.getRequestBodies('/me')).toEqual([]);
  });

  it('shows no counts while storage cannot be read', async () => {
    const userStorage = createInMemoryRecordStorage();
    jest.spyOn(userStorage, 'readCollection').mockRejectedValue(new Error('SQLITE_IOERR'));
    await renderApp({ path: 'delete-data', services: { userStorage } });
    expect(screen.getByText('This can’t be undone')).toBeOnTheScreen();
    expect(screen.queryByText('Trails and hunts started')).toBeNull();
  });

  it('deletes the account and signs out', async () => {
    const { api, app } = await renderWithFavourite({ isSignedIn: true });
    await submitConfirmation();
    expect(await screen.findByText('Your data has been deleted.')).toBeOnTheScreen();
    expect(api.getRequestBodies('/me')).toHaveLength(1);
    expect(getAccount(app)).toMatchObject({ user: null, favourites: [] });
  });

  it('says that nothing was deleted while offline, and keeps everything', async () => {
    const { app } = await renderWithFavourite({ isSignedIn: true });
    await app.updatePhone({ isOnline: false });
    await submitConfirmation();
    expect(await screen.findByRole('alert')).toHaveTextContent(/nothing has been deleted yet/);
    expect(getAccount(app)).toMatchObject({
      user: expect.anything(),
      favourites: [{ venueId: 'a' }],
    });
  });

  it('claims no deletion after a 401', async () => {
    const { api } = await renderWithFavourite({ isSignedIn: true });
    api.overrides.set('/me', () => createRefusal(401, 'unauthorized'));
    await submitConfirmation();
    expect(await screen.findByRole('alert')).toHaveTextContent(
      /signed out before we could confirm/,
    );
  });
});
