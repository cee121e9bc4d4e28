import { fireEvent, screen } from '@testing-library/react-native';
import { createDailyHours, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { renderApp } from '../../../../test/renderApp';

const street = 'Colonia';
const content = {
  venues: [
    createVenue({ id: 'none', name: 'Unnumbered', street }),
    createVenue({ id: 'ten', name: 'Ten', street, buildingNumber: '10' }),
    createVenue({
      id: 'two',
      name: 'Two',
      street,
      buildingNumber: '2',
      openingHours: createDailyHours('09:00', '17:00'),
    }),
    createVenue({ id: 'elsewhere' }),
  ],
};

describe('StreetScreen', () => {
  it("lists the street's venues by building number", async () => {
    await renderApp({ content, path: 'streets/Colonia' });
    const names = screen
      .getAllByTestId('venue-row')
      .map((row) => row.props.accessibilityLabel.split(',')[0]);
    expect(names).toEqual(['Two', 'Ten', 'Unnumbered']);
  });

  it('updates the open count on the minute', async () => {
    const app = await renderApp({ content, path: 'streets/Colonia' });
    expect(screen.getByText('1 of 3 open now')).toBeOnTheScreen();
    await app.updatePhone({ clockInstant: '2027-01-11T17:00:00-03:00' });
    expect(screen.getByText('0 of 3 open now')).toBeOnTheScreen();
  });

  it('gives no open count when no venue has hours', async () => {
    await renderApp({ content, path: 'streets/Sarandí' });
    expect(screen.getByText('No opening hours listed')).toBeOnTheScreen();
    expect(screen.queryByText(/open now/)).toBeNull();
  });

  it('opens the pressed venue', async () => {
    await renderApp({ content, path: 'streets/Colonia' });
    fireEvent.press(screen.getByRole('button', { name: /^Ten,/ }));
    expect(await screen.findByRole('heading', { name: 'Ten' })).toBeOnTheScreen();
  });

  it('says so when a linked street has no venues', async () => {
    await renderApp({ content, path: 'streets/Nowhere' });
    expect(screen.getByText('Nothing listed on this street')).toBeOnTheScreen();
  });
});
