import { createElement, useEffect, useState, type ReactElement } from 'react';
import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { App } from '@/App';
import { useContent } from '@/hooks/useContent';
import { createNativeServices } from '@/services/native/createNativeServices';
import { scheduleTileUnpacking } from '@/services/native/scheduleTileUnpacking';
import { isReadingCache } from '@/stores/content.store';

/** Keeps the splash screen until the cache is read, because the screens are empty before that. */
function SplashScreenController(): null {
  const isCachePending = useContent(isReadingCache);
  useEffect(() => {
    if (!isCachePending) hideSplashScreen();
  }, [isCachePending]);
  return null;
}

function NativeApp(): ReactElement {
  const [services] = useState(createNativeServices);
  useEffect(() => scheduleTileUnpacking(services.map), [services]);
  return createElement(App, { services }, createElement(SplashScreenController));
}

void preventAutoHideAsync();
registerRootComponent(NativeApp);
