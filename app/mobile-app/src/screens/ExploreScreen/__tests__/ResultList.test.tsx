import { AccessibilityInfo, BackHandler, Dimensions, Platform } from 'react-native';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { renderApp } from '../../../../test/renderApp';
import { DEBOUNCE_DELAY_MS } from '../useDebouncedResults';
import { content, getListedNames, pressControl, toggleChip, typeQuery } from './exploreFixtures';

const BAR_NAMES = ['Bar A', 'Bar B', 'Bar C', 'Bar D', 'Bar E', 'Bar F'];
const BARS = BAR_NAMES.map((name) => createVenue({ id: name, name }));

afterEach(() => jest.restoreAllMocks());

describe('searching', () => {
  it('lists no results for one character', async () => {
    await renderApp({ content });
    await typeQuery('c');
    expect(getListedNames()).toEqual([]);
    expect(screen.getByText('Keep typing to search.')).toBeOnTheScreen();
  });

  it('lists the results that follow the top ones', async () => {
    await renderApp({ content: { venues: BARS } });
    await typeQuery('bar');
    await waitFor(() => expect(getListedNames()).toEqual(BAR_NAMES));
  });

  it("covers the previous query's rows while typing", async () => {
    await renderApp({ content: { venues: BARS } });
    await typeQuery('bar');
    await screen.findByText('Bar E');
    fireEvent.changeText(screen.getByTestId('search-input'), 'bar f');
    expect(screen.getByTestId('outdated-rows-overlay')).toBeOnTheScreen();
  });

  it('uncovers the rows when typing pauses', async () => {
    await renderApp({ content: { venues: BARS } });
    await typeQuery('bar');
    await screen.findByText('Bar E');
    expect(screen.queryByTestId('outdated-rows-overlay')).toBeNull();
  });

  it('does not cover rows that a keystroke leaves unchanged', async () => {
    await renderApp({ content: { venues: BARS } });
    await typeQuery('ba');
    await screen.findByText('Bar E');
    fireEvent.changeText(screen.getByTestId('search-input'), 'bar');
    expect(screen.queryByTestId('outdated-rows-overlay')).toBeNull();
  });

  it('counts no results at once, before the empty state', async () => {
    await renderApp({ content });
    fireEvent.changeText(screen.getByTestId('search-input'), 'xyz');
    expect(screen.getByTestId('result-count')).toHaveTextContent('0 places');
    expect(screen.queryByTestId('no-results')).toBeNull();
  });

  it("keeps the filters' empty state until typing pauses", async () => {
    await renderApp({ content: { venues: BARS } });
    await toggleChip('Open now');
    await screen.findByText('Clear filters');
    fireEvent.changeText(screen.getByTestId('search-input'), 'xyz');
    expect(screen.getByText('Nothing matches with these filters on.')).toBeOnTheScreen();
  });

  it('shows the empty state when typing pauses', async () => {
    await renderApp({ content });
    await typeQuery('xyz');
    expect(await screen.findByText(/Nothing matches “xyz”/)).toBeOnTheScreen();
  });

  it('removes the empty state at the first keystroke that has results', async () => {
    await renderApp({ content });
    await typeQuery('brasilx');
    await screen.findByTestId('no-results');
    await typeQuery('brasil');
    expect(screen.queryByTestId('no-results')).toBeNull();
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
    await pressControl(await screen.findByText('Browse “Pharmacy”'));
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
    await pressControl(await screen.findByText('Did you mean “Brasilero”?'));
    expect(getListedNames()).toEqual(['Café Brasilero']);
  });

  it('offers to clear filters that exclude every match', async () => {
    await renderApp({ content });
    await toggleChip('Open now');
    await typeQuery('fun fun');
    await pressControl(await screen.findByText('Clear filters'));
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

describe('VoiceOver', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    announce.mockClear();
  });

  it('announces the count when typing pauses', async () => {
    await renderApp({ content: { venues: BARS } });
    fireEvent.changeText(screen.getByTestId('search-input'), 'bar');
    await typeQuery('bar f');
    await waitFor(() => expect(announce.mock.calls).toEqual([['1 place', { queue: true }]]));
  });

  it('does not announce a count that changes behind another tab', async () => {
    const app = await renderApp({ content });
    await toggleChip('Open now');
    await pressControl(screen.getByRole('tab', { name: 'Me' }));
    await app.updatePhone({ clockInstant: '2027-01-11T17:00:00-03:00' });
    await act(() => new Promise((resolve) => setTimeout(resolve, 2 * DEBOUNCE_DELAY_MS)));
    expect(announce).not.toHaveBeenCalledWith('1 place', expect.anything());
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
