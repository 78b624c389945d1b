import type { ExpoConfig } from 'expo/config';
import { withNativeCorrections } from './config-plugins';
import firebaseFiles from './firebase-files';
import { version } from './package.json';

const APP_ID = process.env.APP_ID || 'com.arclothing.app';
const ACCENT = '#D4313E';
const PAGE = '#F9FAFC';

const CAMERA = 'The camera shows clothes on you, and takes the photos that you choose to upload.';
const PHOTOS = 'Choose a photo to try clothes on, or for your profile or products.';
const SAVING = 'Try-on pictures are added to your photos when you tap Save.';
const LOCATION =
  'Your location fills in an address. For delivery partners, it finds nearby jobs and shows customers where their parcel is.';

const firebasePlugins: ExpoConfig['plugins'] =
  firebaseFiles.android || firebaseFiles.ios
    ? [
        // ML Kit ships static frameworks, which Firebase accepts only through CocoaPods.
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
      ]
    : [];

const config: ExpoConfig = {
  name: 'Ar Clothing',
  slug: 'ar-clothing',
  version,
  // Google's sign-in returns to a scheme named after the application id.
  scheme: ['arclothing', APP_ID],
  orientation: 'portrait',
  // Android honours this only through expo-system-ui.
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles.android,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    // Libraries declare these, but the system's picker needs no right to read the gallery.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: PAGE },
    ],
    [
      'expo-build-properties',
      // Built with the iOS 27 SDK, an app without scenes is ended at launch.
      { ios: { enableSceneSupport: true, ...(firebaseFiles.ios && { useFrameworks: 'static' }) } },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA, photosPermission: PHOTOS, microphonePermission: false },
    ],
    [
      'expo-media-library',
      { photosPermission: PHOTOS, savePhotosPermission: SAVING, granularPermissions: [] },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY }],
    ...firebasePlugins,
  ],
};

export default withNativeCorrections(config);
