import { BarkMessage, barkRoutes } from '@multipush/contract/dialects/bark';
import type { Priority } from '@multipush/contract/message';
import type { Core } from '../core.ts';
import { ApiError, invalidField } from '../http/api-error.ts';
import { unixTime, type Dialect } from './shared/dialect.ts';
import { picturesAt } from './shared/files.ts';
import type { Incoming } from './shared/fit.ts';
import { fieldReader, pickFields, readPath, readPathAsForm } from './shared/read.ts';

const read = fieldReader(BarkMessage, {
  texts: ['body', 'title', 'subtitle', 'markdown', 'url', 'group', 'copy', 'image'],
  others: [
    'sound',
    'icon',
    'badge',
    'call',
    'volume',
    'isarchive',
    'autocopy',
    'automaticallycopy',
    'action',
    'category',
    'iv',
    'ttl',
  ],
});

const LEVELS = new Map<string | undefined, Priority>([
  ['passive', 'low'],
  ['active', 'normal'],
  ['timesensitive', 'high'],
  ['critical', 'urgent'],
]);

const MAX_DEVICE_KEYS = 10;
const SUCCESS = { code: 200, message: 'success' };

const resultOf = ({ code, status, message }: ApiError) => ({ code: code === 'invalid_token' ? 400 : status, message });

/** One wrong key does not keep the message from the others. Gives a result for each, in order. */
async function sendToEach(keys: string[], sendTo: (token: string) => Promise<unknown>) {
  if (keys.length > MAX_DEVICE_KEYS) throw invalidField('device_keys', `must have at most ${MAX_DEVICE_KEYS} keys`);
  const outcomes = await Promise.allSettled(keys.map(sendTo));
  const reachedAny = outcomes.some(({ status }) => status === 'fulfilled');
  return outcomes.map((outcome) => {
    if (outcome.status === 'fulfilled') return SUCCESS;
    if (reachedAny && outcome.reason instanceof ApiError) return resultOf(outcome.reason);
    throw outcome.reason;
  });
}

export const bark = ({ clock }: Pick<Core, 'clock'>): Dialect => ({
  routes: barkRoutes,
  tokenOf: (request) => read.inQuery(request).device_key,

  async answer(request, send) {
    const { sources, strays } = await read.all(request);
    const fields = pickFields(BarkMessage, ...sources, readPathAsForm(request));
    const { title, subtitle, markdown, body, url, level, id, group, copy, image } = fields;
    if (fields.ciphertext) throw invalidField('ciphertext', 'cannot be read here; turn encryption off in the sender');

    // As in Bark, the path's text outranks the field's, which is shown as a param so that it is not lost.
    const inField = pickFields(BarkMessage, ...sources).body;
    const outranked = inField === body ? undefined : inField;
    const attachments = picturesAt(image);
    const message: Incoming = {
      title,
      content: [subtitle, markdown ?? body].filter(Boolean).join(markdown ? '\n\n' : '\n'),
      contentType: markdown ? 'markdown' : 'text',
      url,
      tags: [group],
      params: { body: outranked, group, copy, image: attachments ? undefined : image, ...strays },
      attachments,
      priority: LEVELS.get(level?.toLowerCase()),
      key: id && `bark:${id}`,
    };
    const sendTo = (token?: string) => send({ ...message, token });
    if (fields.device_keys && !readPath(request).token) {
      const data = await sendToEach(fields.device_keys.split(',', MAX_DEVICE_KEYS + 1), sendTo);
      return { ...SUCCESS, data, timestamp: unixTime(clock) };
    }
    await sendTo(fields.device_key);
    return { ...SUCCESS, timestamp: unixTime(clock) };
  },

  refusal(error) {
    const result = resultOf(error);
    return { status: result.code, body: { ...result, timestamp: unixTime(clock) } };
  },
});
