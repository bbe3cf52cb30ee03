import { PgBoss, type JobInsert, type Queue, type WorkOptions } from 'pg-boss';
import { statement, type Db } from './db/database.ts';
import { dateIn, DAY, MINUTE, SECOND, type Clock } from './outside/clock.ts';

type NewJob<Data> = Omit<JobInsert, 'data' | 'startAfter'> & { data: Data; startAfter?: Date };

/** Work that has not ended after this long is taken to have died with its process. */
const JOB_EXPIRY = 30 * SECOND;

const QUEUE_DEFAULTS = {
  expireInSeconds: JOB_EXPIRY / SECOND,
  // A job fails only when its worker or the database does, and must outlast that however long it takes.
  retryLimit: 10_000,
  retentionSeconds: (365 * DAY) / SECOND,
  deleteAfterSeconds: 600,
};

/** Without these, a connection that has gone silent would stop the worker for good. */
const POOL_TIMEOUTS = { connectionTimeoutMillis: 5 * SECOND, query_timeout: 30 * SECOND, keepAlive: true };

/** Makes a pg-boss call part of our transaction. */
const within = (tx: Db) => ({
  db: { executeSql: async (text: string, values: unknown[] = []) => ({ rows: await statement(text)(tx, ...values) }) },
});

export const JOBS_CHANNEL = 'jobs';
const announceJob = statement(`select pg_notify('${JOBS_CHANNEL}', $1)`);

/**
 * Schedules and infrequent work. Features declare their queues while the service is composed, and `start` puts them
 * into effect. It has one connection, and hears of new jobs through the one that listens for live events.
 */
export function createJobs(url: string, clock: Clock, report: (error: unknown, doing: string) => void) {
  const boss = new PgBoss({
    connectionString: url,
    application_name: 'multipush',
    max: 1,
    ...POOL_TIMEOUTS,
    clock,
    superviseIntervalSeconds: 10,
    monitorIntervalSeconds: 5,
    registerInstance: false,
    openTelemetry: { enabled: false },
  });
  boss.on('error', (error) => report(error, 'running the job queue'));
  const queues: (() => Promise<unknown>)[] = [];
  const workers: (() => Promise<unknown>)[] = [];
  const workerIds = new Map<string, string>();

  function queue<Data extends object>(name: string, options: Omit<Queue, 'name'> = {}) {
    queues.push(() => boss.createQueue(name, { ...QUEUE_DEFAULTS, retryDelay: 5, ...options }));
    return {
      name,

      async add(tx: Db, jobs: NewJob<Data>[]) {
        // Backdated, so that a database whose clock is behind ours still finds the job due.
        const atOnce = dateIn(clock, -MINUTE);
        const dated = jobs.map((job) => ({ ...job, startAfter: job.startAfter ?? atOnce }));
        if (dated.length > 0) await boss.insert(name, dated, within(tx));
        if (jobs.some(({ startAfter }) => !startAfter)) await announceJob(tx, name);
      },

      /** A job that throws, or whose process dies, runs again. */
      work(
        handle: (data: Data) => Promise<unknown>,
        workOptions: Pick<WorkOptions, 'localConcurrency' | 'batchSize' | 'burstWhenBatchFull'> = {},
      ) {
        const handleEach = async (jobs: { data: Data }[]) => {
          try {
            for (const { data } of jobs) await handle(data);
          } catch (error) {
            report(error, `working on ${name}`);
            // pg-boss stores what is thrown, and an error may carry a row.
            throw new Error('See the log');
          }
        };
        workers.push(async () => workerIds.set(name, await boss.work<Data>(name, workOptions, handleEach)));
      },
    };
  }

  const tasks = new Map<string, () => Promise<unknown>>();
  const scheduled = queue<{ name: string }>('scheduled', { policy: 'stately', retryLimit: 0, expireInSeconds: 300 });
  scheduled.work(
    async ({ name }) =>
      tasks
        .get(name)?.()
        .catch((error) => report(error, `working on ${name}`)),
    {
      batchSize: 20,
    },
  );

  return {
    boss,
    queue,

    /** Runs `task` on one of the processes at each time of the cron expression. */
    every(cron: string, name: string, task: () => Promise<unknown>) {
      tasks.set(name, task);
      workers.push(() =>
        boss.schedule(scheduled.name, cron, { name }, { key: name, singletonKey: name, missed: 'once' }),
      );
    },

    onNotice(name: string) {
      const workerId = workerIds.get(name);
      if (workerId) boss.notifyWorker(workerId);
    },

    async start() {
      await boss.start();
      for (const declare of [...queues, ...workers]) await declare();
    },

    stop: () => boss.stop({ timeout: 20 * SECOND }),
  };
}
