import { privateReporting } from '@multipush/contract/scrub';
import { NATIVE_OIDC_RETURN } from '@multipush/contract/sign-in';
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

  oidc: {
    client: 'native',
    async authorize({ url }) {
      const { openAuthSessionAsync }: typeof import('expo-web-browser') = require('expo-web-browser');
      const result = await openAuthSessionAsync(url, NATIVE_OIDC_RETURN);
      return result.type === 'success' ? result.url.slice(result.url.indexOf('?') + 1) : undefined;
    },
  },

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
