const { execFileSync } = require('node:child_process');
const { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const app = path.join(__dirname, '..');

function run(cli, args, cwd, settings) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return execFileSync(process.execPath, [require.resolve(cli), ...args], { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

const WEB_VIEW = 'node_modules/react-native-webview';
const CHROME_CLIENT = `${WEB_VIEW}/android/src/main/java/com/reactnativecommunity/webview/RNCWebChromeClient.java`;

/** Generates the native projects in a copy, since prebuild also edits package.json and the web view's source. */
function prebuild(settings) {
  const root = mkdtempSync(path.join(tmpdir(), 'multipush-prebuild-'));
  const copy = path.join(root, 'app');
  const read = (file) => readFileSync(path.join(copy, file), 'utf8');
  const linked = (platform) =>
    Object.keys(
      JSON.parse(run('expo/bin/autolinking', ['react-native-config', '-p', platform, '--json'], app, settings))
        .dependencies,
    );
  /** Asks Expo's autolinking as the generated script would. */
  function expoModules(platform, script) {
    const excluded =
      read(script)
        .match(/exclude(?::| =) \[(.*)\]/)[1]
        .match(/[\w-]+/g) ?? [];
    const args = ['resolve', '-p', platform, '--json', ...excluded.flatMap((name) => ['--exclude', name])];
    return JSON.parse(run('expo/bin/autolinking', args, app, settings)).modules.map(({ packageName }) => packageName);
  }
  try {
    for (const file of [`${WEB_VIEW}/package.json`, CHROME_CLIENT])
      cpSync(path.join(app, '../..', file), path.join(copy, file));
    for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets', 'public']) {
      cpSync(path.join(app, name), path.join(copy, name), { recursive: true });
    }
    symlinkSync(path.join(app, '../../node_modules'), path.join(root, 'node_modules'), 'junction');
    run('expo/bin/cli', ['prebuild', '--no-install'], copy, settings);
    return {
      manifest: read('android/app/src/main/AndroidManifest.xml'),
      gradle: read('android/app/build.gradle'),
      plist: read('ios/Multipush/Info.plist'),
      entitlements: read('ios/Multipush/Multipush.entitlements'),
      rootGradle: read('android/build.gradle'),
      keepRules: read('android/app/proguard-rules.pro'),
      podfile: read('ios/Podfile'),
      xcode: read('ios/Multipush.xcodeproj/project.pbxproj'),
      extension: read('ios/NotificationService/NotificationService-Info.plist'),
      receiver: read('android/app/src/main/java/multipush/NotificationPictures.kt'),
      chromeClient: read(CHROME_CLIENT),
      modules: {
        android: [...linked('android'), ...expoModules('android', 'android/settings.gradle')],
        ios: [...linked('ios'), ...expoModules('apple', 'ios/Podfile')],
      },
    };
  } finally {
    rmSync(root, { recursive: true });
  }
}

describe('the default build', () => {
  let build;
  beforeAll(() => {
    build = prebuild({});
  });

  test.each(['messaging_auto_init', 'analytics_collection', 'data_collection_default'])(
    'keeps Firebase %s off',
    (name) => {
      expect(build.manifest).toContain(`android:name="firebase_${name}_enabled" android:value="false"`);
    },
  );

  test('keeps ML Kit from starting with the process, and links the module that starts it for a scan', () => {
    expect(build.manifest).toMatch(
      /<provider android:name="com\.google\.mlkit\.common\.internal\.MlKitInitProvider"[^>]* tools:node="remove"/,
    );
    expect(build.modules.android).toContain('ml-kit-starter');
  });

  test('asks Android for the camera, the network and vibration alone, and stays out of backups', () => {
    const asked = [
      ...build.manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
    ];
    expect(new Set(asked.map(([, name]) => name))).toEqual(new Set(['CAMERA', 'INTERNET', 'VIBRATE']));
    expect(build.manifest).toContain('android:allowBackup="false"');
  });

  test('asks iOS for the camera and the local network alone, and may push and sign in with Apple', () => {
    expect(build.plist.match(/NS\w+UsageDescription/g).sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
    for (const name of ['aps-environment', 'applesignin', 'time-sensitive']) expect(build.entitlements).toContain(name);
  });

  test('may use http:// on both systems', () => {
    expect(build.manifest).toContain('android:usesCleartextTraffic="true"');
    expect(build.plist).toMatch(
      /NSAppTransportSecurity<\/key>\s*<dict>\s*<key>NSAllowsArbitraryLoads<\/key>\s*<true\/>\s*<\/dict>/,
    );
  });

  test('refuses pages the camera on Android, and will not compile once that patch is undone', () => {
    const [, body] = build.chromeClient.match(/void onPermissionRequest\(.*\{\s+([^]*?)\n {4}\}/);
    expect(body).toMatch(/^request\.deny\(\);[^\n]*$/);
    expect(build.gradle).toContain(`.text.contains('${body}')`);
  });

  test.each(['android', 'ios'])("links on %s the Expo modules that the app calls, and not WeChat's", (platform) => {
    const needed = ['expo-notifications', 'expo-secure-store', 'expo-sqlite', 'expo-camera', 'expo-localization'];
    expect(build.modules[platform]).toEqual(expect.arrayContaining(needed));
    expect(build.modules[platform]).not.toContain('expo-native-wechat');
    expect(build.podfile + build.rootGradle).not.toMatch(/WechatOpenSDK|tencent/);
  });

  test('has the code that puts a picture in a notification, on both systems', () => {
    expect(build.xcode).toContain('"com.example.multipush.NotificationService"');
    expect(build.xcode).toMatch(/NotificationService\.swift"? in Sources \*\/,[^]*\.appex in Copy Files \*\/,/);
    expect(build.extension).toContain('com.apple.usernotifications.service');
    expect(build.manifest).toContain(
      '<receiver android:name="multipush.NotificationPictures" android:exported="false">',
    );
    expect(build.receiver).toMatch(/^package multipush\n[^]*class NotificationPictures /);
  });

  test('has nothing of JPush', () => {
    expect(build.modules.android).toContain('react-native-webview');
    expect(JSON.stringify(build)).not.toMatch(/jpush|jcore/i);
  });
});

test('settings add JPush to Android alone, and WeChat to both systems', () => {
  const build = prebuild({
    EXPO_PUBLIC_JPUSH_APP_KEY: '0123456789abcdef01234567',
    WECHAT_APP_ID: 'wx0123456789abcdef',
    WECHAT_UNIVERSAL_LINK: 'https://push.example.com/wechat/',
  });
  expect(build.modules.android).toEqual(expect.arrayContaining(['jpush-react-native', 'jcore-react-native']));
  expect(build.modules.ios).not.toContain('jpush-react-native');
  expect(build.gradle).toContain("JPUSH_APPKEY: '0123456789abcdef01234567'");
  expect(build.manifest).toContain('WXEntryActivity');
  for (const modules of Object.values(build.modules)) expect(modules).toContain('expo-native-wechat');
  expect(build.rootGradle).toMatch(/force 'com\.tencent\.mm\.opensdk:wechat-sdk-android:[\d.]+'/);
  expect(build.podfile).toMatch(/pod 'WechatOpenSDK', '[\d.]+'/);
  for (const kept of ['com.tencent.mm.opensdk', 'cn.jpush', 'cn.jiguang']) {
    expect(build.keepRules).toContain(`-keep class ${kept}.** { *; }`);
  }
  expect(build.plist).toContain('wx0123456789abcdef');
  expect(build.entitlements).toContain('applinks:push.example.com');
});
