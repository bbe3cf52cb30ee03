import { ServerChanMessage, serverChanRoutes } from '@multipush/contract/dialects/serverchan';
import { tagLimits } from '@multipush/contract/tags';
import type { Dialect } from './shared/dialect.ts';
import { notApplied } from './shared/fit.ts';
import { fieldReader, pickFields } from './shared/read.ts';

const BAD_KEY = 40001;
/** ServerChan's own limit. Searching a long text for another long one can take minutes. */
const SHORT_LENGTH = 64;

const read = fieldReader(ServerChanMessage, {
  texts: ['desp', 'title', 'text', 'short', 'tags'],
  others: ['channel', 'noip', 'encoded'],
});

/** Clients differ in which of the three numbers they test. */
const replyOf = (code: number, message: string, data: object) => ({
  code,
  errno: code,
  message,
  data: { ...data, errno: code },
});

export const serverChan = (): Dialect => ({
  routes: serverChanRoutes,

  async answer(request, send) {
    const { sources, strays } = await read.all(request);
    // `text` is the title's older name, so beside a title it can only be meant as the body.
    const {
      title,
      text,
      desp = title && text !== title ? text : undefined,
      short,
      tags,
      openid,
    } = pickFields(ServerChanMessage, ...sources);
    const { id } = await send({
      title: title ?? text,
      // `short` is the preview, and ours is the start of the body.
      content: short && !desp?.includes(short.slice(0, SHORT_LENGTH)) ? `${short}\n\n${desp ?? ''}` : desp,
      contentType: 'markdown',
      tags: tags?.split('|', tagLimits.perMessage),
      params: { tags: tags?.replaceAll('|', ', '), ...strays, ...notApplied({ openid }) },
    });
    return replyOf(0, '', { pushid: id, readkey: '', error: 'SUCCESS' });
  },

  refusal: ({ code, status, message }) =>
    code === 'invalid_token'
      ? { status: 400, body: replyOf(BAD_KEY, message, { error: code }) }
      : { body: replyOf(status * 100, message, { error: code }) },
});
