import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import type { Itinerary, Venue } from '@rambla/core';
import {
  createItinerary,
  createNorthboundGraphAsset,
  createNumberedVenues,
} from '@rambla/dev/src/testing/itineraryFixtures';
import { flushAsyncWork, renderApp } from './renderApp';

/** Launches the app with numbered shops along one street, stores `itineraries`, and opens `path`. */
export async function renderItineraries(
  path: string,
  itineraries: Itinerary[] = [],
  venues = createNumberedVenues(4),
) {
  // The sortable list subscribes to its scroll view by native tag, which the mock lacks.
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
  const graphAsset = createNorthboundGraphAsset([
    { name: 'Florida', kind: 'street', lengthMeters: 5000 },
  ]);
  const app = await renderApp({
    path: 'itineraries',
    content: { venues },
    services: { loadWalkingGraph: async () => graphAsset },
  });
  const getAccount = () => app.getStores().account.getState();
  for (const itinerary of itineraries) await act(() => getAccount().saveItinerary(itinerary));
  await app.openLink(path);
  await flushAsyncWork();
  return { ...app, getAccount };
}

export async function pressButton(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
  await flushAsyncWork();
}

export function renderEditor(overrides: Partial<Itinerary> = {}, venues?: Venue[]) {
  const itinerary = createItinerary({ venueIds: ['shop-1', 'shop-3', 'shop-2'], ...overrides });
  return renderItineraries(`itineraries/edit?itineraryId=${itinerary.id}`, [itinerary], venues);
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushAsyncWork();
}
