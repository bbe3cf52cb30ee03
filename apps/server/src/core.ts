import { createBackground } from './background.ts';
import { isOutage, openDatabase, openPreparedDatabase } from './db/database.ts';
import { createJobs } from './jobs.ts';
import { createMetrics } from './metrics.ts';
import { closeOutside, type Outside } from './outside/outside.ts';
import type { Settings } from './settings/settings.ts';
import { createVault } from './vault.ts';

/** What every feature may rely on. */
export type Core = ReturnType<typeof createCore>;

export function createCore(settings: Settings, outside: Outside) {
  const { log, clock, monitor } = outside;
  // One connection listens, and one is pg-boss's. Sends and deliveries have half the rest, which no request can take.
  const half = (settings.DATABASE_CONNECTIONS - 2) / 2;

  /** For a fault of ours. `doing` completes "Failed while…" and holds nothing of a user's. */
  function report(err: unknown, doing: string, requestId?: string) {
    if (isOutage(err)) return log.warn({ err, requestId }, `The database was away while ${doing}`);
    log.error({ err, requestId }, `Failed while ${doing}`);
    monitor?.capture(err, doing);
  }

  return {
    ...outside,
    settings,
    report,
    db: openDatabase(settings.DATABASE_URL, log, { max: Math.ceil(half) }),
    preparedDb: openPreparedDatabase(settings.DATABASE_URL, log, Math.floor(half)),
    metrics: createMetrics(),
    vault: createVault(settings.SECRET_KEY),
    jobs: createJobs(settings.DATABASE_URL, clock, report),
    background: createBackground(clock, report),
  };
}

/** Finishes the work under way first. */
export async function closeCore(core: Core) {
  await core.background.finish();
  await core.jobs.stop();
  await Promise.all([core.db.destroy(), core.preparedDb.destroy(), closeOutside(core)]);
}
