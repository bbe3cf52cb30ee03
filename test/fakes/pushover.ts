import { randomBytes, randomUUID } from 'node:crypto';
import { jsonIn } from './robot.ts';
import { startWire } from './wire.ts';

const MOST_CHARACTERS = { message: 1024, title: 250, url: 512 };

export const pushoverRefusal = (field: string, error: string, status = 400) => ({
  status,
  json: { [field]: 'invalid', errors: [error], status: 0, request: randomUUID() },
});

/** One application, and one user. */
export async function startPushover() {
  const [key, userKey] = [randomBytes(15).toString('hex'), randomBytes(15).toString('hex')];
  const sent: { to: string; text: string; push: Record<string, unknown> }[] = [];

  const wire = await startWire((call) => {
    if (call.url.pathname !== '/1/messages.json') return { status: 404 };
    const { token, user, ...push } = jsonIn(call) ?? {};
    if (token !== key) return pushoverRefusal('token', 'application token is invalid');
    if (user !== userKey)
      return pushoverRefusal('user', 'user identifier is not a valid user, group, or subscribed user key');
    if (!push.message) return pushoverRefusal('message', 'message cannot be blank');
    for (const [field, most] of Object.entries(MOST_CHARACTERS))
      if (Array.from(push[field] ?? '').length > most) return pushoverRefusal(field, `${field} is too long`);
    const isEmergency = push.priority === 2 && push.retry >= 30 && push.expire <= 10_800;
    if (![-2, -1, 0, 1].includes(push.priority ?? 0) && !isEmergency)
      return pushoverRefusal('priority', 'priority is invalid');

    sent.push({
      to: push.device ?? 'all devices',
      text: [push.title, push.message].filter(Boolean).join('\n\n'),
      push,
    });
    return { json: { status: 1, request: randomUUID() } };
  });
  return { ...wire, sent, key, instance: { type: 'pushover', url: wire.url, secret: key, options: { user: userKey } } };
}
