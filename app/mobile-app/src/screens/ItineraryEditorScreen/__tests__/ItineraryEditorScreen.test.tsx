import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { createItinerary, createNumberedVenues } from '@rambla/dev/src/testing/itineraryFixtures';
import { NativeDatePicker } from '@/services/native/NativeDatePicker';
import {
  pressButton,
  renderEditor,
  renderItineraries,
  typeText,
} from '../../../../test/renderItineraries';

const DISCARD_TITLE = 'Discard your changes?';

describe('saving', () => {
  it('stores a new itinerary that starts with the given venue', async () => {
    const app = await renderItineraries('itineraries/edit?venueId=shop-2');
    await typeText('Name', '  Sunday stroll ');
    await pressButton('Save');
    expect(app.getAccount().itineraries).toMatchObject([
      { name: 'Sunday stroll', venueIds: ['shop-2'] },
    ]);
  });

  it('leaves without asking after a save', async () => {
    await renderEditor();
    await typeText('Name', 'Renamed');
    await pressButton('Save');
    expect(screen.queryByTestId('itinerary-editor')).toBeNull();
  });

  it.each([
    ['an empty name', '', 'Give your itinerary a name.'],
    ['a name of spaces', '   ', 'Give your itinerary a name.'],
    ['a name of 61 characters', 'x'.repeat(61), 'Use at most 60 characters.'],
  ])('refuses %s with an inline error', async (_description, name, expectedError) => {
    const app = await renderItineraries('itineraries/edit');
    await typeText('Name', name);
    await pressButton('Save');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(app.getAccount().itineraries).toEqual([]);
  });

  it('writes to the itinerary that a link opened over the first one', async () => {
    const app = await renderEditor();
    const linkedItinerary = createItinerary({ id: app.services.createUuid(), name: 'Linked' });
    await act(() => app.getAccount().saveItinerary(linkedItinerary));
    await app.openLink(`itineraries/edit?itineraryId=${linkedItinerary.id}`);
    await typeText('Name', 'Renamed');
    await pressButton('Save');
    const names = app.getAccount().itineraries.map(({ name }) => name);
    expect(names.sort()).toEqual(['Day out', 'Renamed']);
  });

  it('keeps the edits when the write fails', async () => {
    const app = await renderEditor();
    jest
      .spyOn(app.services.userStorage, 'applyOperations')
      .mockRejectedValue(new Error('disk full'));
    await typeText('Name', 'Renamed');
    await pressButton('Save');
    expect(screen.getByTestId('toast')).toHaveTextContent(/couldn’t save/);
    expect(screen.getByDisplayValue('Renamed')).toBeOnTheScreen();
  });
});

describe('the date', () => {
  it('is taken from the date picker', async () => {
    const app = await renderEditor();
    await pressButton(/^Date/);
    await act(async () => screen.UNSAFE_getByType(NativeDatePicker).props.onConfirm('2027-01-17'));
    await pressButton('Save');
    expect(app.getAccount().itineraries[0]?.date).toBe('2027-01-17');
  });

  it('can be removed', async () => {
    const app = await renderEditor({ date: '2027-01-17' });
    await pressButton('Remove the date');
    await pressButton('Save');
    expect(app.getAccount().itineraries[0]?.date).toBeUndefined();
  });

  it('marks only the stops that are closed on it', async () => {
    const venues = createNumberedVenues(3);
    venues[0]!.openingHours = [{ day: 1, opens: '09:00', closes: '17:00' }];
    venues[1]!.openingHours = [{ day: 0, opens: '09:00', closes: '17:00' }];
    await renderEditor({ date: '2027-01-17' }, venues);
    expect(screen.getAllByText('Closed Sun 17 Jan')).toHaveLength(1);
  });
});

it('shares the itinerary as text', async () => {
  const venues = createNumberedVenues(2);
  venues[1]!.threeWordAddress = 'mate.sunset.harbour';
  const app = await renderEditor({ date: '2027-01-17', venueIds: ['shop-1', 'shop-2'] }, venues);
  await pressButton('Share itinerary');
  const expectedText =
    'Day out\nSunday 17 January 2027\n2 min walk · 160 m\n\n' +
    '1. Shop 01\nSarandí\n\n2. Shop 02\nSarandí\n///mate.sunset.harbour';
  expect(app.simulator.getState().events).toEqual([{ type: 'share', value: expectedText }]);
});

