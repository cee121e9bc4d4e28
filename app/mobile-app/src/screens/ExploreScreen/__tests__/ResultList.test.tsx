import { BackHandler, Dimensions } from 'react-native';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { renderApp } from '../../../../test/renderApp';
import { content, getListedNames, pressControl, toggleChip, typeQuery } from './exploreFixtures';

afterEach(() => jest.restoreAllMocks());

describe('searching', () => {
  it('lists no results for one character', async () => {
    await renderApp({ content });
    await typeQuery('c');
    expect(getListedNames()).toEqual([]);
    expect(screen.getByText('Keep typing to search.')).toBeOnTheScreen();
  });

  it('lists the results that follow the top ones', async () => {
    const names = ['Bar A', 'Bar B', 'Bar C', 'Bar D', 'Bar E', 'Bar F'];
    await renderApp({ content: { venues: names.map((name) => createVenue({ id: name, name })) } });
    await typeQuery('bar');
    await waitFor(() => expect(getListedNames()).toEqual(names));
  });

  it('shows the name, type, status and distance of a result', async () => {
    await renderApp({ content });
    await typeQuery('brasil');
    expect(screen.getByTestId('venue-row')).toHaveTextContent(
      'Café Brasilero200 mCafé · SarandíOpen · closes 17:00',
    );
  });

  it('hides distances when location is denied', async () => {
    await renderApp({ content, phone: { permission: 'denied' } });
    await typeQuery('brasil');
    expect(screen.getByTestId('venue-row')).not.toHaveTextContent(/200 m/);
  });

  it('marks a result that has an offer', async () => {
    await renderApp({ content });
    await typeQuery('roque');
    expect(screen.getByTestId('offer-badge')).toBeOnTheScreen();
  });

  it('names the offer in words when large text leaves no room for the artwork', async () => {
    const narrowWindow = { width: 320, height: 568, scale: 2, fontScale: 2 };
    jest.spyOn(Dimensions, 'get').mockReturnValue(narrowWindow);
    await renderApp({ content });
    await typeQuery('roque');
    expect(within(screen.getByTestId('venue-row')).getByText('Offer')).toBeOnTheScreen();
  });

  it('leaves closed and unknown venues out of "Open now"', async () => {
    await renderApp({ content });
    await toggleChip('Open now');
    expect(getListedNames()).toEqual(['San Roque', 'Café Brasilero']);
  });

  it('combines a district with "Open now"', async () => {
    await renderApp({ content });
    await toggleChip('Open now');
    await toggleChip('Ciudad Vieja');
    expect(getListedNames()).toEqual(['Café Brasilero']);
  });

  it('offers a matching subcategory as a chip', async () => {
    await renderApp({ content });
    await typeQuery('pharm');
    await pressControl(screen.getByRole('button', { name: 'Pharmacy' }));
    expect(getListedNames()).toEqual(['San Roque']);
  });

  it('offers to browse a matching subcategory when no venue matches', async () => {
    await renderApp({ content });
    await typeQuery('pharm');
    await pressControl(screen.getByText('Browse “Pharmacy”'));
    expect(getListedNames()).toEqual(['San Roque']);
  });

  it('offers a matching street as a chip', async () => {
    await renderApp({ content });
    await typeQuery('saran');
    await pressControl(screen.getByTestId('street-suggestion'));
    expect(await screen.findByText('1 of 3 open now')).toBeOnTheScreen();
  });

  it('suggests the nearest spelling', async () => {
    await renderApp({ content });
    await typeQuery('brazilero');
    await pressControl(screen.getByText('Did you mean “Brasilero”?'));
    expect(getListedNames()).toEqual(['Café Brasilero']);
  });

  it('offers to clear filters that exclude every match', async () => {
    await renderApp({ content });
    await toggleChip('Open now');
    await typeQuery('fun fun');
    await pressControl(screen.getByText('Clear filters'));
    expect(getListedNames()).toEqual(['Bar Fun Fun']);
  });

  it("returns to the streets on Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ content });
    await typeQuery('brasil');
    const [, handleBackPress] = addEventListener.mock.lastCall!;
    await act(async () => void (handleBackPress as () => boolean)());
    expect(screen.getByText('Streets A–Z')).toBeOnTheScreen();
  });
});

describe('leaving and entering the search', () => {
  it('hides the streets behind the results', async () => {
    await renderApp({ content });
    await typeQuery('brasil');
    expect(screen.queryByTestId('street-row')).toBeNull();
  });

  it('returns to the streets on a tap on the Explore tab', async () => {
    await renderApp({ content });
    await typeQuery('brasil');
    await pressControl(screen.getByRole('tab', { name: 'Explore' }));
    expect(screen.getByText('Streets A–Z')).toBeOnTheScreen();
  });
});

describe('status over time', () => {
  it('flips on the minute', async () => {
    const app = await renderApp({ content });
    await typeQuery('brasil');
    await app.updatePhone({ clockInstant: '2027-01-11T17:00:00-03:00' });
    expect(screen.getByText('Closed · opens tomorrow 09:00')).toBeOnTheScreen();
  });

  it('flips on return to the foreground', async () => {
    const app = await renderApp({ content });
    await typeQuery('brasil');
    await app.updatePhone({ isInForeground: false, clockInstant: '2027-01-11T16:40:00-03:00' });
    await app.updatePhone({ isInForeground: true });
    expect(screen.getByText('Closes in 20 min')).toBeOnTheScreen();
  });
});
