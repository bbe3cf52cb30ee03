import { createChannels } from './channels/registry.ts';
import type { Core } from './core.ts';
import { createExpress } from './delivery/express.ts';
import { createDeliveryQueue } from './delivery/queue.ts';
import { createWorker, type Worker } from './delivery/worker.ts';
import { createBoundChannels } from './features/bindings/bound-channels.ts';
import { createSend } from './send/send.ts';
import { createSessions } from './features/sign-in/sessions.ts';
import { createHub } from './live/hub.ts';

/** The core, and the long-lived parts that several features share. */
export type Parts = ReturnType<typeof createParts>;

export function createParts(core: Core, threadWorker?: Worker) {
  const channels = createChannels(core, createBoundChannels(core));
  const deliveryQueue = createDeliveryQueue(core);
  const worker = threadWorker ?? createWorker(core, channels, deliveryQueue);
  const express = createExpress(core, deliveryQueue, worker);
  const sending = { ...core, channels, deliveryQueue, worker, express, hub: createHub(core) };
  return { ...sending, send: createSend(sending), sessions: createSessions(core) };
}
