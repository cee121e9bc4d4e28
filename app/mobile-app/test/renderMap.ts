import { act, screen } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';
import type { Venue } from '@rambla/core';
import { finishMapLoading, renderApp } from './renderApp';

export async function renderMap(venues: Venue[], options = {}) {
  const app = await renderApp({ path: 'map', content: { venues }, ...options });
  await finishMapLoading();
  return app;
}

export function getMarker(testID: string) {
  return screen.UNSAFE_queryAllByType(Marker).find((marker) => marker.props.testID === testID);
}

export function pressMarker(testID: string) {
  return act(async () => getMarker(testID).props.onPress());
}

export function getLastCameraMove() {
  return jest.mocked(MapView.prototype.animateToRegion).mock.lastCall?.[0];
}
