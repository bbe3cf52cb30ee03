import { EventEmitter, once } from 'node:events';
import { listMessages } from '@multipush/contract/inbox';
import { LIVE_PATH } from '@multipush/contract/live';
import { bearer, createClient } from './client.ts';

/** Opens a live connection and waits until it is ready. */
export async function openLive(url: string, accessToken: string) {
  const socket = new WebSocket(url + LIVE_PATH);
  const events: any[] = [];
  const arrivals = new EventEmitter();
  const closed = new Promise<number>((resolve) => socket.addEventListener('close', ({ code }) => resolve(code)));
  socket.addEventListener('open', () => socket.send(JSON.stringify({ accessToken })));
  socket.addEventListener('message', ({ data }) => {
    events.push(JSON.parse(data));
    arrivals.emit('event');
  });

  /** The first event that matches, whether or not it has already come. */
  async function next(matches: (event: any) => unknown) {
    while (!events.some(matches)) {
      const closeCode = await Promise.race([once(arrivals, 'event'), closed]);
      if (typeof closeCode === 'number') throw new Error(`The live connection closed with ${closeCode}`);
    }
    return events.find(matches);
  }

  await next(({ type }) => type === 'ready');
  return {
    events,
    next,
    /** Resolves to the close code. */
    closed,
    close: () => socket.close(),

    /** The inbox row, as a client finds it by catching up on each hint. */
    async item(messageId: string) {
      for (let seen = 0; ;) {
        await next((event) => event.type === 'inbox' && events.indexOf(event) >= seen);
        seen = events.length;
        const { items } = await createClient(url, () => bearer(accessToken)).call(listMessages);
        const item = items.find(({ id }) => id === messageId);
        if (item) return item;
      }
    },
  };
}
