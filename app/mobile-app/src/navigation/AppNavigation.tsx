import { useMemo, type ReactElement } from 'react';
import {
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { ToastHost } from '@/components/navigation/ToastHost';
import { PushBanner } from '@/components/push/PushBanner';
import { useServices } from '@/hooks/useAppContext';
import { useSessionExpiryToast } from '@/hooks/useSessionExpiryToast';
import { commonStrings } from '@/i18n/common.strings';
import { useColors, useScheme } from '@/theme';
import { createLinkingOptions, getLinkPath } from './linking';
import { RootNavigator } from './RootNavigator';
import type { RootParamList } from './routes.types';

const DOCUMENT_TITLE = { formatter: () => commonStrings.appName };

function useNavigationTheme(): Theme {
  const { background, card, text, accent } = useColors();
  return {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: { ...DefaultTheme.colors, background, card, text, primary: accent },
  };
}

export function AppNavigation(): ReactElement {
  const { linking } = useServices();
  const linkingOptions = useMemo(() => createLinkingOptions(linking), [linking]);
  const navigationRef = useNavigationContainerRef<RootParamList>();
  useSessionExpiryToast(() => navigationRef.navigate('SignIn'));

  const openLink = (url: string): void => {
    const path = getLinkPath(url, linking.prefix);
    const state = path && getStateFromPath(path, linkingOptions.config);
    const action = state && getActionFromState(state, linkingOptions.config);
    if (action) navigationRef.dispatch(action);
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linkingOptions}
      theme={useNavigationTheme()}
      documentTitle={DOCUMENT_TITLE}
    >
      <RootNavigator />
      <ToastHost />
      <PushBanner onOpenUrl={openLink} />
    </NavigationContainer>
  );
}
