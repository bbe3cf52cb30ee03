import { z } from 'zod';
import { routesTagged } from './route.ts';
import { Arrival, Session } from './sign-in.ts';
import { ById, Id, Name, Timestamp } from './text.ts';

const route = routesTagged('Pairing');

export const PairingCode = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .regex(/^\d{12}$/, 'must be 12 digits')
  .meta({ example: '482913572046' });

export const groupDigits = (code: string) => code.replace(/\d{4}\B/g, '$& ');

/** What the QR code holds. A phone's camera opens it in the browser app. */
export const pairingUrl = (serverUrl: string, code: string) => `${serverUrl}/app/#pair=${code}`;

export function pairingIn(text: string) {
  const [, serverUrl, code] = /^(https?:\/\/[^\s?#]+)\/app\/#pair=(\d{12})$/.exec(text.trim()) ?? [];
  return serverUrl && code ? { serverUrl, code } : undefined;
}

export const PairingStatus = z.enum(['waiting', 'claimed', 'confirmed', 'paired']);
export type PairingStatus = z.infer<typeof PairingStatus>;

const checkNumber = z.int().describe('Shown on both screens, so that the person confirms their own phone.');

export const startPairing = route({
  method: 'POST',
  path: '/api/pairings',
  access: 'user',
  summary: 'Get a code that signs a phone in to this account',
  description: 'It is good once and for five minutes. Only this device can follow, confirm or decline it.',
  reply: z.object({ id: Id, code: z.string(), expiresAt: Timestamp }),
  errors: ['too_many_codes'],
});

const onePairing = { access: 'user', path: '/api/pairings/:id', params: ById, errors: ['pairing_expired'] } as const;

export const getPairing = route({
  ...onePairing,
  method: 'GET',
  summary: 'See how far a pairing is',
  reply: z.object({ status: PairingStatus, phoneName: z.string().nullable(), checkNumber: checkNumber.nullable() }),
});

export const confirmPairing = route({
  ...onePairing,
  method: 'POST',
  path: '/api/pairings/:id/confirm',
  summary: 'Let in the phone that claimed the code',
});

export const declinePairing = route({ ...onePairing, method: 'DELETE', summary: 'Decline a pairing' });

const fromPhone = { method: 'POST', access: 'public', errors: ['pairing_expired'] } as const;

export const claimPairing = route({
  ...fromPhone,
  path: '/api/auth/pairing',
  summary: 'Claim a pairing code for this phone',
  body: z.object({ code: PairingCode, phoneName: Name }),
  reply: z.object({ secret: z.string(), checkNumber }),
});

export const collectPairing = route({
  ...fromPhone,
  path: '/api/auth/pairing/collect',
  summary: 'Receive the sign-in once the pairing is confirmed',
  body: Arrival.extend({ secret: z.string().max(200) }),
  reply: z.object({ session: Session.nullable() }),
});
