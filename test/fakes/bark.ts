import { randomBytes } from 'node:crypto';
import { jsonIn, sizeOf } from './robot.ts';
import { basicLogin, startWire } from './wire.ts';

const LEVELS = ['passive', 'active', 'timeSensitive', 'critical'];

/** As Go writes it, with `<`, `>` and `&` as six-byte escapes. */
function apnsPayloadSize({ title, body, sound = '1107', ...custom }: Record<string, string>) {
  const aps = { alert: { title, body }, sound, category: 'myNotificationCategory', 'mutable-content': 1 };
  const json = JSON.stringify({ aps: { ...aps, 'thread-id': custom.group }, ...custom });
  return sizeOf(json) + 5 * (json.match(/[<>&]/g) ?? []).length;
}

/** A server under the path /bark, with one device. Set `guards.login` to put it behind Basic authentication. */
export async function startBark({ now }: { now: () => number }) {
  const key = randomBytes(11).toString('hex');
  const sent: { to: string; text: string; push: Record<string, string> }[] = [];
  const guards = { login: '' };
  const answer = (code: number, message: string) => ({
    status: code,
    json: { code, message, timestamp: Math.floor(now() / 1000) },
  });

  const wire = await startWire((call) => {
    if (call.url.pathname !== '/bark/push') return { status: 404 };
    if (guards.login && basicLogin(call) !== guards.login) return { status: 418, text: "I'm a teapot" };
    const { device_key: device, ...push } = jsonIn(call) ?? {};
    if (!device) return answer(400, 'device key is empty');
    if (device !== key)
      return answer(400, `failed to get device token: failed to get [${device}] device token from database`);
    if (push.level && !LEVELS.includes(push.level)) return answer(400, 'unknown level');
    if (apnsPayloadSize(push) > 4096) return answer(500, 'push failed: APNS push failed: PayloadTooLarge');

    sent.push({ to: 'iPhone', text: [push.title, push.body || 'NoContent'].filter(Boolean).join('\n\n'), push });
    return answer(200, 'success');
  });
  return { ...wire, sent, key, guards, instance: { type: 'bark', url: `${wire.url}/bark/${key}/` } };
}
