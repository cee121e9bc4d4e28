import { createElement } from 'react';
import { randomUUID } from 'expo-crypto';
import { bundledCity } from '../bundledCity';
import type { MapService } from '../map.types';
import type { AppServices } from '../services.types';
import { systemClock } from '../systemClock';
import { createNativeMapComponents } from './createNativeMapComponents';
import {
  createNetworkService,
  disabledPushService,
  hapticsService,
  keepScreenAwake,
  lifecycleService,
  linkingService,
  tokenStore,
} from './deviceServices';
import { locationService } from './locationService';
import { NativeDatePicker } from './NativeDatePicker';
import { readAsset } from './readAsset';
import { sharingService } from './sharingService';
import { createSqliteStorage } from './sqliteStorage';
import { subscribeToBackPress } from './subscribeToBackPress';
import { createTileUnpacker } from './tileUnpacker';

/** Expo inlines the value when it bundles, which is also when `app.config.ts` checks it. */
function getApiBaseUrl(): string {
  const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiBaseUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set; start Metro with `npm run dev`');
  }
  return apiBaseUrl;
}

function createMapService(): MapService {
  const { tileAssets, tileSet } = bundledCity;
  const prepareTiles = createTileUnpacker(tileAssets, tileSet.version);
  return { tileSet, prepareTiles, ...createNativeMapComponents(tileSet) };
}

/** Runs before the first frame. A module that only a callback names is evaluated on first use. */
export function createNativeServices(): AppServices {
  return {
    apiBaseUrl: getApiBaseUrl(),
    city: bundledCity.city,
    fetch: (...parameters) => fetch(...parameters),
    createUuid: () => randomUUID(),
    contentStorage: createSqliteStorage('content.db'),
    userStorage: createSqliteStorage('user.db'),
    tokenStore,
    location: locationService,
    network: createNetworkService(),
    clock: systemClock,
    lifecycle: lifecycleService,
    haptics: hapticsService,
    linking: linkingService,
    sharing: sharingService,
    push: disabledPushService,
    map: createMapService(),
    loadWalkingGraph: async () => (await readAsset(bundledCity.walkingGraphAsset)).buffer,
    keepScreenAwake,
    subscribeToBackPress,
    DatePicker: (props) => createElement(NativeDatePicker, props),
  };
}
