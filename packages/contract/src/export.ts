import { z } from 'zod';
import { routesTagged } from './route.ts';
import { Timestamp } from './text.ts';

const route = routesTagged('Account');

export const startExport = route({
  method: 'POST',
  path: '/api/account/export',
  access: 'user',
  team: 'admin',
  summary: 'Get a link to an archive of the account',
  description:
    'The link works for five minutes, unless this device signs out first, or its user stops being an admin of the team.',
  reply: z.object({ url: z.string(), expiresAt: Timestamp }),
});

export const downloadExport = route({
  method: 'GET',
  path: '/api/account/export/:key',
  access: 'public',
  summary: 'Download the archive',
  description: 'A .tar.gz of messages, files, delivery results and set-up, without secrets. It is made as it is sent.',
  params: z.object({ key: z.string() }),
  replyType: 'application/gzip',
  reply: z.string().meta({ format: 'binary' }),
  errors: ['link_expired'],
});
