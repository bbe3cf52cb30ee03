import type { AddressInfo } from 'node:net';
import { closeCore, createCore } from './core.ts';
import { listen } from './db/listen.ts';
import { migrate } from './db/migrate.ts';
import { addDialects } from './dialects/feature.ts';
import { createMailIn } from './dialects/mail/feature.ts';
import { addAccount } from './features/account/feature.ts';
import { addAlerts } from './features/alerting/alert-routes.ts';
import { createCallChecks } from './features/alerting/calls.ts';
import { createFollowUps } from './features/alerting/follow-ups.ts';
import { addKeypresses } from './features/alerting/keypress.ts';
import { addMutesAndQuietHours } from './features/alerting/mute-routes.ts';
import { addApiKeys } from './features/api-keys/routes.ts';
import { addAssistants } from './features/assistants/feature.ts';
import { addBindings } from './features/bindings/feature.ts';
import { addDeliveries } from './features/deliveries/routes.ts';
import { addDevices } from './features/devices/routes.ts';
import { ensureWebPushKeys } from './features/devices/web-push-keys.ts';
import { addExport } from './features/export/routes.ts';
import { addFiles } from './features/files/routes.ts';
import { addHeartbeats } from './features/heartbeats/feature.ts';
import { addHostedPage } from './features/hosted-page/routes.ts';
import { scheduleHousekeeping } from './features/housekeeping/housekeeping.ts';
import { scheduleRetention } from './features/housekeeping/retention.ts';
import { addInbox } from './features/inbox/routes.ts';
import { addOperator } from './features/operator/routes.ts';
import { createPictureCopier } from './features/pictures/copier.ts';
import { addPictures } from './features/pictures/routes.ts';
import { addQuestions } from './features/questions/routes.ts';
import { addScheduled } from './features/scheduled/routes.ts';
import { createScheduler } from './features/scheduled/scheduler.ts';
import { addRules } from './features/rules/routes.ts';
import { addSend } from './features/send/routes.ts';
import { checkSecretKey } from './features/server/key-check.ts';
import { addMetrics } from './features/server/metrics-route.ts';
import { addReference } from './features/server/reference.ts';
import { addServerInfo } from './features/server/routes.ts';
import { createGate } from './features/sign-in/gate.ts';
import { addSignIn } from './features/sign-in/routes.ts';
import { addStats } from './features/stats/routes.ts';
import { addTargets } from './features/targets/routes.ts';
import { addTeams } from './features/teams/feature.ts';
import { addTokens } from './features/tokens/routes.ts';
import { addTopics } from './features/topics/feature.ts';
import { PICTURES_CHANNEL } from './files/picture-queue.ts';
import { createApi } from './http/api.ts';
import { createApp } from './http/app.ts';
import { servePages, type BuiltPages } from './http/pages.ts';
import { JOBS_CHANNEL } from './jobs.ts';
import { LIVE_CHANNEL } from './live/announce.ts';
import { serveLiveConnections } from './live/sockets.ts';
import type { Outside } from './outside/outside.ts';
import { createParts } from './parts.ts';
import type { Settings } from './settings/settings.ts';

/** In the order in which the reference lists them. */
const features = [
  addSend,
  addQuestions,
  addScheduled,
  addDeliveries,
  addStats,
  addInbox,
  addFiles,
  addPictures,
  addTokens,
  addTargets,
  addAlerts,
  addMutesAndQuietHours,
  addRules,
  addTopics,
  addAssistants,
  addDialects,
  addSignIn,
  addAccount,
  addExport,
  addDevices,
  addApiKeys,
  addOperator,
  addHostedPage,
  addKeypresses,
  addServerInfo,
];

export type Service = ReturnType<typeof createService>;

/** The composition root. It takes the outside world as an argument, and does nothing until it is started. */
export function createService(settings: Settings, outside: Outside, pages?: BuiltPages) {
  const parts = createParts(createCore(settings, outside));
  const { log, jobs, hub, worker, sessions } = parts;

  const app = createApp(parts);
  const api = createApi(app, createGate(parts, sessions), parts);
  for (const addFeature of features) addFeature(api, parts);
  const copier = createPictureCopier(parts);
  const polls = [
    addTeams(api, parts),
    createScheduler(parts),
    createFollowUps(parts),
    createCallChecks(parts),
    copier,
    worker,
  ];
  const running: Record<'start' | 'stop', () => void | Promise<void>>[] = [
    createMailIn(parts),
    addBindings(api, parts),
    addHeartbeats(api, parts),
    ...polls,
  ];
  addReference(app, api, settings.PUBLIC_URL);
  if (pages) servePages(app, pages);
  const liveConnections = serveLiveConnections(app.server, parts);
  addMetrics(api, parts, liveConnections.count);
  scheduleHousekeeping(parts);
  scheduleRetention(parts);
  let stopListening: (() => Promise<void>) | undefined;

  return {
    parts,
    polls,
    routes: api.routes,

    /** Gives the port that it listens on. */
    async start() {
      await migrate(settings.DATABASE_URL, log);
      await checkSecretKey(parts);
      await ensureWebPushKeys(parts);
      await jobs.start();
      stopListening = await listen(settings.DATABASE_URL, log, {
        [LIVE_CHANNEL]: hub,
        [JOBS_CHANNEL]: jobs,
        [PICTURES_CHANNEL]: { onNotice: copier.wake },
      });
      await app.listen({ host: settings.HOST, port: settings.PORT, backlog: 4096 });
      for (const part of running) await part.start();
      return (app.server.address() as AddressInfo).port;
    },

    /** Takes no new work, and finishes the requests and deliveries that are under way. */
    async stop() {
      liveConnections.close();
      parts.stopping.abort();
      await app.close();
      for (const part of running) await part.stop();
      await stopListening?.();
      await closeCore(parts);
    },
  };
}
