import { z } from 'zod';
import { NewActions } from './actions.ts';
import { LINKED_FILES_PER_MESSAGE, LinkedFile } from './attachments.ts';
import { Delivery } from './deliveries.ts';
import { limits } from './limits.ts';
import { ContentType, Escalation, InstanceCode, Priority, TargetNames } from './message.ts';
import { routesTagged } from './route.ts';
import { scheduleLimits } from './scheduled.ts';
import { Tags } from './tags.ts';
import { fitsIn, Id, line, Link, paragraph, printable, requiredLine, Timestamp } from './text.ts';

const route = routesTagged('Sending');

export const Title = line(limits.title);

export const Content = z
  .string()
  .refine((content) => fitsIn(content, limits.content), { params: { code: 'content_too_long' }, abort: true })
  .overwrite(printable)
  .meta({ maxLength: limits.content });

const Params = z
  .record(requiredLine(limits.paramName), paragraph(limits.paramValue))
  .refine((params) => Object.keys(params).length <= limits.params, `must have at most ${limits.params} keys`)
  .meta({ maxProperties: limits.params });

const Seconds = z.coerce.number<number>().int();

const WebhookName = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^(webhook:)?[a-z0-9_-]{1,32}$/, 'must be the code of a webhook instance, such as ops')
  .overwrite((name) => (/^webhook(:|$)/.test(name) ? name : `webhook:${name}`));

export const SendRequest = z.object({
  title: Title.optional().describe('Without one, the first line of the content is the title.'),
  content: Content.optional().describe('Markdown, which may be mixed with HTML and inline styles.'),
  contentType: ContentType.default('markdown'),
  channels: TargetNames.optional().describe(
    "Where to deliver, besides the inbox. `webhook:db` picks an instance. Absent means the token's default channels; empty means `app`.",
  ),
  instanceCode: InstanceCode.optional().describe('Picks the instance of each multi-instance channel named.'),
  url: Link.optional().describe('Opened by the Open Link button.'),
  params: Params.optional().describe('Shown with the message and passed to webhooks.'),
  attachments: z
    .array(LinkedFile)
    .max(LINKED_FILES_PER_MESSAGE)
    .optional()
    .describe('Pictures or other files at addresses of their own. They take none of your room for files.'),
  tags: Tags.optional().describe('Short labels, such as `prod`, by which the reader can filter and mute.'),
  priority: Priority.optional().describe('Low never rings. Urgent passes quiet hours.'),
  key: requiredLine(limits.key)
    .optional()
    .describe("A token's sends with the same key share one inbox row, and are one alert."),
  fallback: TargetNames.optional().describe(
    'Used once if a requested delivery finally fails, or `app` has no device to ring.',
  ),
  escalate: Escalation.optional().describe(
    'One step, or a list of them, to run until the alert is acknowledged or resolved.',
  ),
  mustAcknowledge: z.boolean().optional().describe('Opening or deleting the message then does not acknowledge it.'),
  resolved: z.boolean().optional().describe('With `key`: the alert is over, and whoever was paged is told.'),
  actions: NewActions.optional().describe('Buttons. One with an `id` makes the message a question.'),
  allowReply: z.boolean().optional().describe('Makes the message a question that takes a typed reply.'),
  answerWithinSeconds: Seconds.min(1)
    .max(scheduleLimits.days * 86_400)
    .optional()
    .describe('The question expires this long after it goes out.'),
  answerTo: WebhookName.optional().describe('The code of a webhook instance, which is sent the answer.'),
  sendAt: z.iso
    .datetime({ offset: true, error: 'must be a time with its offset, such as 2030-01-31T08:00:00+08:00' })
    .optional()
    .describe('Up to a year ahead. A newer send with the same `key` replaces one that is still waiting.'),
  delaySeconds: Seconds.min(0).optional().describe('In place of `sendAt`.'),
});
export type SendRequest = z.infer<typeof SendRequest>;

export const SendReply = z.object({
  id: Id,
  deliveries: z.array(Delivery),
  sendAt: Timestamp.optional().describe('Set if it waits. It has no deliveries until then.'),
  warnings: z.array(z.string()).optional().meta({ description: 'Names any field that was ignored.', example: [] }),
});
export type SendReply = z.infer<typeof SendReply>;

export const IdempotencyKey = requiredLine(limits.idempotencyKey);

export const sendMessage = route({
  method: 'POST',
  path: '/api/send',
  access: 'sender',
  summary: 'Send a message',
  description:
    'A 200 means that the message is committed. Fields may come as JSON, as a form or in the query; a `text/plain` body is the content. The file parts of a multipart body are attached, as is a binary body, which `filename` in the query names.',
  query: z.object({
    wait: z.coerce
      .number<number>()
      .min(0)
      .max(30)
      .optional()
      .describe('Seconds to wait for the first result of every delivery.'),
  }),
  headers: z.object({
    'idempotency-key': IdempotencyKey.optional().describe(
      'For 24 hours, a repeat gets the first answer and sends nothing.',
    ),
  }),
  body: SendRequest.extend({ token: z.string().optional().describe('In place of the Authorization header.') }).meta({
    example: {
      title: 'Disk almost full',
      content: '**db-1** is at 91%',
      channels: ['app', 'webhook:ops'],
      url: 'https://example.com/hosts/db-1',
      params: { host: 'db-1' },
    },
  }),
  alsoTakes: ['application/x-www-form-urlencoded', 'multipart/form-data'],
  reply: SendReply,
  errors: [
    'invalid_json',
    'invalid_encoding',
    'empty_message',
    'unknown_channel',
    'idempotency_conflict',
    'content_too_long',
    'files_too_large',
    'too_many_files',
    'rate_limited',
    'unavailable',
  ],
});

export const sendByPut = route({
  ...sendMessage,
  method: 'PUT',
  summary: 'Send a message with PUT',
  description: 'The same as the POST, for `curl -T FILE`.',
});

export const sendFile = route({
  ...sendByPut,
  path: `${sendMessage.path}/:filename`,
  summary: 'Send a file with PUT',
  description: 'For `curl -T FILE URL/api/send/`, which adds the name. The body is attached under it.',
  params: z.object({ filename: z.string() }),
});

export const sendByQuery = route({
  method: 'GET',
  path: sendMessage.path,
  access: 'sender',
  summary: 'Send a message with GET',
  description:
    "For a tool that can only call a URL, such as Home Assistant's REST notifier. It takes every field of the POST.",
  query: z
    .object({ ...sendMessage.body.shape, ...sendMessage.query.shape })
    .omit({ params: true, escalate: true, attachments: true }),
  headers: sendMessage.headers,
  reply: SendReply,
  errors: sendMessage.errors,
});
