import { z } from 'zod';
import { accountErrors } from './errors/account.ts';
import { alertErrors } from './errors/alerts.ts';
import { channelErrors } from './errors/channels.ts';
import { generalErrors } from './errors/general.ts';
import { questionErrors } from './errors/questions.ts';
import { scheduleErrors } from './errors/scheduled.ts';
import { sendErrors } from './errors/send.ts';
import { teamErrors } from './errors/teams.ts';
import { topicErrors } from './errors/topics.ts';

/** Each code with its HTTP status and its usual message. */
export const errors = {
  ...generalErrors,
  ...accountErrors,
  ...sendErrors,
  ...channelErrors,
  ...topicErrors,
  ...alertErrors,
  ...questionErrors,
  ...scheduleErrors,
  ...teamErrors,
} satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof errors;

export const ErrorReply = z
  .object({
    code: z.string().describe('Stable: branch on this.'),
    message: z.string().describe('For people. The wording may change.'),
    field: z.string().optional().describe('The input at fault, such as `url` or `options.chatId`.'),
    retryAfter: z.int().optional().describe('Seconds to wait, as in the Retry-After header.'),
  })
  .meta({ id: 'Error' });
export type ErrorReply = z.infer<typeof ErrorReply> & { code: ErrorCode };
