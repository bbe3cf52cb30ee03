import { setTimeout as pause } from 'node:timers/promises';
import { request } from 'undici';
import { bearer } from '../world/client.ts';
import { choose, options } from './options.ts';

const SENDERS = 96;
const MAX_TRIES = 200;

export interface Acknowledged {
  id: string;
  userId: string;
}

/** Sends as a careful script does: with an idempotency key, and again on any server until one answers 200. */
export async function sendAll(urls: string[], users: { id: string; token: string }[]) {
  const acknowledged: Acknowledged[] = [];
  const setbacks: Record<string, number> = {};

  async function trySend(url: string, token: string, title: string) {
    const { statusCode, body } = await request(`${url}/api/send`, {
      method: 'POST',
      headers: { ...bearer(token), 'content-type': 'application/json', 'idempotency-key': title },
      body: JSON.stringify({ title, channels: ['webhook'] }),
      signal: AbortSignal.timeout(1500),
    });
    return { status: statusCode, ...((await body.json()) as { id?: string }) };
  }

  async function send(index: number) {
    const user = users[index % users.length]!;
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const url = choose(urls, `send ${index} try ${tries}`);
      const { status, id } = await trySend(url, user.token, `Send ${index}`).catch(() => ({
        status: 'no answer',
        id: undefined,
      }));
      if (id) return void acknowledged.push({ id, userId: user.id });
      setbacks[status] = (setbacks[status] ?? 0) + 1;
      await pause(20);
    }
    throw new Error(`Send ${index} was never accepted: ${JSON.stringify(setbacks)}`);
  }

  let next = 0;
  async function keepSending() {
    while (next < options.sends) await send(next++);
  }
  await Promise.all(Array.from({ length: SENDERS }, keepSending));
  return { acknowledged, setbacks };
}
