import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';
import englishLocale from './assets/locales/en.json';

const APPLICATION_ID = 'app.kinyard';
const BRAND_COLOR = '#0B4F4A';
const BACKGROUND_COLOR = '#F4F6F5';
const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant'];

const {
  NSCameraUsageDescription: cameraPermission,
  NSMicrophoneUsageDescription: microphonePermission,
  NSPhotoLibraryUsageDescription: photosPermission,
  NSPhotoLibraryAddUsageDescription: savePhotosPermission,
} = englishLocale.ios;

/** Removed from the merged Android manifest, whichever library declares them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'READ_CONTACTS',
  'WRITE_CONTACTS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

/**
 * Excludes Google ML Kit, which reports usage. expo-camera's `barcodeScannerEnabled` option would
 * also remove the iOS scanner, so only the Gradle property is set. The property applies because
 * package.json lists expo-camera under `buildFromSource`.
 */
const withoutAndroidBarcodeScanner: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'expo.camera.barcode-scanner-enabled',
      'false',
    );
    return gradleConfig;
  });

/** expo-image-picker opens the camera only with this permission up to Android 9 (API level 28). */
const withLegacyStoragePermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const name = 'android.permission.WRITE_EXTERNAL_STORAGE';
    const attributes = {
      'android:name': name,
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== name),
      { $: attributes },
    ];
    return manifestConfig;
  });

/** Both platforms verify app links over HTTPS only, so any other `apiUrl` has no host. */
function getAppLinkHost(apiUrl: string | undefined): string | undefined {
  return apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;
}

export default function createAppConfig(): ExpoConfig {
  const appLinkHost = getAppLinkHost(process.env.EXPO_PUBLIC_API_URL);

  const config: ExpoConfig = {
    name: 'Kinyard',
    slug: 'kinyard',
    version: '1.0.0',
    // Google sign-in redirects to the application ID.
    scheme: ['kinyard', APPLICATION_ID],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: true,
      associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : [],
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      config: { usesNonExemptEncryption: false },
      privacyManifests: { NSPrivacyTracking: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // Without an exact-alarm permission Android delays reminders.
      permissions: [
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.USE_EXACT_ALARM',
      ],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      intentFilters: appLinkHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host: appLinkHost, pathPrefix: '/join' }],
            },
          ]
        : [],
    },
    plugins: [
      'expo-apple-authentication',
      ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
      'expo-background-task',
      ['expo-camera', { cameraPermission, microphonePermission }],
      ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
      ['expo-localization', { supportedLocales: LANGUAGES }],
      ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      'expo-sqlite',
      ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
      'expo-web-browser',
    ],
  };
  return withLegacyStoragePermission(withoutAndroidBarcodeScanner(config));
}
