import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'app.shipiao.mobile';
const MAX_SHARED_FILE_COUNT = 100;
const CAMERA_PERMISSION = 'Shipiao uses the camera to photograph your invoices and read them.';
const PHOTOS_PERMISSION = 'Shipiao reads the invoice photos that you choose.';

// Mail and wallet apps label OFD files inconsistently, often as application/octet-stream.
const ANDROID_MIME_TYPES = [
  'application/pdf',
  'application/ofd',
  'application/vnd.ofd',
  'application/octet-stream',
  'application/xml',
  'text/xml',
  'application/zip',
  'application/x-zip-compressed',
  'image/*',
];

// iOS has no built-in type identifier for OFD.
const OFD_TYPE_IDENTIFIER = `${BUNDLE_ID}.ofd`;
const IOS_TYPE_IDENTIFIERS = [
  'com.adobe.pdf',
  OFD_TYPE_IDENTIFIER,
  'public.xml',
  'public.zip-archive',
  'public.image',
];

const INTER_FONTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((style) => ({
  path: require.resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`),
  weight: Number.parseInt(style, 10),
}));

const config: ExpoConfig = {
  name: 'Shipiao',
  slug: 'shipiao',
  version: '1.0.0',
  scheme: 'shipiao',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  locales: {
    en: {
      ios: {
        CFBundleDisplayName: 'Shipiao',
        NSCameraUsageDescription: CAMERA_PERMISSION,
        NSPhotoLibraryUsageDescription: PHOTOS_PERMISSION,
      },
      android: { app_name: 'Shipiao' },
    },
    'zh-Hans': {
      ios: {
        CFBundleDisplayName: '拾票',
        NSCameraUsageDescription: '拾票需要使用相机拍摄并识别发票。',
        NSPhotoLibraryUsageDescription: '拾票需要读取您选择的发票照片。',
      },
      android: { app_name: '拾票' },
    },
  },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // "Open with" then delivers a copy, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Invoice',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: IOS_TYPE_IDENTIFIERS,
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: OFD_TYPE_IDENTIFIER,
          UTTypeDescription: 'OFD document',
          UTTypeConformsTo: ['public.data'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['ofd'],
            'public.mime-type': ['application/ofd'],
          },
        },
      ],
    },
  },
  android: {
    package: BUNDLE_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      monochromeImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: '#1563C7',
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  web: { output: 'single', favicon: require.resolve('./assets/favicon.png') },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: { ios: ['en', 'zh-Hans'] } }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${BUNDLE_ID}`,
          activationRule: {
            supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ANDROID_MIME_TYPES,
          multipleShareMimeTypes: ANDROID_MIME_TYPES,
        },
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: INTER_FONTS.map((font) => font.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FONTS }] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/splash-icon.png'),
        imageWidth: 120,
        backgroundColor: '#F4F6F8',
        dark: { backgroundColor: '#070B14' },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
