import type { ExpoConfig } from 'expo/config';
import { withAppDelegate } from 'expo/config-plugins';

const APP_ID = 'se.hemstund.app';
const INDIGO = '#4F46C8';
const DARK_PAGE = '#12131C';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Hemstund uses the camera so that you can be seen during a video visit.',
    NSMicrophoneUsageDescription:
      'Hemstund uses the microphone so that you can be heard during a video visit.',
    NSPhotoLibraryUsageDescription: 'Hemstund uses only the photos that you choose to attach to a message.',
  },
  sv: {
    NSCameraUsageDescription: 'Hemstund använder kameran för att du ska synas under ett videobesök.',
    NSMicrophoneUsageDescription: 'Hemstund använder mikrofonen för att du ska höras under ett videobesök.',
    NSPhotoLibraryUsageDescription:
      'Hemstund använder bara de bilder som du väljer att bifoga i ett meddelande.',
  },
};

const config: ExpoConfig = {
  name: 'Hemstund',
  slug: 'hemstund',
  description: 'Book a private specialist and meet by encrypted video',
  version: '1.0.0',
  scheme: 'hemstund',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, sv: { ios: PERMISSION_TEXTS.sv } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { ...PERMISSION_TEXTS.en, UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    // Sends a call's sound to a wireless headset. The WebRTC plugin adds the rest.
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    // Libraries ask for these, for features that Hemstund does not use.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: INDIGO },
  plugins: [
    '@config-plugins/react-native-webrtc',
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 192,
        backgroundColor: INDIGO,
        dark: { backgroundColor: DARK_PAGE },
      },
    ],
  ],
};

/** SQLite lives in Documents, which iOS copies to iCloud unless the app says otherwise. */
const EXCLUDE_FROM_BACKUP = `var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documents.setResourceValues(resourceValues)

    `;

const withoutIosBackup = (app: ExpoConfig) =>
  withAppDelegate(app, (project) => {
    const file = project.modResults;
    file.contents = file.contents.replace('let delegate = ', (line) => EXCLUDE_FROM_BACKUP + line);
    return project;
  });

// A function, because Expo loads this file before it has read .env.
export default (): ExpoConfig =>
  withoutIosBackup({
    ...config,
    extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN },
  });
