import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

export const isPortFree = (port: number, host = '127.0.0.1') =>
  new Promise<boolean>((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, host, () => probe.close(() => resolve(true)));
  });

/** Each of a test runner's workers has a range of its own, as another could take a port before its server listens. */
const WORKER = Number(process.env.VITEST_POOL_ID ?? process.env.TEST_PARALLEL_INDEX ?? 0);
const RANGES = { first: 10_100, size: 2700, count: 8 };
let turn = randomInt(RANGES.size);

/** From below the range that outgoing connections draw on, so that it is still free a moment later. */
export async function freePort(): Promise<number> {
  const port = RANGES.first + (WORKER % RANGES.count) * RANGES.size + (turn++ % RANGES.size);
  return (await isPortFree(port)) ? port : freePort();
}
