import { createElement, useEffect, type ReactElement } from 'react';
import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { App } from '@/App';
import { useContent } from '@/hooks/useContent';
import { createNativeServices } from '@/services/native/createNativeServices';
import { scheduleTileUnpacking } from '@/services/native/scheduleTileUnpacking';
import { isReadingCache } from '@/stores/content.store';

// Android mounts the root again when it recreates the activity. A second set of services would
// open each database again, and a database that is open twice cannot be deleted.
const services = createNativeServices();

/** Keeps the splash screen until the cache is read, because the screens are empty before that. */
function SplashScreenController(): null {
  const isCachePending = useContent(isReadingCache);
  useEffect(() => {
    if (!isCachePending) hideSplashScreen();
  }, [isCachePending]);
  return null;
}

function NativeApp(): ReactElement {
  useEffect(() => scheduleTileUnpacking(services.map), []);
  return createElement(App, { services }, createElement(SplashScreenController));
}

void preventAutoHideAsync();
registerRootComponent(NativeApp);