describe('deleting', () => {
  it('deletes after confirmation', async () => {
    const app = await renderEditor();
    await pressButton('Delete itinerary');
    await pressButton('Delete');
    expect(app.getAccount().itineraries).toEqual([]);
  });

  it('keeps the itinerary on Cancel', async () => {
    const app = await renderEditor();
    await pressButton('Delete itinerary');
    await pressButton('Cancel');
    expect(app.getAccount().itineraries).toHaveLength(1);
  });
});

describe('the unsaved-changes guard', () => {
  it('lets an unchanged form close', async () => {
    await renderEditor();
    await pressButton('Back');
    expect(screen.queryByTestId('itinerary-editor')).toBeNull();
  });

  it('keeps the edits on "Keep editing"', async () => {
    await renderEditor();
    await typeText('Name', 'Renamed');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue('Renamed')).toBeOnTheScreen();
  });

  it('leaves on "Discard"', async () => {
    await renderEditor();
    await pressButton('Move up: Shop 03');
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.queryByTestId('itinerary-editor')).toBeNull();
  });

  it("intercepts Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderEditor();
    await typeText('Name', 'Renamed');
    const [, handleBackPress] = addListener.mock.calls.at(-1)!;
    await act(async () => void handleBackPress({} as never));
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  it('cancels the iOS swipe and asks', async () => {
    await renderEditor();
    await typeText('Name', 'Renamed');
    const { props } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)!;
    expect(props.preventNativeDismiss).toBe(true);
    await act(async () => props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });
});

describe("leaving unsaved changes through a stop's map", () => {
  async function pressStopMap() {
    await renderEditor();
    await typeText('Name', 'Renamed');
    await pressButton(/^Stop 2, Shop 03/);
    await pressButton('Show on map');
  }

  it('returns to the editor and asks', async () => {
    await pressStopMap();
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  it('keeps the edits on "Keep editing"', async () => {
    await pressStopMap();
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue('Renamed')).toBeOnTheScreen();
  });

  it('opens the map on "Discard"', async () => {
    await pressStopMap();
    await pressButton('Discard');
    expect(await screen.findByTestId('map-screen')).toBeOnTheScreen();
  });
});

describe('a change to the stored itinerary', () => {
  const changedItinerary = createItinerary({
    name: 'Changed',
    updatedAt: '2027-01-03T12:00:00.000Z',
  });

  it('appears in a form without edits', async () => {
    const app = await renderEditor();
    await act(() => app.getAccount().saveItinerary(changedItinerary));
    expect(screen.getByDisplayValue('Changed')).toBeOnTheScreen();
  });

  it('is kept beside the edits, which are saved as a copy', async () => {
    const app = await renderEditor();
    await typeText('Name', 'Renamed');
    await act(() => app.getAccount().saveItinerary(changedItinerary));
    await pressButton('Save');
    const names = app.getAccount().itineraries.map(({ name }) => name);
    expect(names.sort()).toEqual(['Changed', expect.stringMatching(/^Renamed/)]);
  });

  it('does not discard the edits if it is a deletion', async () => {
    const app = await renderEditor();
    await typeText('Name', 'Renamed');
    await act(() => app.getAccount().deleteItinerary(changedItinerary.id));
    expect(screen.getByDisplayValue('Renamed')).toBeOnTheScreen();
  });
});

it('closes the form when its account is signed out', async () => {
  const { account } = (await renderEditor()).getStores();
  const user = { uid: 'user-a', email: 'a@example.test', createdAt: '2027-01-01T00:00:00.000Z' };
  await act(async () => account.setState({ user }));
  await typeText('Name', 'Private plans');
  await act(async () => account.setState({ user: null, itineraries: [] }));
  expect(screen.queryByDisplayValue('Private plans')).toBeNull();
});

it('explains a link to an itinerary that does not exist', async () => {
  await renderItineraries('itineraries/edit?itineraryId=unknown');
  expect(screen.getByText('This itinerary isn’t here')).toBeOnTheScreen();
});
