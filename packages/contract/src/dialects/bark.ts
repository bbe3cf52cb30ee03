import { z } from 'zod';
import { Text } from './lenient.ts';
import { dialectRoutes, FORMS } from './routes.ts';

export const BarkMessage = z
  .object({
    device_key: Text.describe('The send token, unless it is in the path.'),
    device_keys: Text.describe('A list of send tokens.'),
    title: Text,
    subtitle: Text,
    body: Text,
    markdown: Text.describe('In place of `body`.'),
    url: Text,
    level: Text.describe('`passive` is low, `active` normal, `timeSensitive` high, `critical` urgent.'),
    id: Text.describe('Messages with the same one share an inbox row.'),
    group: Text,
    copy: Text,
    image: Text,
    ciphertext: Text.describe("Refused: only Bark's own app has the key."),
  })
  .meta({ example: { title: 'Backup failed', body: 'No space left on device', level: 'timeSensitive' } });

const BarkReply = z.looseObject({ code: z.int(), message: z.string(), timestamp: z.int() });

const shared = {
  summary: 'Send as to Bark',
  body: BarkMessage,
  alsoTakes: FORMS,
  reply: BarkReply,
  refusal: { description: "In Bark's words", schema: BarkReply },
};

const paths = ['', '/:body', '/:title/:body', '/:title/:subtitle/:body'].map((text) => `/bark/:token${text}`);

export const barkRoutes = [
  // Apprise cannot be given a path.
  ...dialectRoutes(['POST'], ['/bark/push', '/push'], shared),
  ...dialectRoutes(['GET', 'POST'], paths, shared),
];
