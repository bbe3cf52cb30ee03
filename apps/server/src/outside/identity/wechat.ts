import { z } from 'zod';
import { ApiError } from '../../http/api-error.ts';
import { baseUrl } from '../../settings/types.ts';
import { setTogether } from '../http/provider-settings.ts';
import { askerOf, type IdentityAccess } from './ask.ts';

export const WeChatSignInSettings = z
  .object({
    WECHAT_SIGN_IN_APP_ID: z.string().optional(),
    WECHAT_SIGN_IN_SECRET: z.string().optional(),
    WECHAT_SIGN_IN_URL: baseUrl.default('https://api.weixin.qq.com'),
  })
  .superRefine(setTogether(['WECHAT_SIGN_IN_APP_ID', 'WECHAT_SIGN_IN_SECRET']));

// WeChat refuses with HTTP 200 too, so only the body tells the two apart.
const Answer = z.union([z.object({ openid: z.string().min(1) }), z.object({ errcode: z.number() })]);
const BUSY = [-1, 45009, 45011];
const WRONG_SETTINGS = [40001, 40013, 40125];

export function connectWeChat(settings: z.infer<typeof WeChatSignInSettings>, access: IdentityAccess) {
  const { WECHAT_SIGN_IN_APP_ID: appid, WECHAT_SIGN_IN_SECRET: secret, WECHAT_SIGN_IN_URL } = settings;
  if (!appid || !secret) return undefined;
  const { ask, unreachable, misconfigured } = askerOf('WeChat', access);

  return {
    /** Gives the person's id. An openid means something only under its app, so the id holds both. */
    async exchangeCode(code: string) {
      const url = new URL(`${WECHAT_SIGN_IN_URL}/sns/oauth2/access_token`);
      url.search = new URLSearchParams({ appid, secret, code, grant_type: 'authorization_code' }).toString();
      const answer = await ask({ url, method: 'GET' }, Answer);
      if ('openid' in answer) return `${appid}:${answer.openid}`;
      if (BUSY.includes(answer.errcode))
        throw unreachable({ code: 'provider_busy', provider: 'WeChat', providerCode: String(answer.errcode) });
      if (WRONG_SETTINGS.includes(answer.errcode)) throw misconfigured('WECHAT_SIGN_IN_APP_ID, WECHAT_SIGN_IN_SECRET');
      throw new ApiError('proof_refused');
    },
  };
}
