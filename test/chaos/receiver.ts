import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { chance } from './options.ts';

const MISHAPS = [
  ['hang', 0.002],
  ['reset', 0.012],
  ['error', 0.022],
] as const;

/** Hangs, resets or answers 500 to some first calls. Later ones succeed, which bounds the run. */
export async function startUnreliableReceiver() {
  const called = new Set<string>();
  const arrivals: { id: string; wasTaken: boolean }[] = [];
  const mishaps = { hang: 0, reset: 0, error: 0 };

  const server = createServer(async (request, response) => {
    const { data } = ((await json(request).catch(() => undefined)) ?? {}) as { data?: { id: string; title: string } };
    if (!data) return;
    const luck = called.has(data.id) ? 1 : chance(`receiver ${data.title}`);
    called.add(data.id);
    const mishap = MISHAPS.find(([, upTo]) => luck < upTo)?.[0];
    if (mishap) mishaps[mishap]++;
    arrivals.push({ id: data.id, wasTaken: !mishap });

    if (mishap === 'reset') request.socket.resetAndDestroy();
    else if (mishap !== 'hang') response.writeHead(mishap ? 500 : 200).end();
  });
  await once(server.listen({ port: 0, host: '127.0.0.1', backlog: 4096 }), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    arrivals,
    mishaps,
    [Symbol.dispose]: () => server.close().closeAllConnections(),
  };
}
