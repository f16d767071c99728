import type { ExpoConfig } from 'expo/config';

import brand from './assets/brand.json';
import { version } from './package.json';

/** The app's identity in both stores. It equals APP_ID in src/platform/purchases/listing.ts. */
const IDENTIFIER = 'app.hybridplanner';

/** Why the app's libraries call the APIs for which Apple wants a reason. */
const REQUIRED_REASONS = {
  UserDefaults: ['CA92.1'], // the app's own preferences
  FileTimestamp: ['C617.1', '3B52.1'], // the app's own files, and those the user picks
  SystemBootTime: ['35F9.1'], // timers
  DiskSpace: ['E174.1'], // whether there is room to write
};

const config: ExpoConfig = {
  name: brand.name,
  slug: 'hybrid-planner',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets the end of a rest through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: brand.darkBackground,
    },
    // Without it, Android 12 and later may end a rest up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template and libraries ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  // The browser build sets this to ".", so that it works from any folder.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    // A plugin listed earlier has the last word.
    './scripts/expo/withoutPush',
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: brand.accent,
        sounds: ['./assets/sounds/silence.wav'],
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    'expo-iap',
    'expo-localization',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: brand.lightBackground,
        dark: { image: './assets/splash-dark.png', backgroundColor: brand.darkBackground },
      },
    ],
  ],
};

export default config;
