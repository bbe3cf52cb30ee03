import { Worker as Thread } from 'node:worker_threads';
import type { Worker } from '../delivery/worker.ts';
import type { Environment } from '../settings/settings.ts';
import { linkThreads } from './link.ts';

/** The delivery worker on a thread of its own, so that rendering and calling out take no time from requests. */
export const spawnWorker = (environment: Environment): Worker =>
  linkThreads<Worker>(new Thread(new URL('main.ts', import.meta.url), { workerData: environment }));
