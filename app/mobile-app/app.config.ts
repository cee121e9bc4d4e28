import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { palettes } from '@rambla/tokens';
import { version } from './package.json';
import { checkApiBaseUrl } from './plugins/checkApiBaseUrl';
import { parseBuildNumber } from './plugins/parseBuildNumber';
import { parseLinkScheme } from './plugins/parseLinkScheme';
import { withGoogleMapsKeyCheck } from './plugins/withGoogleMapsKeyCheck';

const LOCATION_PURPOSE =
  'Rambla uses your location to show how far places are, to guide you there and to check you in ' +
  'on trails and treasure hunts. It never leaves your phone.';

/** expo-location links Core Motion, and App Store Connect rejects such a build without this text. */
const MOTION_PURPOSE = 'Rambla does not use your motion and fitness activity.';

/**
 * Android copies a font that is loaded at run time to its cache, which delays the launch and fails
 * on a full disk. The family names are the keys of `fontAssets`, so `useFonts` finds them loaded.
 */
const ANDROID_FONTS = [
  ...['500Medium', '600SemiBold', '700Bold'].map(
    (weight) => `@expo-google-fonts/quicksand/${weight}/Quicksand_${weight}.ttf`,
  ),
  {
    fontFamily: 'material',
    fontDefinitions: [
      {
        path: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf',
        weight: 400,
      },
    ],
  },
];

/** What an account stores on the server. The position is not collected. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'OtherUserContent',
  'GameplayContent',
];

/** The required-reason APIs that React Native, expo-file-system and expo-sqlite call. */
const ACCESSED_API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  DiskSpace: 'E174.1',
  SystemBootTime: '35F9.1',
};

/** A function, because Expo loads this module before it sets NODE_ENV and reads `.env` files. */
export default function createConfig(): ExpoConfig {
  checkApiBaseUrl(process.env);
  const applicationId = process.env.APPLICATION_ID ?? 'app.rambla.guide';
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const buildNumber = parseBuildNumber(process.env.BUILD_NUMBER ?? '1');

  const config: ExpoConfig = {
    name: 'Rambla',
    slug: 'rambla',
    scheme: parseLinkScheme(process.env.LINK_SCHEME),
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/brand/icon.png',
    primaryColor: palettes.light.primary,
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      appleTeamId: process.env.APPLE_TEAM_ID,
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
          ([category, reason]) => ({
            NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
            NSPrivacyAccessedAPITypeReasons: [reason],
          }),
        ),
      },
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/brand/adaptive-icon.png',
        monochromeImage: './assets/brand/adaptive-icon.png',
        backgroundColor: palettes.light.primary,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-font', { android: { fonts: ANDROID_FONTS } }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: MOTION_PURPOSE,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/brand/logo.png',
          imageWidth: 112,
          backgroundColor: palettes.light.background,
          dark: { image: './assets/brand/logo.png', backgroundColor: palettes.dark.background },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ],
  };

  return withGoogleMapsKeyCheck(config, googleMapsApiKey);
}
