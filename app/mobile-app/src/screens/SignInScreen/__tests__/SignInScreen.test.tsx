import { fireEvent, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import {
  addFavourites,
  CODE,
  createAccountTestApi,
  createRefusal,
  EMAIL,
  getAccount,
  PASSWORD,
  signIn,
} from '../../../../test/accountApi';
import { pressButton } from '../../../../test/pressButton';
import { flushAsyncWork, renderApp } from '../../../../test/renderApp';
import { RESEND_DELAY_SECONDS } from '../ResendButton';

const LINK_TOKEN = 't'.repeat(43);
const LINK_PATH = `sign-in?email=${encodeURIComponent(EMAIL)}&code=${CODE}`;

async function renderSignIn(path = 'sign-in') {
  const api = createAccountTestApi();
  return { api, app: await renderApp({ path, handleRequest: api.handleRequest }) };
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function getPasswordInput() {
  return screen.getAllByLabelText('Password').find((element) => element.props.onChangeText)!;
}

async function submitForm() {
  fireEvent.press(screen.getByTestId('sign-in-submit'));
  await flushAsyncWork();
}

async function requestCode(email = EMAIL) {
  typeText('E-mail address', email);
  await submitForm();
}

async function submitPassword(password: string) {
  typeText('E-mail address', EMAIL);
  fireEvent.press(screen.getByRole('tab', { name: 'Password' }));
  fireEvent.changeText(getPasswordInput(), password);
  await submitForm();
}

describe('with a password', () => {
  it('signs in and closes', async () => {
    await renderSignIn();
    await submitPassword(PASSWORD);
    expect(await screen.findByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
    expect(screen.queryByTestId('sign-in-screen')).toBeNull();
  });

  it('shows a wrong password inline', async () => {
    await renderSignIn();
    await submitPassword('wrong');
    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong password.');
  });

  it('gives autofill hints', async () => {
    await renderSignIn();
    fireEvent.press(screen.getByRole('tab', { name: 'Password' }));
    expect(screen.getByLabelText('E-mail address')).toHaveProp('autoComplete', 'username');
    expect(getPasswordInput()).toHaveProp('autoComplete', 'current-password');
  });
});

describe('with a code', () => {
  it('refuses an invalid address without a request', async () => {
    const { api } = await renderSignIn();
    await requestCode('visitor');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
    expect(api.getRequestBodies('/auth/email-link')).toEqual([]);
  });

  it('keeps the address when offline', async () => {
    const { app } = await renderSignIn();
    await app.updatePhone({ isOnline: false });
    await requestCode();
    expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  it('accepts a pasted code with a space', async () => {
    const { api } = await renderSignIn();
    await requestCode(' Visitor@Example.com ');
    typeText('8-digit code', '1234 5678');
    await submitForm();
    expect(api.getRequestBodies('/auth/verify')).toEqual([{ email: EMAIL, code: CODE }]);
  });

  it('shows a wrong code inline', async () => {
    await renderSignIn();
    await requestCode();
    typeText('8-digit code', '00000000');
    await submitForm();
    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong code.');
  });

  it('returns to the code after a restart', async () => {
    const { app } = await renderSignIn();
    await requestCode();
    await app.restart();
    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  });

  it('offers a new code only after the countdown', async () => {
    const { api } = await renderSignIn();
    await requestCode();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    const getSystemTime = Date.now;
    const dateNow = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => getSystemTime() + RESEND_DELAY_SECONDS * 1000);
    await screen.findByRole('button', { name: 'Send a new code' });
    dateNow.mockRestore();
    await pressButton('Send a new code');

    expect(api.getRequestBodies('/auth/email-link')).toHaveLength(2);
  });
});

describe('creating an account', () => {
  async function fillAccountForm(displayName: string) {
    const { api, app } = await renderSignIn();
    await pressButton('Create an account');
    await requestCode();
    typeText('Your name (optional)', displayName);
    typeText('Choose a password', PASSWORD);
    await app.openLink(LINK_PATH);
    await flushAsyncWork();
    return api;
  }

  it("sends the link's code with the name and password typed before it", async () => {
    const api = await fillAccountForm('Visitor');
    await submitForm();
    expect(api.getRequestBodies('/auth/verify')).toEqual([
      { email: EMAIL, code: CODE, displayName: 'Visitor', password: PASSWORD },
    ]);
  });

  it('shows a name of 61 characters as an inline error', async () => {
    await fillAccountForm('x'.repeat(61));
    await submitForm();
    expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 60 characters.');
  });

  it('shows a common password beside its field', async () => {
    const api = await fillAccountForm('');
    api.overrides.set('/auth/verify', () => createRefusal(400, 'common_password', 'Too common.'));
    await submitForm();
    expect(screen.getByLabelText('Choose a password')).toHaveProp(
      'accessibilityHint',
      'Too common.',
    );
  });
});

describe('with a link', () => {
  it('signs in at once if this phone requested it', async () => {
    const { app } = await renderSignIn();
    await requestCode();
    await app.openLink(LINK_PATH);
    expect(await screen.findByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
  });

  it('sends the token of a requested link', async () => {
    const { api, app } = await renderSignIn();
    await requestCode();
    await app.openLink(`${LINK_PATH}&linkToken=${LINK_TOKEN}`);
    await screen.findByText(`Signed in as ${EMAIL}`);
    expect(api.getRequestBodies('/auth/verify')).toMatchObject([{ linkToken: LINK_TOKEN }]);
  });

  it('sends the token of a confirmed link', async () => {
    const { api } = await renderSignIn(`${LINK_PATH}&linkToken=${LINK_TOKEN}`);
    await pressButton('Yes, sign in');
    expect(api.getRequestBodies('/auth/verify')).toMatchObject([{ linkToken: LINK_TOKEN }]);
  });

  it('asks first if this phone requested a link for another address', async () => {
    const { api, app } = await renderSignIn();
    await requestCode('other@example.com');
    await app.openLink(LINK_PATH);
    expect(await screen.findByText(`Sign in as ${EMAIL}?`)).toBeOnTheScreen();
    expect(api.getRequestBodies('/auth/verify')).toEqual([]);
  });

  it("asks first if this phone's request has expired", async () => {
    const { api, app } = await renderSignIn();
    await requestCode();
    await app.updatePhone({ clockInstant: addMinutes(MONDAY_MORNING, 10).toISOString() });
    await app.openLink(LINK_PATH);
    expect(await screen.findByText(`Sign in as ${EMAIL}?`)).toBeOnTheScreen();
    expect(api.getRequestBodies('/auth/verify')).toEqual([]);
  });

  it('offers a new code if the link has expired', async () => {
    const { api } = await renderSignIn(`sign-in?email=${EMAIL}&code=00000000`);
    await pressButton('Yes, sign in');
    await pressButton('Send a new code');
    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
    expect(api.getRequestBodies('/auth/email-link')).toEqual([{ email: EMAIL }]);
  });

  it('signs in once an unrequested link is confirmed', async () => {
    const { app } = await renderSignIn(LINK_PATH);
    await pressButton('Yes, sign in');
    expect(getAccount(app).user?.email).toBe(EMAIL);
  });

  it('sends nothing if an unrequested link is declined', async () => {
    const { api } = await renderSignIn(LINK_PATH);
    await pressButton('Not me');
    expect(screen.queryByTestId('sign-in-screen')).toBeNull();
    expect(api.getRequestBodies('/auth/verify')).toEqual([]);
  });

  it('warns before it replaces the signed-in account', async () => {
    const { app } = await renderSignIn('me');
    await signIn(app);
    await app.openLink(`sign-in?email=other@example.com&code=${CODE}`);
    expect(await screen.findByText(/signed out of visitor@example.com/)).toBeOnTheScreen();
  });

  it('warns of the unsent changes of the account that it replaces', async () => {
    const { api, app } = await renderSignIn('me');
    await signIn(app);
    api.overrides.set('/me/favourites', () => createRefusal(503, 'database_unavailable'));
    await addFavourites(app, 'a');
    await app.openLink(`sign-in?email=other@example.com&code=${CODE}`);
    expect(await screen.findByText(/still missing 1 change/)).toBeOnTheScreen();
  });

  it('says when the link is cut off', async () => {
    await renderSignIn(`sign-in?email=${EMAIL}&code=12`);
    expect(await screen.findByText('That link isn’t complete')).toBeOnTheScreen();
  });
});
