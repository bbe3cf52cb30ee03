import type { Socket } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { SECOND } from '../outside/clock.ts';

/** Longer than a send may wait for its results. */
const PATIENCE = 35 * SECOND;

/** By itself, closing would wait out the keep-alive of each busy connection, and for ever for an unused one. */
export function drainOnClose(app: FastifyInstance) {
  const { server } = app;
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));

  function closeUnneeded() {
    server.closeIdleConnections();
    // Browsers open connections ahead of need.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  app.addHook('preClose', async () => {
    const timers = [
      setInterval(closeUnneeded, 100).unref(),
      setTimeout(() => server.closeAllConnections(), PATIENCE).unref(),
    ];
    server.once('close', () => timers.forEach(clearTimeout));
  });
}

/** One that takes longer is waiting for news on behalf of a client that has gone. */
const HANDLER_TIMEOUT = 3 * SECOND;

/** Closing waits for connections, but a handler outlives a client that hangs up, and still needs the database. */
export function countHandlers(app: FastifyInstance) {
  const handlers = { underway: 0 };
  app.addHook('onClose', async () => {
    const end = performance.now() + HANDLER_TIMEOUT;
    while (handlers.underway > 0 && performance.now() < end) await pause(10);
  });
  return handlers;
}
