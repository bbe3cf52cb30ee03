import { randomBytes, randomUUID, subtle } from 'node:crypto';
import { type Call, rateLimit, type Reply, startWire } from './wire.ts';

const APP_ID = '102000001';
const PERSON = 'E4F4AEA33253A2797FB897C50B81D7ED';
const GROUP = 'C9F778FE6ADF9D1D1DBE395BF744A33A';
const BOT = '7B1D3A5C9E2F4068A1B3C5D7E9F02468';
const LIVE_MARKUP = /<@|<qqbot-|@everyone/;

const refuse = (status: number, errCode: number, message: string, code = errCode): Reply => ({
  status,
  json: { message, code, err_code: errCode, trace_id: randomUUID() },
});

export async function signAsQq(secret: string, text: string) {
  const seed = Buffer.from(secret.repeat(32)).toString('hex', 0, 32);
  const pkcs8 = Buffer.from(`302e020100300506032b657004220420${seed}`, 'hex');
  const key = await subtle.importKey('pkcs8', pkcs8, 'Ed25519', false, ['sign']);
  return Buffer.from(await subtle.sign('Ed25519', key, Buffer.from(text))).toString('hex');
}

/** An unverified bot with that tier's quotas. It repeats every event, and spaces its JSON oddly. */
export async function startQq({ now, url }: { now: () => number; url: string }) {
  const secret = randomBytes(10).toString('hex');
  const sent: { to: string; text: string; mentions: boolean }[] = [];
  const tokens: { value: string; expiresAt: number }[] = [];
  const links = new Map<string, { code: string; isUsed?: boolean }>();
  /** Friends and groups, and whether each takes messages that are not replies. */
  const contacts = new Map<string, boolean>();
  const policy = { allowsProactive: true, allowsLinks: true, allowsMarkdown: true, offersFriendLinks: true };
  const botLimits = {
    users: [rateLimit(now, 5, 1000), rateLimit(now, 30, 60_000)],
    groups: [rateLimit(now, 30, 60_000)],
  };
  const recipientLimits = [rateLimit(now, 20, 60_000), rateLimit(now, 1000, 86_400_000)];
  let throttled = 0;

  function issueToken({ appId, clientSecret }: any): Reply {
    if (appId !== APP_ID || clientSecret !== secret)
      return { json: { code: 100016, message: 'invalid appid or secret' } };
    if (!(Number(tokens[0]?.expiresAt) > now() + 60_000))
      tokens.unshift({ value: randomUUID(), expiresAt: now() + 7_200_000 });
    const { value, expiresAt } = tokens[0]!;
    return { json: { access_token: value, expires_in: String(Math.floor((expiresAt - now()) / 1000)) } };
  }

  function createLink({ callback_data: code }: any): Reply {
    if (!policy.offersFriendLinks) return refuse(400, 11253, 'check app privilege not pass');
    if (typeof code !== 'string' || code.length > 32) return refuse(400, 40011000, 'invalid callback_data');
    const qr = `https://qq.example.com/bot/${randomUUID()}`;
    links.set(qr, { code });
    return { json: { retcode: 0, data: { url: qr } } };
  }

  function send(place: 'users' | 'groups', to: string, { msg_type: type, content, markdown }: any): Reply {
    const text = type === 2 && !content ? markdown?.content : type === 0 && !markdown && content;
    if (!text) return refuse(400, 22006, 'message type does not match its content');
    if (!contacts.has(to)) return refuse(400, place === 'users' ? 40054004 : 40034101, 'no such friend or group');
    if (!contacts.get(to)) return refuse(400, 40054013, 'the user refuses messages');
    if (!policy.allowsProactive) return refuse(400, 40034105, 'proactive messages are not allowed');
    if (type === 2 && !policy.allowsMarkdown) return refuse(400, 40034012, '不允许发送原生 markdown', 50056);
    if (text.length > 2000) return refuse(400, 40054007, 'message too long');
    if (!policy.allowsLinks && text.includes('://')) return refuse(400, 40054010, 'url not allowed', 304003);
    if (!recipientLimits.every((admits) => admits(to)) || !botLimits[place].every((admits) => admits())) {
      throttled += 1;
      return refuse(400, 40023001, 'too many calls', 100017);
    }
    sent.push({ to, text, mentions: LIVE_MARKUP.test(text) });
    return { json: { id: `ROBOT1.0_${randomUUID()}`, timestamp: new Date(now()).toISOString() } };
  }

  function answer({ method, url: { pathname }, headers, json }: Call): Reply {
    if (method !== 'POST') return { status: 405 };
    if (pathname === '/app/getAppAccessToken') return issueToken(json());
    const isAuthorised = tokens.some(
      ({ value, expiresAt }) => headers.authorization === `QQBot ${value}` && expiresAt > now(),
    );
    if (!isAuthorised) return refuse(401, 11244, 'token not exist or expire');
    if (pathname === '/v2/generate_url_link') return createLink(json());
    const [, place, to = ''] = pathname.match(/^\/v2\/(\w+)\/(\w+)\/messages$/) ?? [];
    return place === 'users' || place === 'groups' ? send(place, to, json()) : { status: 404 };
  }

  async function wrap(payload: object, wrongly: { secret?: string; time?: number } = {}) {
    const body = `${JSON.stringify(payload, null, 3).replaceAll('": ', '" :\t')}\n`;
    const timestamp = String(Math.floor((wrongly.time ?? now()) / 1000));
    const signature = await signAsQq(wrongly.secret ?? secret, timestamp + body);
    return { headers: { 'X-Signature-Ed25519': signature, 'X-Signature-Timestamp': timestamp }, body };
  }

  async function post({ headers, body }: { headers?: Record<string, string>; body: string }) {
    const init = { method: 'POST', headers: { ...headers, 'content-type': 'application/json' }, body };
    const response = await fetch(`${url}/api/callbacks/qq`, init);
    return { status: response.status, text: await response.text() };
  }

  const event = (t: string, d: object) => ({ op: 0, id: `${t}:${randomUUID()}`, t, d });

  async function emit(type: string, details: object) {
    for (const link of links.values()) link.isUsed ||= JSON.stringify(details).includes(link.code);
    const callback = await wrap(event(type, details));
    for (const { text } of await Promise.all([post(callback), post(callback)])) {
      if (text !== '{"op":12,"d":0}') throw new Error(`The server answered a QQ event with ${text}`);
    }
  }

  function addFriend(person = PERSON, code?: string) {
    contacts.set(person, true);
    return emit('FRIEND_ADD', { openid: person, timestamp: Math.floor(now() / 1000), scene_param: code });
  }

  const wire = await startWire(answer);
  return {
    ...wire,
    sent,
    settings: { QQ_BOT_URL: wire.url, QQ_BOT_APP_ID: APP_ID, QQ_BOT_SECRET: secret },
    secrets: () => [secret, ...tokens.map(({ value }) => value)],
    /** What the platform lets this bot do. A test may change it. */
    policy,
    /** How many sends have been refused for their rate. */
    throttled: () => throttled,
    revokeTokens: () => tokens.forEach((token) => (token.expiresAt = 0)),
    /** The steps of an event, for a test that tampers with one. */
    callbacks: { event, wrap, post },

    /** The QR codes that nobody has used yet, each with the code that can be sent in its place. */
    pending: () => [...links].filter(([, { isUsed }]) => !isUsed).map(([qr, { code }]) => ({ qr, code })),

    /** For someone who is already a friend, a scan only opens the chat. */
    async scan(qr: string, person = PERSON) {
      const link = links.get(qr);
      if (!link) throw new Error('QQ does not know this QR code');
      if (!contacts.has(person)) await addFriend(person, link.code);
    },

    addFriend: (person = PERSON) => addFriend(person),

    removeFriend(person = PERSON) {
      contacts.delete(person);
      return emit('FRIEND_DEL', { openid: person });
    },

    allowMessages(isAllowed: boolean, person = PERSON) {
      if (contacts.has(person)) contacts.set(person, isAllowed);
      return emit(isAllowed ? 'C2C_MSG_RECEIVE' : 'C2C_MSG_REJECT', { openid: person });
    },

    async writeToBot(text: string, person = PERSON) {
      if (!contacts.has(person)) await addFriend(person);
      await emit('C2C_MESSAGE_CREATE', { id: randomUUID(), author: { user_openid: person }, content: text });
    },

    async mentionInGroup(text: string, group = GROUP) {
      if (!contacts.has(group)) await emit('GROUP_ADD_ROBOT', { group_openid: group, op_member_openid: PERSON });
      contacts.set(group, true);
      await emit('GROUP_AT_MESSAGE_CREATE', {
        group_openid: group,
        author: { member_openid: PERSON },
        content: ` ${text} `,
      });
    },

    /** In a group that lets the bot read everything, a mention comes as any other message. */
    async writeInOpenGroup(text: string, mentionsBot: boolean, group = GROUP) {
      contacts.set(group, true);
      const mention = mentionsBot && { content: `<@${BOT}> ${text}`, mentions: [{ id: BOT, is_you: true }] };
      await emit('GROUP_MESSAGE_CREATE', {
        group_openid: group,
        author: { member_openid: PERSON },
        content: text,
        ...mention,
      });
    },

    removeFromGroup(group = GROUP) {
      contacts.delete(group);
      return emit('GROUP_DEL_ROBOT', { group_openid: group, op_member_openid: PERSON });
    },
  };
}
