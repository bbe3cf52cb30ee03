import type { IncomingHttpHeaders, Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { z } from 'zod';
import { LIVE_PATH, LIVE_PULSE_SECONDS, LIVE_UNAUTHORIZED, type LiveHello } from '@multipush/contract/live';
import { ApiError, parseInput } from '../http/api-error.ts';
import { parseJson } from '../http/decode.ts';
import { routeUpgrade } from '../http/upgrade.ts';
import { SECOND } from '../outside/clock.ts';
import type { Parts } from '../parts.ts';
import { watchTeams } from './teams.ts';

const HELLO_TIMEOUT = 10 * SECOND;
/** A client this far behind is dropped, and catches up from its cursor when it returns. */
const MAX_UNSENT_BYTES = 1024 * 1024;
const CONNECTIONS_PER_USER = 200;
const GOING_AWAY = 1001;
const TRY_AGAIN_LATER = 1013;

const Hello: z.ZodType<LiveHello> = z.object({ accessToken: z.string().optional() });

function write(socket: WebSocket, event: object) {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}

// Shared by all connections, which keeps an idle one small.
const awaitingPong = new WeakSet<WebSocket>();

function notePong(this: WebSocket) {
  awaitingPong.delete(this);
}

function drop(this: WebSocket) {
  this.terminate();
}

export function serveLiveConnections(
  server: Server,
  { db, hub, sessions, background }: Pick<Parts, 'db' | 'hub' | 'sessions' | 'background'>,
) {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: 4096 });

  async function closeIfSignedOut(socket: WebSocket, deviceId: string) {
    if (!(await sessions.isAlive(deviceId))) socket.close(LIVE_UNAUTHORIZED);
  }

  function follow(socket: WebSocket, userId: string, deviceId: string) {
    const teams = watchTeams(db, hub, userId, (event) => write(socket, event));
    const stopWatching = hub.watch(userId, (event) => {
      write(socket, event);
      if (event.type === 'ready' || (event.type === 'changed' && event.subject === 'teams')) {
        background.run("following a member's teams", teams.refresh());
      }
      if (event.type === 'ready' || (event.type === 'changed' && event.subject === 'devices')) {
        background.run('checking a live connection', closeIfSignedOut(socket, deviceId));
      }
    });
    socket.on('close', stopWatching).on('close', teams.stop);
    return teams.refresh();
  }

  async function admit(socket: WebSocket, headers: IncomingHttpHeaders, frame: RawData) {
    try {
      const { accessToken } = parseInput(Hello, parseJson((frame as Buffer).toString()));
      const { userId, deviceId } = await (accessToken ? sessions.byToken(accessToken) : sessions.byCookie({ headers }));
      if (socket.readyState !== socket.OPEN) return;
      if (hub.countWatchers(userId) >= CONNECTIONS_PER_USER) return socket.close(TRY_AGAIN_LATER);
      await follow(socket, userId, deviceId);
      // The device may have been removed just before we began to watch.
      await closeIfSignedOut(socket, deviceId);
      write(socket, { type: 'ready' });
    } catch (error) {
      socket.close(error instanceof ApiError ? LIVE_UNAUTHORIZED : TRY_AGAIN_LATER);
      if (!(error instanceof ApiError)) throw error;
    }
  }

  function greet(socket: WebSocket, { headers }: { headers: IncomingHttpHeaders }) {
    const impatience = setTimeout(() => socket.terminate(), HELLO_TIMEOUT).unref();
    socket.on('error', drop).on('pong', notePong);
    socket.once('message', (frame) => {
      clearTimeout(impatience);
      background.run('opening a live connection', admit(socket, headers, frame));
    });
  }

  server.on('upgrade', (request, socket, head) => {
    const path = request.url?.split('?')[0];
    if (path?.endsWith(LIVE_PATH)) sockets.handleUpgrade(request, socket, head, greet);
    else if (request.method === 'GET' && path?.endsWith('/ws')) routeUpgrade(server, request);
    else socket.destroy();
  });

  const pulse = setInterval(() => {
    for (const socket of sockets.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      awaitingPong.add(socket);
      socket.ping();
      // Scripts in browsers cannot see a ping.
      write(socket, { type: 'pulse' });
    }
  }, LIVE_PULSE_SECONDS * SECOND).unref();

  return {
    count: () => sockets.clients.size,

    close() {
      clearInterval(pulse);
      sockets.close();
      for (const socket of sockets.clients) socket.close(GOING_AWAY);
      setTimeout(() => sockets.clients.forEach((socket) => socket.terminate()), SECOND).unref();
    },
  };
}
