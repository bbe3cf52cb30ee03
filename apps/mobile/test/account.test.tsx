import { launch } from './phone.tsx';
import { scrub } from '@multipush/contract/scrub';
import BarcodeScanning from '@react-native-ml-kit/barcode-scanning';
import * as Sentry from '@sentry/react-native';
import { configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import * as WeChat from 'expo-native-wechat';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState, Linking, Platform } from 'react-native';
import { account } from '../src/platform/native/account.ts';

jest.mock('@react-native-ml-kit/barcode-scanning', () => ({ scan: jest.fn(async () => []) }));
const mockStartMlKit = jest.fn();
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireOptionalNativeModule = (name) =>
    name === 'MlKitStarter' ? { start: () => mockStartMlKit() } : expo.requireOptionalNativeModule(name);
  return { ...expo, requireOptionalNativeModule };
});
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), close: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { wechat: { appId: 'wx0123456789abcdef' } } } }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ delete: jest.fn() })) }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  isAvailableAsync: async () => require('react-native').Platform.OS === 'ios',
  signInAsync: jest.fn(),
  AppleAuthenticationButton({ onPress }) {
    const { Button } = require('react-native');
    return <Button title="Apple's own button" accessibilityLabel="Apple's own button" onPress={onPress} />;
  },
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
  CameraView: class extends require('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/picture.jpg' });
    componentDidMount = () => this.props.onCameraReady();
    render = () => null;
  },
}));
// The shapes are those of the library's native code, which differ from its types.
jest.mock('expo-native-wechat', () => ({
  NativeWechatShareScene: { WXSceneSession: 0 },
  registerApp: jest.fn(),
  isWechatInstalled: jest.fn(async () => ({ success: true })),
  sendAuthRequest: jest.fn(async ({ state }) => ({
    data: { code: 'wechat-code', state: require('react-native').Platform.OS === 'ios' ? state : null },
  })),
  shareWebpage: jest.fn(async () => ({ success: true })),
}));

configure({ asyncUtilTimeout: 30_000 });
beforeEach(() => jest.clearAllMocks());

const LOGIN_ID = '0194d1b2-7c3e-4a10-8f21-5b6c7d8e9f01';
const settings = { consentAt: '2027-01-01T00:00:00Z', serverUrl: 'https://push.example.com' };
const user = { id: 'ops', status: 'active', email: null, phone: null, methods: ['wechat'], timeZone: 'UTC' };
const session = { accessToken: 'access', refreshToken: 'refresh', user };
const server = { signInMethods: ['email', 'apple', 'wechat', 'oidc'], pushProviders: [], sentryDsn: null };
const answers = {
  'GET /api/server': server,
  'GET /api/account': user,
  'GET /api/messages': { items: [], removedIds: [], cursor: '0', hasMore: false, unreadCount: 0 },
  'POST /api/auth/apple/nonce': { nonce: 'fresh-nonce' },
  'POST /api/auth/oidc': { url: 'https://id.example.com/auth', flow: 'sealed' },
  'POST /api/auth/pairing': { secret: 'secret', checkNumber: 42 },
  'POST /api/auth/pairing/collect': { session },
  'POST /api/auth/provider': session,
  'POST /api/account/deletion': { purgeAt: '2027-01-14T00:00:00Z' },
  [`POST /api/web-logins/${LOGIN_ID}/scan`]: { clientInfo: 'Chrome/macOS' },
};

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const bodiesOf = (requests, wanted) => requests.filter(({ route }) => route === wanted).map(({ body }) => body);

async function openAccount(methods = user.methods) {
  const stored = { settings, session: { session } };
  const { requests } = await launch({ stored, answers: { ...answers, 'GET /api/account': { ...user, methods } } });
  await press('Account', 'tab');
  return requests;
}

