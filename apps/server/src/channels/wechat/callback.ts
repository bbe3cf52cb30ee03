import { createDecipheriv, hash } from 'node:crypto';
import { z } from 'zod';
import type { WeChatEventQuery, WeChatSigned } from '@multipush/contract/callbacks';
import type { Failure } from '../../outside/outcome.ts';
import { isSameSecret } from '../../vault.ts';
import { ProviderId, type Contact } from '../contact.ts';
import { lateFailures, UNFOLLOWED } from './refusals.ts';
import type { OfficialAccount } from '../../settings/wechat.ts';

type Keys = Pick<OfficialAccount, 'appId' | 'token' | 'aesKey'>;

export interface LateFailure {
  kind: 'late_failure';
  providerMessageId: string;
  outcome: Failure;
}

const BLOCK_BYTES = 32;
/** The plain text starts with 16 random bytes and the XML's length. */
const [LENGTH_AT, XML_AT] = [16, 20];

const Envelope = z.object({ xml: z.object({ Encrypt: z.string() }) });
const Event = z.object({
  xml: z.object({
    FromUserName: ProviderId,
    Event: z.string().optional(),
    EventKey: z.string().optional(),
    MsgID: ProviderId.optional(),
    Status: z.string().optional(),
  }),
});

const sign = (...parts: string[]) => hash('sha1', parts.sort().join(''));

/** This signature says nothing of the body. */
export const isSignedByWeChat = ({ token }: Keys, { signature, timestamp, nonce }: WeChatSigned) =>
  isSameSecret(signature, sign(token, timestamp, nonce));

async function readXml<Value>(xml: string, schema: z.ZodType<Value>) {
  if (/<!DOCTYPE/i.test(xml)) return undefined;
  // Slow to load, and most servers never need it.
  const { XMLParser } = await import('fast-xml-parser');
  try {
    // Message ids exceed 2^53, so values stay text.
    return schema.parse(new XMLParser({ parseTagValue: false, processEntities: false }).parse(xml));
  } catch {
    return undefined;
  }
}

/** The XML inside an `<Encrypt>`, if WeChat signed it and it is meant for this account. */
function decrypt({ appId, token, aesKey }: Keys, query: WeChatEventQuery, encrypted: string) {
  if (!isSameSecret(query.msg_signature ?? '', sign(token, query.timestamp, query.nonce, encrypted))) return undefined;
  const bytes = Buffer.from(encrypted, 'base64');
  if (bytes.length === 0 || bytes.length % BLOCK_BYTES !== 0) return undefined;

  const key = Buffer.from(`${aesKey}=`, 'base64');
  // The padding is to 32 bytes, which Node's own would refuse.
  const decipher = createDecipheriv('aes-256-cbc', key, key.subarray(0, 16)).setAutoPadding(false);
  const plain = Buffer.concat([decipher.update(bytes), decipher.final()]);
  const xmlEnd = XML_AT + plain.readUInt32BE(LENGTH_AT);
  const paddingAt = plain.length - plain.readUInt8(plain.length - 1);
  return plain.toString('utf8', xmlEnd, paddingAt) === appId ? plain.toString('utf8', XML_AT, xmlEnd) : undefined;
}

/** The event's XML. With an AES key only the encrypted form is trusted, whatever else the body holds. */
export async function openCallback(keys: Keys, query: WeChatEventQuery, body: string) {
  if (!keys.aesKey) return body;
  const envelope = await readXml(body, Envelope);
  return envelope && decrypt(keys, query, envelope.xml.Encrypt);
}

/** Gives nothing for XML that is not WeChat's. */
export async function readEvent(xml: string): Promise<Contact | LateFailure | { kind: 'no_news' } | undefined> {
  const event = (await readXml(xml, Event))?.xml;
  if (!event) return undefined;
  const { FromUserName: address, EventKey: key, MsgID: providerMessageId, Status: status } = event;

  switch (event.Event) {
    case 'subscribe':
    case 'SCAN':
      return { kind: 'contact', address, problem: null, text: key?.replace(/^qrscene_/, '') };
    case 'unsubscribe':
      return { kind: 'contact', address, problem: UNFOLLOWED };
    case 'TEMPLATESENDJOBFINISH': {
      if (!providerMessageId || !status?.startsWith('failed')) return { kind: 'no_news' };
      const outcome = status.includes('user block') ? lateFailures.blocked : lateFailures.system;
      return { kind: 'late_failure', providerMessageId, outcome };
    }
    default:
      return { kind: 'no_news' };
  }
}
