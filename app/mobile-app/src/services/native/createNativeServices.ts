import { Appearance } from 'react-native';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { bundledCity } from '../bundledCity';
import type { MapService } from '../map.types';
import type { AppServices } from '../services.types';
import { systemClock } from '../systemClock';
import {
  disabledPushService,
  hapticsService,
  keepScreenAwake,
  lifecycleService,
  linkingService,
  networkService,
  sharingService,
  tokenStore,
} from './deviceServices';
import { locationService } from './locationService';
import { NativeDatePicker } from './NativeDatePicker';
import { createNativeMapComponents } from './NativeMap';
import { readAsset } from './readAsset';
import { createSqliteStorage } from './sqliteStorage';
import { createTileUnpacker } from './tileUnpacker';

/** Long enough for the first screen to be drawn. */
const TILE_UNPACK_DELAY_MS = 2000;

function getApiBaseUrl(): string {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== 'string') {
    throw new Error('EXPO_PUBLIC_API_URL is not set; start Metro with `npm run dev`');
  }
  return apiBaseUrl;
}

function createMapService(): MapService {
  const { tileAssets, tileSet } = bundledCity;
  const prepareTiles = createTileUnpacker(tileAssets, tileSet.version);
  setTimeout(() => {
    // After a failure, the first map that opens tries again and shows the error.
    prepareTiles(Appearance.getColorScheme() === 'dark' ? 'dark' : 'light').catch(() => undefined);
  }, TILE_UNPACK_DELAY_MS);
  return { tileSet, prepareTiles, ...createNativeMapComponents(tileSet) };
}

export function createNativeServices(): AppServices {
  return {
    apiBaseUrl: getApiBaseUrl(),
    city: bundledCity.city,
    fetch: (...parameters) => fetch(...parameters),
    createUuid: randomUUID,
    contentStorage: createSqliteStorage('content.db'),
    userStorage: createSqliteStorage('user.db'),
    tokenStore,
    location: locationService,
    network: networkService,
    clock: systemClock,
    lifecycle: lifecycleService,
    haptics: hapticsService,
    linking: linkingService,
    sharing: sharingService,
    push: disabledPushService,
    map: createMapService(),
    loadWalkingGraph: async () => (await readAsset(bundledCity.walkingGraphAsset)).buffer,
    keepScreenAwake,
    DatePicker: NativeDatePicker,
  };
}
