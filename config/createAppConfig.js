const path = require('node:path');

const { version } = require('../package.json');

const REPOSITORY_ROOT = path.dirname(__dirname);
const APP_ID = 'jp.kazeyomi.app';
const BACKGROUND_COLOR = '#000000';
const LOCATION_PURPOSE = {
  en: 'Your position is the start of the route to the course. It is passed only to your map app.',
  ja: 'ゴルフ場までのルートの出発地として現在地を使います。現在地は地図アプリにのみ渡されます。',
};

/** Builds the Expo configuration for the entry in `projectRoot`, to which paths are relative. */
module.exports = function createAppConfig(projectRoot) {
  const getAssetPath = (name) =>
    path.relative(projectRoot, path.join(REPOSITORY_ROOT, 'assets', name));
  const createLocale = (appName, locationPurpose) => ({
    ios: { CFBundleDisplayName: appName, NSLocationWhenInUseUsageDescription: locationPurpose },
    android: { app_name: appName },
  });

  return {
    name: 'Kazeyomi',
    slug: 'kazeyomi',
    scheme: 'kazeyomi',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: getAssetPath('icon.png'),
    locales: {
      en: createLocale('Kazeyomi', LOCATION_PURPOSE.en),
      ja: createLocale('カゼヨミ', LOCATION_PURPOSE.ja),
    },
    ios: { bundleIdentifier: APP_ID, buildNumber: '1', config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('monochrome-icon.png'),
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: [
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE.en,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-localization', { supportedLocales: ['ja', 'en'] }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 200,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
    ],
  };
};
