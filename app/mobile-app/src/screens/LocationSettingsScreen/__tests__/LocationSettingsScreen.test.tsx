import { fireEvent, screen } from '@testing-library/react-native';
import type { PhoneSettings } from '@rambla/preview/src/simulator/simulator';
import { renderApp } from '../../../../test/renderApp';

it.each<[string, Partial<PhoneSettings>]>([
  ['Location is on', {}],
  ['Location is off for Rambla', { permission: 'denied' }],
  ['Your phone’s location is off', { isServiceEnabled: false }],
  ['Your location is approximate', { isPrecise: false }],
  ['Finding you…', { position: null }],
  ['You’re a long way from Montevideo', { position: { lat: 51.5, lng: 0 } }],
])('shows the state "%s"', async (expectedTitle, phone) => {
  await renderApp({ path: 'location-settings', phone });
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('asks for permission when the user agrees to be asked', async () => {
  await renderApp({ path: 'location-settings', phone: { permission: 'undetermined' } });
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(await screen.findByText('Location is on')).toBeOnTheScreen();
});
