import { z } from 'zod';
import { Address, NewPassword } from './account.ts';
import { idempotent } from './idempotency.ts';
import { routesTagged } from './route.ts';
import { settingCookie } from './sign-in.ts';
import { Id, Timestamp } from './text.ts';

const route = routesTagged('Sign-in');

export const LinkPurpose = z.enum(['first_account', 'invite', 'recovery']);
export type LinkPurpose = z.infer<typeof LinkPurpose>;

export const NewLink = z.object({
  id: Id,
  url: z.string().describe('Good once. It cannot be shown again.'),
  expiresAt: Timestamp,
});

export const createInvite = routesTagged('Operator')({
  ...idempotent,
  method: 'POST',
  path: '/api/operator/invites',
  access: 'operator',
  summary: 'Make a link that creates one account',
  description: 'It is good for 7 days, whatever SIGN_UP says, and while its maker is an operator.',
  body: z.object({ teamId: Id.optional().describe('Also admits them into this team, of which you are an admin.') }),
  reply: NewLink,
});

const secret = z.string().max(200).describe("The last part of the link's address.");

export const describeLink = route({
  method: 'POST',
  path: '/api/auth/link/check',
  access: 'public',
  summary: 'See what a link is for, without using it',
  body: z.object({ secret }),
  reply: z.object({
    purpose: LinkPurpose,
    address: z.string().nullable().describe('Null if the link asks for one.'),
    teamName: z.string().optional(),
  }),
  errors: ['link_expired'],
});

export const signInWithLink = route({
  ...settingCookie({ secret, address: Address, password: NewPassword }, [
    'link_expired',
    'invalid_address',
    'address_taken',
    'account_disabled',
  ]),
  path: '/api/auth/link',
  summary: 'Use a first-account, invite or recovery link, choosing a password',
});
