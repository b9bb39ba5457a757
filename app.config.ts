import type { ExpoConfig } from 'expo/config';

const BACKGROUND_COLOR = '#07111F';
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.ptarmigan';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '2';

const FONT_PATHS = ['MaterialDesignIcons', 'Inter-Regular', 'Inter-SemiBold', 'Inter-Bold'].map(
  (family) => `./assets/fonts/${family}.ttf`,
);

if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error("Build setting EXPO_PUBLIC_API_URL is missing. Set it to the server's address.");
}

const config: ExpoConfig = {
  name: 'Ptarmigan',
  slug: 'ptarmigan',
  version: '2.0.0',
  scheme: 'ptarmigan',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(BUILD_NUMBER),
    // A backup would copy the session token off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  // The map libraries need no plugin. MapLibre's would break the Podfile, since iOS excludes it.
  plugins: [
    // Built with the iOS 27 SDK, an app without the scene lifecycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withDataExtractionRules.ts',
    // Loading fonts at launch would delay the wallet, and fails on a full Android phone.
    ['expo-font', { fonts: FONT_PATHS }],
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Ptarmigan uses your location to show the rules where you stand and to mark a harvest.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // App Store Connect requires this because expo-location links CoreMotion. It is never shown.
        motionUsagePermission: 'Ptarmigan’s location library can read motion. The app never does.',
      },
    ],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
