import { privateReporting } from '@multipush/contract/scrub';
import { applicationId, nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import Constants from 'expo-constants';
import type { AccountPlatform } from '../account.ts';
import { apple } from './apple.tsx';
import { connectWeChat, type WeChatApp } from './wechat.ts';

const wechatApp: WeChatApp | undefined = Constants.expoConfig?.extra?.wechat;

// A phone has one bundle, in which a module runs when it is first required.
export const account: AccountPlatform = {
  apple,
  wechat: wechatApp && connectWeChat(wechatApp),

  async loadScanner() {
    const { scanner }: typeof import('./scanner.tsx') = require('./scanner.tsx');
    return scanner;
  },

  async startMonitor(dsn) {
    const Sentry: typeof import('@sentry/react-native') = require('@sentry/react-native');
    Sentry.init({
      ...privateReporting,
      dsn,
      // The native SDKs send their reports without asking `beforeSend`, and an exception's text may quote a message.
      enableNative: false,
      release: `${applicationId}@${nativeApplicationVersion}+${nativeBuildVersion}`,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
    });
    return Sentry;
  },
};
