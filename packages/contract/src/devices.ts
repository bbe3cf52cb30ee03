import { z } from 'zod';
import type { Priority } from './message.ts';
import { Reason } from './reasons.ts';
import { routesTagged } from './route.ts';
import { ById, Id, listOf, Name, requiredLine, Timestamp } from './text.ts';

const route = routesTagged('Devices');

export const Platform = z.enum(['ios', 'android', 'web']);
export type Platform = z.infer<typeof Platform>;

export const PushProvider = z.enum(['apns', 'fcm', 'webpush', 'jpush']);
export type PushProvider = z.infer<typeof PushProvider>;

export const PushRegistration = z.object({
  provider: PushProvider,
  token: requiredLine(4096).describe("The provider's device token; for Web Push, the subscription as JSON."),
  environment: z.enum(['production', 'sandbox']).default('production').describe('Which APNs host knows the token.'),
});
export type PushRegistration = z.infer<typeof PushRegistration>;

/** The Android notification channel of each priority. Sound and Do Not Disturb are set by the channel. */
export const androidChannels = {
  low: 'normal',
  normal: 'normal',
  high: 'high',
  urgent: 'urgent',
} as const satisfies Record<Priority, string>;

/** The kind of notification that has an Acknowledge button. */
export const ALERT_CATEGORY = 'alert';

export const PushObstacle = z
  .enum(['undetermined', 'denied', 'insecure', 'not_installed', 'unsupported', 'no_provider', 'no_service'])
  .describe(
    'Why a device cannot ring: permission not yet given, or refused; no HTTPS; an iPhone browser, outside the Home ' +
      'Screen; a browser without push; no provider on this server; no push service on the device.',
  );
export type PushObstacle = z.infer<typeof PushObstacle>;

export const NewDevice = z.object({ name: Name, platform: Platform, push: PushRegistration.optional() });
export type NewDevice = z.infer<typeof NewDevice>;

/** A device is one sign-in: removing it ends that sign-in. */
export const Device = z
  .object({
    id: Id,
    name: z.string(),
    platform: Platform,
    pushProvider: PushProvider.nullable(),
    enabled: z.boolean().describe('False once the push provider has reported the device as unregistered.'),
    pushObstacle: PushObstacle.nullable(),
    shownTestId: z.string().nullable().describe('The latest test push that it has reported showing.'),
    isCurrent: z.boolean(),
    lastSeenAt: Timestamp,
  })
  .meta({ id: 'Device' });
export type Device = z.infer<typeof Device>;

export const listDevices = route({
  method: 'GET',
  path: '/api/devices',
  access: 'user',
  summary: 'List signed-in devices',
  reply: listOf(Device),
});

export const registerPush = route({
  method: 'PUT',
  path: '/api/devices/current/push',
  access: 'user',
  summary: 'Register this device for push',
  description: 'A push token belongs to one device at a time: registering it here takes it from any other.',
  body: PushRegistration,
  errors: ['method_unavailable'],
});

export const unregisterPush = route({
  method: 'DELETE',
  path: '/api/devices/current/push',
  access: 'user',
  summary: 'Stop pushes to this device',
});

export const reportPushObstacle = route({
  method: 'PUT',
  path: '/api/devices/current/obstacle',
  access: 'user',
  summary: 'Say why this device cannot ring',
  description: 'Stops its pushes, unless the obstacle is `no_service`: that may pass, and an earlier token still work.',
  body: z.object({ obstacle: PushObstacle }),
});

/** A test push is no message, so its `messageId` starts with this. */
export const TEST_PUSH_PREFIX = 'test-';
export const PushId = z.union([Id, z.templateLiteral([TEST_PUSH_PREFIX, Id])]);

export const ringDevice = route({
  method: 'POST',
  path: '/api/devices/:id/ring',
  access: 'user',
  summary: 'Send a test push to one device',
  description: "It passes quiet hours, and stays out of the inbox. Once shown, `id` is the device's `shownTestId`.",
  params: ById,
  reply: z.object({
    id: z.string(),
    result: z.enum(['accepted', 'unreachable', 'refused', 'unregistered']),
    error: z.string().nullable().describe('Why the push service did not accept it.'),
    reason: Reason.optional(),
  }),
  errors: ['device_not_found', 'too_many_tests'],
});

export const MOST_SHOWN_PUSHES = 100;
const ShownPush = z.object({ messageId: PushId, shownAt: Timestamp.optional() });
export type ShownPush = z.infer<typeof ShownPush>;

export const reportShownPushes = route({
  method: 'POST',
  path: '/api/devices/current/shown',
  access: 'user',
  summary: 'Report notifications that this device has shown',
  body: z.object({ items: z.array(ShownPush).max(MOST_SHOWN_PUSHES) }),
});

export const reportShownWebPush = route({
  method: 'POST',
  path: '/api/web-push/shown',
  access: 'public',
  summary: 'Report a Web Push that a browser has shown',
  description: 'For a service worker, which holds no sign-in. Both fields come from the encrypted push.',
  body: z.object({ messageId: PushId, reportKey: z.base64url().max(64) }),
  errors: ['device_not_found'],
});

export const removeDevice = route({
  method: 'DELETE',
  path: '/api/devices/:id',
  access: 'user',
  summary: "End a device's sign-in, pushes and live connection",
  params: ById,
  errors: ['device_not_found'],
});
