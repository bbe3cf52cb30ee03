import { once } from 'node:events';
import { get } from 'node:http';
import { expect } from 'vitest';
import { WebSocket } from 'ws';
import { createKey } from '@multipush/contract/api-keys';
import { bearer } from '../world/client.ts';

export const keyFor = (user, options = {}) =>
  user.call(createKey, { body: { name: 'Reader', scopes: ['read'], ...options } });

export const eventsIn = (text: string) => text.match(/[^\n]+\n/g)?.map((line) => JSON.parse(line)) ?? [];

export const poll = async (url: string, key: string, path: string) =>
  eventsIn(await (await fetch(`${url}/ntfy/${path}&poll=1`, { headers: bearer(key) })).text());

/** Opens a subscription, by WebSocket if its path says so, and waits for its first event. */
export async function subscribe(url: string, key: string, path = 'inbox/json', options = {}) {
  const [address, headers] = [`${url}/ntfy/${path}`, bearer(key)];
  const subscriber = { text: '', isClosed: false };
  const source = path.includes('/ws')
    ? new WebSocket(address, { headers, ...options }).on(
        'message',
        (frame: Buffer) => (subscriber.text += `${frame.toString()}\n`),
      )
    : (await once(get(address, { headers }), 'response'))[0]
        .setEncoding('utf8')
        .on('data', (text) => (subscriber.text += text));
  source.on('error', () => {}).on('close', () => (subscriber.isClosed = true));
  await expect.poll(() => subscriber.text, { interval: 5 }).not.toBe('');

  return Object.assign(subscriber, {
    source,
    messages: () => eventsIn(subscriber.text).filter(({ event }) => event === 'message'),
  });
}
