import { AppState, Platform } from 'react-native';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import type {
  HapticsService,
  LifecycleService,
  LinkingService,
  NetworkService,
  PushService,
  TokenStore,
  Unsubscribe,
} from '../services.types';

const TOKEN_KEY = 'sessionToken';

/** The token is readable while the phone is locked, and stays out of backups. */
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
};

/** Call this once: `NetInfo.configure` removes every existing listener. */
export function createNetworkService(): NetworkService {
  // NetInfo's reachability test would send requests to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

/** iOS is `inactive` under a system prompt, which still counts as the foreground. */
export const lifecycleService: LifecycleService = {
  isInForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

const HAPTIC_EFFECTS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export const hapticsService: HapticsService = {
  playFeedback: (kind) => void HAPTIC_EFFECTS[kind]().catch(() => undefined),
};

export const linkingService: LinkingService = {
  prefix: `${Linking.resolveScheme({})}://`,
  openUrl: async (url) => void (await Linking.openURL(url)),
  // iOS lets an app open only its own page.
  openSettings: (page) =>
    page === 'locationServices' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

/** The app has no push vendor, so it prompts for nothing and receives nothing. */
export const disabledPushService: PushService = {
  register: async () => undefined,
  onMessage: () => () => undefined,
};

export function keepScreenAwake(): Unsubscribe {
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
