import { changeAppState, launch, showNotification, tapNotification } from './phone.tsx';
import { signOut } from '@multipush/contract/sign-in';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { configure, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import JPush from 'jpush-react-native';
import { Linking, Platform, TextInput } from 'react-native';
import { native } from '../src/platform/native/index.ts';
import { createJPush } from '../src/platform/native/jpush.ts';
import { Sheet } from '../src/ui/Sheet.tsx';
import { MomentPicker, TimeOfDayPicker } from '../src/ui/TimePickers.tsx';

jest.mock('jpush-react-native', () => ({
  init() {},
  resumePush() {},
  addConnectEventListener() {},
  addNotificationListener: jest.fn(),
  getRegistrationID: (answer) => answer({ registerID: 'registration' }),
}));

configure({ asyncUtilTimeout: 30_000 });
beforeEach(() => jest.clearAllMocks());

const isAndroid = Platform.OS === 'android';
const OWN_SERVER = 'http://192.168.1.20:3000';
native.defaultServerUrl = 'https://default.example.com';

const [first, second] = [1, 2].map((seq) => ({
  id: `0194d1b2-7c3e-7a10-8f21-5b6c7d8e9f0${seq}`,
  seq,
  title: `Alert ${seq}`,
  preview: '',
  content: 'db-1 is down',
  contentType: 'text',
  url: 'https://status.example.com/',
  params: {},
  priority: 'urgent',
  requestedChannels: ['app'],
  createdAt: '2027-01-05T03:00:00Z',
  readAt: null,
}));
const user = { id: 'ops', status: 'active', methods: ['email'], timeZone: 'UTC' };
const session = { accessToken: 'access', refreshToken: 'refresh', user };
const settings = { consentAt: '2027-01-01T00:00:00Z', serverUrl: OWN_SERVER };
const inboxOf = (items) => ({ items, removedIds: [], cursor: '1', hasMore: false, unreadCount: items.length });

async function start(stored: object = { settings, session: { session, serverUrl: OWN_SERVER } }) {
  const answers = {
    'GET /api/server': { signInMethods: ['email'], pushProviders: ['apns', 'fcm'], sentryDsn: null },
    'GET /api/account': user,
    'GET /api/messages': inboxOf([first]),
    [`GET /api/messages/${first.id}`]: first,
  };
  const phone = await launch({ stored, answers });
  const bodiesOf = (wanted) => phone.requests.filter(({ route }) => route.endsWith(wanted)).map(({ body }) => body);
  const serversShownToken = () => [
    ...new Set(phone.requests.filter(({ config }) => config.headers.Authorization).map(({ config }) => config.baseURL)),
  ];
  return { ...phone, answers, bodiesOf, serversShownToken };
}

const press = async (name, role = 'button') => userEvent.press((await screen.findAllByRole(role, { name })).at(-1));
const webViews = () => screen.container.queryAll(({ type }) => type === 'WebView');

describe("a sign-in's tokens", () => {
  test('go to their own server alone, from version 0.3.0 through a new default to a reinstall, which ends it', async () => {
    const upgraded = await start({ settings, session: { session } });
    await screen.findByRole('tab', { name: 'Account' });
    const keychain = upgraded.stored('session');
    await screen.unmount();

    const rebuilt = await start({ settings: { consentAt: settings.consentAt }, session: keychain });
    await screen.findByRole('tab', { name: 'Account' });
    await screen.unmount();

    const reinstalled = await start({ session: keychain });
    await press('Agree');
    await waitFor(() => expect(reinstalled.bodiesOf(signOut.path)).toHaveLength(1));
    for (const phone of [upgraded, rebuilt, reinstalled]) expect(phone.serversShownToken()).toEqual([OWN_SERVER]);
  });

  test('are dropped if their server is not known', async () => {
    const phone = await start({ session: { session } });
    await press('Agree');
    await screen.findByRole('button', { name: /default\.example\.com/ });
    expect(phone.serversShownToken()).toEqual([]);
    expect(phone.stored('session').session).toBeUndefined();
  });
});

test('the phone leaves its push service on signing out, and not before signing in', async () => {
  await start({ settings: { serverUrl: OWN_SERVER } });
  await press('Agree');
  await screen.findByText(/This server is not encrypted/);
  expect(Notifications.unregisterForNotificationsAsync).not.toHaveBeenCalled();
  await screen.unmount();

  await start();
  await press('Account', 'tab');
  await press('Sign out');
  await screen.findByText(/This device stops ringing/);
  await press('Sign out');
  await waitFor(() => expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1));
});

test('tapping one alert leaves another that the app has yet to hear of, and both are reported as shown', async () => {
  const phone = await start();
  await waitFor(() => expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(1));
  changeAppState('background');
  for (const { id } of [first, second]) showNotification(id);

  // Even this sync is answered from before the second alert.
  phone.answers['GET /api/messages'] = { ...inboxOf([{ ...first, readAt: first.createdAt }]), unreadCount: 0 };
  const syncs = phone.bodiesOf('GET /api/messages').length;
  tapNotification(first.id);
  changeAppState('active');
  await waitFor(() => expect(phone.bodiesOf('GET /api/messages').length).toBeGreaterThan(syncs));
  await screen.findByRole('button', { name: 'Open Link' });

  const reported = () => phone.bodiesOf('/shown').flatMap(({ items }) => items.map(({ messageId }) => messageId));
  await waitFor(() => expect(reported()).toEqual([first.id, second.id]));
  expect([...phone.tray.keys()]).toEqual([second.id]);
});

