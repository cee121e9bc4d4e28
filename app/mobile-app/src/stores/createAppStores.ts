import type { AppServices, Unsubscribe } from '@/services/services.types';
import { createAccountStore } from './account.store';
import { createClockStore } from './clock.store';
import { createContentStore, isReadingCache } from './content.store';
import { createLocationStore } from './location.store';
import { createNetworkStore } from './network.store';
import { createToastStore } from './toast.store';
import { createWalkingGraphStore } from './walkingGraph.store';

export interface AppStores {
  account: ReturnType<typeof createAccountStore>;
  clock: ReturnType<typeof createClockStore>;
  content: ReturnType<typeof createContentStore>;
  location: ReturnType<typeof createLocationStore>;
  network: ReturnType<typeof createNetworkStore>;
  toast: ReturnType<typeof createToastStore>;
  walkingGraph: ReturnType<typeof createWalkingGraphStore>;
}

export function createAppStores(services: AppServices): AppStores {
  return {
    account: createAccountStore(services),
    clock: createClockStore(services),
    content: createContentStore(services),
    location: createLocationStore(services),
    network: createNetworkStore(services),
    toast: createToastStore(),
    walkingGraph: createWalkingGraphStore(services),
  };
}

/** Validating stored records evaluates zod, which must not delay the first screen. */
function startAccountAfterContent({ account, content }: AppStores): Unsubscribe {
  let stopAccount: Unsubscribe | undefined;
  function startIfCacheIsRead(): void {
    if (!isReadingCache(content.getState())) stopAccount ??= account.getState().start();
  }

  const unsubscribeFromContent = content.subscribe(startIfCacheIsRead);
  startIfCacheIsRead();
  return () => {
    unsubscribeFromContent();
    stopAccount?.();
  };
}

/** Hydrates the stores and subscribes them to the phone's events. */
export function startAppStores(stores: AppStores): Unsubscribe {
  const { content, clock, location, network } = stores;
  const subscriptions = [
    ...[content, clock, location, network].map((store) => store.getState().start()),
    startAccountAfterContent(stores),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
