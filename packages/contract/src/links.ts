import { z } from 'zod';
import { routesTagged } from './route.ts';
import { Id, Timestamp } from './text.ts';

export const LinkPurpose = z.enum(['first_account', 'invite', 'recovery']);
export type LinkPurpose = z.infer<typeof LinkPurpose>;

export const NewLink = z.object({
  id: Id,
  url: z.string().describe('Good once. It cannot be shown again.'),
  expiresAt: Timestamp,
});

export const createInvite = routesTagged('Operator')({
  method: 'POST',
  path: '/api/operator/invites',
  access: 'operator',
  summary: 'Make a link that creates one account',
  description: 'It is good for 7 days, whatever SIGN_UP says, and while its maker is an operator.',
  body: z.object({}),
  reply: NewLink,
});
