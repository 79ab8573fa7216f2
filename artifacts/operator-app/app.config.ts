import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { version } from '../../package.json';

const NAVY = '#0D1B2A';
const APP_ID = 'com.remotedrone.operator';

const { SERVICE_URL, MAPBOX_PUBLIC_TOKEN, IDENTITY_APP_URL } = process.env;

if (MAPBOX_PUBLIC_TOKEN && !MAPBOX_PUBLIC_TOKEN.startsWith('pk.')) {
  throw new Error('MAPBOX_PUBLIC_TOKEN must be a public token (pk.…): it is built into the app.');
}
if (IDENTITY_APP_URL && !URL.canParse(IDENTITY_APP_URL)) {
  throw new Error('IDENTITY_APP_URL must be an address, such as identity://authorize.');
}

/** Both systems hide an installed app from one that does not declare that it looks for it. */
const identityScheme = IDENTITY_APP_URL && new URL(IDENTITY_APP_URL).protocol.slice(0, -1);

const withIdentityAppQuery: ConfigPlugin<string> = (config, scheme) =>
  withAndroidManifest(config, (android) => {
    android.modResults.manifest.queries.push({
      intent: [
        {
          action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
          data: [{ $: { 'android:scheme': scheme } }],
        },
      ],
    });
    return android;
  });

const config: ExpoConfig = {
  name: 'Remote Drone',
  slug: 'remote-drone',
  version,
  scheme: 'remotedrone',
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      LSApplicationQueriesSchemes: identityScheme ? [identityScheme] : [],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NAVY,
    },
    // Libraries ask for these; the app shows the drone's position and never the phone's.
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY, lang: 'en' },
  plugins: [
    'expo-router',
    'expo-video',
    'expo-web-browser',
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { serviceUrl: SERVICE_URL, mapboxPublicToken: MAPBOX_PUBLIC_TOKEN },
};

export default identityScheme ? withIdentityAppQuery(config, identityScheme) : config;
