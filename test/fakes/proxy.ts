import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo, connect } from 'node:net';
import { type Duplex, pipeline } from 'node:stream';

/** An HTTP proxy that wants a login. It resolves nothing: `portOf` gives the loopback port that stands for a target. */
export async function startProxy(portOf: (target: string) => Promise<number | undefined>) {
  const password = `p@ss/${randomUUID()}`;
  const targets: string[] = [];
  const sockets = new Set<Duplex>();

  async function serve(socket: Duplex, target = '', login = '') {
    if (login !== `Basic ${btoa(`ops:${password}`)}`) return void socket.end('HTTP/1.1 407 Login Required\r\n\r\n');
    targets.push(target);
    const port = await portOf(target);
    if (!port) return void socket.end('HTTP/1.1 502 Bad Gateway\r\n\r\n');
    socket.write('HTTP/1.1 200 Connection Established\r\n\r\n');
    pipeline(socket, connect(port, '127.0.0.1'), socket, () => {});
  }

  const server = createServer().on('connect', ({ url, headers }, socket) => {
    sockets.add(socket.on('error', () => {}));
    void serve(socket, url, headers['proxy-authorization']);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://ops:${encodeURIComponent(password)}@127.0.0.1:${(server.address() as AddressInfo).port}`,
    targets,
    close: async () => {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
