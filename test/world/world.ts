import { randomBytes, randomUUID } from 'node:crypto';
import { TestClock } from 'pg-boss';
import type { RequestOf } from '@multipush/contract/route';
import { signInWithCode } from '@multipush/contract/sign-in';
import { commands } from '@multipush/server/admin/commands';
import { statement } from '@multipush/server/db/database';
import { selectDueFollowUps } from '@multipush/server/features/alerting/follow-ups';
import { selectUsersWithDueSends } from '@multipush/server/features/scheduled/scheduler';
import { selectDueUpkeep } from '@multipush/server/features/teams/upkeep';
import type { BuiltPages } from '@multipush/server/http/pages';
import { createLog } from '@multipush/server/log';
import { DAY, HOUR, MINUTE, SECOND } from '@multipush/server/outside/clock';
import { createGuardedHttp } from '@multipush/server/outside/http/guarded-http';
import { connectOutside } from '@multipush/server/outside/outside';
import { createService, type Service } from '@multipush/server/service';
import { readSettings, type Environment } from '@multipush/server/settings/settings';
import { localPush, type LocalPush } from '../../dev/local-push.ts';
import { startSmtp } from '../fakes/smtp.ts';
import { startWire } from '../fakes/wire.ts';
import { borrowDatabase } from './borrowed-database.ts';
import { bearer, createClient } from './client.ts';
import { createPerson } from './person.ts';
import { freePort } from './ports.ts';

interface Fake {
  settings?: Environment;
  close(): unknown;
}

/** `url` is the server's, for a fake that calls it back. */
type StartFake<Started extends Fake = Fake> = (world: { now: () => number; url: string }) => Promise<Started>;

export interface WorldOptions<Fakes> {
  settings?: Environment;
  /** Started first, so that the server gets their settings. Each becomes a property of the world. */
  fakes?: Fakes;
  pages?: BuiltPages;
  startAt?: string;
  /** Unless null, it stands in for DNS, for pictures. What a webhook may reach then counts as public. */
  hosts?: Record<string, string> | null;
}

type Arrival = Partial<Omit<RequestOf<typeof signInWithCode>['body'], 'code'>>;

const selectDueQueues = statement<{ name: string }>(
  "select distinct name from pgboss.job where state <= 'active' and start_after <= $1 and name not like '%pgboss%'",
);

export type World = Awaited<ReturnType<typeof startWorld>>;

/**
 * A real server on a database of its own, with a mail relay, and a clock that stands still until it is advanced.
 * Unless a push provider is set up, pushes go to the local sender and are recorded in `pushes`.
 */
