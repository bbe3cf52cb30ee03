import { z } from 'zod';
import { Text } from './lenient.ts';
import { dialectRoutes, FORMS } from './routes.ts';

export const ServerChanMessage = z
  .object({
    title: Text,
    text: Text.describe('The older name of `title`.'),
    desp: Text.describe('Markdown.'),
    short: Text,
    tags: Text,
    openid: Text.describe('Not applied.'),
  })
  .meta({ example: { title: 'Backup failed', desp: 'No space left on **db-1**' } });

const ServerChanReply = z.object({
  code: z.int(),
  errno: z.int(),
  message: z.string(),
  data: z.looseObject({ errno: z.int(), error: z.string() }),
});

export const serverChanRoutes = dialectRoutes(
  ['POST', 'GET'],
  ['/serverchan/:token.send', '/serverchan/send/:token.send'],
  {
    summary: 'Send as to ServerChan',
    body: ServerChanMessage,
    alsoTakes: FORMS,
    reply: ServerChanReply,
    refusal: { description: "In ServerChan's words", schema: ServerChanReply },
  },
);
