import Constants from 'expo-constants';
import type { AccountPlatform } from '../account.ts';
import { startMonitor } from '../sentry.ts';
import { apple } from './apple.tsx';
import { connectWeChat, type WeChatApp } from './wechat.ts';

const wechatApp: WeChatApp | undefined = Constants.expoConfig?.extra?.wechat;

export const account: AccountPlatform = {
  apple,
  wechat: wechatApp && connectWeChat(wechatApp),
  loadScanner: async () => (await import('./scanner.tsx')).scanner,
  startMonitor,
};
