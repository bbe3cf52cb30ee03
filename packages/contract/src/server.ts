import { z } from 'zod';
import { SignInMethod } from './account.ts';
import { PushProvider } from './devices.ts';
import { routesTagged } from './route.ts';

const route = routesTagged('Server');

export const ServerInfo = z.object({
  product: z.literal('multipush'),
  publicUrl: z.string().describe('Without a trailing slash.'),
  mailInPort: z.int().nullable().describe('Where it takes mail, if it does.'),
  signInMethods: z.array(SignInMethod).describe("Those with settings. A password or an operator's code needs none."),
  oidcName: z.string().nullable().describe('What people call the OpenID provider, if the operator has said.'),
  pushProviders: z.array(PushProvider),
  webPushKey: z.string().nullable().describe('The public VAPID key.'),
  trustedDomains: z.array(z.string()).describe('These and their subdomains open without the third-party warning.'),
  sentryDsn: z.string().nullable().describe('Where the app reports its crashes.'),
});
export type ServerInfo = z.infer<typeof ServerInfo>;

export const getServerInfo = route({
  method: 'GET',
  path: '/api/server',
  access: 'public',
  summary: 'See what this server offers',
  reply: ServerInfo,
});

const Ok = z.object({ status: z.literal('ok') });

export const checkHealth = route({
  method: 'GET',
  path: '/healthz',
  access: 'public',
  summary: 'Check that the process is alive',
  reply: Ok,
});

export const checkReadiness = route({
  method: 'GET',
  path: '/readyz',
  access: 'public',
  summary: 'Check that the process can take sends',
  reply: Ok,
  errors: ['unavailable'],
});

export const getMetrics = route({
  method: 'GET',
  path: '/metrics',
  access: 'public',
  summary: 'Get Prometheus metrics',
  description: 'Found only with the METRICS_TOKEN setting as Bearer.',
  reply: z.string(),
  replyType: 'text/plain',
  errors: ['not_found'],
});
