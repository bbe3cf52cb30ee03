import { PgBoss, type JobInsert, type Queue, type WorkOptions } from 'pg-boss';
import { statement, type Db } from './db/database.ts';
import { dateIn, DAY, MINUTE, SECOND, type Clock } from './outside/clock.ts';

export type Jobs = ReturnType<typeof createJobs>;
export type NewJob<Data> = Omit<JobInsert, 'data' | 'startAfter'> & { data: Data; startAfter?: Date };

/** Work that has not ended after this long is taken to have died with its process. */
export const JOB_EXPIRY = 30 * SECOND;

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
export const within = (tx: Db) => ({
  db: { executeSql: async (text: string, values: unknown[] = []) => ({ rows: await statement(text)(tx, ...values) }) },
});

/**
 * Features declare their queues and schedules while the service is composed; `start` puts them into effect.
 * One thread of a process `tends` them all: it migrates, listens, keeps the schedules and brings back expired jobs.
 */
export function createJobs(url: string, clock: Clock, report: (error: unknown, doing: string) => void, tends: boolean) {
  const boss = new PgBoss({
    connectionString: url,
    application_name: 'multipush',
    max: 3,
    ...POOL_TIMEOUTS,
    clock,
    migrate: tends,
    useListenNotify: tends,
    schedule: tends,
    supervise: tends,
    superviseIntervalSeconds: 10,
    monitorIntervalSeconds: 5,
    openTelemetry: { enabled: false },
  });
  boss.on('error', (error) => report(error, 'running the job queue'));
  const queues: (() => Promise<unknown>)[] = [];
  const workers: (() => Promise<unknown>)[] = [];

  function queue<Data extends object>(name: string, options: Omit<Queue, 'name'> = {}) {
    queues.push(() => boss.createQueue(name, { ...QUEUE_DEFAULTS, notify: true, retryDelay: 5, ...options }));
    return {
      name,

      async add(tx: Db, jobs: NewJob<Data>[]) {
        // Backdated, so that a database whose clock is behind ours still finds the job due.
        const atOnce = dateIn(clock, -MINUTE);
        const dated = jobs.map((job) => ({ ...job, startAfter: job.startAfter ?? atOnce }));
        if (dated.length > 0) await boss.insert(name, dated, within(tx));
      },

      /** Commits by itself, on pg-boss's own connections, and counts the delay on the database's clock. */
      addLater: (data: Data, delay: number) => boss.send(name, data, { startAfter: delay / SECOND }),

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
        workers.push(() => boss.work<Data>(name, workOptions, handleEach));
      },
    };
  }

  return {
    boss,
    queue,

    /** Runs `task` on one of the processes at each time of the cron expression. */
    every(cron: string, name: string, task: () => Promise<unknown>) {
      queue(name, { policy: 'stately', retryLimit: 0, expireInSeconds: 300 }).work(task);
      workers.push(() => boss.schedule(name, cron, null, { missed: 'once' }));
    },

    async start() {
      await boss.start();
      for (const declare of [...queues, ...workers]) await declare();
    },

    stop: () => boss.stop({ timeout: 20 * SECOND }),
  };
}
