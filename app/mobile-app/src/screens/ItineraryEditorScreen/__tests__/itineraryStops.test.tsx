import { act, screen } from '@testing-library/react-native';
import { createNumberedVenues } from '@rambla/dev/src/testing/itineraryFixtures';
import { pressButton, renderEditor, typeText } from '../../../../test/renderItineraries';

function getStopNames() {
  return screen.queryAllByTestId('itinerary-stop-name').map((name) => name.props.children);
}

describe('adding stops', () => {
  it('appends a search result', async () => {
    await renderEditor({ venueIds: ['shop-1'] });
    await pressButton('Add places');
    await typeText(/^Search/, 'shop 04');
    await pressButton('Add Shop 04');
    await pressButton(/^Done/);
    expect(getStopNames()).toEqual(['Shop 01', 'Shop 04']);
  });

  it('offers the favourites before a search', async () => {
    const app = await renderEditor({ venueIds: [] });
    await act(() => app.getAccount().setFavourite('shop-4', true));
    await pressButton('Add places');
    expect(screen.getByLabelText('Add Shop 04')).toBeOnTheScreen();
  });

  it('refuses a 31st venue with a message', async () => {
    const venues = createNumberedVenues(31);
    await renderEditor({ venueIds: venues.slice(0, 30).map((venue) => venue.id) }, venues);
    await pressButton('Add places');
    await typeText(/^Search/, 'shop 31');
    await pressButton('Add Shop 31');
    expect(screen.getByText(/holds up to 30 places/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Done · 30 of 30')).toBeOnTheScreen();
  });
});

it("opens a stop's venue", async () => {
  await renderEditor();
  await pressButton(/^Stop 2, Shop 03/);
  expect(screen.getByTestId('venue-screen')).toHaveTextContent(/Shop 03/);
});

describe('ordering stops', () => {
  it.each([
    ['Move up: Shop 03', ['Shop 03', 'Shop 01', 'Shop 02']],
    ['Move down: Shop 03', ['Shop 01', 'Shop 02', 'Shop 03']],
    ['Move up: Shop 01', ['Shop 01', 'Shop 03', 'Shop 02']],
    ['Remove Shop 03', ['Shop 01', 'Shop 02']],
  ])('"%s" gives %j', async (label, expectedNames) => {
    await renderEditor();
    await pressButton(label);
    expect(getStopNames()).toEqual(expectedNames);
  });

  it('applies the shortest order', async () => {
    await renderEditor();
    await pressButton('Shortest order');
    await screen.findByText('Reordered: 160 m less walking');
    expect(getStopNames()).toEqual(['Shop 01', 'Shop 02', 'Shop 03']);
  });

  it('says when there is no shorter order', async () => {
    await renderEditor({ venueIds: ['shop-1', 'shop-2', 'shop-3'] });
    await pressButton('Shortest order');
    expect(await screen.findByText(/no shorter order/)).toBeOnTheScreen();
  });

  it('removes a venue that is no longer listed', async () => {
    const app = await renderEditor({ venueIds: ['deleted', 'shop-1'] });
    await pressButton('Remove the place that is no longer listed');
    await pressButton('Save');
    expect(app.getAccount().itineraries[0]?.venueIds).toEqual(['shop-1']);
  });
});

describe('walking times', () => {
  it('are shown for each leg', async () => {
    await renderEditor();
    expect(screen.getAllByTestId('itinerary-stop')[1]).toHaveTextContent(
      /4 min from stop 1 · 320 m/,
    );
  });

  it('are shown in total', async () => {
    await renderEditor();
    expect(screen.getByText('3 of 30 places · 6 min walk · 480 m')).toBeOnTheScreen();
  });

  it('are a lower bound if a leg has no route', async () => {
    const venues = createNumberedVenues(3);
    venues[1]!.lng += 0.02;
    await renderEditor({}, venues);
    expect(screen.getByText(/· At least 4 min walk · 320 m$/)).toBeOnTheScreen();
  });
});
