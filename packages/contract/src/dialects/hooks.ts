import { z } from 'zod';
import type { Route } from '../route.ts';
import { SendReply } from '../send.ts';
import { Labels, many, maybe, Numeric, Text } from './lenient.ts';
import { dialectRoutes } from './routes.ts';

const Alert = z.object({
  status: Text,
  labels: Labels,
  annotations: Labels,
  startsAt: Text,
  endsAt: Text,
  fingerprint: Text,
  generatorURL: Text,
  values: Labels,
  valueString: Text,
  imageURL: Text,
  dashboardURL: Text,
  panelURL: Text,
  silenceURL: Text,
});
export type Alert = z.infer<typeof Alert>;

/** Grafana sends what Alertmanager does, with a title, a message, values and more links. */
export const AlertGroup = z.object({
  status: Text,
  groupKey: Text,
  groupLabels: Labels,
  commonLabels: Labels,
  externalURL: Text,
  truncatedAlerts: Numeric,
  alerts: many(Alert),
  title: Text,
  message: Text,
});
export type AlertGroup = z.infer<typeof AlertGroup>;

export const KumaNotice = z.object({
  msg: Text,
  monitor: maybe(
    z.object({
      id: Text,
      name: Text,
      url: Text,
      hostname: Text,
      port: Text,
      description: Text,
      tags: many(z.object({ name: Text, value: Text })),
    }),
  ),
  heartbeat: maybe(
    z.object({
      monitorID: Text,
      status: Numeric,
      msg: Text,
      time: Text,
      localDateTime: Text,
      timezone: Text,
      ping: Text,
    }),
  ),
});

const Thread = maybe(z.object({ number: Text, title: Text, body: Text, html_url: Text, merged: Text }));
const Remark = maybe(z.object({ body: Text, content: Text, state: Text, html_url: Text }));
const Run = maybe(
  z.object({
    id: Text,
    name: Text,
    display_title: Text,
    head_branch: Text,
    status: Text,
    conclusion: Text,
    html_url: Text,
    app: maybe(z.object({ name: Text })),
  }),
);
const Finding = z.object({ severity: Text, summary: Text, description: Text });

export const ForgeEvent = z.object({
  action: Text,
  repository: maybe(z.object({ full_name: Text, html_url: Text })),
  organization: maybe(z.object({ login: Text })),
  sender: maybe(z.object({ login: Text })),
  ref: Text,
  ref_type: Text,
  deleted: Text,
  forced: Text,
  compare: Text,
  compare_url: Text,
  total_commits: Numeric,
  commits: many(z.object({ id: Text, message: Text, url: Text })),
  issue: Thread,
  pull_request: Thread,
  discussion: Thread,
  comment: Remark,
  review: Remark,
  workflow_run: Run,
  workflow_job: Run,
  check_run: Run,
  check_suite: Run,
  sha: Text,
  context: Text,
  state: Text,
  description: Text,
  target_url: Text,
  branches: many(z.object({ name: Text })),
  environment: Text,
  deployment: maybe(z.object({ id: Text, ref: Text, environment: Text })),
  deployment_status: maybe(
    z.object({ state: Text, description: Text, environment: Text, log_url: Text, target_url: Text }),
  ),
  alert: maybe(
    Finding.extend({
      security_advisory: maybe(Finding),
      rule: maybe(Finding),
      affected_package_name: Text,
      secret_type_display_name: Text,
      html_url: Text,
    }),
  ),
  security_advisory: maybe(Finding),
  release: maybe(z.object({ tag_name: Text, name: Text, body: Text, html_url: Text })),
});
export type ForgeEvent = z.infer<typeof ForgeEvent>;

export const GitLabEvent = z.object({
  object_kind: Text,
  project: maybe(z.object({ path_with_namespace: Text, web_url: Text })),
  project_name: Text,
  user: maybe(z.object({ username: Text })),
  user_username: Text,
  ref: Text,
  commit: maybe(z.object({ message: Text })),
  commit_title: Text,
  object_attributes: maybe(
    z.object({ id: Text, iid: Text, ref: Text, status: Text, action: Text, state: Text, title: Text, url: Text }),
  ),
  builds: many(z.object({ name: Text, status: Text, failure_reason: Text })),
  build_id: Text,
  build_name: Text,
  build_status: Text,
  build_failure_reason: Text,
  deployment_id: Text,
  deployable_url: Text,
  environment: Text,
  status: Text,
});
export type GitLabEvent = z.infer<typeof GitLabEvent>;

const hook = (kind: string, summary: string, body: z.ZodType, methods: Route['method'][] = ['POST']) =>
  dialectRoutes(methods, [`/hooks/${kind}/:token`], {
    summary,
    body,
    reply: SendReply,
    errors: ['invalid_json', 'invalid_encoding', 'empty_message', 'request_too_large', 'rate_limited', 'unavailable'],
  });

export const hookRoutes = {
  alertmanager: hook('alertmanager', "Take Alertmanager's webhook", AlertGroup),
  grafana: hook('grafana', "Take Grafana's webhook", AlertGroup, ['POST', 'PUT']),
  uptimeKuma: hook('uptime-kuma', "Take Uptime Kuma's webhook", KumaNotice, ['POST', 'GET']),
  github: hook('github', 'Take a webhook of GitHub, Gitea or Forgejo', ForgeEvent),
  json: hook('json', 'Take any JSON, and show it readably', z.unknown(), ['POST', 'PUT']),
};
