import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { MINUTE, withDeadline } from '../../outside/clock.ts';
import type { ProviderAccess } from '../../outside/http/provider-http.ts';
import { providerText, readJson, unusableReply } from '../../outside/http/replies.ts';
import { delivered, gone, rejected, retry, type Failure } from '../../outside/outcome.ts';
import type { Answered } from '../access-token.ts';

/** The version of Tencent's client whose protocol this is. The header packs it into one number, a byte a part. */
const CLIENT = { version: '2.4.9', packed: String(0x02_04_09) };
/** The provider holds a poll for about 35 seconds. */
const POLL_TIMEOUT = MINUTE;
const [FROM_BOT, FINISHED, TEXT] = [2, 2, 1];

/** One user's bot. */
export interface Bot {
  baseUrl: string;
  token: string;
}

/** One QR code's sign-in. */
export interface Login {
  baseUrl: string;
  qrId: string;
  digits?: string;
}

const Refused = z.object({ ret: z.number().catch(0), errcode: z.number().catch(0), errmsg: z.string().catch('') });
const Qr = z.object({ qrcode: z.string(), qrcode_img_content: z.string() });
const Sent = z.object({ message_id: z.union([z.string(), z.number()]).nullish() });

const LoginStatus = z.discriminatedUnion('status', [
  z.object({
    status: z.enum(['wait', 'scaned', 'need_verifycode', 'verify_code_blocked', 'expired', 'binded_redirect']),
  }),
  z.object({ status: z.literal('scaned_but_redirect'), redirect_host: z.string() }),
  z.object({
    status: z.literal('confirmed'),
    bot_token: z.string().min(1),
    ilink_user_id: z.string().regex(/^[!-~]{1,256}$/),
    baseurl: z.string().optional(),
  }),
]);
export type LoginStatus = z.infer<typeof LoginStatus>;

const Inbound = z
  .object({ from_user_id: z.string(), message_type: z.number(), create_time_ms: z.number(), context_token: z.string() })
  .partial();
// One odd message must not hold the cursor back for ever.
const Updates = z.object({ get_updates_buf: z.string().nullish(), msgs: z.array(Inbound.catch({})).nullish() });

interface Call<Value> {
  url: string;
  /** Without it, the call is a GET. */
  json?: object;
  token?: string;
  reply: z.ZodType<Value>;
}

function headersOf({ json, token }: Call<unknown>) {
  return {
    'iLink-App-Id': 'bot',
    'iLink-App-ClientVersion': CLIENT.packed,
    ...(json && { AuthorizationType: 'ilink_bot_token', 'X-WECHAT-UIN': btoa(String(randomInt(2 ** 32))) }),
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

function refusalOf(code: number, words: string) {
  const said = { provider: 'ClawBot', providerCode: String(code) };
  if (code === -14) return gone({ code: 'disconnected', ...said });
  if (code === -2) return rejected({ code: 'awaiting_reply', ...said });
  if (code === -1) return retry({ code: 'provider_busy', ...said, providerText: words });
  return rejected({ code: 'refused', ...said, providerText: words });
}

const asBot = ({ baseUrl, token }: Bot, path: string, body: object) => ({
  url: `${baseUrl}/ilink/bot/${path}`,
  json: { ...body, base_info: { channel_version: CLIENT.version, bot_agent: 'Multipush/1.0' } },
  token,
});

export type ClawBotApi = ReturnType<typeof clawBotApi>;

export function clawBotApi({ providerHttp, clock }: ProviderAccess) {
  async function call<Value>(request: Call<Value>, signal: AbortSignal): Promise<Answered<Value> | Failure> {
    const { url, json, token = '' } = request;
    const method = json ? 'POST' : 'GET';
    const reply = await providerHttp.request({ url, method, headers: headersOf(request), json, signal });
    if (reply.kind !== 'answered') return reply;

    const refused = reply.ok ? readJson(reply, Refused) : undefined;
    const code = refused?.errcode === -14 ? -14 : refused?.ret || refused?.errcode;
    if (code) return refusalOf(code, providerText(refused?.errmsg, [token]));
    const value = reply.ok ? readJson(reply, request.reply) : undefined;
    return value ? { kind: 'ok', value } : unusableReply('ClawBot', reply, clock.now());
  }

  /** A poll that times out has not failed: it gives `noNews`. */
  const poll = <Value>(request: Call<Value>, noNews: NoInfer<Value>, stop: AbortSignal) =>
    withDeadline(
      clock,
      async (deadline): Promise<Answered<Value> | Failure> => {
        const answer = await call(request, AbortSignal.any([deadline, stop]));
        return answer.kind === 'retry' && deadline.aborted ? { kind: 'ok', value: noNews } : answer;
      },
      POLL_TIMEOUT,
    );

  return {
    /** `ownTokens` must all be the asking user's. */
    createQr(baseUrl: string, ownTokens: string[], signal: AbortSignal) {
      const url = `${baseUrl}/ilink/bot/get_bot_qrcode?bot_type=3`;
      return call({ url, json: { local_token_list: ownTokens }, reply: Qr }, signal);
    },

    pollLogin({ baseUrl, qrId, digits }: Login, stop: AbortSignal) {
      const query = new URLSearchParams({ qrcode: qrId, ...(digits && { verify_code: digits }) });
      const url = `${baseUrl}/ilink/bot/get_qrcode_status?${query.toString()}`;
      return poll({ url, reply: LoginStatus }, { status: 'wait' }, stop);
    },

    /** Gives the next cursor, and the newest message that `userId` wrote, where there is either. */
    async pollMessages(bot: Bot, userId: string, cursor: string, stop: AbortSignal) {
      const answer = await poll({ ...asBot(bot, 'getupdates', { get_updates_buf: cursor }), reply: Updates }, {}, stop);
      if (answer.kind !== 'ok') return answer;
      const newest = answer.value.msgs?.findLast(
        ({ from_user_id: from = userId, message_type: type, context_token: context }) =>
          from === userId && type !== FROM_BOT && context,
      );
      const news = { cursor: answer.value.get_updates_buf, context: newest?.context_token, at: newest?.create_time_ms };
      return { kind: 'ok', value: news } as const;
    },

    async send(bot: Bot, message: { id: string; to: string; context: string; text: string }, signal: AbortSignal) {
      const msg = {
        from_user_id: '',
        to_user_id: message.to,
        client_id: message.id,
        message_type: FROM_BOT,
        message_state: FINISHED,
        context_token: message.context,
        item_list: [{ type: TEXT, text_item: { text: message.text } }],
      };
      const answer = await call({ ...asBot(bot, 'sendmessage', { msg }), reply: Sent }, signal);
      if (answer.kind !== 'ok') return answer;
      return answer.value.message_id ? delivered : rejected({ code: 'dropped', provider: 'ClawBot' });
    },
  };
}