test("Sentry and WeChat's SDK start only after Agree", async () => {
  const dsn = 'https://key@sentry.example.com/1';
  const stored = { settings: { serverUrl: settings.serverUrl } };
  await launch({ stored, answers: { 'GET /api/server': { ...server, sentryDsn: dsn } } });
  await screen.findByRole('button', { name: 'Agree' });
  for (const start of [Sentry.init, WeChat.registerApp]) expect(start).not.toHaveBeenCalled();

  await press('Agree');
  await screen.findByRole('button', { name: 'Sign in with WeChat' });
  const scrubbing = { dsn, beforeSend: scrub, maxBreadcrumbs: 0, enableNative: false };
  await waitFor(() => expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining(scrubbing)));
  expect(screen.queryAllByLabelText("Apple's own button")).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

if (Platform.OS === 'ios') {
  test("Apple gets the server's nonce, and a cancelled sheet is no error", async () => {
    const credential = { identityToken: 'identity', authorizationCode: 'authorization' };
    signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' }).mockResolvedValueOnce(credential);
    expect(await account.apple.authorize('unused')).toBeUndefined();

    const { requests } = await launch({ stored: { settings }, answers });
    await press("Apple's own button");
    await screen.findByRole('tab', { name: 'Account' });
    expect(signInAsync).toHaveBeenLastCalledWith({ nonce: 'fresh-nonce' });
    expect(bodiesOf(requests, 'POST /api/auth/provider')).toMatchObject([
      { proof: { method: 'apple', ...credential }, device: { platform: 'ios' } },
    ]);
  });
}

const apple = { method: 'apple', identityToken: 'identity', authorizationCode: 'authorization' };
const providers = [
  { name: 'WeChat', proof: { method: 'wechat', code: 'wechat-code' } },
  ...(Platform.OS === 'ios' ? [{ name: 'Apple', proof: apple }] : []),
];

test.each(providers)('$name is linked to a signed-in account', async ({ name, proof }) => {
  signInAsync.mockResolvedValue(apple);
  const requests = await openAccount(['oidc']);
  await press(/Sign-in methods/);
  await press(`Link ${name}`);
  await screen.findByText(`${name} linked`);
  expect(bodiesOf(requests, 'POST /api/account/methods')).toEqual([{ proof }]);
});

test.each(providers)('an account without an address is deleted by a fresh $name sign-in', async ({ name, proof }) => {
  signInAsync.mockResolvedValue(apple);
  const requests = await openAccount([proof.method]);
  await press('Delete account');
  await screen.findByText(`Sign in with ${name} once more.`);
  await press('Delete account');
  await press('Delete');
  await screen.findByText('Sign in to Multipush');
  expect(bodiesOf(requests, 'POST /api/account/deletion')).toEqual([{ proof }]);
});

test("OpenID Connect goes through the system's browser", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'multipush://oidc?code=1&state=native.2' });
  const { requests } = await launch({ stored: { settings }, answers });
  await press('Sign in with SSO');
  await screen.findByRole('tab', { name: 'Account' });
  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://id.example.com/auth', 'multipush://oidc');
  const proof = { method: 'oidc', flow: 'sealed', answer: 'code=1&state=native.2' };
  expect(bodiesOf(requests, 'POST /api/auth/provider')).toMatchObject([{ proof }]);
});

test('a build that names no server takes it from a pairing code', async () => {
  BarcodeScanning.scan.mockResolvedValueOnce([{ value: 'https://example.org/push/app/#pair=482913572046' }]);
  const { requests } = await launch({ stored: { settings: { consentAt: settings.consentAt } }, answers });
  await press('Pair with the console');
  await press('Scan the QR code');
  await screen.findByRole('tab', { name: 'Account' });
  expect(bodiesOf(requests, 'POST /api/auth/pairing')).toMatchObject([{ code: '482913572046' }]);
  expect(new Set(requests.map(({ config }) => config.baseURL))).toEqual(new Set(['https://example.org/push']));
});

test("WeChat's code signs in", async () => {
  const { requests } = await launch({ stored: { settings }, answers });
  await press('Sign in with WeChat');
  await screen.findByRole('tab', { name: 'Account' });
  const proof = { method: 'wechat', code: 'wechat-code' };
  expect(bodiesOf(requests, 'POST /api/auth/provider')).toMatchObject([{ proof, consentAt: settings.consentAt }]);
});

test('WeChat gives no code when it is denied, left unanswered or answers another request', async () => {
  WeChat.sendAuthRequest.mockRejectedValueOnce(new Error('[Native Wechat]: (-4) null'));
  expect(await account.wechat.authorize()).toBeUndefined();

  WeChat.sendAuthRequest.mockResolvedValueOnce({ data: { code: 'theirs', state: 'another' } });
  await expect(account.wechat.authorize()).rejects.toThrow('another request');

  jest.useFakeTimers();
  WeChat.sendAuthRequest.mockReturnValueOnce(new Promise(() => {}));
  const unanswered = account.wechat.authorize();
  await jest.advanceTimersByTimeAsync(60_000);
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange('active');
  await jest.advanceTimersByTimeAsync(3000);
  jest.useRealTimers();
  expect(await unanswered).toBeUndefined();
});

test('a link is shared to a WeChat chat, and a missing WeChat is known to be so', async () => {
  await account.wechat.shareLink({ url: 'https://example.com/', title: 'Status' });
  expect(WeChat.shareWebpage).toHaveBeenCalledWith({ webpageUrl: 'https://example.com/', title: 'Status', scene: 0 });
  WeChat.isWechatInstalled.mockResolvedValueOnce({ success: false });
  expect(await account.wechat.isAvailable()).toBe(false);
});

test('ML Kit starts only for a scan, and reads a login code from a picture, which is then deleted', async () => {
  const code = { value: `multipush://web-login/${LOGIN_ID}` };
  BarcodeScanning.scan.mockRejectedValueOnce(new Error('blurred')).mockResolvedValueOnce([code, code]);
  const requests = await openAccount();
  expect(mockStartMlKit).not.toHaveBeenCalled();
  await press('QR Scanner');
  await screen.findByText('Sign in to web console on Chrome/macOS?');
  expect(mockStartMlKit.mock.invocationCallOrder[0]).toBeLessThan(BarcodeScanning.scan.mock.invocationCallOrder[0]);
  await press('Confirm');
  await screen.findByText('Signed in on Chrome/macOS');

  const steps = requests.filter(({ route }) => route.includes(LOGIN_ID)).map(({ route }) => route.split('/').at(-1));
  expect(steps).toEqual(['scan', 'confirm']);
  expect(File.mock.results.slice(0, 2).map(({ value }) => value.delete.mock.calls.length)).toEqual([1, 1]);
});

test('a refused camera leads to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openAccount();
  await press('QR Scanner');
  await screen.findByText('Camera access is off');
  await press('Settings');
  expect(openSettings).toHaveBeenCalled();
});
