import { z } from 'zod';
import { routesTagged } from './route.ts';
import { Id } from './text.ts';

const route = routesTagged('Provider callbacks');

const callback = { access: 'public', errors: ['callback_refused', 'channel_unavailable'] } as const;

const WeChatSigned = z.object({ signature: z.string(), timestamp: z.string(), nonce: z.string() });
export type WeChatSigned = z.infer<typeof WeChatSigned>;

const WeChatEventQuery = WeChatSigned.extend({
  msg_signature: z.string().optional().describe('Covers the encrypted body. Required when the server has an AES key.'),
});
export type WeChatEventQuery = z.infer<typeof WeChatEventQuery>;

export const checkWeChatCallback = route({
  ...callback,
  method: 'GET',
  path: '/api/callbacks/wechat',
  summary: "Answer WeChat's check of this address",
  query: WeChatSigned.extend({ echostr: z.string() }),
  reply: z.string().describe('The `echostr`.'),
  replyType: 'text/plain',
});

export const takeWeChatEvent = route({
  ...callback,
  method: 'POST',
  path: '/api/callbacks/wechat',
  summary: 'Take an event from the WeChat Official Account',
  description: "The body is WeChat's XML, plain or encrypted: a follow, a scan, an unfollow or a delivery result.",
  query: WeChatEventQuery,
  reply: z.literal('success'),
  replyType: 'text/plain',
});

const QqSigned = z.object({
  'x-signature-ed25519': z.string().optional(),
  'x-signature-timestamp': z.string().optional(),
});

export const takeQqEvent = route({
  ...callback,
  method: 'POST',
  path: '/api/callbacks/qq',
  summary: 'Take an event from the QQ bot platform',
  description: 'An event (`op` 0) must be signed. The check of this address (`op` 13) is verified if it is signed.',
  headers: QqSigned,
  body: z.discriminatedUnion('op', [
    z.object({ op: z.literal(0), id: z.string(), t: z.string(), d: z.unknown() }),
    z.object({
      op: z.literal(13),
      // We sign these two with the key that verifies events, so together they must never spell one.
      d: z.object({ event_ts: z.string().regex(/^\d{1,20}$/), plain_token: z.string().regex(/^[\w=+/-]{1,128}$/) }),
    }),
  ]),
  reply: z.union([
    z.object({ op: z.literal(12), d: z.literal(0) }),
    z.object({ plain_token: z.string(), signature: z.string() }),
  ]),
});

export const takeTwilioKeypress = route({
  ...callback,
  method: 'POST',
  path: '/api/callbacks/twilio',
  summary: 'Take a key that was pressed during a call from Twilio',
  description: "The body is Twilio's form. `Digits=1` acknowledges the alert that the call is about.",
  query: z.object({ delivery: Id }),
  headers: z.object({ 'x-twilio-signature': z.string().optional() }),
  reply: z.string().describe('TwiML.'),
  replyType: 'text/xml',
});
