import { fireEvent, screen } from '@testing-library/react-native';
import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { renderApp } from '../../../test/renderApp';

const content = { venues: [createVenue()] };

describe('navigation', () => {
  it('has the five tabs in order', async () => {
    await renderApp({ content });

    const labels = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
    expect(labels).toEqual(['Explore', 'Map', 'Offers', 'Trails', 'Me']);
  });

  it('selects the pressed tab', async () => {
    await renderApp({ content });

    fireEvent.press(screen.getByRole('tab', { name: 'Me' }));

    expect(await screen.findByRole('tab', { name: 'Me', selected: true })).toBeOnTheScreen();
  });

  it('opens the screen of the link that launched the app', async () => {
    await renderApp({ content, path: 'offers' });

    expect(screen.getByRole('tab', { name: 'Offers' })).toBeSelected();
  });

  it('opens a link that arrives while the app runs', async () => {
    const app = await renderApp({ content });

    await app.openLink('me');

    expect(screen.getByRole('tab', { name: 'Me' })).toBeSelected();
  });

  it('opens Explore for an unknown link', async () => {
    await renderApp({ content, path: 'no/such/screen' });

    expect(screen.getByRole('tab', { name: 'Explore' })).toBeSelected();
  });
});
