import { RefreshControl } from 'react-native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createDailyHours, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { createInMemoryRecordStorage } from '@rambla/dev/src/testing/createInMemoryRecordStorage';
import { flushAsyncWork, renderApp } from '../../../../test/renderApp';
import { content, getListedNames, pressControl, typeQuery } from './exploreFixtures';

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

  it('leaves parks and monuments out of the open venues', async () => {
    const openingHours = createDailyHours('00:00', '00:00');
    const park = createVenue({ id: 'park', name: 'Plaza', subcategory: 'park', openingHours });
    await renderApp({ content: { venues: [park, ...content.venues] } });
    expect(getListedNames('venue-card')).toEqual(['San Roque', 'Café Brasilero']);
  });

  it('filters by a subcategory from the sheet of all types', async () => {
    await renderApp({ content });
    await pressControl(screen.getByRole('button', { name: 'All types' }));
    await pressControl(within(screen.getByTestId('subcategory-sheet')).getByText('Pharmacy'));
    expect(getListedNames()).toEqual(['San Roque']);
  });

  it('closes the sheet of all types on a selection', async () => {
    await renderApp({ content });
    await pressControl(screen.getByRole('button', { name: 'All types' }));
    await pressControl(within(screen.getByTestId('subcategory-sheet')).getByText('Pharmacy'));
    expect(screen.queryByTestId('subcategory-sheet', { includeHiddenElements: true })).toBeNull();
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

describe('pull to refresh', () => {
  function getRefreshControl() {
    return within(screen.getByTestId('street-list')).UNSAFE_getByType(RefreshControl);
  }

  async function pullToRefresh() {
    fireEvent(getRefreshControl(), 'refresh');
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
    expect(getRefreshControl().props.refreshing).toBe(false);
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
