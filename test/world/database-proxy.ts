import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Stands between a server and its PostgreSQL, as a network that can be made to fail. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const upstream = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const sockets = new Set<Socket>();
  let state: 'working' | 'stalled' | 'cut' = 'working';

  function relay(from: Socket, to: Socket) {
    sockets.add(from);
    from.on('data', (bytes) => to.write(bytes)).on('error', () => {});
    from.on('close', () => (sockets.delete(from), to.destroy()));
    if (state === 'stalled') from.pause();
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (state === 'cut') return void client.resetAndDestroy();
    const database = connect(upstream);
    relay(client, database);
    relay(database, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function become(next: typeof state, change: (socket: Socket) => void) {
    state = next;
    sockets.forEach(change);
  }

  const cut = () => become('cut', (socket) => socket.destroy());
  return {
    url: url.href,
    /** Drops every connection and refuses new ones. */
    cut,
    /** Passes nothing on, and says nothing. */
    stall: () => become('stalled', (socket) => socket.pause()),
    mend: () => become('working', (socket) => socket.resume()),
    [Symbol.dispose]: () => (server.close(), cut()),
  };
}
