import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import type { Content } from '@rambla/core';
import { createSampleContent } from '@rambla/dev/src/samples/createSampleContent';
import { startDevApi, type DevApi } from '@rambla/dev/src/startDevApi';
import { createContent, MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import {
  createEmptyTestDatabase,
  type TestDatabase,
} from '@rambla/server/src/__tests__/support/createTestDatabase';

export type { DevApi };

interface ApiOptions {
  /** By default, the sample city with offers that are current at `MONDAY_MORNING`. */
  content?: Partial<Content>;
}

export type StartApi = (options?: ApiOptions) => Promise<DevApi>;

export interface ApiPool {
  /** Starts the in-memory API. */
  startApi: StartApi;
  /** Starts the real server, with the back office, on a new PostgreSQL database. */
  startServer: (options?: ApiOptions) => Promise<DevApi & { database: TestDatabase }>;
  /** Serves an SVG image, and resolves to its URL. */
  serveImage: (svg: string) => Promise<string>;
  stopAll: () => Promise<void>;
}

function resolveContent({ content }: ApiOptions): Content {
  return content ? createContent(content) : createSampleContent(new Date(MONDAY_MORNING));
}

export function createApiPool(): ApiPool {
  const teardowns: (() => Promise<unknown>)[] = [];
  return {
    async startApi(options = {}) {
      const api = await startDevApi({ content: resolveContent(options) });
      teardowns.push(() => api.stop());
      return api;
    },
    async startServer(options = {}) {
      const database = await createEmptyTestDatabase();
      teardowns.push(() => database.drop());
      const api = await startDevApi({
        databaseUrl: database.url,
        content: resolveContent(options),
      });
      teardowns.push(() => api.stop());
      return { ...api, database };
    },
    async serveImage(svg) {
      const server = express()
        .get('/image.svg', (_request, response) => response.type('svg').send(svg))
        .listen(0, '127.0.0.1');
      await once(server, 'listening');
      teardowns.push(async () => server.close().closeAllConnections());
      return `http://127.0.0.1:${(server.address() as AddressInfo).port}/image.svg`;
    },
    async stopAll() {
      for (const tearDown of teardowns.reverse()) await tearDown();
    },
  };
}
