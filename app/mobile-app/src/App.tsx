import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { AppContext } from '@/hooks/useAppContext';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { AppServices } from '@/services/services.types';
import { createAppStores, startAppStores } from '@/stores/createAppStores';
import { fontAssets, ThemeProvider } from '@/theme';

interface AppProps {
  services: AppServices;
  /** Rendered inside the app's providers, above the screens. */
  children?: ReactNode;
}

export function App({ services, children }: Readonly<AppProps>): ReactElement | null {
  const [context] = useState(() => ({ services, stores: createAppStores(services) }));
  useEffect(() => startAppStores(context.stores), [context]);

  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <StatusBar style="auto" />
            <AppNavigation />
            {children}
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
