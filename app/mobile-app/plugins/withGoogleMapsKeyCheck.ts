import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** react-native-maps crashes on Android without a key, even though it only draws our tiles. */
export const withGoogleMapsKeyCheck: ConfigPlugin<string | undefined> = (config, apiKey) =>
  withAndroidManifest(config, (modConfig) => {
    if (!apiKey) throw new Error('GOOGLE_MAPS_API_KEY is not set; an Android build requires it');
    return modConfig;
  });
