import { STATUS_CODES } from 'node:http';
import { GotifyMessage, gotifyRoutes } from '@multipush/contract/dialects/gotify';
import type { Priority } from '@multipush/contract/message';
import type { Core } from '../core.ts';
import { currentDate } from '../outside/clock.ts';
import type { Dialect } from './shared/dialect.ts';
import { picturesAt } from './shared/files.ts';
import { fieldReader, pickFields, readHeader } from './shared/read.ts';

const read = fieldReader(GotifyMessage, { texts: ['message', 'title'], others: ['id', 'appid', 'date'] });

/** Gotify's own app is silent up to 3, but 0 and 1 are what most tools send unless they are told otherwise. */
function priorityOf(level: number): Priority | undefined {
  if (level === 0) return undefined;
  if (level < 0) return 'low';
  if (level < 8) return 'normal';
  return level < 10 ? 'high' : 'urgent';
}

/** Clients require a positive integer, and some hold it in 32 bits. */
const numberFor = (id: string) => Number.parseInt(id.slice(-7), 16) + 1;

export const gotify = ({ clock }: Pick<Core, 'clock'>): Dialect => ({
  routes: gotifyRoutes,
  tokenOf: (request) => read.inQuery(request).token ?? readHeader(request, 'x-gotify-key'),

  async answer(request, send) {
    const { sources, strays } = await read.all(request);
    const fields = pickFields(GotifyMessage, ...sources);
    const { 'client::display': display, 'client::notification': notification } = fields.extras ?? {};
    const priority = Math.trunc(fields.priority ?? 0);
    const attachments = picturesAt(notification?.bigImageUrl);
    const { id, stored } = await send({
      token: fields.token,
      title: fields.title,
      content: fields.message,
      contentType: display?.contentType === 'text/markdown' ? 'markdown' : 'text',
      url: notification?.click?.url,
      params: { image: attachments ? undefined : notification?.bigImageUrl, ...strays },
      attachments,
      priority: priorityOf(priority),
    });
    const { title = '', content: message } = stored;
    return { id: numberFor(id), appid: 1, message, title, priority, date: currentDate(clock) };
  },

  refusal: ({ status, message }) => ({
    body: { error: STATUS_CODES[status], errorCode: status, errorDescription: message },
  }),
});
