// Lets Expo load the TypeScript files that this one imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { NATIVE_STRINGS } from './plugins/nativeStrings';
import { DARK_COLORS, LIGHT_COLORS } from './src/ui/colors';

/** The system ties the app's data to this id, so it cannot change after the first release. */
const APPLICATION_ID = 'org.documentregister.app';

/** Raise it for every upload to a store. */
const BUILD_NUMBER = 1;

function defineFontFamily(fontFamily: string, weightNames: string[]) {
  const packageName = fontFamily.toLowerCase().replaceAll(' ', '-');
  const filePrefix = fontFamily.replaceAll(' ', '');
  const fontDefinitions = weightNames.map((weightName) => ({
    path: `node_modules/@expo-google-fonts/${packageName}/${weightName}/${filePrefix}_${weightName}.ttf`,
    weight: parseInt(weightName, 10),
  }));
  return { fontFamily, fontDefinitions };
}

/** Exactly the weights that src/ui/tokens.ts uses. */
const FONT_FAMILIES = [
  defineFontFamily('Inter', ['400Regular', '500Medium', '600SemiBold', '700Bold']),
  defineFontFamily('IBM Plex Mono', ['500Medium', '600SemiBold']),
];

const locales = Object.fromEntries(
  Object.entries(NATIVE_STRINGS).map(([languageTag, { appName, cameraPurpose, libraryPurpose }]) => [
    languageTag,
    {
      ios: {
        CFBundleDisplayName: appName,
        NSCameraUsageDescription: cameraPurpose,
        NSPhotoLibraryUsageDescription: libraryPurpose,
      },
      android: { app_name: appName },
    },
  ]),
);

const config: ExpoConfig = {
  name: NATIVE_STRINGS.en.appName,
  slug: 'offline-document-register',
  version,
  scheme: 'docregister',
  platforms: ['ios', 'android'],
  // An iPad still rotates, because it supports multitasking.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: LIGHT_COLORS.accent,
  locales,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LIGHT_COLORS.accent,
    },
  },
  plugins: [
    './plugins/withoutPushService.ts',
    './plugins/withoutLibraryPermissions.ts',
    './plugins/withOfflineRelease.ts',
    ['./plugins/withAndroidAccentColor.ts', { light: LIGHT_COLORS.accent, dark: DARK_COLORS.accent }],
    [
      'expo-font',
      {
        android: { fonts: FONT_FAMILIES },
        ios: { fonts: FONT_FAMILIES.flatMap((family) => family.fontDefinitions.map(({ path }) => path)) },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: NATIVE_STRINGS.en.cameraPurpose,
        // The picker never asks for it, but the App Store requires the text of any app that links PhotoKit.
        photosPermission: NATIVE_STRINGS.en.libraryPurpose,
        microphonePermission: false,
      },
    ],
    [
      'expo-localization',
      {
        supportedLocales: Object.keys(NATIVE_STRINGS),
        supportsRTL: false,
        // The app reads the language when it mounts, so Android must recreate it after a change.
        allowDynamicLocaleChangesAndroid: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_COLORS.accent }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_COLORS.background },
      },
    ],
  ],
};

export default config;
