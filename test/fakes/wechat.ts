import { randomBytes, randomUUID } from 'node:crypto';
import { type CallbackKeys, type CallbackMode, toXml, wrapCallback } from './wechat-callbacks.ts';
import { type Call, type Reply, startWire } from './wire.ts';

const APP_ID = 'wx0123456789abcdef';
const TEMPLATE = { id: 'fake-alert-template', fields: ['thing1', 'thing2', 'phrase3', 'time4'] };
const PERSON = 'oFollower_0123456789abcdefgh';

const FIELD_RULES: Record<string, RegExp> = {
  thing: /^[^\n\r\p{Extended_Pictographic}]{1,20}$/u,
  phrase: /^\p{Script=Han}{1,5}$/u,
  time: /^(\d{4}-\d\d-\d\d )?\d\d:\d\d(:\d\d)?$/,
};

type FinishStatus = 'success' | 'failed:user block' | 'failed: system failed';

const refuse = (errcode: number, errmsg: string): Reply => ({ json: { errcode, errmsg } });

/** A verified Service Account with one template. It repeats every event, and never says that a message was read. */
export async function startWeChat({ now, url }: { now: () => number; url: string }, mode: CallbackMode = 'safe') {
  const secret = randomBytes(16).toString('hex');
  const keys = { appId: APP_ID, token: randomUUID(), aesKey: randomBytes(22).toString('hex').slice(1), mode };
  const sent: { to: string; text: string; url: string; fields: Record<string, string>; status: FinishStatus }[] = [];
  const tokens: { value: string; expiresAt: number }[] = [];
  const qrs = new Map<string, { scene: string; expiresAt: number; isScanned?: boolean }>();
  const followers = new Set<string>();
  const recentSends = new Map<string, { at: number; reply: Reply }>();
  const finishes: { status: FinishStatus; early?: boolean }[] = [];
  const reports: Promise<unknown>[] = [];
  let createTime = 0;

  function issueToken({ grant_type: grant, appid, secret: given, force_refresh: isForced }: any): Reply {
    if (grant !== 'client_credential') return refuse(40002, 'invalid grant_type');
    if (appid !== APP_ID) return refuse(40013, 'invalid appid');
    if (given !== secret) return refuse(40125, 'invalid appsecret');
    if (isForced) revokeTokens();
    if (!(Number(tokens[0]?.expiresAt) > now() + 300_000)) {
      tokens.unshift({ value: randomBytes(384).toString('base64url'), expiresAt: now() + 7_200_000 });
    }
    return { json: { access_token: tokens[0]!.value, expires_in: Math.floor((tokens[0]!.expiresAt - now()) / 1000) } };
  }

  function revokeTokens() {
    for (const token of tokens) token.expiresAt = 0;
  }

  function createQr({ action_name: action, action_info: info, expire_seconds: seconds = 60 }: any): Reply {
    const scene = info?.scene?.scene_str;
    if (action !== 'QR_STR_SCENE' || seconds > 2_592_000) return refuse(40052, 'invalid action name');
    if (typeof scene !== 'string' || !/^.{1,64}$/.test(scene)) return refuse(40053, 'invalid action info');
    const qr = `http://weixin.example.com/q/${randomBytes(15).toString('base64url')}`;
    qrs.set(qr, { scene, expiresAt: now() + seconds * 1000 });
    return { json: { ticket: randomUUID(), expire_seconds: seconds, url: qr } };
  }

  async function send({ touser: to, template_id: template, url: link, client_msg_id: key, data }: any): Promise<Reply> {
    const fields = Object.fromEntries(
      TEMPLATE.fields.map((name): [string, string] => [name, data?.[name]?.value ?? '']),
    );
    const wrong = TEMPLATE.fields.find((name) => !FIELD_RULES[name.replace(/\d+/, '')]!.test(fields[name]!));
    if (template !== TEMPLATE.id) return refuse(40037, 'invalid template_id');
    if (wrong) return refuse(47003, `argument invalid! data.${wrong}.value invalid`);
    if (!followers.has(to)) return refuse(43004, 'require subscribe');
    const earlier = key && recentSends.get(`${to} ${key}`);
    if (earlier && earlier.at > now() - 600_000) return earlier.reply;

    const { status, early } = finishes.shift() ?? { status: 'success' };
    const id =
      2n ** 61n +
      BigInt(sent.push({ to, text: [...Object.values(fields), link].join('\n'), url: link, fields, status }));
    const reply = { text: `{"errcode":0,"errmsg":"ok","msgid":${id}}` };
    recentSends.set(`${to} ${key}`, { at: now(), reply });
    // WeChat gives up on a server that is away.
    reports.push(emit(to, { Event: 'TEMPLATESENDJOBFINISH', MsgID: id, Status: status }).catch(() => {}));
    if (early) await reports.at(-1);
    return reply;
  }

  function answer({ method, url: { pathname, searchParams }, json }: Call) {
    if (method !== 'POST') return refuse(43002, 'require POST method');
    if (pathname === '/cgi-bin/stable_token') return issueToken(json());
    const token = tokens.find(({ value }) => value === searchParams.get('access_token'));
    if (!token) return refuse(40001, 'invalid credential, access_token is invalid or not latest');
    if (token.expiresAt <= now()) return refuse(42001, 'access_token expired');
    if (pathname === '/cgi-bin/qrcode/create') return createQr(json());
    return pathname === '/cgi-bin/message/template/send' ? send(json()) : refuse(40066, 'invalid url');
  }

  function eventXml(person: string, fields: Parameters<typeof toXml>[0]) {
    // Nobody does two things in one second, even while a test's clock stands still.
    createTime = Math.max(createTime + 1, Math.floor(now() / 1000));
    return toXml({ ToUserName: 'gh_fake', FromUserName: person, CreateTime: createTime, MsgType: 'event', ...fields });
  }

  const wrap = (xml: string, wrongly: Partial<CallbackKeys> = {}) =>
    wrapCallback({ ...keys, time: now(), ...wrongly }, xml);

  async function post({ query, body }: ReturnType<typeof wrap>) {
    const address = `${url}/api/callbacks/wechat?${new URLSearchParams(query).toString()}`;
    const response = await fetch(address, { method: 'POST', headers: { 'content-type': 'text/xml' }, body });
    return { status: response.status, text: await response.text() };
  }

  async function emit(person: string, fields: Parameters<typeof toXml>[0]) {
    const xml = eventXml(person, fields);
    const first = wrap(xml);
    for (const callback of [first, first, wrap(xml)]) {
      const { text } = await post(callback);
      if (text !== 'success') throw new Error(`The server answered a WeChat event with ${text}`);
    }
  }

  const wire = await startWire(answer);
  const reported = () => Promise.all(reports.splice(0));
  return {
    ...wire,
    sent,
    settings: {
      WECHAT_OA_URL: wire.url,
      WECHAT_OA_APP_ID: APP_ID,
      WECHAT_OA_SECRET: secret,
      WECHAT_OA_TOKEN: keys.token,
      ...(mode !== 'plain' && { WECHAT_OA_AES_KEY: keys.aesKey }),
      WECHAT_OA_TEMPLATE: TEMPLATE.id,
      WECHAT_OA_FIELDS: 'thing1=title,thing2=content,phrase3=priority,time4=time',
    },
    secrets: () => [secret, keys.token, keys.aesKey, ...tokens.map(({ value }) => value)],
    revokeTokens,
    /** The next send is accepted, then reported so: if `early`, before its own reply. */
    finishOnce: (status: FinishStatus, { early = false } = {}) => void finishes.push({ status, early }),
    /** Waits until every accepted send has been reported. */
    reported,
    /** The steps of an event, for a test that tampers with one. */
    callbacks: { eventXml, wrap, post },

    /** The QR codes that wait to be scanned. */
    pending: () =>
      [...qrs].filter(([, { isScanned, expiresAt }]) => !isScanned && expiresAt > now()).map(([qr]) => ({ qr })),

    async scan(qr: string, person = PERSON) {
      const code = qrs.get(qr);
      if (!code || code.expiresAt <= now()) throw new Error('WeChat does not know this QR code, or it has expired');
      const isFollower = followers.has(person);
      code.isScanned = true;
      followers.add(person);
      const [Event, EventKey] = isFollower ? ['SCAN', code.scene] : ['subscribe', `qrscene_${code.scene}`];
      await emit(person, { Event, EventKey, Ticket: randomUUID() });
    },

    async follow(person = PERSON) {
      followers.add(person);
      await emit(person, { Event: 'subscribe', EventKey: '' });
    },

    async unfollow(person = PERSON) {
      followers.delete(person);
      await emit(person, { Event: 'unsubscribe' });
    },

    async close() {
      await wire.close();
      await reported();
    },
  };
}
