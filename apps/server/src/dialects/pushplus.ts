import type { FastifyRequest } from 'fastify';
import { BATCH_PATH, PushPlusMessage, pushPlusRoutes } from '@multipush/contract/dialects/pushplus';
import { limits } from '@multipush/contract/limits';
import { InstanceCode } from '@multipush/contract/message';
import { instancesOf } from '../features/targets/instances.ts';
import { findToken } from '../features/tokens/tokens.ts';
import { invalidField } from '../http/api-error.ts';
import { bearerToken } from '../http/body.ts';
import type { Parts } from '../parts.ts';
import { listFields } from './hooks/json.ts';
import type { Dialect } from './shared/dialect.ts';
import { notApplied, type Incoming } from './shared/fit.ts';
import { fieldReader, jsonOrText, pickFields, readPath, readPayload } from './shared/read.ts';

const read = fieldReader(PushPlusMessage, { texts: ['content', 'title'], others: ['pre'] });

const OUR_NAMES = new Map([
  ['mail', 'email'],
  ['cp', 'wecom'],
]);
const THEIR_NAMES = new Map(Array.from(OUR_NAMES, ([theirs, ours]) => [ours, theirs]));
const CODES: Partial<Record<string, number>> = { invalid_token: 903, rate_limited: 900 };

/** `html` is the default template, so most of what comes under it is plain text whose lines must stay apart. */
const MARKUP = /<\/[a-z]|<(br|hr|img|p)\b|&#?\w{1,32};/i;
const OWN_LINES = /<(?:br|p|div|pre|li|tr|h\d|style|script)\b|<[a-z][^<>\n]*\n/i;

async function readMessage(request: FastifyRequest) {
  const { sources, strays } = await read.all(request);
  const inUrl = pickFields(PushPlusMessage, sources[0], readPath(request));
  // This is how another service's webhook is pointed at PushPlus.
  const isBodyContent = inUrl.template === 'json' && inUrl.token && !inUrl.content;
  return isBodyContent
    ? { message: { ...inUrl, content: JSON.stringify(await readPayload(request)) } }
    : { message: pickFields(PushPlusMessage, ...sources, readPath(request)), strays };
}

function bodyOf({ content = '', template = 'html' }: PushPlusMessage): Incoming {
  switch (template.toLowerCase()) {
    case 'markdown':
      return { content, contentType: 'markdown' };
    case 'txt':
      return { content, contentType: 'text' };
    case 'html':
      if (!MARKUP.test(content)) return { content, contentType: 'text' };
      return { content: OWN_LINES.test(content) ? content : content.replace(/\r?\n/g, '<br>'), contentType: 'html' };
    default:
      return { content: listFields(jsonOrText(content)), contentType: 'html' };
  }
}

export function pushPlus({ db, clock, channels }: Pick<Parts, 'db' | 'clock' | 'channels'>): Dialect {
  /** PushPlus's `webhook` covers chat robots too, so its code may be that of any of our instances. */
  async function typeOfWebhook(token: string, code: string) {
    const owner = await findToken(db, token.trim());
    const instances = owner ? await instancesOf(db, owner.userId).where('code', '=', code).execute() : [];
    return instances.some(({ type }) => type === 'webhook') ? 'webhook' : (instances[0]?.type ?? 'webhook');
  }

  /** Gives nothing for a channel or a code that cannot exist here. */
  async function targetFor(token: string, name: string, option = '') {
    const channel = channels.all.find(({ type }) => type === (OUR_NAMES.get(name) ?? name));
    if (channel && 'available' in channel && !channel.available) return undefined;
    if (channel?.setup !== 'instances' || !option.trim()) return channel?.type;
    const code = InstanceCode.safeParse(option).data;
    return code && `${name === 'webhook' ? await typeOfWebhook(token, code) : channel.type}:${code}`;
  }

  function targetsOf(token: string, { channel = '', webhook = '', option = webhook }: PushPlusMessage) {
    const options = option.split(',', limits.targetsPerSend);
    const names = channel.split(',', limits.targetsPerSend).map((name) => name.trim().toLowerCase());
    return Promise.all(names.flatMap((name, index) => (name ? targetFor(token, name, options[index]) : [])));
  }

  return {
    routes: pushPlusRoutes,
    tokenOf: (request) => read.inQuery(request).token,

    async answer(request, send) {
      const { message, strays } = await readMessage(request);
      const { token = bearerToken(request) ?? '', title, timestamp, topic, to, callbackUrl } = message;
      if (timestamp && timestamp < clock.now()) throw invalidField('timestamp', 'has passed; it is in milliseconds');

      const targets = await targetsOf(token, message);
      const { id, deliveries } = await send({
        ...bodyOf(message),
        token,
        title,
        channels: targets.length > 0 ? targets.map((target) => target ?? 'app') : undefined,
        params: { ...strays, ...notApplied({ topic, to, callbackUrl, channel: targets.includes(undefined) }) },
      });
      const results = deliveries.map(({ channel, error }) => ({
        shortCode: id,
        channel: THEIR_NAMES.get(channel) ?? channel,
        code: error ? 999 : 200,
        message: error ?? 'accepted',
      }));
      // PushPlus says "the request succeeded" in these words, which a script may compare.
      return { code: 200, msg: '请求成功', data: request.routeOptions.url === BATCH_PATH ? results : id };
    },

    refusal: ({ code, status, message: msg }) =>
      status < 500
        ? { status: 200, body: { code: CODES[code] ?? 999, msg, data: null } }
        : { body: { code: 500, msg, data: null } },
  };
}
