// The contract's text rules call toWellFormed, which Hermes may lack.
import 'core-js/actual/string/to-well-formed';
import { palettes } from '@multipush/client/theme';
import NetInfo from '@react-native-community/netinfo';
import * as Device from 'expo-device';
import * as SecureStore from 'expo-secure-store';
import KeyValueStore from 'expo-sqlite/kv-store';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, BackHandler, Share, Platform as System } from 'react-native';
import { openInboxCache } from '../inbox-cache.ts';
import type { Platform } from '../platform.ts';
import { account } from './account.ts';
import { BodyFrame, PageFrame } from './frames.tsx';
import { notifications } from './notifications.ts';

const isIos = System.OS === 'ios';
const onThisDeviceOnly = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const native: Platform = {
  ...account,
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '') ?? '',
  describeDevice: () => ({
    name: Device.modelName?.slice(0, 50) || (isIos ? 'iPhone' : 'Android'),
    platform: isIos ? 'ios' : 'android',
  }),
  settings: {
    get: (key) => KeyValueStore.getItemAsync(key),
    set: (key, value) => KeyValueStore.setItemAsync(key, value),
  },
  secrets: {
    get: (key) => SecureStore.getItemAsync(key, onThisDeviceOnly),
    set: (key, value) => SecureStore.setItemAsync(key, value, onThisDeviceOnly),
  },
  openInboxCache,
  openSocket: (url) => new WebSocket(url),
  watchOnline(listener) {
    // Left to itself, NetInfo polls a Google address, which also fails in mainland China.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
  notifications,
  applyLook({ theme, scheme }) {
    Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
    void setBackgroundColorAsync(palettes[scheme].ground);
  },
  BodyFrame,
  PageFrame,
  share: ({ url, title }) => Share.share(isIos ? { url } : { title, message: url }),
  exit: isIos ? undefined : () => BackHandler.exitApp(),
};
