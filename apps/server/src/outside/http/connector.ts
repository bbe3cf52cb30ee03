import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildConnector, errors } from 'undici';
import { MINUTE, SECOND } from '../clock.ts';
import { proxyFor, type ProxySettings, tunnel } from './proxy.ts';
import type { Router } from './routes.ts';

const CONNECT_TIMEOUT = 10 * SECOND;
const HEAD_START = SECOND / 4;

export type Connector = buildConnector.connector;

async function dial(host: string, port: number, signal: AbortSignal) {
  const socket = connect({ host, port });
  await once(socket, 'connect', { signal }).catch((error: unknown) => {
    socket.destroy();
    throw error;
  });
  return socket;
}

/**
 * Gives each host a head start on the next, and takes the first that connects.
 * Node's own `autoSelectFamily` drops an attempt when it starts the next, so a slow address loses to a dead one.
 */
async function firstToConnect(hosts: string[], open: (host: string, signal: AbortSignal) => Promise<Socket>) {
  const race = new AbortController();
  const timer = setTimeout(() => race.abort(), CONNECT_TIMEOUT).unref();
  const attempts: Promise<Socket>[] = [];

  function claim(socket: Socket) {
    if (race.signal.aborted) socket.destroy();
    race.signal.throwIfAborted();
    race.abort();
    return socket;
  }

  for (const host of hosts) {
    if (race.signal.aborted) break;
    const attempt = open(host, race.signal).then(claim);
    attempts.push(attempt);
    await Promise.race([attempt, sleep(HEAD_START, undefined, { signal: race.signal })]).catch(() => {});
  }
  try {
    return await Promise.any(attempts);
  } catch (error) {
    const [first] = (error as AggregateError).errors as Error[];
    throw first?.name === 'AbortError' ? new errors.ConnectTimeoutError() : first;
  } finally {
    clearTimeout(timer);
  }
}

/** Opens connections by the route that `router` gives, with TLS where the address asks for it. */
export function createConnector(router: Router, settings: ProxySettings = {}, { http2 = false } = {}): Connector {
  // Over HTTP/2 all calls to a provider share one connection, and all fail for as long as it is stalled.
  const startTls = buildConnector({ allowH2: http2, preferH2: http2 });

  async function open({ protocol, hostname, port: givenPort }: buildConnector.Options) {
    const port = Number(givenPort) || (protocol === 'https:' ? 443 : 80);
    const { hosts, proxy } = await router(
      hostname,
      protocol === 'https:' ? proxyFor(settings, hostname, port) : undefined,
    );
    const socket = await firstToConnect(hosts, (host, signal) =>
      proxy ? tunnel(proxy, host, port, signal) : dial(host, port, signal),
    );
    // Routers forget a silent connection, and the next alert would wait out its deadline.
    return socket.setNoDelay().setKeepAlive(true, MINUTE);
  }

  return (options, done) => {
    open(options)
      .then((socket) =>
        options.protocol === 'https:' ? startTls({ ...options, httpSocket: socket }, done) : done(null, socket),
      )
      .catch((error: Error) => done(error, null));
  };
}
