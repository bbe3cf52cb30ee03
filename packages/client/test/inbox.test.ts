import { getMessages, listMessages, markRead } from '@multipush/contract/inbox';
import * as fc from 'fast-check';
import { setImmediate as turn } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { ApiError } from '../src/api/api-error.ts';
import { openInbox } from '../src/inbox/inbox.ts';
import { createMemoryCache } from '../src/inbox/memory-cache.ts';
import { withWrites } from '../src/inbox/writes.ts';
import { createFeedModel } from './feed-model.ts';

const failure = (code) => new ApiError({ code, message: '' });

/** `link` stands between the device and the server, and is replaced to break or delay the connection. */
function startDevice(server, { cache = { ...createMemoryCache(), isDurable: true }, userId = 'ops', link = up } = {}) {
  const api = { call: async (route, request) => device.link(() => server.answer(route, request), route) };
  const inbox = openInbox({ api, cache, userId });
  const device = {
    ...inbox,
    cache,
    link,
    state: () => inbox.store.getState(),
    titles: () => device.state().items?.map(({ title }) => title),
    async settle() {
      await inbox.sync();
      await turn();
    },
  };
  onTestFinished(() => inbox.close());
  return device;
}

const up = (answer, _route?) => answer();
const down = () => Promise.reject(failure('network'));
const silent = () => new Promise(() => {});

function serverWith(count) {
  const server = createFeedModel();
  return { server, ids: Array.from({ length: count }, () => server.arrive()) };
}

test('offline for A and B, a first catch-up that fails, then C live: each shows once, in order', async () => {
  const { server } = serverWith(0);
  const phone = startDevice(server);
  await phone.settle();

  server.arrive('A');
  server.arrive('B');
  phone.link = down;
  await phone.settle();
  expect(phone.state().error).toMatchObject({ code: 'network' });

  phone.link = up;
  server.arrive('C');
  await Promise.all([phone.sync(), phone.sync(), phone.sync()]);
  expect(phone.titles()).toEqual(['C', 'B', 'A']);
  expect(phone.state()).toMatchObject({ error: null, unreadCount: 3 });
});

test('the latest 1,000 messages and their bodies are there before any request is answered', async () => {
  const { server, ids } = serverWith(1200);
  const first = startDevice(server);
  await first.settle();
  ids.push(server.arrive());
  await first.settle();
  first.close();

  const restarted = startDevice(server, { cache: first.cache, link: silent });
  void restarted.sync();
  await turn();
  expect(restarted.state().items).toEqual(server.items().slice(0, 1000));
  expect(restarted.state().unreadCount).toBe(1201);
  expect(await restarted.message(ids.at(-1000))).toMatchObject({ content: 'Body of Message 202' });
  expect(await first.cache.idsWithoutBody()).toEqual([]);
  expect(await first.cache.readBody(ids.at(-1001))).toBeUndefined();
});

test('after a long absence, the newest page is loaded instead of every change', async () => {
  const { server } = serverWith(1);
  const phone = startDevice(server, { cache: createMemoryCache() });
  await phone.settle();

  for (let i = 0; i < 20_000; i++) server.arrive();
  let requests = 0;
  phone.link = (answer) => (requests++, answer());
  await phone.settle();
  expect(phone.titles()[0]).toBe('Message 20001');
  expect(requests).toBeLessThan(10);
});

test('older pages are patched from the feed, and are fetched again only after a gap in it', async () => {
  const { server, ids } = serverWith(60);
  const desk = startDevice(server, { cache: createMemoryCache() });
  await desk.settle();
  const older = server.items().slice(50);
  const { generation } = desk.state();

  server.read(ids[0]);
  await desk.remove(ids[1]);
  server.arrive();
  await desk.settle();
  expect(withWrites(older, desk.state().settled)).toEqual(server.items().slice(51));
  expect(desk.state().generation).toBe(generation);

  server.remove(ids[2]);
  server.expireCursors();
  await desk.settle();
  expect(desk.state().generation).toBeGreaterThan(generation);
});

test('"mark all read" made offline leaves a later arrival unread', async () => {
  const { server } = serverWith(2);
  const phone = startDevice(server);
  await phone.settle();

  phone.link = down;
  await phone.markAllRead(phone.state().items[0]);
  await phone.settle();
  server.arrive('Later');
  phone.link = up;
  await phone.settle();
  expect(server.items().filter(({ readAt }) => !readAt)).toMatchObject([{ title: 'Later' }]);
});

test('"mark all read" on more messages than are kept drops none of them, nor a body', async () => {
  const { server } = serverWith(1500);
  const phone = startDevice(server);
  await phone.settle();
  const lengths = new Set();
  const routes = new Set();
  phone.store.subscribe(({ items }) => lengths.add(items.length));
  phone.link = (answer, route) => (routes.add(route), answer());

  await phone.markAllRead(phone.state().items[0]);
  await phone.settle();
  expect(phone.state()).toMatchObject({ unreadCount: 0, pending: [] });
  expect([[...lengths], routes.has(getMessages), await phone.cache.idsWithoutBody()]).toEqual([[1000], false, []]);
});

