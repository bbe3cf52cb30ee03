import { randomInt, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { type Call, type Reply, startWire, type Wire } from './wire.ts';

const PERSON = 'o9cq80person@im.wechat';
const HOLD = 35_000;
const QR_LIFETIME = 300_000;

interface Login {
  qr: string;
  createdAt: number;
  listedTokens: string[];
  /** What polls are told, in order. The last one stays. */
  statuses: object[];
  pairing?: { digits: string; triesLeft: number; person: string };
}

interface Bot {
  token: string;
  person: string;
  isSignedOut?: boolean;
  inbound: { text: string; context: string; at: number }[];
  sentSinceInbound: number;
}

const SIGNED_OUT: Reply = { json: { errcode: -14, errmsg: 'session timeout' } };
const badRequest = (text: string): Reply => ({ status: 400, text });

/** JSON in which `message_id` is a number too large for JavaScript. */
const withLargeIds = (body: object): Reply => ({
  text: JSON.stringify(body).replace(/"message_id":(\d+)/g, (_, id) => `"message_id":${2n ** 62n + BigInt(id)}`),
});

function faultInHeaders({ method, headers }: Call) {
  if (headers['ilink-app-id'] !== 'bot' || headers['ilink-app-clientversion'] !== '132105') return 'unknown client';
  if (method !== 'POST') return undefined;
  if (headers['content-type'] !== 'application/json' || headers.authorizationtype !== 'ilink_bot_token')
    return 'bad type';
  const uin = Buffer.from(String(headers['x-wechat-uin']), 'base64').toString();
  return /^\d+$/.test(uin) && Number(uin) < 2 ** 32 ? undefined : 'bad X-WECHAT-UIN';
}

/** The iLink bot API. It holds a poll until there is news, or for 35 seconds by `now`. */
export async function startClawBot({ now }: { now: () => number }) {
  const sent: { to: string; text: string }[] = [];
  const logins = new Map<string, Login>();
  const bots: Bot[] = [];
  const policy = { confirmsSends: true };
  const changes = new EventEmitter().setMaxListeners(0);
  const ticker = setInterval(() => changes.emit('change'), 1000).unref();

  async function holdUntil(hasNews: () => unknown) {
    const until = now() + HOLD;
    while (!hasNews() && now() < until) await once(changes, 'change');
  }

  const botOf = (person: string) => bots.find((bot) => bot.person === person && !bot.isSignedOut);
  const hasExpired = ({ statuses, createdAt }: Login) => statuses.length === 0 && now() >= createdAt + QR_LIFETIME;

  function disconnect(person = PERSON) {
    const bot = botOf(person);
    if (bot) bot.isSignedOut = true;
    changes.emit('change');
  }

  /** A person has one bot, so a new one ends the old. */
  function connect(login: Login, person: string, baseurl = wire.url) {
    if (login.listedTokens.some((token) => token === botOf(person)?.token)) return { status: 'binded_redirect' };
    disconnect(person);
    const token = randomUUID();
    const id = `${bots.push({ token, person, inbound: [], sentSinceInbound: 0 })}@im.bot`;
    return { status: 'confirmed', bot_token: token, ilink_bot_id: id, ilink_user_id: person, baseurl };
  }

  function createQr({ url, json }: Call): Reply {
    const { local_token_list: listedTokens } = json();
    if (url.searchParams.get('bot_type') !== '3' || !(listedTokens?.length <= 10)) return badRequest('bad QR request');
    const qrcode = randomUUID();
    const qr = `https://ilink.example.com/q/${randomUUID()}`;
    logins.set(qrcode, { qr, createdAt: now(), listedTokens, statuses: [] });
    return { json: { qrcode, qrcode_img_content: qr, ret: 0 } };
  }

  async function tellStatus(query: URLSearchParams): Promise<Reply> {
    const login = logins.get(query.get('qrcode') ?? '');
    if (login) await holdUntil(() => login.statuses.length > 0 || hasExpired(login));
    if (!login || hasExpired(login)) return { json: { status: 'expired' } };

    const { pairing } = login;
    if (pairing?.digits === query.get('verify_code')) {
      Object.assign(login, { pairing: undefined, statuses: [{ status: 'scaned' }, connect(login, pairing.person)] });
    } else if (pairing && query.has('verify_code') && --pairing.triesLeft === 0) {
      Object.assign(login, { pairing: undefined, statuses: [{ status: 'verify_code_blocked' }] });
    }
    return { json: (login.statuses.length > 1 ? login.statuses.shift() : login.statuses[0]) ?? { status: 'wait' } };
  }

  async function tellUpdates(bot: Bot, { get_updates_buf: cursor }: any): Promise<Reply> {
    if (cursor !== '' && !cursor?.startsWith(`${bot.token}:`)) return badRequest('bad get_updates_buf');
    const seen = Number(cursor.split(':')[1] ?? 0);
    await holdUntil(() => bot.inbound.length > seen || bot.isSignedOut);
    if (bot.isSignedOut) return SIGNED_OUT;
    if (bot.inbound.length === seen) return { json: { get_updates_buf: '' } };

    const msgs = bot.inbound.slice(seen).map(({ text, context, at }, index) => ({
      message_id: seen + index,
      from_user_id: bot.person,
      message_type: 1,
      create_time_ms: at,
      context_token: context,
      item_list: [{ type: 1, text_item: { text } }],
    }));
    return withLargeIds({
      ret: 0,
      get_updates_buf: `${bot.token}:${bot.inbound.length}`,
      longpolling_timeout_ms: HOLD,
      msgs,
    });
  }

  function send(bot: Bot, { msg }: any): Reply {
    const [item, ...more] = msg.item_list;
    const text = item.type === 1 && more.length === 0 && item.text_item.text;
    const isWellFormed = msg.from_user_id === '' && msg.client_id && msg.message_type === 2 && msg.message_state === 2;
    if (!isWellFormed || !text || text.length > 4000 || msg.to_user_id !== bot.person) {
      return { json: { ret: -3, errmsg: 'invalid message' } };
    }
    const newest = bot.inbound.at(-1);
    const isInWindow = newest && now() < newest.at + 86_400_000 && bot.sentSinceInbound < 10;
    if (!isInWindow || !bot.inbound.some(({ context }) => context === msg.context_token)) return { json: { ret: -2 } };
    if (!policy.confirmsSends) return { json: { ret: 0 } };
    bot.sentSinceInbound += 1;
    return withLargeIds({ message_id: sent.push({ to: bot.person, text }) });
  }

  function answer(call: Call) {
    const fault = faultInHeaders(call);
    if (fault) return badRequest(fault);
    const action = `${call.method} ${call.url.pathname.replace('/ilink/bot/', '')}`;
    if (action === 'POST get_bot_qrcode') return createQr(call);
    if (action === 'GET get_qrcode_status') return tellStatus(call.url.searchParams);

    const bot = bots.find(({ token }) => call.headers.authorization === `Bearer ${token}`);
    if (!bot || bot.isSignedOut) return SIGNED_OUT;
    const { channel_version: version, bot_agent: agent = '' } = call.json().base_info ?? {};
    if (version !== '2.4.9' || !/^[ -~]{1,256}$/.test(agent)) return badRequest('bad base_info');
    if (action === 'POST getupdates') return tellUpdates(bot, call.json());
    return action === 'POST sendmessage' ? send(bot, call.json()) : { status: 404 };
  }

  const wire: Wire = await startWire(answer);
  return {
    ...wire,
    sent,
    settings: { CLAWBOT: 'on', CLAWBOT_URL: wire.url },
    secrets: () => bots.flatMap(({ token, inbound }) => [token, ...inbound.map(({ context }) => context)]),
    /** Without `confirmsSends`, a send gets no `message_id` and is dropped. */
    policy,
    callsTo: (action: string) => wire.calls.filter(({ url }) => url.pathname.endsWith(action)),

    /** The QR codes that wait for a scan or, with the `digits` that WeChat then shows, for those to be entered. */
    pending: () =>
      [...logins.values()]
        .filter((login) => login.pairing ?? (login.statuses.length === 0 && !hasExpired(login)))
        .map(({ qr, pairing }) => ({ qr, digits: pairing?.digits })),

    /** Gives the pairing digits that WeChat shows, unless `asksDigits` is false. */
    scan(qr: string, { person = PERSON, asksDigits = true, redirectTo = wire.url, baseUrl = wire.url } = {}) {
      const login = [...logins.values()].find((candidate) => candidate.qr === qr);
      if (!login || hasExpired(login)) throw new Error('WeChat does not know this QR code, or it has expired');
      if (asksDigits) {
        login.pairing = { digits: String(randomInt(1000, 10_000)), triesLeft: 3, person };
        const redirect = { status: 'scaned_but_redirect', redirect_host: new URL(redirectTo).host };
        login.statuses = [redirect, { status: 'need_verifycode' }];
      } else {
        login.statuses = [{ status: 'scaned' }, connect(login, person, baseUrl)];
      }
      changes.emit('change');
      return login.pairing?.digits;
    },

    /** The server learns of it by its poll, a moment later. */
    writeToBot(text: string, person = PERSON) {
      const bot = botOf(person);
      if (!bot) throw new Error('This person has no ClawBot connected');
      bot.inbound.push({ text, context: randomUUID(), at: now() });
      bot.sentSinceInbound = 0;
      changes.emit('change');
    },

    /** From now on, every call for this person's bot gets -14. */
    disconnect,

    close() {
      clearInterval(ticker);
      return wire.close();
    },
  };
}
