import type { ExpoConfig } from 'expo/config';
import colors from './constants/colors.json';

const APP_ID = process.env.APP_ID ?? 'com.example.marketplace';
const CAMERA_REASON = 'Sellers use the camera to photograph products and scan barcodes.';
const LOCATION_REASON =
  'Your location fills in an address. Delivery partners also share it with the customer during a delivery.';

const interFaces = [
  { weight: 400, name: '400Regular' },
  { weight: 600, name: '600SemiBold' },
  { weight: 700, name: '700Bold' },
].map(({ weight, name }) => ({
  weight,
  path: `../node_modules/@expo-google-fonts/inter/${name}/Inter_${name}.ttf`,
}));

const config: ExpoConfig = {
  name: 'Marketplace',
  slug: 'delivery-marketplace',
  scheme: 'marketplace',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    // Plain HTTP reaches a development server on the local network, and nothing else.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.brand },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: colors.brand },
  experiments: { typedRoutes: true, reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: colors.brand },
    ],
    [
      'expo-font',
      {
        ios: { fonts: interFaces.map((face) => face.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: interFaces }] },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Sellers choose product photos and a store logo from the library.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission:
          'Delivery partners keep sharing their position with the customer while the app is in the background, until the delivery ends.',
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { icon: './assets/splash.png', color: colors.brand }],
    '@rnmapbox/maps',
  ],
};

export default config;
