import { createChannels } from './channels/registry.ts';
import type { Core } from './core.ts';
import { createCourier } from './delivery/courier.ts';
import { createExpress } from './delivery/express.ts';
import { createDeliveryQueue } from './delivery/queue.ts';
import { createWorker } from './delivery/worker.ts';
import { createBoundChannels } from './features/bindings/bound-channels.ts';
import { createSend } from './features/send/send.ts';
import { createSessions } from './features/sign-in/sessions.ts';
import { createHub } from './live/hub.ts';

/** The core, and the long-lived parts that several features share. */
export type Parts = ReturnType<typeof createParts>;

export function createParts(core: Core) {
  const channels = createChannels(core, createBoundChannels(core));
  const deliveryQueue = createDeliveryQueue(core);
  const courier = createCourier(core, channels, deliveryQueue);
  const worker = createWorker(core, deliveryQueue, courier);
  const express = createExpress(core, deliveryQueue, courier);
  const sending = { ...core, channels, deliveryQueue, worker, express, hub: createHub(core) };
  return { ...sending, send: createSend(sending), sessions: createSessions(core) };
}
