import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { connectLive } from '../src/live/connect-live.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function connect({ canRenew = true } = {}) {
  const sockets = [];
  const events = [];
  let token = 'first';
  const live = connectLive({
    api: {
      serverUrl: 'https://push.example.com',
      accessToken: () => token,
      renew: async () => ((token = 'renewed'), canRenew),
    },
    onEvent: (event) => events.push(event.type),
    openSocket(url) {
      const socket: any = {
        url,
        send: vi.fn(),
        close: vi.fn(),
        say: (type) => socket.onmessage({ data: JSON.stringify({ type }) }),
      };
      sockets.push(socket);
      return socket;
    },
  });
  return { live, sockets, events };
}

test('a connection is kept while it pulses, and replaced once it falls silent', async () => {
  const { sockets, events } = connect();
  sockets[0].say('ready');
  for (let i = 0; i < 10; i++) {
    await vi.advanceTimersByTimeAsync(25_000);
    sockets[0].say('pulse');
  }
  expect(sockets).toMatchObject([{ url: 'wss://push.example.com/api/live' }]);

  await vi.advanceTimersByTimeAsync(45_000);
  expect(sockets).toHaveLength(2);
  expect(sockets[0].close).toHaveBeenCalled();
  sockets[0].say('inbox');
  expect(events).not.toContain('inbox');
});

test('a refused token is renewed before the next hello', async () => {
  const { sockets } = connect();
  await sockets[0].onclose({ code: 4401 });
  await vi.advanceTimersByTimeAsync(1000);
  sockets[1].onopen();
  expect(sockets[1].send).toHaveBeenCalledWith('{"accessToken":"renewed"}');
});

test('nothing reconnects after the sign-in has ended, or after close', async () => {
  const signedOut = connect({ canRenew: false });
  await signedOut.sockets[0].onclose({ code: 4401 });
  const closed = connect();
  closed.live.close();
  await closed.sockets[0].onclose({ code: 1000 });

  await vi.advanceTimersByTimeAsync(600_000);
  expect([signedOut.sockets.length, closed.sockets.length]).toEqual([1, 1]);
});
