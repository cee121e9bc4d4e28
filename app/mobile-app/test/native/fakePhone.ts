import './mockSqlite';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { AppState, DeviceEventEmitter, NativeModules, type AppStateStatus } from 'react-native';
import { File, Paths } from 'expo-file-system';
import type { Coordinates } from '@rambla/core';
import { closeDatabases, createDatabaseFile, databaseFiles, disk } from './fakeSqliteModule';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'rambla-test' } },
}));

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (assetPath: string) => ({
      downloadAsync: async () => ({ localUri: await mockInstallAsset(assetPath) }),
    }),
  },
}));

process.env.EXPO_PUBLIC_API_URL = 'https://api.test';

const ONE_TILE_DATABASE = `
  CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data);
  INSERT INTO tiles VALUES (1, 0, 0, x'00')`;

/** Copies a bundled asset to the simulated file system; the tiles are cut down to one. */
async function mockInstallAsset(assetPath: string): Promise<string> {
  const file = new File(Paths.cache, path.basename(assetPath));
  const isTileAsset = assetPath.endsWith('.db');
  file.write(
    isTileAsset
      ? await createDatabaseFile(ONE_TILE_DATABASE)
      : new Uint8Array(readFileSync(assetPath)),
  );
  return file.uri;
}

/** Returns the object that jest-expo puts in the place of a package's native module. */
function getNativeModule(packageName: string, moduleName: string) {
  return require(path.join(path.dirname(require.resolve(packageName)), moduleName)).default;
}

/** Gives the native modules the behaviour of a phone with a new installation. */
export async function installOnFakePhone() {
  await closeDatabases();
  databaseFiles.clear();
  disk.beforeWrite = async () => undefined;

  const keychain = new Map<string, string>();
  Object.assign(getNativeModule('expo-secure-store', 'ExpoSecureStore'), {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  });
  getNativeModule('expo-crypto', 'ExpoCrypto').randomUUID = require('node:crypto').randomUUID;

  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

  const watchIds = new Set<number>();
  const locationListeners = [];
  const location = { status: 'undetermined', isServiceEnabled: true, promptCount: 0 };
  Object.assign(getNativeModule('expo-location', 'ExpoLocation'), {
    hasServicesEnabledAsync: async () => location.isServiceEnabled,
    getLastKnownPositionAsync: async () => null,
    getForegroundPermissionsAsync: async () => ({ status: location.status }),
    async requestForegroundPermissionsAsync() {
      Object.assign(location, { status: 'granted', promptCount: location.promptCount + 1 });
      return { status: location.status };
    },
    watchPositionImplAsync: async (watchId) => watchIds.add(watchId),
    removeWatchAsync: async (watchId) => watchIds.delete(watchId),
    addListener(eventName, listener) {
      if (eventName === 'Expo.locationChanged') locationListeners.push(listener);
      return { remove: () => locationListeners.splice(locationListeners.indexOf(listener), 1) };
    },
  });

  const appStateListeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  return {
    keychain,
    location,
    watchIds,
    moveTo({ lat, lng }: Coordinates) {
      const fix = { coords: { latitude: lat, longitude: lng, accuracy: 5 }, timestamp: Date.now() };
      for (const watchId of watchIds) {
        for (const listener of locationListeners) listener({ watchId, location: fix });
      }
    },
    setDiskFull(isFull: boolean) {
      disk.beforeWrite = async () => {
        if (isFull) throw new Error('Error code 13: database or disk is full');
      };
    },
    /** Lets `statementCount` statements change records, then ends the process in the next one. */
    killAfterStatements(statementCount: number) {
      let remainingCount = statementCount;
      disk.beforeWrite = async () => {
        if (remainingCount-- !== 0) return;
        await closeDatabases();
        await new Promise(() => undefined);
      };
    },
    disconnectNetwork() {
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
        type: 'none',
        isConnected: false,
      });
    },
    setAppState(state: AppStateStatus) {
      AppState.currentState = state;
      for (const listener of [...appStateListeners]) listener(state);
    },
  };
}
