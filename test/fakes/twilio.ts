import { createHmac, randomBytes } from 'node:crypto';
import { basicLogin, rateLimit, type Reply, startWire } from './wire.ts';

const FROM = '+15005550006';
const ENTITIES: Record<string, string> = { '&lt;': '<', '&gt;': '>', '&amp;': '&', '&quot;': '"', '&#39;': "'" };
const SAY = /<Say (voice="Polly\.Joanna" language="en-US"|voice="Polly\.Zhiyu" language="cmn-CN")>([^<]+)<\/Say>/g;
const GATHER = /^<Gather numDigits="1"(?: (?:finishOnKey|timeout)="\d*")* action="(https?:[^"<]+)">(.*)<\/Gather>$/;

const newSid = (prefix: string) => prefix + randomBytes(16).toString('hex');
const refuse = (status: number, code: number, message: string): Reply => ({ status, json: { code, message, status } });
const decode = (xml: string) => xml.replace(/&#?\w+;/g, (entity) => ENTITIES[entity] ?? entity);

/** What is heard, and where a key is reported. Gives nothing for bad XML, or for any verb but these few. */
function perform(twiml: string) {
  const verbs = /^<\?xml [^>]*\?><Response>(.+)<\/Response>$/.exec(twiml)?.[1] ?? '';
  const [, action, speech = verbs] = GATHER.exec(verbs) ?? [];
  const rest = speech.replace(SAY, '').replaceAll('<Pause length="1"/>', '');
  if (!speech || rest || /&(?!(lt|gt|amp|quot|#39);)|[\ufffe\uffff]/.test(twiml)) return undefined;
  const heard = [...speech.matchAll(SAY)].map(([, voice = '', text = '']) =>
    decode(voice.includes('cmn-CN') ? text : text.replace(/\p{sc=Han}/gu, '')),
  );
  return { text: [...new Set(heard)].join('\n'), action: action && decode(action) };
}

type CallEnding = 'human' | 'machine_start' | 'ringing' | 'no-answer' | 'busy' | 'failed';

/** Its texts and its calls. A person takes each call at once, unless `endCallsAs` says otherwise. */
export async function startTwilio({ now }: { now: () => number }) {
  const [account, token, messagingService] = [newSid('AC'), newSid(''), newSid('MG')];
  const sent: { to: string; text: string; action?: string; sid?: string }[] = [];
  const placed = new Map<string, { detectsMachines: boolean; ending: CallEnding }>();
  let ending: CallEnding = 'human';
  const admits = rateLimit(now, 100, 1000);

  function text(to: string, form: URLSearchParams) {
    const body = form.get('Body') ?? '';
    if (form.get('From') !== FROM && form.get('MessagingServiceSid') !== messagingService) {
      return refuse(400, 21606, `The 'From' number is not one of account ${account}`);
    }
    if (!body) return refuse(400, 21602, 'Message body is required');
    if (body.length > 1600) return refuse(400, 21617, 'The message body exceeds the 1600 character limit');
    sent.push({ to, text: body });
    return { status: 201, json: { sid: newSid('SM'), status: 'queued' } };
  }

  function dial(to: string, form: URLSearchParams) {
    const twiml = form.get('Twiml') ?? '';
    const performance = twiml.length <= 4000 && perform(twiml);
    if (form.get('From') !== FROM) return refuse(400, 21210, "'From' phone number not verified");
    if (!performance) return refuse(400, 12100, 'Document parse failure');
    const isWithin = (name: string, least: number, most: number) =>
      !form.has(name) || (Number(form.get(name)) >= least && Number(form.get(name)) <= most);
    if (!isWithin('MachineDetectionTimeout', 3, 59) || !isWithin('MachineDetectionSilenceTimeout', 2000, 10_000))
      return refuse(400, 20001, 'A machine detection parameter is out of range');
    const sid = newSid('CA');
    sent.push({ to, sid, ...performance });
    placed.set(sid, { ending, detectsMachines: form.get('MachineDetection') === 'Enable' });
    return { status: 201, json: { sid, status: 'queued' } };
  }

  /** Voicemail completes a call as a person does, and is told from one only if that was asked for. */
  function recordOf(sid: string) {
    const call = placed.get(sid)!;
    const isTaken = call.ending === 'human' || call.ending === 'machine_start';
    const answerer = isTaken && call.detectsMachines ? call.ending : null;
    return { json: { sid, status: isTaken ? 'completed' : call.ending, answered_by: answerer } };
  }

  /** Applies to those that are ringing, and to later ones. */
  function endCallsAs(next: CallEnding) {
    ending = next;
    for (const call of placed.values()) if (call.ending === 'ringing') call.ending = next;
  }

  const wire = await startWire((call) => {
    const isForm = call.headers['content-type'] === 'application/x-www-form-urlencoded';
    const form = new URLSearchParams(isForm ? call.text : '');
    const to = form.get('To') ?? '';
    const resource = call.url.pathname.replace(`/2010-04-01/Accounts/${account}/`, '');
    const create = { 'Messages.json': text, 'Calls.json': dial }[resource];

    if (basicLogin(call) !== `${account}:${token}`) return refuse(401, 20003, 'Authenticate');
    const sid = /^Calls\/(\w+)\.json$/.exec(resource)?.[1] ?? '';
    if (call.method === 'GET' && placed.has(sid)) return recordOf(sid);
    if (call.method !== 'POST' || !create) {
      return refuse(404, 20404, `The requested resource ${call.url.pathname} was not found`);
    }
    if (!/^\+\d{8,15}$/.test(to)) return refuse(400, 21211, "Invalid 'To' phone number");
    return admits() ? create(to, form) : refuse(429, 20429, 'Too Many Requests');
  });

  /** Gives what is heard next, or the status with which the server refused. */
  async function press(Digits: string, { to, action = '', sid = '' } = sent.at(-1)!, key = token) {
    const fields = {
      To: to,
      From: FROM,
      Digits,
      CallSid: sid,
      Called: to,
      CallerCity: '',
      AccountSid: account,
    };
    const form = new URLSearchParams(fields);
    const hmac = createHmac('sha1', key).update(action);
    for (const name of Object.keys(fields).sort()) hmac.update(`${name}${form.get(name)}`);
    const reply = await fetch(action, {
      method: 'POST',
      headers: { 'x-twilio-signature': hmac.digest('base64') },
      body: form,
    });
    const isTwiml = reply.ok && reply.headers.get('content-type')?.startsWith('text/xml');
    return isTwiml ? perform(await reply.text())?.text : reply.status;
  }

  const settings = { TWILIO_URL: wire.url, TWILIO_ACCOUNT_SID: account, TWILIO_AUTH_TOKEN: token, TWILIO_FROM: FROM };
  return {
    ...wire,
    settings,
    sent,
    messagingService,
    press,
    endCallsAs,
    isListening: () => Boolean(sent.at(-1)?.action),
  };
}
