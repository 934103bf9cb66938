import path from 'node:path';
import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.printstudiojournal';
const PAGE_COLOR = '#F7F0E3';

// Notifee's Android core is a Maven repository inside its package, which workspaces hoist.
const notifeeMavenRepository = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

// Requested by the Expo template or by a library, and never used by this app.
// INTERNET is removed from release builds only, by plugins/withoutReleaseInternet.
const UNUSED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

// The reasons that React Native and the Expo modules declare in their own privacy manifests.
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  // The label under the icon. The store listings carry the full name, Print Studio Journal.
  name: 'Print Studio',
  slug: 'print-studio-journal',
  description: 'Print Studio Journal: an offline notebook for people who print by hand.',
  scheme: 'printstudio',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  experiments: { typedRoutes: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PAGE_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: PAGE_COLOR },
    ],
    ['expo-build-properties', { android: { extraMavenRepos: [notifeeMavenRepository] } }],
    ['expo-localization', { supportsRTL: false }],
    './plugins/withNotificationIcon.ts',
    './plugins/withoutReleaseInternet.ts',
  ],
};

export default config;
