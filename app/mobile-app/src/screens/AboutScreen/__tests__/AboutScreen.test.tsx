import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';

describe('About', () => {
  it('credits the map, the artwork and the typeface with their licences', async () => {
    await renderApp({ path: 'about' });
    for (const name of [/OpenStreetMap.*ODbL/, /Fluent Emoji.*MIT/, /Quicksand.*OFL/]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it("opens the server's privacy page", async () => {
    const app = await renderApp({ path: 'about' });
    fireEvent.press(screen.getByRole('button', { name: 'Privacy policy' }));
    expect(app.simulator.getState().events).toEqual([
      { type: 'openUrl', value: `${app.services.apiBaseUrl}/privacy` },
    ]);
  });
});
