import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { createChannels } from '../channels/registry.ts';
import { closeCore, createCore } from '../core.ts';
import { createDeliveryQueue } from '../delivery/queue.ts';
import { createWorker, type Worker } from '../delivery/worker.ts';
import { createBoundChannels } from '../features/bindings/bound-channels.ts';
import { connectOutside } from '../outside/outside.ts';
import { readSettings, type Environment } from '../settings/settings.ts';
import { linkThreads } from './link.ts';

const settings = readSettings(workerData as Environment);
const core = createCore(settings, await connectOutside(settings), { tendsJobs: false });
const worker = createWorker(core, createChannels(core, createBoundChannels(core)), createDeliveryQueue(core));
const started = Promise.withResolvers<void>();

linkThreads(parentPort as MessagePort, {
  ...worker,

  async start() {
    await core.jobs.start();
    await worker.start();
    started.resolve();
  },

  // The port opens before this thread is started.
  rush: (deliveryId) => started.promise.then(() => worker.rush(deliveryId)),

  async stop() {
    await worker.stop();
    await closeCore(core);
  },
} satisfies Worker);
