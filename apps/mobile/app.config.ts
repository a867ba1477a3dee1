import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.paperlatch';
const BRAND_COLOR = '#087990';
const DARK_BRAND_COLOR = '#30A9C6';
const LIGHT_PAGE_COLOR = '#F4F2EE';
const DARK_PAGE_COLOR = '#0E0D0C';

const config: ExpoConfig = {
  name: 'Paperlatch',
  slug: 'paperlatch',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: 'Paperlatch uses the camera to scan your papers.',
      NSFaceIDUsageDescription: 'Paperlatch uses Face ID to unlock your vault.',
      // The photo picker never prompts, but the App Store requires this text because it links PhotoKit.
      NSPhotoLibraryUsageDescription: 'Paperlatch imports only the photos that you choose.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['85F4.1', 'E174.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.CAMERA', 'android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
    // Mods run in reverse order, so the local plugins come first and see the other plugins' output.
    './plugins/without-push-notifications.ts',
    './plugins/without-ml-kit-uploader.ts',
    './plugins/without-device-transfer.ts',
    './plugins/without-unused-permissions.ts',
    ['./plugins/with-android-accent-color.ts', { light: BRAND_COLOR, dark: DARK_BRAND_COLOR }],
    // Android 9 is the first version that decodes HEIC.
    ['expo-build-properties', { android: { minSdkVersion: 28 } }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_PAGE_COLOR },
      },
    ],
    ['expo-sqlite', { useSQLCipher: true, enableFTS: true }],
    'react-native-quick-crypto',
  ],
};

export default config;
