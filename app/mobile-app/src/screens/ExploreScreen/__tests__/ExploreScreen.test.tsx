import { BackHandler, Dimensions, RefreshControl } from 'react-native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createDailyHours,
  createOffer,
  createVenue,
  moveNorth,
} from '@rambla/dev/src/testing/contentFixtures';
import { createInMemoryRecordStorage } from '@rambla/dev/src/testing/createInMemoryRecordStorage';
import { flushAsyncWork, renderApp } from '../../../../test/renderApp';

const content = {
  venues: [
    createVenue({
      id: 'cafe',
      name: 'Café Brasilero',
      category: 'food',
      subcategory: 'cafe',
      openingHours: createDailyHours('09:00', '17:00'),
      ...moveNorth(CITY_CENTER, 200),
    }),
    createVenue({
      id: 'pharmacy',
      name: 'San Roque',
      subcategory: 'pharmacy',
      street: 'Colonia',
      district: 'Centro',
      openingHours: createDailyHours('00:00', '00:00'),
    }),
    createVenue({
      id: 'bar',
      name: 'Bar Fun Fun',
      openingHours: createDailyHours('20:00', '02:00'),
    }),
    createVenue({ id: 'books', name: 'Puro Verso' }),
  ],
  offers: [createOffer({ venueId: 'pharmacy' })],
};

async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByTestId('search-input'), query);
  await flushAsyncWork();
}

async function pressControl(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await flushAsyncWork();
}

function toggleChip(name: string) {
  return pressControl(screen.getByRole('checkbox', { name }));
}

/** The first part of each label, which is the name. */
function getListedNames(testId = 'venue-row') {
  return screen.queryAllByTestId(testId).map((row) => row.props.accessibilityLabel.split(',')[0]);
}

afterEach(() => jest.restoreAllMocks());

describe('browsing', () => {
  it('lists the streets A–Z with their venue counts', async () => {
    await renderApp({ content });
    const labels = screen.getAllByTestId('street-row').map((row) => row.props.accessibilityLabel);
    expect(labels).toEqual(['Colonia, 1 place', 'Sarandí, 3 places']);
  });

  it('shows the nearest open venues first', async () => {
    await renderApp({ content });
    expect(getListedNames('venue-card')).toEqual(['San Roque', 'Café Brasilero']);
  });

  it('filters by a subcategory from the sheet of all types', async () => {
    await renderApp({ content });
    await pressControl(screen.getByRole('button', { name: 'All types' }));
    await pressControl(within(screen.getByTestId('subcategory-sheet')).getByText('Pharmacy'));
    expect(getListedNames()).toEqual(['San Roque']);
  });

  it('does not ask for location at launch', async () => {
    const app = await renderApp({ content, phone: { permission: 'undetermined' } });
    expect(screen.getByText('Open in the centre')).toBeOnTheScreen();
    expect(app.simulator.getState().events).toEqual([]);
  });

  it('says so when the guide has no venues', async () => {
    await renderApp();
    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });
});

describe('searching', () => {
  it('lists no results for one character', async () => {
    await renderApp({ content });
    await typeQuery('c');
    expect(getListedNames()).toEqual([]);
    expect(screen.getByText('Keep typing to search.')).toBeOnTheScreen();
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
    await pressControl(screen.getByText('Did you mean “brasilero”?'));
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
  it('removes the streets from behind the results', async () => {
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

describe('pull to refresh', () => {
  async function pullToRefresh() {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushAsyncWork();
  }

  it('downloads the changes although the cache is fresh', async () => {
    const serverContent = { ...content };
    await renderApp({ content: serverContent });
    serverContent.venues = [createVenue({ street: 'Yaguarón' })];
    await pullToRefresh();
    expect(getListedNames('street-row')).toEqual(['Yaguarón']);
  });

  it('stops the spinner when the download fails', async () => {
    const app = await renderApp({ content });
    await app.updatePhone({ isOnline: false });
    await pullToRefresh();
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  });
});

describe('loading', () => {
  it('shows no skeleton while the cache is read', async () => {
    const contentStorage = {
      ...createInMemoryRecordStorage(),
      readCollection: () => new Promise<never>(() => undefined),
    };
    await renderApp({ services: { contentStorage } });
    expect(screen.queryByTestId('skeleton')).toBeNull();
  });

  it('shows the skeleton during the first download', async () => {
    let failRequest!: (error: Error) => void;
    const fetch = () => new Promise<Response>((_resolve, reject) => (failRequest = reject));
    await renderApp({ services: { fetch } });
    expect(screen.getByTestId('skeleton')).toBeOnTheScreen();
    await act(async () => failRequest(new TypeError('Network request failed')));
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

describe('without a network', () => {
  it('offers Retry on a first launch', async () => {
    await renderApp({ content, phone: { isOnline: false } });
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('shows the cache with "Last updated"', async () => {
    const app = await renderApp({ content });
    await app.updatePhone({ isOnline: false });
    await app.restart();
    await typeQuery('brasil');
    expect(getListedNames()).toEqual(['Café Brasilero']);
    expect(screen.getByText('Offline · Last updated today at 10:00')).toBeOnTheScreen();
  });
});
