import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Basta',
  slug: 'basta',
  scheme: 'basta',
  icon: '../assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  extra: {
    hasIosGoogleMaps: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY),
    // Expo Go keeps a layout left-to-right without this.
    supportsRTL: true,
  },
} satisfies ExpoConfig;
