import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.arrivage.mobile';
const BACKGROUND_COLOR = '#080E14';
const ACCENT_COLOR = '#E2C58D';

const FRENCH_PERMISSION_STRINGS = {
  NSLocationWhenInUseUsageDescription:
    'Arrivage utilise votre position, floutée d’au moins 500 m sur ce téléphone, pour trouver les arrivages proches.',
  NSCameraUsageDescription: 'Arrivage utilise l’appareil photo pour reconnaître vos cartes.',
  NSPhotoLibraryUsageDescription:
    'Arrivage lit la photo que vous choisissez pour reconnaître vos cartes.',
};

const ENGLISH_PERMISSION_STRINGS = {
  NSLocationWhenInUseUsageDescription:
    'Arrivage uses your location, blurred by at least 500 m on this phone, to find restocks nearby.',
  NSCameraUsageDescription: 'Arrivage uses the camera to recognise your cards.',
  NSPhotoLibraryUsageDescription: 'Arrivage reads the photo you choose to recognise your cards.',
};

const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
];

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Arrivage',
  slug: 'arrivage',
  scheme: 'arrivage',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: { fr: { ios: FRENCH_PERMISSION_STRINGS }, en: { ios: ENGLISH_PERMISSION_STRINGS } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'fr',
      CFBundleAllowMixedLocalizations: true,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'CSV',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.comma-separated-values-text'],
        },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      // Android tints a themed icon from the alpha channel.
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: CSV_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    // A backup would copy the binder and the pending writes to a third party.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      // expo-secure-store links androidx.biometric, which the session's entry does not use.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: FRENCH_PERMISSION_STRINGS.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: FRENCH_PERMISSION_STRINGS.NSCameraUsageDescription,
        photosPermission: FRENCH_PERMISSION_STRINGS.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-sharing',
      {
        ios: { enabled: true, activationRule: { supportsFileWithMaxCount: 1 } },
        android: { enabled: true, singleShareMimeTypes: CSV_MIME_TYPES },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    '@react-native-community/datetimepicker',
  ],
  extra: {
    apiUrl: process.env.API_URL,
    hasGoogleMapsApiKey: Boolean(googleMapsApiKey),
  },
};

export default config;
