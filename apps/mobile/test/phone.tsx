import { render } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, AppState } from 'react-native';

// Only what needs a phone's native code is replaced. The entry, the adapters and every screen are the real ones.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-secure-store', () => mockStorage());
jest.mock('expo-sqlite/kv-store', () => mockStorage());
jest.mock('expo-notifications', () => ({
  AndroidImportance: { MAX: 7 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  setNotificationCategoryAsync: jest.fn(async () => null),
  deleteNotificationChannelAsync: jest.fn(async () => {}),
  getPermissionsAsync: jest.fn(async () => mockPhone.permission),
  requestPermissionsAsync: jest.fn(async () => (mockPhone.permission = mockPhone.answerToPrompt)),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: mockPhone.pushToken })),
  addPushTokenListener: jest.fn((listener) => ((mockPhone.onPushToken = listener), { remove() {} })),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: (listener) => (mockPhone.onResponse = listener),
  addNotificationReceivedListener: () => ({ remove() {} }),
  getPresentedNotificationsAsync: async () => [...mockPhone.tray.values()],
  dismissNotificationAsync: async (identifier) => mockPhone.tray.delete(identifier),
  // As the library's BadgeHelper does.
  setBadgeCountAsync: jest.fn(async (count) => {
    if (count === 0 && require('react-native').Platform.OS === 'android') mockPhone.tray.clear();
  }),
}));

function mockStorage() {
  return {
    getItemAsync: async (key) => mockPhone.stored[key] ?? null,
    setItemAsync: async (key, value) =>
      (mockPhone.stored[key] = typeof value === 'function' ? value(mockPhone.stored[key] ?? null) : value),
  };
}

const mockPhone: any = {};

// The whole app runs on real timers, as in a browser test: it updates between steps, and a test waits for what it shows.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const appStateListeners = new Set<any>();
AppState.addEventListener = jest.fn((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});
export const changeAppState = (state) => appStateListeners.forEach((listener) => listener(state));

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../index.tsx');
// The first to register is Expo's placeholder.
const Root = register.mock.calls.findLast(([name]) => name === 'main')[1]();

/** Puts one in the tray, as the system does while none of the app's code runs. */
export const showNotification = (
  identifier,
  content: object = { data: { messageId: identifier } },
  date = Date.now(),
) => mockPhone.tray.set(identifier, { date, request: { identifier, content } });

export function tapNotification(messageId, actionIdentifier?) {
  mockPhone.tray?.delete(messageId);
  mockPhone.onResponse({
    actionIdentifier,
    notification: { date: Date.now(), request: { content: { data: { messageId } } } },
  });
}

const emptyAnswers = {
  'GET /api/alerting': { quietHours: null, lastQuietHours: null, timeZone: 'UTC', mutes: [], tagMutes: [] },
};

/** Starts the app from its native entry. `answers` holds the server's reply to each `METHOD /path`. */
export async function launch({ stored = {}, answers = {}, allowsPush = true, isReachable = (_route) => true } = {}) {
  const requests = [];
  Object.assign(mockPhone, {
    stored: Object.fromEntries(
      Object.entries(stored).map(([key, value]) => [`multipush.${key}`, JSON.stringify(value)]),
    ),
    permission: { granted: false, canAskAgain: true },
    answerToPrompt: { granted: allowsPush, canAskAgain: false },
    pushToken: 'first-token',
    tray: new Map(),
  });
  axios.defaults.adapter = async (config): Promise<any> => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    if (!isReachable(route)) throw new axios.AxiosError('Network Error');
    requests.push({ route, body: config.data && JSON.parse(config.data), config });
    return { status: 200, data: answers[route] ?? emptyAnswers[route] ?? { items: [] }, headers: {}, config };
  };
  globalThis.WebSocket = jest.fn(() => ({ close() {} })) as any;
  await render(<Root />);

  function changePushToken(data) {
    mockPhone.pushToken = data;
    mockPhone.onPushToken({ data });
  }

  return {
    requests,
    tray: mockPhone.tray,
    stored: (key) => JSON.parse(mockPhone.stored[`multipush.${key}`]),
    changePushToken,
  };
}
