import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

export const isPortFree = (port: number, host = '127.0.0.1') =>
  new Promise<boolean>((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, host, () => probe.close(() => resolve(true)));
  });

/** From below the range that outgoing connections draw on, so that it is still free a moment later. */
export async function freePort(): Promise<number> {
  const port = randomInt(10_100, 32_000);
  return (await isPortFree(port)) ? port : freePort();
}
