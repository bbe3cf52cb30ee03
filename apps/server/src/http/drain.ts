import type { Socket } from 'node:net';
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
