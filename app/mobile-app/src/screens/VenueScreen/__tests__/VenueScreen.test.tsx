import { fireEvent, screen } from '@testing-library/react-native';
import type { Venue } from '@rambla/core';
import {
  createDailyHours,
  createOffer,
  createVenue,
} from '@rambla/dev/src/testing/contentFixtures';
import { renderApp } from '../../../../test/renderApp';

const path = 'venues/venue-a';

function renderVenue(overrides: Partial<Venue> = {}) {
  return renderApp({
    path,
    content: { venues: [createVenue(overrides)], offers: [createOffer()] },
  });
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('hours', () => {
  it("lists both of today's periods and the next opening", async () => {
    await renderVenue({
      openingHours: [
        { day: 1, opens: '16:30', closes: '20:00' },
        { day: 1, opens: '07:00', closes: '09:30' },
      ],
    });
    expect(screen.getByText('Closed · opens 16:30')).toBeOnTheScreen();
    expect(screen.getByTestId('hours-today')).toHaveTextContent(/Monday.*07:00–09:30 16:30–20:00/);
  });

  it('shows an override on its date only, even offline', async () => {
    const app = await renderVenue({
      openingHours: createDailyHours('09:00', '17:00'),
      statusOverride: 'closedToday',
      statusOverrideDate: '2027-01-11',
    });
    expect(screen.getByTestId('venue-status')).toHaveTextContent(/Closed today\D*$/);
    await app.updatePhone({ isOnline: false, clockInstant: '2027-01-12T10:00:00-03:00' });
    expect(screen.getByTestId('venue-status')).toHaveTextContent(/Open · closes 17:00/);
  });

  it('shows no table for unknown hours', async () => {
    await renderVenue();
    expect(screen.getByText('Hours unknown')).toBeOnTheScreen();
    expect(screen.queryByTestId('weekly-hours')).toBeNull();
  });
});

describe('actions', () => {
  it('opens the website', async () => {
    const app = await renderVenue({ websiteUrl: 'https://example.com/' });
    pressButton('Website');
    expect(app.simulator.getState().events).toEqual([
      { type: 'openUrl', value: 'https://example.com/' },
    ]);
  });

  it('hides the website button without a website', async () => {
    await renderVenue();
    expect(screen.queryByRole('button', { name: 'Website' })).toBeNull();
  });

  it.each([
    ['+598 2917 2035; +598 2917 2036', 'tel:+59829172035'],
    ['2915-5751 2916-1186', 'tel:29155751'],
    ['+598\u00ad27104444', 'tel:+59827104444'],
    ['+44 (0)20 7946-0000', 'tel:+442079460000'],
  ])('dials %s as %s', async (phone, expectedUrl) => {
    const app = await renderVenue({ phone });
    pressButton(/^Call/);
    expect(app.simulator.getState().events).toEqual([{ type: 'openUrl', value: expectedUrl }]);
  });

  it('copies the three-word address', async () => {
    const app = await renderVenue({ threeWordAddress: 'calm.river.walk' });
    pressButton(/calm\.river\.walk/);
    expect(await screen.findByText('Three-word address copied')).toBeOnTheScreen();
    expect(app.simulator.getState().events).toEqual([
      { type: 'copy', value: '///calm.river.walk' },
    ]);
  });

  it('shares the name, the address and a link', async () => {
    const app = await renderVenue({ buildingNumber: '675' });
    pressButton('Share');
    expect(app.simulator.getState().events).toEqual([
      { type: 'share', value: 'Venue A\nSarandí 675, Montevideo\nrambla://venues/venue-a' },
    ]);
  });

  it('opens the street from the address', async () => {
    await renderVenue();
    fireEvent.press(screen.getByTestId('venue-address'));
    expect(await screen.findByTestId('street-screen')).toHaveTextContent(/Sarandí.*1 place/);
  });
});

describe('content', () => {
  it("shows the venue's offers", async () => {
    await renderVenue();
    expect(screen.getByText('Offer A')).toBeOnTheScreen();
  });

  it('mentions an offer beside the status', async () => {
    await renderVenue();
    expect(screen.getByTestId('venue-status')).toHaveTextContent(/Offer/);
  });

  it('returns to the artwork when the photo fails to load', async () => {
    await renderVenue({ photoUrl: 'https://example.com/photo.jpg' });
    const options = { includeHiddenElements: true };
    fireEvent(screen.getByTestId('venue-photo', options), 'error', {
      nativeEvent: { error: '404' },
    });
    expect(screen.queryByTestId('venue-photo', options)).toBeNull();
  });

  it('says that a deleted venue is no longer listed', async () => {
    await renderApp({ path });
    expect(screen.getByText('No longer listed')).toBeOnTheScreen();
  });

  it('does not report a failed download as a deleted venue', async () => {
    await renderApp({ path, phone: { isOnline: false } });
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('No longer listed')).toBeNull();
  });
});
