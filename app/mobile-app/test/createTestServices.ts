import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createFullSnapshot, MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import { createInMemoryRecordStorage } from '@rambla/dev/src/testing/createInMemoryRecordStorage';
import { createFakeServices } from '@rambla/preview/src/simulator/createFakeServices';
import { createSimulator, type PhoneSettings } from '@rambla/preview/src/simulator/simulator';
import type { Content } from '@rambla/core';
import { bundledCity } from '@/services/bundledCity';
import { createNativeMapComponents } from '@/services/native/createNativeMapComponents';
import { NativeDatePicker } from '@/services/native/NativeDatePicker';
import { subscribeToBackPress } from '@/services/native/subscribeToBackPress';
import type { AppServices } from '@/services/services.types';

export interface TestServiceOptions {
  /** The body of `GET /content`. */
  content?: Partial<Content>;
  phone?: Partial<PhoneSettings>;
  /** Answers every other request. */
  handleRequest?: (path: string, init: RequestInit) => Response | Promise<Response>;
  services?: Partial<AppServices>;
}

export function createJsonResponse(body: unknown, status = 200) {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

const API_BASE_URL = 'https://api.test';

export function createTestServices({
  content = {},
  phone,
  handleRequest = () => createJsonResponse({ error: { code: 'not_found', message: '' } }, 404),
  services,
}: TestServiceOptions = {}) {
  const simulator = createSimulator(bundledCity.city, { clockInstant: MONDAY_MORNING, ...phone });
  let token: string | null = null;

  const fetchFromTestApi: typeof fetch = async (url, init = {}) => {
    const path = String(url).slice(API_BASE_URL.length);
    return path.startsWith('/content')
      ? createJsonResponse(createFullSnapshot(content))
      : handleRequest(path, init);
  };

  const appServices: AppServices = {
    ...createFakeServices(simulator, fetchFromTestApi),
    apiBaseUrl: API_BASE_URL,
    city: bundledCity.city,
    createUuid: randomUUID,
    contentStorage: createInMemoryRecordStorage(),
    userStorage: createInMemoryRecordStorage(),
    tokenStore: {
      readToken: async () => token,
      writeToken: async (newToken) => void (token = newToken),
      deleteToken: async () => void (token = null),
    },
    map: {
      ...createNativeMapComponents(bundledCity.tileSet),
      tileSet: bundledCity.tileSet,
      prepareTiles: async (colorScheme) => `file:///tiles/${colorScheme}`,
    },
    loadWalkingGraph: async () =>
      new Uint8Array(readFileSync(String(bundledCity.walkingGraphAsset))).buffer,
    subscribeToBackPress,
    DatePicker: NativeDatePicker,
    ...services,
  };
  return { services: appServices, simulator };
}
