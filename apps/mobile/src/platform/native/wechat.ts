import { uuid } from 'expo';
import { AppState, Platform } from 'react-native';
import { z } from 'zod';
import type { WeChat } from '../account.ts';

export interface WeChatApp {
  appId: string;
  universalLink?: string;
}

const ANSWER_AFTER_RETURN_MS = 3000;
/** The library gives WeChat's code only in its message: -2 is cancelled and -4 is denied. */
const DECLINED = /\(-[24]\)/;

// The library's types promise a boolean, and its code gives the native event.
const succeeded = (result: unknown) => z.object({ success: z.literal(true) }).safeParse(result).success;

/** WeChat says nothing if the user just switches back to the app, which then counts as declining. */
function unlessDeclined<Answer>(answer: Promise<Answer>) {
  return new Promise<Answer | undefined>((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const watch = AppState.addEventListener('change', (state) => {
      clearTimeout(timer);
      if (state === 'active') timer = setTimeout(() => finish(() => resolve(undefined)), ANSWER_AFTER_RETURN_MS);
    });

    function finish(settle: () => void) {
      clearTimeout(timer);
      watch.remove();
      settle();
    }

    answer.then(
      (given) => finish(() => resolve(given)),
      (error: Error) => finish(() => (DECLINED.test(error.message) ? resolve(undefined) : reject(error))),
    );
  });
}

export function connectWeChat({ appId, universalLink }: WeChatApp): WeChat {
  /** WeChat's SDK starts on first use, which comes after consent. Registering again does nothing. */
  async function openSdk() {
    const sdk: typeof import('expo-native-wechat') = require('expo-native-wechat');
    await sdk.registerApp({ appid: appId, universalLink });
    return sdk;
  }

  return {
    isAvailable: async () => succeeded(await (await openSdk()).isWechatInstalled()),

    async authorize() {
      const state = uuid.v4();
      const answer = await unlessDeclined((await openSdk()).sendAuthRequest({ scope: 'snsapi_userinfo', state }));
      // On Android the library drops the state before WeChat sees it, so none comes back.
      const echoed = Platform.OS === 'android' ? answer?.data.state || state : answer?.data.state;
      if (answer && echoed !== state) throw new Error('WeChat answered another request');
      return answer?.data.code;
    },

    async shareLink({ url, title }) {
      const { shareWebpage, NativeWechatShareScene } = await openSdk();
      const result = await shareWebpage({ webpageUrl: url, title, scene: NativeWechatShareScene.WXSceneSession });
      if (!succeeded(result)) throw new Error('WeChat did not take the link');
    },
  };
}
