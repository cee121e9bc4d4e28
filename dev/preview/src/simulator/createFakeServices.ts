import type { AppServices } from '@/services/services.types';
import { systemClock } from '@/services/systemClock';
import { createFakeLocationService } from './fakeLocationService';
import { createFakePushService } from './fakePushService';
import {
  getSimulatedNow,
  acquireCounter,
  recordEvent,
  subscribeToKeys,
  type Simulator,
} from './simulator';

type FakeServices = Pick<
  AppServices,
  | 'fetch'
  | 'location'
  | 'network'
  | 'clock'
  | 'lifecycle'
  | 'haptics'
  | 'linking'
  | 'sharing'
  | 'push'
  | 'keepScreenAwake'
>;

/** The services that `simulator` drives. The preview and the screen tests share them. */
export function createFakeServices(simulator: Simulator, onlineFetch: typeof fetch): FakeServices {
  return {
    fetch: (...parameters) =>
      simulator.getState().isOnline
        ? onlineFetch(...parameters)
        : Promise.reject(new TypeError('Network request failed')),
    location: createFakeLocationService(simulator),
    push: createFakePushService(simulator),
    network: {
      subscribe(listener) {
        listener(simulator.getState().isOnline);
        return subscribeToKeys(simulator, ['isOnline'], ({ isOnline }) => listener(isOnline));
      },
    },
    clock: {
      getNow: () => getSimulatedNow(simulator),
      subscribeToMinutes(listener) {
        const subscriptions = [
          systemClock.subscribeToMinutes(() => !simulator.getState().clockInstant && listener()),
          subscribeToKeys(simulator, ['clockInstant'], () => listener()),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    },
    lifecycle: {
      isInForeground: () => simulator.getState().isInForeground,
      subscribe: (listener) =>
        subscribeToKeys(simulator, ['isInForeground'], (state) => listener(state.isInForeground)),
    },
    haptics: { playFeedback: (kind) => recordEvent(simulator, 'haptic', kind) },
    linking: {
      prefix: 'rambla://',
      openUrl: async (url) => recordEvent(simulator, 'openUrl', url),
      openSettings: async () => recordEvent(simulator, 'openSettings'),
      getInitialUrl: async () => simulator.getState().incomingLink?.url ?? null,
      subscribe: (listener) =>
        subscribeToKeys(simulator, ['incomingLink'], ({ incomingLink }) => {
          if (incomingLink) listener(incomingLink.url);
        }),
    },
    sharing: {
      copyText: async (text) => recordEvent(simulator, 'copy', text),
      shareText: async (text) => recordEvent(simulator, 'share', text),
      shareJsonFile: async (_fileName, json) => recordEvent(simulator, 'shareFile', json),
      deleteSharedFiles: async () => undefined,
    },
    keepScreenAwake: () => acquireCounter(simulator, 'keepAwakeCount'),
  };
}
