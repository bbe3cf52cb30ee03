import { z } from 'zod';
import { MINUTE, SECOND } from '../../outside/clock.ts';
import { providerText, readJson, unusableReply } from '../../outside/http/replies.ts';
import type { Failure, Outcome } from '../../outside/outcome.ts';
import { withAccessToken, type Answered, type TokenAccess } from '../access-token.ts';
import type { Letter } from '../letter.ts';
import { refusalOf } from './refusals.ts';
import type { OfficialAccount } from '../../settings/wechat.ts';
import { fillTemplate } from './template.ts';

/** WeChat issues the next token only in the last five minutes of the current one. */
const RENEWAL_LEAD = 4 * MINUTE;
const TOKEN_CODES = [40001, 40014, 42001];

const Refused = z.object({ errcode: z.number(), errmsg: z.string().catch('') });
const Issued = z.object({ access_token: z.string(), expires_in: z.number() });
const Qr = z.object({ url: z.string() });
const Sent = z.object({ errcode: z.literal(0), msgid: z.coerce.string().optional() });

export type WeChatApi = ReturnType<typeof weChatApi>;

export function weChatApi(account: OfficialAccount, access: TokenAccess) {
  const { providerHttp, clock } = access;

  async function post<Value>(
    path: string,
    {
      json,
      reply: schema,
      token,
      signal,
    }: { json: object; reply: z.ZodType<Value>; token?: string; signal: AbortSignal },
  ): Promise<Answered<Value> | (Failure & { code?: number })> {
    const query = token ? `?access_token=${encodeURIComponent(token)}` : '';
    const reply = await providerHttp.request({ url: `${account.url}/cgi-bin/${path}${query}`, json, signal });
    if (reply.kind !== 'answered') return reply;

    // WeChat refuses with HTTP 200.
    const { errcode: code, errmsg } = readJson(reply, Refused) ?? {};
    if (code) return { ...refusalOf(code, providerText(errmsg, [account.secret, token ?? ''])), code };
    const value = reply.ok ? readJson(reply, schema) : undefined;
    return value ? { kind: 'ok', value } : unusableReply('WeChat', reply, clock.now());
  }

  const authorised = withAccessToken(access, async (signal) => {
    // A forced refresh would end the token that other processes are using.
    const json = {
      grant_type: 'client_credential',
      appid: account.appId,
      secret: account.secret,
      force_refresh: false,
    };
    const answer = await post('stable_token', { json, reply: Issued, signal });
    if (answer.kind !== 'ok') return answer;
    const { access_token: value, expires_in: seconds } = answer.value;
    return { kind: 'token', value, renewAt: clock.now() + seconds * SECOND - RENEWAL_LEAD };
  });

  const call = <Value>(path: string, json: object, reply: z.ZodType<Value>, signal: AbortSignal) =>
    authorised<Value>(signal, async (token) => {
      const answer = await post(path, { json, reply, token, signal });
      const isTokenRefused = answer.kind !== 'ok' && TOKEN_CODES.includes(answer.code ?? 0);
      return isTokenRefused ? { kind: 'token_refused', reason: answer.reason } : answer;
    });

  return {
    account,

    /** A QR code whose scan brings `code` to our callback. */
    createQr(code: string, lifetimeMs: number, signal: AbortSignal) {
      const json = {
        expire_seconds: lifetimeMs / SECOND,
        action_name: 'QR_STR_SCENE',
        action_info: { scene: { scene_str: code } },
      };
      return call('qrcode/create', json, Qr, signal);
    },

    /** For ten minutes, WeChat drops a second message with the same `repeatKey`. */
    async sendTemplate(openId: string, letter: Letter, repeatKey: string, signal: AbortSignal): Promise<Outcome> {
      const json = {
        touser: openId,
        template_id: account.templateId,
        url: letter.pageUrl(),
        client_msg_id: repeatKey,
        data: fillTemplate(account.fields, letter),
      };
      const answer = await call('message/template/send', json, Sent, signal);
      return answer.kind === 'ok' ? { kind: 'delivered', providerMessageId: answer.value.msgid } : answer;
    },
  };
}
