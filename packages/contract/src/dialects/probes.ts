import { z } from 'zod';
import { routesTagged } from '../route.ts';

const route = routesTagged('Other tools');
const probe = { method: 'GET', access: 'public' } as const;
const health = { ...probe, errors: ['unavailable'] } as const;

export const getGotifyVersion = route({
  ...probe,
  path: '/gotify/version',
  summary: "Get the version of Gotify's API",
  reply: z.object({ version: z.string(), commit: z.string(), buildDate: z.string() }),
});

export const checkGotifyHealth = route({
  ...health,
  path: '/gotify/health',
  summary: 'Check health as with Gotify',
  reply: z.object({ health: z.string(), database: z.string() }),
});

export const checkNtfyHealth = route({
  ...health,
  path: '/ntfy/v1/health',
  summary: 'Check health as with ntfy',
  reply: z.object({ healthy: z.boolean() }),
});

export const getBarkInfo = route({
  ...probe,
  path: '/bark/info',
  summary: "Get the version of Bark's API",
  reply: z.object({ version: z.string(), commit: z.string(), build: z.string() }),
});

export const checkBarkHealth = route({
  ...health,
  path: '/bark/healthz',
  summary: 'Check health as with Bark',
  reply: z.string(),
  replyType: 'text/plain',
});

export const pingBark = route({
  ...probe,
  path: '/bark/ping',
  summary: 'Ping as with Bark',
  reply: z.object({ code: z.int(), message: z.string(), timestamp: z.int() }),
});