export async function startWorld<Fakes extends Record<string, StartFake> = Record<never, never>>(
  options: WorldOptions<Fakes> = {},
) {
  const cleanUp = new AsyncDisposableStack();
  const clock = new TestClock(options.startAt);
  const now = () => clock.now();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const startFake = async <Started extends Fake>(start: StartFake<Started>) =>
    cleanUp.adopt(await start({ now, url }), async (fake) => {
      await fake.close();
    });

  const database = await borrowDatabase();
  const smtp = await startFake(startSmtp);
  const fakes: Record<string, Fake> = {};
  for (const [name, start] of Object.entries<StartFake>(options.fakes ?? {})) fakes[name] = await startFake(start);

  const environment: Environment = {
    DATABASE_URL: database.url,
    SECRET_KEY: randomBytes(32).toString('hex'),
    PUBLIC_URL: url,
    SIGN_UP: 'open',
    OUTBOUND_ALLOW_CIDRS: '127.0.0.1/32',
    LOG_LEVEL: 'debug',
  };
  Object.assign(environment, ...[smtp, ...Object.values(fakes)].map((fake) => fake.settings), options.settings);

  const logs: string[] = [];
  const pushes: LocalPush[] = [];
  const services: Service[] = [];

  async function startService(at: number) {
    const settings = readSettings({ ...environment, PORT: String(at) });
    const outside = await connectOutside(settings, clock);
    const log = createLog(settings.LOG_LEVEL, { write: (line) => logs.push(line) });
    const local = localPush(
      () => service.parts.db,
      (push) => pushes.push(push),
    );
    const hasProvider = Object.keys(environment).some((name) => /^(APNS|FCM|WEB_PUSH|JPUSH)_/.test(name));
    const push = hasProvider ? outside.push : local;
    const resolve = async (name: string) => [options.hosts?.[name] ?? []].flat();
    const publicHttp =
      options.hosts === null
        ? outside.publicHttp
        : createGuardedHttp({ allowCidrs: settings.OUTBOUND_ALLOW_CIDRS, resolve });
    const service: Service = createService(settings, { ...outside, log, push, publicHttp }, options.pages);
    await service.start();
    services.push(service);
    return `http://127.0.0.1:${at}`;
  }

  const stopServices = () => Promise.all(services.splice(0).map((service) => service.stop()));
  const admin = (command: string, argument = '') => commands[command]!.run(services[0]!.parts, argument);
  const anyone = createClient(url);

  /** Waits until all that is due has been done. With a fake that hangs, advance the clock past the timeout first. */
  async function deliverDue() {
    const all = services.map(({ parts }) => parts);
    const dueQueues = () => selectDueQueues(all[0]!.db, new Date(now()));
    const isDue = async (select: ReturnType<typeof statement<object>>) =>
      (await select(all[0]!.db, new Date(now()))).length > 0;
    function run(polls: Service['polls']) {
      for (const poll of polls) poll.wake();
      return Promise.all(all.map(({ background }) => background.finish()));
    }
    let due = await dueQueues();
    // A delivery that fails leads to a follow-up, and that to other deliveries.
    do {
      await Promise.all(all.flatMap(({ jobs }) => due.map(({ name }) => jobs.boss.drain(name))));
      await run(services.flatMap(({ polls }) => polls));
      // A poll passes over a team that another has locked.
      if (await isDue(selectDueUpkeep)) for (const poll of services[0]!.polls) await run([poll]);
      due = await dueQueues();
    } while (due.length > 0 || (await isDue(selectDueFollowUps)) || (await isDue(selectUsersWithDueSends)));
  }

  async function signIn({ address = `user-${randomUUID().slice(0, 8)}@example.com`, ...arrival }: Arrival = {}) {
    const body = {
      address,
      code: await admin('sign-in-code', address),
      consentAt: new Date(now()).toISOString(),
      ...arrival,
    };
    return createPerson(url, await anyone.call(signInWithCode, { body }), now);
  }

  await startService(port);
  return {
    ...(fakes as { [Name in keyof Fakes]: Awaited<ReturnType<Fakes[Name]>> }),
    url,
    environment,
    now,
    smtp,
    pushes,
    logs,
    anyone,
    admin,
    deliverDue,
    query: database.query,
    routes: services[0]!.routes,
    parts: services[0]!.parts,
    /** Starts a fake that the server needs no settings for. It closes with the world. */
    startFake,
    startReceiver: () => startFake(() => startWire(() => ({}))),
    withToken: (token: string) => createClient(url, () => bearer(token)),
    /** A new account, or with a known `address` another device of that account. */
    signIn,
    /** The same, on a phone that is registered for push. */
    signInOnPhone: (arrival: Arrival = {}) =>
      signIn({
        device: { name: 'Pixel 9', platform: 'android', push: { provider: 'fcm', token: randomUUID() } },
        ...arrival,
      }),
    /** Another server on the same database and clock. Gives its address. */
    addServer: async () => startService(await freePort()),
    /** What the server has logged as its own fault. */
    faults: () => logs.filter((line) => JSON.parse(line).level >= 50),

    /** Jumps ahead, and fires each timer that the jump passed once. */
    async advance({ seconds = 0, minutes = 0, hours = 0, days = 0 }) {
      await clock.setTime(now() + seconds * SECOND + minutes * MINUTE + hours * HOUR + days * DAY);
      await clock.tick(0);
    },

    async restart({ settings, whileDown }: { settings?: Environment; whileDown?: () => Promise<unknown> } = {}) {
      await stopServices();
      await whileDown?.();
      Object.assign(environment, settings);
      await startService(port);
    },

    async close() {
      // Fakes go first, which ends any call that one of them is holding.
      await cleanUp.disposeAsync();
      await stopServices();
      await database.giveBack();
    },
  };
}
