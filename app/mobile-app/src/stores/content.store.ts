import { createStore, type StoreApi } from 'zustand/vanilla';
import { contentUpdateSchema, type Content, type ContentUpdate } from '@rambla/core';
import { createApiClient, type ResponseSchema } from '@/services/api/apiClient';
import { applyContentUpdate, EMPTY_CONTENT } from '@/services/content/applyContentUpdate';
import { createContentCache, type ContentSnapshot } from '@/services/content/contentCache';
import type { AppServices, Unsubscribe } from '@/services/services.types';

const MAX_CONTENT_AGE_MS = 60 * 60 * 1000;

/** Builds the schema when the response arrives, so that a launch with a stale cache doesn't. */
const lazyUpdateSchema: ResponseSchema<ContentUpdate> = {
  safeParse: (body) => contentUpdateSchema.safeParse(body),
};

export interface ContentState extends Content {
  /** 'unavailable' means that there is no cache and that the download failed. */
  status: 'loading' | 'ready' | 'unavailable';
  /** The device time of the last successful download. */
  refreshedAtMs: number | null;
  isRefreshing: boolean;
  hasRefreshFailed: boolean;
  /** Downloads the changes now. Never rejects; concurrent calls share one request. */
  refresh(): Promise<void>;
  start(): Unsubscribe;
}

export type ContentStore = StoreApi<ContentState>;

/** True for the moment at launch in which the cache is read, before any download starts. */
export function isReadingCache({ status, isRefreshing }: ContentState): boolean {
  return status === 'loading' && !isRefreshing;
}

type ContentServices = Pick<
  AppServices,
  'apiBaseUrl' | 'fetch' | 'contentStorage' | 'clock' | 'network' | 'lifecycle'
>;

export function createContentStore(services: ContentServices): ContentStore {
  const apiClient = createApiClient(services);
  const cache = createContentCache(services.contentStorage);
  let cursor: string | undefined;
  let hydration: Promise<void> | undefined;
  let pendingRefresh: Promise<void> | undefined;

  return createStore<ContentState>()((set, get) => {
    function publishSnapshot(snapshot: ContentSnapshot): void {
      const { content, refreshedAtMs } = snapshot;
      cursor = snapshot.cursor;
      set({ ...content, refreshedAtMs, status: 'ready', hasRefreshFailed: false });
    }

    function hydrateOnce(): Promise<void> {
      hydration ??= cache.readSnapshot().then((snapshot) => {
        if (snapshot) publishSnapshot(snapshot);
      });
      return hydration;
    }

    async function downloadSnapshot(): Promise<ContentSnapshot> {
      const path = cursor ? `/content?since=${encodeURIComponent(cursor)}` : '/content';
      const update = await apiClient.requestJson({ path }, lazyUpdateSchema);
      return {
        content: applyContentUpdate(get(), update),
        cursor: update.cursor,
        refreshedAtMs: services.clock.getNow().getTime(),
      };
    }

    async function runRefresh(): Promise<void> {
      set({ isRefreshing: true });
      await hydrateOnce();
      const snapshot = await downloadSnapshot().catch(() => null);
      if (snapshot) {
        publishSnapshot(snapshot);
        // On a full disk the content stays in memory, and the next refresh writes it again.
        await cache.writeSnapshot(snapshot).catch(() => undefined);
      } else {
        set({ hasRefreshFailed: true, status: cursor === undefined ? 'unavailable' : 'ready' });
      }
      pendingRefresh = undefined;
      set({ isRefreshing: false });
    }

    function isRefreshDue(): boolean {
      const { refreshedAtMs, hasRefreshFailed } = get();
      if (refreshedAtMs === null || hasRefreshFailed) return true;
      const ageMs = services.clock.getNow().getTime() - refreshedAtMs;
      return ageMs < 0 || ageMs > MAX_CONTENT_AGE_MS;
    }

    async function refreshIfDue(): Promise<void> {
      // A request that began before a reconnection may still fail, so its result is awaited.
      await Promise.all([hydrateOnce(), pendingRefresh]);
      if (isRefreshDue()) await get().refresh();
    }

    return {
      ...EMPTY_CONTENT,
      status: 'loading',
      refreshedAtMs: null,
      isRefreshing: false,
      hasRefreshFailed: false,

      refresh: () => (pendingRefresh ??= runRefresh()),

      start() {
        let wasOnline = true;
        const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
          if (isOnline && !wasOnline) void refreshIfDue();
          wasOnline = isOnline;
        });
        const unsubscribeFromLifecycle = services.lifecycle.subscribe((isInForeground) => {
          if (isInForeground) void refreshIfDue();
        });
        void refreshIfDue();
        return () => {
          unsubscribeFromNetwork();
          unsubscribeFromLifecycle();
        };
      },
    };
  });
}
