import { setMaxListeners } from 'node:events';
import { silenceOfClaim } from './alerts/silence.ts';
import { createChannels } from './channels/registry.ts';
import type { Core } from './core.ts';
import { createAccounts } from './delivery/accounts.ts';
import { createWorker } from './delivery/worker.ts';
import { createBoundChannels } from './features/bindings/bound-channels.ts';
import { createSessions } from './features/sign-in/sessions.ts';
import { createFanOut } from './features/topics/fan-out.ts';
import { createFileStore } from './files/store.ts';
import { createHub } from './live/hub.ts';
import { createRefusalLog } from './send/refusals.ts';
import { createSend } from './send/send.ts';
import { createUploads } from './send/uploads.ts';

/** The core, and the long-lived parts that several features share. A function picks those that it needs. */
export type Parts = ReturnType<typeof createParts>;

export function createParts(core: Core) {
  const shared = {
    ...core,
    channels: createChannels(core, createBoundChannels(core)),
    accounts: createAccounts(),
    files: createFileStore(core),
    hub: createHub(),
  };
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const worker = createWorker(shared, silenceOfClaim);
  const send = createSend(shared, worker);
  return {
    ...shared,
    worker,
    send,
    noteRefusal: createRefusalLog(core, send.ownerOf, stopping.signal),
    withUpload: createUploads(shared, worker),
    fanOut: createFanOut({ ...core, worker }),
    /** Ends the requests that only wait, which would hold up a stop. */
    stopping,
    sessions: createSessions(core),
  };
}
