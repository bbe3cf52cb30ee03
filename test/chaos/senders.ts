import { setTimeout as pause } from 'node:timers/promises';
import { request } from 'undici';
import { bearer } from '../world/client.ts';
import { fileOf, formWith } from './files.ts';
import { chance, choose, options } from './options.ts';

const SENDERS = 96;
const MAX_TRIES = 200;
const SHARES = { idempotent: 0.3, keyed: 0.3, delayed: 0.15 };
const EDIT_INTERVAL_MS = 50;

interface User {
  id: string;
  token: string;
  accessToken: () => Promise<string>;
}

export interface Acknowledged {
  id: string;
  userId: string;
  title: string;
  key: string | undefined;
  sendAt: string | undefined;
}

async function call(
  method: 'POST' | 'PATCH',
  url: string,
  headers: Record<string, string>,
  json: object,
  file?: Buffer,
) {
  try {
    const { statusCode, body } = await request(url, {
      method,
      headers: file ? headers : { 'content-type': 'application/json', ...headers },
      body: file ? formWith(file, json) : JSON.stringify(json),
      signal: AbortSignal.timeout(1500),
    });
    return { status: statusCode, ...((await body.json()) as { id?: string; sendAt?: string }) };
  } catch {
    return { status: 'no answer' };
  }
}

/** Makes every send, again on any server until one answers 200, while users keep editing their tokens. */
export async function sendAll(urls: string[], users: User[]) {
  /** A key's sends are made one after another, so they are listed in their true order. */
  const acknowledged: Acknowledged[] = [];
  /** The titles of tries that failed without an idempotency key. Each may have been committed all the same. */
  const unconfirmed = new Set<string>();
  const setbacks: Record<string, number> = {};
  const noteSetback = (status: string | number) => (setbacks[status] = (setbacks[status] ?? 0) + 1);
  let next = 0;
  let tokenEdits = 0;

  async function send(index: number, sender: number) {
    const isIdempotent = chance(`idempotent ${index}`) < SHARES.idempotent;
    const key = chance(`keyed ${index}`) < SHARES.keyed ? `sender-${sender}` : undefined;
    // Under a key, the next send would replace it.
    const isDelayed = !key && chance(`delayed ${index}`) < SHARES.delayed;
    const delaySeconds = isDelayed ? choose([1, 3, 8], `delay ${index}`) : undefined;
    const user = users[(key ? sender : index) % users.length]!;
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const title = isIdempotent ? `Send ${index}` : `Send ${index}, try ${tries}`;
      const { status, id, sendAt } = await call(
        'POST',
        `${choose(urls, `send ${index} try ${tries}`)}/api/send`,
        { ...bearer(user.token), ...(isIdempotent && { 'idempotency-key': title }) },
        { title, key, delaySeconds, channels: ['webhook'] },
        fileOf(title),
      );
      if (id) return void acknowledged.push({ id, userId: user.id, title, key, sendAt });
      if (!isIdempotent) unconfirmed.add(title);
      noteSetback(status);
      await pause(20);
    }
    throw new Error(`Send ${index} was never accepted: ${JSON.stringify(setbacks)}`);
  }

  async function keepSending(sender: number) {
    while (next < options.sends) await send(next++, sender);
  }

  /** Each edit outdates what every process remembers of that user. */
  async function keepEditing() {
    for (let edit = 0; next < options.sends; edit++) {
      // A seeded token has its user's id.
      const { id, accessToken } = choose(users, `editor ${edit}`);
      const url = `${choose(urls, `edit ${edit}`)}/api/tokens/${id}`;
      const change = { name: `Edit ${edit}`, defaultPriority: choose(['low', 'normal', 'urgent'], `priority ${edit}`) };
      const { status } = await call('PATCH', url, bearer(await accessToken()), change);
      if (status === 200) tokenEdits++;
      else noteSetback(status);
      await pause(EDIT_INTERVAL_MS);
    }
  }

  await Promise.all([keepEditing(), ...Array.from({ length: SENDERS }, (_, sender) => keepSending(sender))]);
  return { acknowledged, unconfirmed, setbacks, tokenEdits };
}
