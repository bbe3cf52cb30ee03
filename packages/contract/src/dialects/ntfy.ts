import { z } from 'zod';
import { Labels, many, Text } from './lenient.ts';
import { dialectRoutes } from './routes.ts';

const NtfyAction = z.object({
  action: Text,
  label: Text,
  url: Text,
  value: Text,
  method: Text,
  headers: Labels,
  body: Text,
});
export type NtfyAction = z.infer<typeof NtfyAction>;

export const NtfyActions = many(NtfyAction);

export const NtfyMessage = z
  .object({
    topic: Text.describe('The send token, unless the request has a credential.'),
    title: Text,
    message: Text,
    priority: Text.describe('1 and 2 are low, 3 normal, 4 high, 5 urgent. Their names work too.'),
    tags: Text.describe('A list, or names with commas between them.'),
    click: Text,
    markdown: Text,
    actions: Text.describe('Up to three buttons of type `view`, `copy` or `http`.'),
    attach: Text.describe('The address of a file, which the server does not fetch.'),
    filename: Text.describe('Names that file, or else the one that is the body.'),
    sequence_id: Text.describe('Messages with the same one share an inbox row.'),
    delay: Text.describe('Such as `30m`, `2 days`, `tomorrow, 10am` or a Unix time.'),
    email: Text.describe('Not applied.'),
    call: Text.describe('Not applied.'),
    template: Text.describe('Not applied.'),
  })
  .meta({ example: { topic: 'backups', title: 'Backup failed', message: 'No space left on device' } });
export type NtfyMessage = z.infer<typeof NtfyMessage>;

export const NTFY_REFUSAL = {
  description: "In ntfy's words",
  schema: z.object({ code: z.int(), http: z.int(), error: z.string() }),
};

const shared = {
  summary: 'Send as to ntfy',
  description:
    'The send token is the credential (Bearer, Basic or `auth`) or, with none, the topic. Options may also come as headers or in the query.',
  reply: z.looseObject({
    id: z.string(),
    time: z.int(),
    expires: z.int(),
    event: z.literal('message'),
    topic: z.string(),
    message: z.string(),
  }),
  refusal: NTFY_REFUSAL,
};

export const NTFY_TRIGGERS = ['publish', 'send', 'trigger'];
const triggers = NTFY_TRIGGERS.map((verb) => `/ntfy/:topic/${verb}`);

export const ntfyRoutes = [
  ...dialectRoutes(['POST', 'PUT'], ['/ntfy/:topic', '/ntfy/:topic/:sequence'], {
    ...shared,
    body: z.string(),
    alsoTakes: ['text/plain'],
  }),
  ...dialectRoutes(['POST', 'PUT'], ['/ntfy'], { ...shared, body: NtfyMessage }),
  // Apprise cannot be given a path.
  ...dialectRoutes(['POST'], ['/'], { ...shared, body: NtfyMessage }),
  ...dialectRoutes(['GET'], triggers, { ...shared, body: NtfyMessage.omit({ topic: true }) }),
];
