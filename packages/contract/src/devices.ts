import { z } from 'zod';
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

export const removeDevice = route({
  method: 'DELETE',
  path: '/api/devices/:id',
  access: 'user',
  summary: "End a device's sign-in, pushes and live connection",
  params: ById,
  errors: ['device_not_found'],
});
