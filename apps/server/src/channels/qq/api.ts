import { z } from 'zod';
import { SECOND } from '../../outside/clock.ts';
import type { HttpReply } from '../../outside/http/http.ts';
import { readJson } from '../../outside/http/replies.ts';
import type { Failure, Outcome } from '../../outside/outcome.ts';
import { withAccessToken, type Answered, type TokenAccess } from '../access-token.ts';
import { refusalOf, refusedPart, refusesToken } from './refusals.ts';
import type { QqBot } from '../../settings/qq.ts';

/** QQ issues the next token only in the last minute of the current one. */
const RENEWAL_LEAD = 45 * SECOND;
const [TEXT, MARKDOWN] = [0, 2];
const TOKEN_REFUSED = { code: 'setting_refused', provider: 'QQ', setting: 'QQ_BOT_SECRET' } as const;

const Issued = z.object({ access_token: z.string().min(1), expires_in: z.coerce.number() });
const Sent = z.object({ id: z.string().min(1) });
const Linked = z.object({ data: z.object({ url: z.string().min(1) }) });

export type QqApi = ReturnType<typeof qqApi>;

export function qqApi(bot: QqBot, access: TokenAccess) {
  const { providerHttp, clock } = access;

  const authorised = withAccessToken(access, async (signal) => {
    const json = { appId: bot.appId, clientSecret: bot.secret };
    const reply = await providerHttp.request({ url: `${bot.tokenUrl}/app/getAppAccessToken`, json, signal });
    if (reply.kind !== 'answered') return reply;
    const issued = readJson(reply, Issued);
    if (!issued) return refusalOf(reply, [bot.secret], clock.now());
    const renewAt = clock.now() + issued.expires_in * SECOND - RENEWAL_LEAD;
    return { kind: 'token', value: issued.access_token, renewAt };
  });

  const post = (path: string, json: object, signal: AbortSignal) =>
    authorised<{ reply: HttpReply; token: string }>(signal, async (token) => {
      const headers = { authorization: `QQBot ${token}` };
      const reply = await providerHttp.request({ url: `${bot.url}/v2/${path}`, headers, json, signal });
      if (reply.kind !== 'answered') return reply;
      if (refusesToken(reply)) return { kind: 'token_refused', reason: TOKEN_REFUSED };
      return { kind: 'ok', value: { reply, token } };
    });

  return {
    bot,

    /** A link that adds the bot as a friend and brings `code` to our callback. Not every bot may have one. */
    async createFriendLink(code: string, signal: AbortSignal): Promise<Answered<string | undefined> | Failure> {
      const answer = await post('generate_url_link', { callback_data: code }, signal);
      return answer.kind === 'ok' ? { kind: 'ok', value: readJson(answer.value.reply, Linked)?.data.url } : answer;
    },

    /** `address` is `users/OPENID` or `groups/OPENID`. */
    async send(
      address: string,
      { content, markdown }: { content: string; markdown: boolean },
      signal: AbortSignal,
    ): Promise<Outcome & { refused?: ReturnType<typeof refusedPart> }> {
      const json = markdown ? { msg_type: MARKDOWN, markdown: { content } } : { msg_type: TEXT, content };
      const answer = await post(`${address}/messages`, json, signal);
      if (answer.kind !== 'ok') return answer;
      const { reply, token } = answer.value;
      // HTTP 201 and 202 carry errors, so only an id means success.
      if (reply.ok && readJson(reply, Sent)) return { kind: 'delivered' };
      return { ...refusalOf(reply, [bot.secret, token], clock.now()), refused: refusedPart(reply) };
    },
  };
}
