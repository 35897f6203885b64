import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.crohnsdiary.app';

const config: ExpoConfig = {
  name: 'Crohn’s Diary',
  slug: 'crohns-diary',
  scheme: 'crohnsdiary',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: false },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#00796B' },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F7F8FA',
        dark: { backgroundColor: '#1C1C1E' },
      },
    ],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
