import { installOnFakePhone } from './fakePhone';
import { createElement } from 'react';
import { AppRegistry, Linking } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createFullSnapshot, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import * as nativeServices from '@/services/native/createNativeServices';
import { createJsonResponse } from '../createTestServices';
import { flushAsyncWork } from '../renderApp';
import { closeDatabases } from './fakeSqliteModule';

// In development, this wrapper connects to Metro.
jest.mock('expo/src/launch/withDevTools', () => ({ withDevTools: (component) => component }));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
const createServices = jest.spyOn(nativeServices, 'createNativeServices');
require('../../index');
const services = createServices.mock.results[0].value;
export const RootComponent = registerComponent.mock.lastCall[1]();

export const SESSION = {
  token: 'session-token',
  user: { uid: 'user-1', email: 'visitor@example.com', createdAt: '2027-01-01T00:00:00Z' },
};

const RESPONSES = {
  '/content': createFullSnapshot({ venues: [createVenue({ websiteUrl: 'https://example.com/' })] }),
  '/auth/verify': SESSION,
};

/** A new process would evaluate the entry point again, and so have new services. */
function startProcess() {
  Object.assign(services, nativeServices.createNativeServices());
}

export async function launchApp(path = '') {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`rambla-test://${path}`);
  render(createElement(RootComponent));
  await flushAsyncWork();
  await flushAsyncWork();
}

export async function quitApp() {
  screen.unmount();
  await closeDatabases();
  startProcess();
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushAsyncWork();
}

export function failRequests() {
  jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));
}

/** Installs the app on a new phone, with an API that has one venue and accepts any sign-in code. */
export async function installApp() {
  const phone = await installOnFakePhone();
  startProcess();
  globalThis.fetch = jest.fn(async (url) => {
    const body = RESPONSES[new URL(url).pathname];
    if (!body) throw new TypeError('Network request failed');
    return createJsonResponse(body);
  });
  return phone;
}