test("during the first fill, a new message's body does not wait for the old ones", async () => {
  const { server, ids } = serverWith(200);
  const hangOnOld = (answer, route) => {
    const reply = answer();
    return route === getMessages && reply.items.some(({ id }) => id === ids[100]) ? silent() : reply;
  };
  const phone = startDevice(server, { link: hangOnOld });
  await phone.settle();

  const id = server.arrive('New');
  await phone.settle();
  expect(await phone.cache.readBody(id)).toMatchObject({ content: 'Body of New' });
  expect(await phone.cache.readBody(ids[100])).toBeUndefined();
});

test('a write that the server keeps failing stays queued, and new messages still come in', async () => {
  const { server, ids } = serverWith(1);
  const phone = startDevice(server, {
    link: (answer, route) => (route === markRead ? Promise.reject(failure('internal_error')) : answer()),
  });
  await phone.markRead(ids[0]);
  server.arrive('New');
  await phone.settle();
  expect(phone.titles()).toEqual(['New', 'Message 1']);
  expect(phone.state().pending).toHaveLength(1);
});

test.for([
  ['acknowledges it if it fires again', up, null, 'acknowledged'],
  ['acknowledges it offline once its snooze is over', down, '2020-01-01T00:00:00Z', 'acknowledged'],
  ['offline during its snooze leaves it to ring afterwards', down, '2999-01-01T00:00:00Z', 'firing'],
] as const)('opening an alert that was last seen acknowledged %s', async ([, link, snoozedUntil, state]) => {
  const server = createFeedModel();
  const id = server.arrive();
  server.read(id);
  server.setAlert(id, { state: 'acknowledged', snoozedUntil });
  const phone = startDevice(server);
  await phone.settle();

  server.setAlert(id, { state: 'firing' });
  phone.link = link;
  await phone.markRead(id);
  phone.link = up;
  await phone.settle();
  expect(server.items()[0].alert.state).toBe(state);
});

test("one account never sees another's cache or replays its queue", async () => {
  const { server, ids } = serverWith(1);
  const first = startDevice(server, { link: (answer, route) => (route === listMessages ? answer() : down()) });
  await first.settle();
  await first.remove(ids[0]);
  first.close();

  const second = startDevice(server, { cache: first.cache, userId: 'someone else', link: silent });
  await turn();
  expect(second.state()).toMatchObject({ items: undefined, pending: [] });
  expect(await first.cache.load()).toEqual({ head: undefined, items: [] });
});

test('rows that a full disk refused are stored by the next sync', async () => {
  const { server } = serverWith(3);
  const disk = createMemoryCache();
  let isFull = true;
  const phone = startDevice(server, {
    cache: { ...disk, commit: (change) => (isFull ? Promise.reject(new Error('full')) : disk.commit(change)) },
  });
  await phone.settle();
  expect(phone.titles()).toHaveLength(3);

  isFull = false;
  server.arrive();
  await phone.settle();
  expect((await disk.load()).items).toEqual(server.items());
});

const step = fc.record({
  action: fc.constantFrom(...'arrive flood readThere removeThere expire read remove readAll sync restart'.split(' ')),
  pick: fc.nat(),
  turns: fc.nat(4),
});
const fate = fc.constantFrom('answered', 'answered', 'answered', 'request lost', 'reply lost');

test('whatever happens on either side and on the way, the device ends with what the server has, and no write is lost', async () => {
  const history = fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: 'max' }),
    fc.array(fate, { maxLength: 60, size: 'max' }),
    async (steps, given) => {
      const fates = [...given];
      async function link(answer) {
        const next = fates.pop();
        await turn();
        if (next === 'request lost') throw failure('network');
        const reply = answer();
        await turn();
        if (next === 'reply lost') throw failure('timeout');
        return reply;
      }

      const { server } = serverWith(3);
      let phone = startDevice(server, { link });
      const read = new Set();
      const removed = new Set();
      const isUndone = ({ id, readAt }) => removed.has(id) || (read.has(id) && !readAt);

      for (const { action, pick, turns } of steps) {
        const shown = phone.state().items ?? [];
        const here = shown[pick % shown.length]?.id;
        const there = server.items()[pick % server.items().length]?.id;
        const actions = {
          arrive: () => server.arrive(),
          flood: () => Array.from({ length: pick % 600 }, () => server.arrive()),
          readThere: () => there && server.read(there),
          removeThere: () => there && server.remove(there),
          expire: () => server.expireCursors(),
          read: () => here && read.add(here) && phone.markRead(here),
          remove: () => here && removed.add(here) && phone.remove(here),
          readAll: () => (shown.forEach(({ id }) => read.add(id)), shown[0] && phone.markAllRead(shown[0])),
          sync: () => void phone.sync(),
          restart: () => (phone.close(), (phone = startDevice(server, { cache: phone.cache, link }))),
        };
        await actions[action]();
        for (let i = 0; i < turns; i++) await turn();

        const items = phone.state().items ?? [];
        expect(items.filter(isUndone)).toEqual([]);
        expect(items.filter((item, index) => index > 0 && item.seq >= items[index - 1].seq)).toEqual([]);
      }

      phone.link = up;
      await phone.settle();
      const truth = server.items();
      expect(truth.filter(isUndone)).toEqual([]);
      expect(phone.state().items).toEqual(truth.slice(0, 1000));
      expect(phone.state()).toMatchObject({ pending: [], unreadCount: truth.filter(({ readAt }) => !readAt).length });
      expect((await phone.cache.load()).items).toEqual(truth.slice(0, 1000));
      phone.close();
    },
  );
  await fc.assert(history, { seed: 20270107, numRuns: 200 });
});
