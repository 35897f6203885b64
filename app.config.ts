import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.crohnsdiary.app';
/** The stores refuse a number that they have seen, so raise it for each upload. */
const BUILD_NUMBER = 1;

const NETWORK = ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'];
/** Added by Expo's template or by libraries, for things that the diary never does. */
const UNUSED = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// Only a development build has the network, to reach Metro.
const development = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Crohn’s Diary',
  slug: 'crohns-diary',
  scheme: 'crohnsdiary',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_WEIGHT',
      'android.permission.health.WRITE_WEIGHT',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
    ],
    blockedPermissions: development ? UNUSED : [...NETWORK, ...UNUSED],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#00796B' },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Listed first so that it runs last, after expo-notifications.
    './plugins/withoutPush.ts',
    './plugins/withoutAndroidBackup.ts',
    './plugins/withPrivacyRationale.ts',
    './plugins/withoutMirroring.ts',
    './plugins/withTimeZoneReceiver.ts',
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
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#00796B' }],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription: 'Your weight is read when you import it into your diary.',
        NSHealthUpdateUsageDescription:
          'New weights that you type are added to Health, if you switch that on.',
      },
    ],
    'react-native-health-connect',
    [
      'expo-build-properties',
      {
        // Health Connect needs Android 8.
        android: { minSdkVersion: 26 },
        // Built with Xcode 27, an app without the scene lifecycle dies at launch.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
};

export default config;
