import { hookRoutes } from '@multipush/contract/dialects/hooks';
import type { Route } from '@multipush/contract/route';
import type { Api } from '../http/api.ts';
import type { Parts } from '../parts.ts';
import { bark } from './bark.ts';
import { dingTalk } from './dingtalk.ts';
import { discord } from './discord.ts';
import { feishu } from './feishu.ts';
import { gotify } from './gotify.ts';
import { describeAlertGroup } from './hooks/alert-group.ts';
import { describeForgeEvent } from './hooks/github.ts';
import { describeJson } from './hooks/json.ts';
import { describeKumaNotice } from './hooks/uptime-kuma.ts';
import { addNtfyReading } from './ntfy-reading/feature.ts';
import { ntfy } from './ntfy.ts';
import { opsgenie } from './opsgenie.ts';
import { pagerDuty } from './pagerduty.ts';
import { addProbes } from './probes.ts';
import { pushPlus } from './pushplus.ts';
import { serverChan } from './serverchan.ts';
import { serveDialect, type Describe, type Dialect } from './shared/dialect.ts';
import { readPayload } from './shared/read.ts';
import { slack } from './slack.ts';
import { weCom } from './wecom.ts';

/** A tool's own webhook, whose sender takes any 2xx and so gets our usual reply. */
const hook = (routes: Route[], describe: Describe, { keepsRequest = true } = {}): Dialect => ({
  routes,
  keepsRequest,
  async answer(request, send) {
    const { id, deliveries } = await send(describe(await readPayload(request), request));
    return { id, deliveries };
  },
});

export function addDialects(api: Api, parts: Parts) {
  const dialects = [
    hook(hookRoutes.alertmanager, describeAlertGroup),
    hook(hookRoutes.grafana, describeAlertGroup),
    // These two may hold passwords in fields that a message never shows.
    hook(hookRoutes.uptimeKuma, describeKumaNotice, { keepsRequest: false }),
    hook(hookRoutes.github, describeForgeEvent, { keepsRequest: false }),
    hook(hookRoutes.json, describeJson),
    ...[gotify, ntfy, bark, pushPlus, serverChan].map((create) => create(parts)),
    ...[slack, dingTalk, weCom, feishu, discord].map((create) => create(parts)),
    pagerDuty(parts),
    ...opsgenie(parts),
  ];
  for (const dialect of dialects) serveDialect(api, parts, dialect);
  addNtfyReading(api, parts);
  addProbes(api, parts);
}
