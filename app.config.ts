import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_ID = 'app.basta.mobile';
const BRAND_COLOR = '#0B5D58';

const {
  EAS_PROJECT_ID,
  GOOGLE_MAPS_ANDROID_API_KEY,
  GOOGLE_MAPS_IOS_API_KEY,
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST,
} = process.env;

const englishStrings = {
  CFBundleDisplayName: 'Basta',
  NSCameraUsageDescription: 'Basta uses the camera for photos of your items, chats and profile.',
  NSLocationWhenInUseUsageDescription:
    'Basta uses your location to find items nearby, and to share a meeting point when you choose to.',
  NSPhotoLibraryUsageDescription:
    'Basta uses the photos that you pick for your items, chats and profile.',
};

const arabicStrings: typeof englishStrings = {
  CFBundleDisplayName: 'بسطة',
  NSCameraUsageDescription: 'تستخدم بسطة الكاميرا لالتقاط صور لإعلاناتك ومحادثاتك وملفك الشخصي.',
  NSLocationWhenInUseUsageDescription:
    'تستخدم بسطة موقعك لعرض الأغراض القريبة منك، ولمشاركة مكان اللقاء عندما تختار ذلك.',
  NSPhotoLibraryUsageDescription:
    'تستخدم بسطة الصور التي تختارها لإعلاناتك ومحادثاتك وملفك الشخصي.',
};

/** These plugins stop a prebuild of a platform whose Firebase file is missing. */
const firebasePlugins: Plugins = [
  // Swift Package Manager cannot link Firebase as static frameworks.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

export default {
  name: 'Basta',
  slug: 'basta',
  scheme: 'basta',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: englishStrings, android: { app_name: englishStrings.CFBundleDisplayName } },
    ar: { ios: arabicStrings, android: { app_name: arabicStrings.CFBundleDisplayName } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST || undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    // Cached chats and the home location stay out of cloud backups.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it up to Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-background-task',
    ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
    [
      'expo-image-picker',
      {
        cameraPermission: englishStrings.NSCameraUsageDescription,
        photosPermission: englishStrings.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    // `supportsRTL` and `forcesRTL` would overwrite the member's direction at each launch.
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishStrings.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'react-native-maps',
      {
        // The Android SDK crashes without a key. With an invalid one, it only draws no tiles.
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY || 'unset',
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    ...(GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST ? firebasePlugins : []),
  ],
  extra: {
    eas: { projectId: EAS_PROJECT_ID || undefined },
    hasIosGoogleMaps: Boolean(GOOGLE_MAPS_IOS_API_KEY),
  },
} satisfies ExpoConfig;
