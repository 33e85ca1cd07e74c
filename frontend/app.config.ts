import type { ExpoConfig } from 'expo/config';

/** The server that a phone build offers at sign-in, and whose invite links it opens. */
const serverUrl = process.env.PUBLIC_URL ?? '';
const host = serverUrl.startsWith('https:') ? new URL(serverUrl).hostname : undefined;

const IDENTIFIER = 'app.fairpenny';
const COPPER = '#9A4A12';

const config: ExpoConfig = {
  name: 'Fairpenny',
  slug: 'fairpenny',
  version: '1.0.0',
  scheme: 'fairpenny',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { de: './assets/permissions.de.json' },
  extra: { serverUrl },
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    associatedDomains: host ? [`applinks:${host}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: COPPER,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    intentFilters: host
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host, pathPrefix: '/join/' }],
          },
        ]
      : [],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/icon-notification.png', color: COPPER }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Fairpenny uses the camera to photograph receipts.',
        photosPermission: 'Fairpenny attaches the photos that you choose to an expense as receipts.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: '#FAF7F2',
        dark: { backgroundColor: '#131418' },
      },
    ],
  ],
};

export default config;
