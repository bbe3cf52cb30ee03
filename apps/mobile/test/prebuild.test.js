const { execFileSync } = require('node:child_process');
const { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const app = path.join(__dirname, '..');

function run(cli, args, cwd, settings) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return execFileSync(process.execPath, [require.resolve(cli), ...args], { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

/** Generates the native projects in a copy, since prebuild also edits package.json. */
function prebuild(settings) {
  const copy = mkdtempSync(path.join(tmpdir(), 'multipush-prebuild-'));
  const read = (file) => readFileSync(path.join(copy, file), 'utf8');
  const linked = (platform) =>
    Object.keys(
      JSON.parse(run('expo/bin/autolinking', ['react-native-config', '-p', platform, '--json'], app, settings))
        .dependencies,
    );
  try {
    for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets', 'public']) {
      cpSync(path.join(app, name), path.join(copy, name), { recursive: true });
    }
    symlinkSync(path.join(app, '../../node_modules'), path.join(copy, 'node_modules'), 'junction');
    run('expo/bin/cli', ['prebuild', '--no-install'], copy, settings);
    return {
      manifest: read('android/app/src/main/AndroidManifest.xml'),
      gradle: read('android/app/build.gradle'),
      plist: read('ios/Multipush/Info.plist'),
      entitlements: read('ios/Multipush/Multipush.entitlements'),
      modules: { android: linked('android'), ios: linked('ios') },
    };
  } finally {
    rmSync(copy, { recursive: true });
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

  test('asks Android for the camera, the network and vibration alone, and stays out of backups', () => {
    const asked = [
      ...build.manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
    ];
    expect(new Set(asked.map(([, name]) => name))).toEqual(new Set(['CAMERA', 'INTERNET', 'VIBRATE']));
    expect(build.manifest).toContain('android:allowBackup="false"');
  });

  test('asks iOS for the camera alone, and may push and sign in with Apple', () => {
    expect(build.plist.match(/NS\w+UsageDescription/g)).toEqual(['NSCameraUsageDescription']);
    for (const name of ['aps-environment', 'applesignin', 'time-sensitive']) expect(build.entitlements).toContain(name);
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
  expect(build.plist).toContain('wx0123456789abcdef');
  expect(build.entitlements).toContain('applinks:push.example.com');
});
