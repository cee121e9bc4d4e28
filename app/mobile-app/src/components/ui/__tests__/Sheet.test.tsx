import { Modal } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { renderApp } from '../../../../test/renderApp';

describe('Sheet', () => {
  it('does not cover a screen that a link opens', async () => {
    const app = await renderApp({ path: 'map', content: { venues: [createVenue()] } });
    fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);

    await app.openLink('about');

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });
});
