import { fireEvent, screen } from '@testing-library/react-native';
import { flushAsyncWork, renderApp } from '../../../../test/renderApp';

const MESSAGE = { title: 'New offers', body: 'Take a look' };

async function openMessage(url: string) {
  const app = await renderApp({ path: 'me' });
  await app.updatePhone({ pushMessage: { ...MESSAGE, url } });
  fireEvent.press(screen.getByRole('button', { name: 'New offers. Take a look' }));
  await flushAsyncWork();
  return app;
}

describe('PushBanner', () => {
  it("opens the app's own link and closes", async () => {
    await openMessage('rambla://offers');
    expect(screen.getByRole('tab', { name: 'Offers' })).toBeSelected();
    expect(screen.queryByTestId('push-banner')).toBeNull();
  });

  it('opens no other link', async () => {
    const app = await openMessage('https://example.com/offers');
    expect(screen.getByRole('tab', { name: 'Me' })).toBeSelected();
    expect(app.simulator.getState().events).toEqual([]);
  });

  it('can be dismissed', async () => {
    const app = await renderApp({ path: 'me' });
    await app.updatePhone({ pushMessage: MESSAGE });

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss message' }));

    expect(screen.queryByTestId('push-banner')).toBeNull();
  });

  it('leaves the app usable when registration fails', async () => {
    const push = {
      register: () => Promise.reject(new Error('Refused')),
      onMessage: () => () => {},
    };
    await renderApp({ path: 'me', services: { push } });
    expect(screen.getByTestId('guest-card')).toBeOnTheScreen();
  });
});
