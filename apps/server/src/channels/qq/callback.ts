import { createPrivateKey, sign, verify } from 'node:crypto';
import { z } from 'zod';
import type { Reason } from '@multipush/contract/reasons';
import { ProviderId, type Contact } from '../contact.ts';
import { qqProblems } from './refusals.ts';

const PKCS8_ED25519_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

/** QQ and we share one Ed25519 key, whose seed is the bot's secret repeated to 32 bytes. */
export function qqSigner(secret: string) {
  const der = Buffer.concat([PKCS8_ED25519_PREFIX, Buffer.alloc(32, secret)]);
  const key = createPrivateKey({ key: der, format: 'der', type: 'pkcs8' });
  return {
    sign: (timestamp: string, token: string) => sign(null, Buffer.from(timestamp + token), key).toString('hex'),
    verifies: (timestamp: string, body: Buffer, signature: string) =>
      verify(null, Buffer.concat([Buffer.from(timestamp), body]), key, Buffer.from(signature, 'hex')),
  };
}

const id = ProviderId.optional().catch(undefined);
const text = z.string().optional().catch(undefined);

const Details = z.object({
  openid: id,
  group_openid: id,
  author: z.object({ user_openid: id }).optional().catch(undefined),
  content: text,
  mentions: z.array(z.unknown()).catch([]),
  scene_param: text,
});

/** The problem that each event leaves its user or group with. */
const PROBLEM_AFTER = new Map<string, Reason | null>([
  ['FRIEND_ADD', null],
  ['FRIEND_DEL', qqProblems.notFriend],
  ['C2C_MESSAGE_CREATE', null],
  ['C2C_MSG_RECEIVE', null],
  ['C2C_MSG_REJECT', qqProblems.switchedOff],
  ['GROUP_ADD_ROBOT', null],
  ['GROUP_DEL_ROBOT', qqProblems.notInGroup],
  ['GROUP_AT_MESSAGE_CREATE', null],
  ['GROUP_MESSAGE_CREATE', null],
  ['GROUP_MSG_RECEIVE', null],
  ['GROUP_MSG_REJECT', qqProblems.switchedOff],
]);

/** Gives nothing for an event that does not concern bindings. */
export function contactIn({ t: type, d: details }: { t: string; d: unknown }): Contact | undefined {
  const problem = PROBLEM_AFTER.get(type);
  const { data } = Details.safeParse(details);
  if (problem === undefined || !data) return undefined;

  // A bot that may read a whole group gets its mentions under this name too, among all the talk.
  if (type === 'GROUP_MESSAGE_CREATE' && data.mentions.length === 0 && !data.content?.includes('<@')) return undefined;

  const [place, openId] = type.startsWith('GROUP_')
    ? ['groups', data.group_openid]
    : ['users', data.openid ?? data.author?.user_openid];
  if (!openId) return undefined;
  return { kind: 'contact', address: `${place}/${openId}`, problem, text: data.scene_param || data.content };
}
