import { z } from 'zod';
import { User } from './account.ts';
import { routesTagged } from './route.ts';
import { ById, Id, Timestamp } from './text.ts';

const route = routesTagged('QR login');

const QR_PREFIX = 'multipush://web-login/';

export const webLoginQr = (id: string) => QR_PREFIX + id;

export const webLoginIdIn = (scanned: string) =>
  scanned.startsWith(QR_PREFIX) ? Id.safeParse(scanned.slice(QR_PREFIX.length)).data : undefined;

export const startWebLogin = route({
  method: 'POST',
  path: '/api/web-logins',
  access: 'public',
  summary: 'Start a QR login',
  description: 'The id goes into the QR code, which is good once and for 120 seconds. The secret stays in the browser.',
  reply: z.object({ id: Id, secret: z.string(), expiresAt: Timestamp }),
  errors: ['too_many_codes'],
});

export const collectWebLogin = route({
  method: 'POST',
  path: '/api/web-logins/:id/collect',
  access: 'public',
  summary: 'See how far a QR login is, and receive its cookie once it is confirmed',
  params: ById,
  body: z.object({ secret: z.string().max(200) }),
  reply: z.object({ status: z.enum(['waiting', 'scanned', 'confirmed', 'expired']), user: User.nullable() }),
  errors: ['forbidden'],
});

const fromPhone = { method: 'POST', access: 'user', params: ById, errors: ['qr_expired'] } as const;

export const scanWebLogin = route({
  ...fromPhone,
  path: '/api/web-logins/:id/scan',
  summary: 'Report a scan, and learn which browser is asking',
  reply: z.object({ clientInfo: z.string().meta({ example: 'Chrome/macOS' }) }),
});

export const confirmWebLogin = route({
  ...fromPhone,
  path: '/api/web-logins/:id/confirm',
  summary: 'Confirm a QR login',
});
export const cancelWebLogin = route({ ...fromPhone, path: '/api/web-logins/:id/cancel', summary: 'Cancel a QR login' });