test("a notification's Acknowledge button is heeded even when it starts the app", async () => {
  tapNotification(first.id, 'acknowledge');
  const phone = await start();
  await screen.findByText('Acknowledged');
  expect(phone.bodiesOf(`POST /api/messages/${first.id}/acknowledge`)).toHaveLength(1);
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('alert', [
    expect.objectContaining({ identifier: 'acknowledge', buttonTitle: 'Acknowledge' }),
  ]);
});

test('pages get no camera or location, and one that the system kills comes back unless it keeps dying', async () => {
  const kill = () => fireEvent(webViews().at(-1), isAndroid ? 'renderProcessGone' : 'contentProcessDidTerminate');
  tapNotification(first.id);
  await start();
  await screen.findByRole('button', { name: 'Open Link' });
  const [body] = webViews();
  await kill();
  expect(webViews().map((view) => view === body)).toEqual([false]);

  await press('Open Link');
  await screen.findByText('status.example.com');
  await fireEvent(webViews().at(-1), 'navigationStateChange', { url: 'https://status.example.com/db', title: 'db' });
  await kill();
  const confined = { mediaCapturePermissionGrantType: 'deny', geolocationEnabled: false };
  expect(webViews().map(({ props }) => props)).toMatchObject([
    confined,
    { ...confined, source: { uri: 'https://status.example.com/db' } },
  ]);
  await kill();
  expect(screen.getByText("This page didn't load")).toBeOnTheScreen();
});

test('on iOS, a sheet puts away the keyboard of the field behind it', async () => {
  const field = {};
  const spies = [
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field),
    jest.spyOn(TextInput.State, 'blurTextInput').mockImplementation(() => {}),
  ];
  await render(<Sheet title="Channels" onClose={() => {}} />);
  expect(TextInput.State.blurTextInput.mock.calls).toEqual(isAndroid ? [] : [[field]]);
  for (const spy of spies) spy.mockRestore();
});

if (isAndroid) {
  test('each priority that rings has a channel that vibrates, and Devices leads to the settings of the urgent one', async () => {
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    await start();
    await press('Account', 'tab');
    await press(/^Devices/);
    await press('Let urgent alerts pass Do Not Disturb');

    expect(Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls)).toMatchObject({
      normal: { enableVibrate: true, bypassDnd: false },
      high: { enableVibrate: true, bypassDnd: false },
      urgent: { enableVibrate: true, bypassDnd: true },
    });
    expect(sendIntent.mock.calls[0][1]).toContainEqual({ key: 'android.provider.extra.CHANNEL_ID', value: 'urgent' });
  });

  test("JPush's notifications are matched to their messages after a restart, and a later twin is not", async () => {
    await start({ settings });
    await createJPush('key').register();
    const [[tell]] = JPush.addNotificationListener.mock.calls;
    tell({
      notificationEventType: 'notificationArrived',
      title: 'Down',
      content: 'db-1',
      extras: { messageId: first.id },
    });

    const idOfShownAt = async (date) =>
      (await createJPush('key').dataOf({ date, request: { content: { title: 'Down', body: 'db-1' } } }))?.messageId;
    expect([await idOfShownAt(Date.now()), await idOfShownAt(Date.now() + 60_000)]).toEqual([first.id, undefined]);
  });
}

describe("the system's picker", () => {
  const openPicker = async (label) => isAndroid && press(new RegExp(label));
  const picker = () =>
    isAndroid
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.container.queryAll(({ type }) => type === 'DateTimePicker')[0].props;

  test('gives a time of day whatever the zone', async () => {
    const onChange = jest.fn();
    await render(<TimeOfDayPicker label="From" value="22:30" onChange={onChange} />);
    await openPicker('From');
    expect(picker()).toMatchObject({ mode: 'time', timeZoneName: 'UTC', value: new Date('2000-01-01T22:30:00Z') });
    picker().onValueChange({}, new Date('2000-01-01T07:05:00Z'));
    expect(onChange.mock.calls).toEqual([['07:05']]);
  });

  test('gives a moment within its range, on Android only once both day and time are chosen', async () => {
    const onChange = jest.fn();
    const [earliest, day, moment, latest] = ['05T09', '07T09', '07T18', '30T09'].map(
      (at) => new Date(`2027-01-${at}:00:00Z`),
    );
    await render(<MomentPicker label="Send at" value={earliest} {...{ earliest, latest, onChange }} />);
    await openPicker('Send at');
    expect(picker()).toMatchObject({ minimumDate: earliest, maximumDate: latest });
    if (isAndroid) picker().onValueChange({}, day);
    expect(picker()).toMatchObject(isAndroid ? { mode: 'time', value: day } : { mode: 'datetime' });
    picker().onValueChange({}, moment);
    expect(onChange.mock.calls).toEqual([[moment]]);
  });
});
