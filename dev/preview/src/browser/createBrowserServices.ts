import { randomUUID } from 'expo-crypto';
import { bundledCity } from '@/services/bundledCity';
import type { AppServices } from '@/services/services.types';
import { browserMapService } from '../map/browserMapService';
import { createFakeServices } from '../simulator/createFakeServices';
import { BrowserDatePicker } from './BrowserDatePicker';
import { fetchAsset } from './fetchAsset';
import { createIndexedDbStorage } from './indexedDbStorage';
import { apiBaseUrl, simulator } from './previewWindow';

const TOKEN_KEY = 'sessionToken';

export function createBrowserServices(): AppServices {
  return {
    ...createFakeServices(simulator, (...parameters) => fetch(...parameters)),
    apiBaseUrl,
    city: bundledCity.city,
    createUuid: randomUUID,
    contentStorage: createIndexedDbStorage('content'),
    userStorage: createIndexedDbStorage('user'),
    tokenStore: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    map: browserMapService,
    loadWalkingGraph: () => fetchAsset(bundledCity.walkingGraphAsset),
    // The browser's back button goes through its history instead.
    subscribeToBackPress: () => () => undefined,
    DatePicker: BrowserDatePicker,
  };
}
