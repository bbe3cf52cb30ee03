import type { ExpoConfig } from 'expo/config';

const {
  APP_ID = 'com.example.multipush',
  APP_PATH = '/app',
  GOOGLE_SERVICES_FILE,
  WECHAT_APP_ID,
  WECHAT_UNIVERSAL_LINK,
  EXPO_PUBLIC_JPUSH_APP_KEY,
} = process.env;

const ACCENT = '#0A6670';

/** Libraries ask for these, and the app needs none of them. */
const blockedPermissions = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'READ_PHONE_STATE',
  'GET_TASKS',
  'QUERY_ALL_PACKAGES',
].map((name) => `android.permission.${name}`);

const plugins: NonNullable<ExpoConfig['plugins']> = [
  './plugins/with-firebase-off-until-consent.js',
  './plugins/with-ml-kit-off-until-scan.js',
  './plugins/with-no-capture-in-pages.js',
  './plugins/with-notification-pictures.js',
  './plugins/with-plain-http.js',
  ['./plugins/with-wechat-sdk.js', { isLinked: Boolean(WECHAT_APP_ID) }],
  ['expo-notifications', { icon: './public/mark.png', color: ACCENT, defaultChannel: 'normal' }],
  [
    'expo-camera',
    {
      cameraPermission: 'Multipush uses the camera to scan the QR codes that sign in this phone and the web console.',
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
  'expo-apple-authentication',
  ['@sentry/react-native/expo', { disableAutoUpload: true }],
];
if (WECHAT_APP_ID) plugins.push('expo-native-wechat');
if (EXPO_PUBLIC_JPUSH_APP_KEY) plugins.push(['./plugins/with-jpush.js', { appKey: EXPO_PUBLIC_JPUSH_APP_KEY }]);

const config: ExpoConfig = {
  name: 'Multipush',
  slug: 'multipush',
  scheme: WECHAT_APP_ID ? ['multipush', WECHAT_APP_ID] : 'multipush',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: {
    'zh-Hans': {
      ios: {
        NSLocalNetworkUsageDescription: 'Multipush 需要访问本地网络，以连接其中的服务器并打开消息里的链接。',
        NSCameraUsageDescription: 'Multipush 需要使用相机扫描二维码，以登录本机或网页控制台。',
      },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    // High and urgent messages pass a Focus mode only with this.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    associatedDomains: WECHAT_UNIVERSAL_LINK ? [`applinks:${new URL(WECHAT_UNIVERSAL_LINK).host}`] : undefined,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Multipush uses the local network to reach a server there, and to open links in your messages.',
      ...(WECHAT_APP_ID && { LSApplicationQueriesSchemes: ['weixin', 'weixinULAPI', 'weixinURLParamsAPI'] }),
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive.png',
      monochromeImage: './assets/adaptive.png',
      backgroundColor: ACCENT,
    },
    allowBackup: false,
    blockedPermissions,
  },
  web: { output: 'single' },
  experiments: { baseUrl: APP_PATH },
  extra: WECHAT_APP_ID ? { wechat: { appId: WECHAT_APP_ID, universalLink: WECHAT_UNIVERSAL_LINK } } : {},
  plugins,
};

export default config;
