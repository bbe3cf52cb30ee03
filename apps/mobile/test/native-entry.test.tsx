import { launch, tapNotification } from './phone.tsx';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { BackHandler, Platform, Share } from 'react-native';

configure({ asyncUtilTimeout: 30_000 });
beforeEach(() => jest.clearAllMocks());

const message = {
  id: '0194d1b2-7c3e-7a10-8f21-5b6c7d8e9f01',
  seq: 1,
  title: 'Disk almost full',
  preview: 'db-1 is at 91%',
  content: '**db-1** is at 91%',
  contentType: 'markdown',
  url: 'https://status.example.com/db-1',
  params: {},
  priority: 'high',
  requestedChannels: ['app'],
  topicId: null,
  source: 'CI',
  createdAt: '2027-01-07T03:00:00Z',
  readAt: null,
};

const signedIn = {
  stored: {
    settings: { consentAt: '2027-01-01T00:00:00Z', serverUrl: 'https://push.example.com' },
    session: { session: { accessToken: 'access', refreshToken: 'refresh', user: { id: 'ops', status: 'active' } } },
  },
  answers: {
    'GET /api/server': {
      publicUrl: 'https://push.example.com',
      signInMethods: ['email'],
      pushProviders: ['apns', 'fcm'],
      trustedDomains: ['example.com'],
      sentryDsn: null,
    },
    'GET /api/messages': { items: [message], removedIds: [], cursor: '1', hasMore: false, unreadCount: 1 },
    [`GET /api/messages/${message.id}`]: message,
  },
};

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const topWebView = () => screen.container.queryAll(({ type }) => type === 'WebView').at(-1);

test('check 1: before consent nothing is requested or registered, and Exit closes the app where it can', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  const { requests } = await launch();
  await press('Exit');

  expect(exitApp).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(screen.queryAllByText('Nothing was collected')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  expect(requests).toEqual([]);
  const { getDevicePushTokenAsync, requestPermissionsAsync, unregisterForNotificationsAsync } = Notifications;
  for (const call of [
    WebSocket,
    NetInfo.addEventListener,
    getDevicePushTokenAsync,
    requestPermissionsAsync,
    unregisterForNotificationsAsync,
  ]) {
    expect(call).not.toHaveBeenCalled();
  }
});

test('a build that names no server asks for one, then offers its sign-in methods', async () => {
  await launch({ answers: { 'GET /api/server': { product: 'multipush', signInMethods: ['phone'] } } });
  await press('Agree');
  await fireEvent.changeText(await screen.findByLabelText('Server address'), 'push.example.com');
  await press('Connect');
  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

test("the device's push token is registered, and again when it changes", async () => {
  const { requests, changePushToken } = await launch(signedIn);
  const registered = () => requests.filter(({ route }) => route === 'PUT /api/devices/current/push').at(-1)?.body;
  const provider = Platform.OS === 'ios' ? 'apns' : 'fcm';

  await waitFor(() => expect(registered()).toMatchObject({ provider, token: 'first-token' }));
  await act(() => changePushToken('second-token'));
  await waitFor(() => expect(registered()).toMatchObject({ provider, token: 'second-token' }));
  expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(1);
});

test('a refused permission shows the banner with a way to Settings', async () => {
  await launch({ ...signedIn, allowsPush: false });
  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.getByText('Push off — messages still arrive in the inbox')).toBeOnTheScreen();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('check 8: a tap that comes before the app is ready opens the message and marks it read', async () => {
  tapNotification(message.id);
  const { requests } = await launch(signedIn);

  await screen.findByRole('button', { name: 'Open Link' });
  expect(topWebView().props.source.html).toContain('<strong>db-1</strong>');
  await waitFor(() => expect(requests.map(({ route }) => route)).toContain(`PATCH /api/messages/${message.id}/read`));
});

test('the browser warns once a trusted link redirects to a third party, and shares where it ended up', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const warning = 'Third-party site — proceed carefully';
  tapNotification(message.id);
  await launch(signedIn);
  await press('Open Link');
  await screen.findByText('status.example.com');
  expect(screen.queryByText(warning)).toBeNull();

  await fireEvent(topWebView(), 'navigationStateChange', { url: 'https://example.net/offer', title: 'Offer' });
  expect(screen.getByText(warning)).toBeOnTheScreen();
  await press('Share');
  await press('Share…');
  expect(Object.values(share.mock.calls[0][0])).toContain('https://example.net/offer');
});
