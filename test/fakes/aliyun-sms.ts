import { createHmac, hash, randomUUID } from 'node:crypto';
import { type Call, rateLimit, type Reply, startWire } from './wire.ts';

const KEY_ID = 'LTAI-fake-key';
const SIGN_NAME = '多推';
const TEMPLATES: Record<string, { action: string; variables: string[] }> = {
  SMS_CODE: { action: 'SendSms', variables: ['code'] },
  SMS_NOTICE: { action: 'SendSms', variables: ['title'] },
  SMS_FIXED: { action: 'SendSms', variables: [] },
  100001: { action: 'SendSmsVerifyCode', variables: ['code', 'min'] },
};
/** What mainland providers refuse in a template's variable. */
export const LINK = /:\/\/|\w\.[a-z]{2}|\d+(\.\d+){3}|[【】]/i;

const SYMBOL_OR_MOBILE = /[\p{Sm}\p{Sc}#&]|1[3-9]\d{9}/u;
const BLOCKED_LATER = /[\p{Extended_Pictographic}〖〗²•①★]/u;

const CALL_STATES: Record<string, string> = { 200000: '用户听完语音', 200003: '用户收到呼叫但未接听', 200010: '关机' };
const dayInChina = (time: number) => Math.floor((time / 3_600_000 + 8) / 24);

const refuse = (Code: string, Message: string, status = 200): Reply => ({
  status,
  json: { Code, Message, RequestId: randomUUID() },
});

const escapeBytes = (text: string) =>
  Array.from(Buffer.from(text), (byte) => {
    const character = String.fromCharCode(byte);
    return /[\w.~-]/.test(character) ? character : `%${byte.toString(16).padStart(2, '0').toUpperCase()}`;
  }).join('');

/** Aliyun's SMS, verification-code and voice services, behind one gateway. */
export async function startAliyunSms({ now }: { now: () => number }) {
  const secret = randomUUID();
  const sent: { to: string; template: string; params: Record<string, string> }[] = [];
  const placed = new Map<string, { day: number; state?: string }>();
  let callState: string | undefined = '200000';
  const nonces = new Set<unknown>();
  const admitsCode = rateLimit(now, 1, 60_000);
  const admitsCall = rateLimit(now, 1, 60_000);
  const admitsNotice = rateLimit(now, 50, 86_400_000);

  function checkAtGateway({ method, url, headers, raw }: Call) {
    const pattern = /^ACS3-HMAC-SHA256 Credential=(.+),SignedHeaders=(.+),Signature=(\w+)$/;
    const [, id, names = '', signature] = headers.authorization?.match(pattern) ?? [];
    if (id !== KEY_ID) return refuse('InvalidAccessKeyId.NotFound', 'Specified access key is not found.', 404);

    const query = new URLSearchParams(url.search);
    query.sort();
    const mustSign = Object.keys(headers).filter((name) => /^(host$|content-type$|x-acs-)/.test(name));
    const canonical = [
      method,
      url.pathname,
      Array.from(query, (pair) => pair.map(escapeBytes).join('=')).join('&'),
      ...mustSign.sort().map((name) => `${name}:${String(headers[name])}`),
      '',
      names,
      hash('sha256', raw),
    ].join('\n');
    const expected = createHmac('sha256', secret).update(`ACS3-HMAC-SHA256\n${hash('sha256', canonical)}`);
    if (signature !== expected.digest('hex')) return refuse('SignatureDoesNotMatch', `Request: ${canonical}`, 400);

    const skew = Math.abs(Date.parse(String(headers['x-acs-date'])) - now());
    if (!(skew <= 900_000)) return refuse('InvalidTimeStamp.Expired', 'The time stamp has expired.', 400);
    const nonce = headers['x-acs-signature-nonce'];
    if (nonces.has(nonce)) return refuse('SignatureNonceUsed', 'The nonce was used already.', 400);
    nonces.add(nonce);
    return headers['x-acs-version'] === '2017-05-25' ? undefined : refuse('InvalidVersion', 'No such version.', 400);
  }

  function send({ url: { searchParams: query }, headers }: Call): Reply {
    const action = headers['x-acs-action'];
    const to = query.get(action === 'SendSms' ? 'PhoneNumbers' : 'PhoneNumber') ?? '';
    const template = query.get('TemplateCode') ?? '';
    const approved = TEMPLATES[template];
    const params: Record<string, string> = JSON.parse(query.get('TemplateParam') ?? '{}');
    const values = Object.values(params);

    if (!/^\+?\d{8,15}$/.test(to)) return refuse('isv.MOBILE_NUMBER_ILLEGAL', '非法手机号');
    if (query.get('SignName') !== SIGN_NAME) return refuse('isv.SMS_SIGNATURE_ILLEGAL', '签名不合法');
    if (!approved || approved.action !== action) return refuse('isv.SMS_TEMPLATE_ILLEGAL', '模板不合法');
    if (values.some((value) => typeof value !== 'string')) return refuse('isv.INVALID_JSON_PARAM', '只接受字符串值');
    if (approved.variables.some((name) => !params[name])) return refuse('isv.TEMPLATE_MISSING_PARAMETERS', '缺少变量');
    if (values.some((value) => value.length > 35)) return refuse('isv.PARAM_LENGTH_LIMIT', '参数超出长度限制');
    if (values.some((value) => LINK.test(value))) return refuse('isv.PARAM_NOT_SUPPORT_URL', '不支持URL');
    if (values.some((value) => SYMBOL_OR_MOBILE.test(value)))
      return refuse('isv.TEMPLATE_PARAMS_ILLEGAL', '变量不符合规范');
    if (params.code && !admitsCode(to)) return refuse('isv.BUSINESS_LIMIT_CONTROL', '触发分钟级流控Permits:1');
    if (!params.code && !admitsNotice(to)) return refuse('isv.BUSINESS_LIMIT_CONTROL', '触发天级流控Permits:50');

    if (!values.some((value) => BLOCKED_LATER.test(value))) sent.push({ to, template, params });
    const receipt = { BizId: `${sent.length}^0` };
    return { json: { Code: 'OK', Message: 'OK', ...(action === 'SendSms' ? receipt : { Model: receipt }) } };
  }

  function dial({ url: { searchParams: query } }: Call): Reply {
    const [to, template] = [query.get('CalledNumber') ?? '', query.get('TtsCode') ?? ''];
    const params: Record<string, string> = JSON.parse(query.get('TtsParam') ?? '{}');
    if (!/^1\d{10}$/.test(to)) return refuse('isv.MOBILE_NUMBER_ILLEGAL', '号码格式不合法');
    if (query.has('CalledShowNumber')) return refuse('isv.DISPLAY_NUMBER_ILLEGAL', '号显不合法');
    if (template !== 'TTS_NOTICE') return refuse('isv.TTS_TEMPLATE_ILLEGAL', '模板不合法');
    if (!/^[1-3]$/.test(query.get('PlayTimes') ?? '1')) return refuse('isv.INVALID_PARAMETERS', '参数异常');
    if (typeof params.title !== 'string' || !params.title) return refuse('isv.TEMPLATE_MISSING_PARAMETERS', '缺少变量');
    if (LINK.test(params.title)) return refuse('isv.PARAM_NOT_SUPPORT_URL', '不支持URL');
    if (!admitsCall(to)) return refuse('isv.BUSINESS_LIMIT_CONTROL', '触发分钟级流控Permits:1');
    const CallId = `${sent.push({ to, template, params })}^0`;
    placed.set(CallId, { day: dayInChina(now()), state: callState });
    return { json: { Code: 'OK', Message: 'OK', CallId } };
  }

  /** There is no record of a call that has not ended, or under another product or day. */
  function findCall({ url: { searchParams: query } }: Call): Reply {
    const missing = ['CallId', 'ProdId', 'QueryDate'].find((name) => !query.has(name));
    if (missing) return refuse(`Missing${missing}`, `${missing} is mandatory for this action.`, 400);
    const { day, state } = placed.get(query.get('CallId')!) ?? {};
    const isFound = query.get('ProdId') === '11000000300006' && day === dayInChina(Number(query.get('QueryDate')));
    const record = isFound && state && { state, stateDesc: CALL_STATES[state], duration: state === '200000' ? 12 : 0 };
    return { json: { Code: 'OK', Message: 'OK', ...(record && { Data: JSON.stringify(record) }) } };
  }

  const actions = { SingleCallByTts: dial, QueryCallDetailByCallId: findCall };
  const wire = await startWire(
    (call) => checkAtGateway(call) ?? (actions[call.headers['x-acs-action'] as keyof typeof actions] ?? send)(call),
  );
  const settings = {
    ALIYUN_SMS_URL: wire.url,
    ALIYUN_SMS_ACCESS_KEY_ID: KEY_ID,
    ALIYUN_SMS_ACCESS_KEY_SECRET: secret,
    SMS_SIGN_NAME: SIGN_NAME,
    SMS_CODE_TEMPLATE: 'SMS_CODE',
    SMS_NOTICE_TEMPLATE: 'SMS_NOTICE',
  };
  return { ...wire, settings, sent, endCallsAs: (state?: string) => void (callState = state) };
}

/** The same, with the settings for calls too. */
export async function startAliyunVoice(world: { now: () => number }) {
  const fake = await startAliyunSms(world);
  const settings = {
    ...fake.settings,
    ALIYUN_VOICE_URL: fake.url,
    ALIYUN_VOICE_ACCESS_KEY_ID: KEY_ID,
    ALIYUN_VOICE_ACCESS_KEY_SECRET: fake.settings.ALIYUN_SMS_ACCESS_KEY_SECRET,
    ALIYUN_VOICE_TEMPLATE: 'TTS_NOTICE',
  };
  return { ...fake, settings };
}
