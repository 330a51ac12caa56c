import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withGradleProperties,
} from 'expo/config-plugins';

import englishStrings from './assets/locales/en.json';

const BRAND_COLOR = '#0A4A4A';
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.porchlight.family';
const ANDROID_MAPS_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const IOS_MAPS_KEY = process.env.GOOGLE_MAPS_IOS_API_KEY;

/** AsyncStorage's default of 6 MB on Android is too small for a large family's cache. */
const withLargerAsyncStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults.push({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' });
    return gradle;
  });

/** Google Play requires this flag of an app that sends a child's location to their parents. */
const withChildMonitoringFlag: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(manifest.modResults);
    addMetaDataItemToMainApplication(application, 'isMonitoringTool', 'child_monitoring');
    return manifest;
  });

const config: ExpoConfig = {
  name: 'Porchlight',
  slug: 'porchlight',
  version: '1.0.0',
  scheme: 'porchlight',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: './assets/locales/en.json',
    de: './assets/locales/de.json',
    bs: './assets/locales/bs.json',
    es: './assets/locales/es.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...englishStrings.ios },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these for features that the app does not use. WRITE_EXTERNAL_STORAGE stays,
    // because expo-image-picker opens no camera without it on Android 9 and earlier.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    '@react-native-vector-icons/ionicons',
    ['expo-localization', { supportedLocales: ['en', 'de', 'bs', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-calendar', { writeOnlyAccess: true, remindersPermission: false }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: ANDROID_MAPS_KEY, iosGoogleMapsApiKey: IOS_MAPS_KEY },
    ],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    sentryDsn: process.env.SENTRY_DSN,
    hasMapsKey: { android: Boolean(ANDROID_MAPS_KEY), ios: Boolean(IOS_MAPS_KEY) },
  },
};

export default withChildMonitoringFlag(withLargerAsyncStorage(config));
