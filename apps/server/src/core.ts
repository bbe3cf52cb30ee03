import { isOutage, openDatabase, openPreparedDatabase } from './db/database.ts';
import { createJobs } from './jobs.ts';
import { createMetrics } from './metrics.ts';
import { closeOutside, type Outside } from './outside/outside.ts';
import type { Settings } from './settings/settings.ts';
import { createVault } from './vault.ts';

/** What every feature may rely on. */
export type Core = ReturnType<typeof createCore>;

export function createCore(settings: Settings, outside: Outside, { tendsJobs = true } = {}) {
  const { log, clock, monitor } = outside;
  const unfinished = new Set<Promise<unknown>>();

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
    db: openDatabase(settings.DATABASE_URL, log),
    preparedDb: openPreparedDatabase(settings.DATABASE_URL, log),
    metrics: createMetrics(),
    vault: createVault(settings.SECRET_KEY),
    jobs: createJobs(settings.DATABASE_URL, clock, report, tendsJobs),

    /** Work that no request waits for, but that stopping does. */
    background: {
      run(doing: string, work: Promise<unknown>) {
        const watched = work.catch((error) => report(error, doing)).finally(() => unfinished.delete(watched));
        unfinished.add(watched);
      },
      async finish() {
        while (unfinished.size > 0) await Promise.all(unfinished);
      },
    },
  };
}

/** Finishes the work under way first. */
export async function closeCore(core: Core) {
  await core.background.finish();
  await core.jobs.stop();
  await Promise.all([core.db.destroy(), core.preparedDb.destroy(), closeOutside(core)]);
}
