import { randomBytes } from 'node:crypto';
import { basicLogin, rateLimit, type Reply, startWire } from './wire.ts';

const FROM = '+15005550006';

const newSid = (prefix: string) => prefix + randomBytes(16).toString('hex');
const refuse = (status: number, code: number, message: string): Reply => ({ status, json: { code, message, status } });

export async function startTwilio({ now }: { now: () => number }) {
  const [account, token, messagingService] = [newSid('AC'), newSid(''), newSid('MG')];
  const sent: { to: string; text: string }[] = [];
  const admits = rateLimit(now, 100, 1000);

  const wire = await startWire((call) => {
    const isForm = call.headers['content-type'] === 'application/x-www-form-urlencoded';
    const form = new URLSearchParams(isForm ? call.text : '');
    const [to, text] = [form.get('To') ?? '', form.get('Body') ?? ''];

    if (basicLogin(call) !== `${account}:${token}`) return refuse(401, 20003, 'Authenticate');
    if (call.method !== 'POST' || call.url.pathname !== `/2010-04-01/Accounts/${account}/Messages.json`) {
      return refuse(404, 20404, `The requested resource ${call.url.pathname} was not found`);
    }
    if (!/^\+\d{8,15}$/.test(to)) return refuse(400, 21211, "Invalid 'To' phone number");
    if (form.get('From') !== FROM && form.get('MessagingServiceSid') !== messagingService) {
      return refuse(400, 21606, `The 'From' number is not one of account ${account}`);
    }
    if (!text) return refuse(400, 21602, 'Message body is required');
    if (text.length > 1600) return refuse(400, 21617, 'The message body exceeds the 1600 character limit');
    if (!admits()) return refuse(429, 20429, 'Too Many Requests');
    sent.push({ to, text });
    return { status: 201, json: { sid: newSid('SM'), status: 'queued' } };
  });
  const settings = { TWILIO_URL: wire.url, TWILIO_ACCOUNT_SID: account, TWILIO_AUTH_TOKEN: token, TWILIO_FROM: FROM };
  return { ...wire, settings, sent, messagingService };
}
