import { z } from 'zod';
import { Address, codeRequestErrors } from './account.ts';
import { ChannelType } from './message.ts';
import { routesTagged } from './route.ts';
import { Localized, requiredLine } from './text.ts';

const route = routesTagged('Channels');

/** One screen draws every binding: the instructions, then whichever of `qr`, `code` and a code field apply. */
export const BindingProgress = z.object({
  step: z.enum(['waiting', 'enter_code', 'done', 'expired']).describe('While `waiting`, ask again every 2 seconds.'),
  instructions: Localized,
  qr: z.string().nullable().describe('Text to draw as a QR code.'),
  code: z.string().nullable().describe('For the user to send to the bot.'),
  address: z.string().optional().describe('Where a code was sent.'),
});
export type BindingProgress = z.infer<typeof BindingProgress>;

const oneBinding = {
  path: '/api/bindings/:channel',
  access: 'user',
  params: z.object({ channel: ChannelType }),
} as const;

export const startBinding = route({
  ...oneBinding,
  method: 'POST',
  summary: 'Start binding a channel',
  body: z.object({ address: Address.optional().describe('For email, SMS and calls.') }),
  reply: BindingProgress,
  errors: ['unknown_channel', 'channel_unavailable', 'binding_failed', ...codeRequestErrors],
});

export const getBindingProgress = route({
  ...oneBinding,
  method: 'GET',
  summary: 'See how far a binding is',
  reply: BindingProgress,
  errors: ['binding_not_found'],
});

export const enterBindingCode = route({
  ...oneBinding,
  method: 'POST',
  path: '/api/bindings/:channel/code',
  summary: 'Enter the code or pairing digits',
  body: z.object({ code: requiredLine(20).overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, '')) }),
  reply: BindingProgress,
  errors: ['binding_not_found', 'wrong_code', 'sign_in_locked'],
});

export const removeBinding = route({ ...oneBinding, method: 'DELETE', summary: 'Unbind a channel' });
