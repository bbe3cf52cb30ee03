import { silenceOfClaim } from './alerts/silence.ts';
import { createChannels } from './channels/registry.ts';
import type { Core } from './core.ts';
import { createAccounts } from './delivery/accounts.ts';
import { createWorker } from './delivery/worker.ts';
import { createBoundChannels } from './features/bindings/bound-channels.ts';
import { createSessions } from './features/sign-in/sessions.ts';
import { createHub } from './live/hub.ts';
import { createSend } from './send/send.ts';

/** The core, and the long-lived parts that several features share. A function picks those that it needs. */
export type Parts = ReturnType<typeof createParts>;

export function createParts(core: Core) {
  const shared = { ...core, channels: createChannels(core, createBoundChannels(core)), accounts: createAccounts() };
  const worker = createWorker(shared, silenceOfClaim);
  return { ...shared, worker, send: createSend(shared, worker), hub: createHub(), sessions: createSessions(core) };
}
