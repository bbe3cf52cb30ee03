import { randomBytes, randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { startWire } from './wire.ts';

const TOLERANCE_MS = 5 * 60_000;

/** A receiver that checks signatures with the Standard Webhooks library, and takes each delivery once. */
export async function startWebhook({ now }: { now: () => number }) {
  const key = randomUUID();
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  const sent: { to: string; text: string; id: string }[] = [];

  const wire = await startWire(({ method, url, headers, text, json }) => {
    const id = String(headers['webhook-id']);
    const signedAt = new Date(Number(headers['webhook-timestamp']) * 1000);
    const isFresh = Math.abs(now() - signedAt.getTime()) <= TOLERANCE_MS;

    if (method !== 'POST' || url.pathname !== `/hooks/${key}`) return { status: 404 };
    if (headers['content-type'] !== 'application/json') return { status: 415 };
    // The library's own verify() reads the real clock.
    if (!isFresh || headers['webhook-signature'] !== new Webhook(secret).sign(id, signedAt, text))
      return { status: 401 };

    const { title, content } = json().data;
    if (!sent.some((earlier) => earlier.id === id)) sent.push({ to: 'receiver', text: `${title}\n\n${content}`, id });
    return { status: 204 };
  });
  return { ...wire, sent, key, instance: { type: 'webhook', url: `${wire.url}/hooks/${key}`, secret } };
}
