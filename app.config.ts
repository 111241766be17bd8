// Lets Expo load the TypeScript modules that this file and the plugins import.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { palettes } from './src/ui/tokens';

const APPLICATION_ID = 'app.wedgeline.calculator';
/** Both stores require a higher value for each upload. */
const BUILD_NUMBER = 1;
const ADAPTIVE_ICON_PATH = './assets/images/adaptive-icon.png';

/** The union of the privacy manifests of React Native and the linked libraries. */
const REASONS_BY_API_TYPE = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Wedgeline',
  slug: 'wedgeline',
  scheme: 'wedgeline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: palettes.light.primary,
  ios: {
    // No `backgroundColor`: iOS would use it in both themes. Unset, the root view follows the theme.
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_TYPE).map(([apiType, reasons]) => ({
        NSPrivacyAccessedAPIType: apiType,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    backgroundColor: palettes.light.background,
    adaptiveIcon: {
      foregroundImage: ADAPTIVE_ICON_PATH,
      monochromeImage: ADAPTIVE_ICON_PATH,
      backgroundColor: palettes.light.heroStart,
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    // Back must reach JavaScript, which closes a sheet or asks about unsaved edits.
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: palettes.light.background,
        dark: {
          image: './assets/images/splash-dark.png',
          backgroundColor: palettes.dark.background,
        },
      },
    ],
    './plugins/with-android-backup-exclusion.ts',
    './plugins/with-android-theme.ts',
    './plugins/with-debug-internet.ts',
    './plugins/with-ios-backup-exclusion.ts',
  ],
};

export default config;
