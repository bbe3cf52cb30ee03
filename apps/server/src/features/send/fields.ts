import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { limits } from '@multipush/contract/limits';
import type { ContentType } from '@multipush/contract/message';
import { sendMessage, SendRequest } from '@multipush/contract/send';
import { tagLimits } from '@multipush/contract/tags';
import { ApiError, invalidField } from '../../http/api-error.ts';
import { bearerToken, readQuery, readSinglePart, readText, type Body } from '../../http/body.ts';
import { isRecord, parseJson } from '../../http/decode.ts';
import { decodeUrlPart, MAX_FIELDS } from '../../http/forms.ts';
import type { FormNames } from '../../http/split-form.ts';
import { splitWithWarnings } from '../../http/warnings.ts';

type FieldName = keyof SendRequest | 'token' | 'wait';
type Reader = (value: unknown, name: string) => unknown;

const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value, null, 2));

const isUnset = (value: unknown) => value == null || value === '';

/** A form can hold a list or a map only as JSON text. */
export const unpacked = (value: unknown) =>
  typeof value === 'string' && /^\s*[[{]/.test(value) ? parseJson(value) : value;

function single(value: unknown, name: string) {
  if (Array.isArray(value)) throw invalidField(name, 'must be given once, and not as a list');
  return asText(value);
}

const trimmed = (value: unknown, name: string) => single(value, name).trim() || undefined;
const word: Reader = (value, name) => trimmed(value, name)?.toLowerCase();

// One item past a limit is enough for the contract to refuse a list or a map, so the rest is not read.
const list = (value: unknown) =>
  [unpacked(value)]
    .flat()
    .map((item) => `,${asText(item ?? '')}`)
    .join('')
    .split(/[,，;][,，;\s]*/, Math.max(limits.targetsPerSend, tagLimits.perMessage) + 2)
    .filter(Boolean);

const map: Reader = (value) => {
  const record = unpacked(value);
  // PHP and Lua write an empty map as [].
  if (Array.isArray(record) && record.length === 0) return undefined;
  if (!isRecord(record)) return record;
  const keys = Object.keys(record).slice(0, limits.params + 1);
  return Object.fromEntries(keys.map((key) => [key, asText(record[key] ?? '')]));
};

function escalation(value: unknown): unknown {
  const record = unpacked(value);
  if (Array.isArray(record)) return record.flatMap((step) => escalation(step) ?? []);
  if (!isRecord(record)) return record;
  const step = withoutUnset(record);
  if (Object.keys(step).length === 0) return undefined;
  return 'channels' in record ? { ...step, channels: list(record.channels) } : step;
}

/** An address by itself stands for `{url}`. */
const links: Reader = (value) => [unpacked(value)].flat().map((url) => (typeof url === 'string' ? { url } : url));

const withoutUnset = (record: object) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => !isUnset(value)));

/** A label by itself, as in `actions=Approve,Reject`, is an answer with that id. */
function buttons(value: unknown) {
  const given = unpacked(value);
  return (typeof given === 'string' ? list(given) : [given].flat().slice(0, limits.targetsPerSend)).map((item) => {
    const button = isRecord(item) ? withoutUnset(item) : { label: asText(item) };
    const { label, id = Object.keys(button).length === 1 ? label : undefined } = button;
    return { ...button, id: typeof id === 'number' ? String(id) : id };
  });
}

// As `date` prints it, with or without seconds, and with the space that a form makes of an unescaped +.
const LOOSE_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:[.,]\d+)?)? ?(?:Z|([ +-])(\d\d):?(\d\d)?)$/i;

const time: Reader = (value, name) => {
  const typed = trimmed(value, name);
  const [matched, day, clock, seconds = ':00', sign, hours = '00', minutes = '00'] = LOOSE_TIME.exec(typed ?? '') ?? [];
  return matched ? `${day}T${clock}${seconds.replace(',', '.')}${sign === '-' ? '-' : '+'}${hours}:${minutes}` : typed;
};

const Flag = z.stringbool();
const flag: Reader = (value, name) => Flag.safeParse(trimmed(value, name)).data ?? value;

const readers: Record<FieldName, Reader> = {
  token: trimmed,
  wait: trimmed,
  title: single,
  content: single,
  contentType: word,
  channels: list,
  instanceCode: trimmed,
  url: trimmed,
  params: map,
  attachments: links,
  tags: list,
  priority: word,
  key: trimmed,
  fallback: list,
  escalate: escalation,
  mustAcknowledge: flag,
  resolved: flag,
  actions: buttons,
  allowReply: flag,
  answerWithinSeconds: trimmed,
  answerTo: trimmed,
  sendAt: time,
  delaySeconds: trimmed,
};

const isFieldName = (name: string): name is FieldName => Object.hasOwn(readers, name);

/** One field in the shape that the contract checks, or nothing if it is unset. */
export function readField(name: string, value: unknown) {
  if (isUnset(value)) return undefined;
  return isFieldName(name) ? readers[name](value, name) : value;
}

/** What other services and tools, such as Home Assistant, call our fields. Ours win where both are given. */
const ALIASES = { title: ['subject'], content: ['message', 'text', 'body', 'msg', 'desp', 'description'] };
const isAlias = (given: string) => Object.values(ALIASES).some((aliases) => aliases.includes(given.toLowerCase()));

/** `Title`, `content_type` and `channels[]` are spellings of our names. */
const spellingOf = (name: string) => name.toLowerCase().replace(/[\s_-]|\[\d*\]$/g, '');
const names = new Map(
  (Object.keys(readers) as FieldName[]).flatMap((name) => [[name, name] as const, [spellingOf(name), name] as const]),
);

/** As in params[host] or escalate.afterSeconds. */
const NESTED = /^(params|escalate)[.[](.+?)\]?$/i;

const TYPES_OF_TEXT: Partial<Record<string, ContentType>> = { 'text/html': 'html', 'text/markdown': 'markdown' };

const nameFor = (given: string) => names.get(given) ?? names.get(spellingOf(given.replace(NESTED, '$1').slice(0, 100)));

/** An object with more fields than a form may have is no send. */
function keysOf(given: object) {
  const keys = Object.keys(given);
  return keys.length > MAX_FIELDS ? undefined : keys;
}

const has = (given: object, name: FieldName) => keysOf(given)?.some((key) => nameFor(key) === name);
export const isOurField = (given: string) => nameFor(given) !== undefined || isAlias(given);
const isAllOurs = (given: object) => keysOf(given)?.every(isOurField);

const schemas: Partial<Record<FieldName, z.ZodType>> = { ...SendRequest.shape, wait: sendMessage.query.shape.wait };

function accepts(given: string, encoded: string) {
  const name = names.get(spellingOf(given));
  try {
    if (name) schemas[name]?.parse(readField(name, decodeUrlPart(encoded, { isLossy: true })));
    return true;
  } catch {
    return false;
  }
}

const FORM_NAMES: FormNames = {
  accepts,
  isText: (given) =>
    isAlias(given) || ['title', 'content', 'url', 'params', 'attachments'].includes(nameFor(given) ?? ''),
  isKnown: (given) => given === 'filename' || isOurField(decodeUrlPart(given, { isLossy: true })),
};

/** `fetch` labels a JSON string as plain text. */
function sendWrittenAsJson(text: string) {
  try {
    const value = /^\s*\{/.test(text) && parseJson(text);
    if (!isRecord(value)) return undefined;
    const isSend =
      has(value, 'title') || has(value, 'content') || (isAllOurs(value) && Object.keys(value).some(isAlias));
    return isSend ? value : undefined;
  } catch {
    return undefined;
  }
}

function givenIn(body: Body, request: FastifyRequest, query: object): Record<string, unknown> {
  const awaitsContent = has(query, 'title') && !has(query, 'content');
  const asContent = (content: string) => ({ content, contentType: TYPES_OF_TEXT[request.mediaType ?? ''] });
  if (body.kind === 'text') return (!awaitsContent && sendWrittenAsJson(body.text)) || asContent(body.text);

  const given = body.kind === 'form' ? body.fields : body.value;
  // A log that is piped through curl can look like a form, or be JSON.
  if (awaitsContent && request.mediaType !== 'multipart/form-data') {
    const isOurs = isRecord(given) && (has(given, 'content') || isAllOurs(given));
    if (!isOurs) return asContent(readText(request));
  }
  if (!isRecord(given)) throw new ApiError('invalid_json', { message: 'the body must be a JSON object' });
  if (!keysOf(given)) throw invalidField('body', `must have at most ${MAX_FIELDS} fields`);
  return given;
}

export function tokenIn(fields: object) {
  const given = Object.entries(fields).find(([name]) => nameFor(name) === 'token');
  return given && trimmed(given[1], 'token');
}

/** A token that can be checked before the body is read. */
export const tokenOutsideBody = (request: FastifyRequest) => bearerToken(request) ?? tokenIn(readQuery(request));

/** Gathers a send's fields from query and body, in the shapes that the contract checks. Pass a multipart `body` in. */
export function readSendFields(request: FastifyRequest, body?: Body) {
  const fields: Partial<Record<FieldName, unknown>> = {};
  const strays: [name: string, value: unknown][] = [];
  const doubts: string[] = [];
  const reading = { split: (form: string) => splitWithWarnings(form, FORM_NAMES, doubts) };
  const query = readQuery(request, reading);

  for (const part of [query, givenIn(body ?? readSinglePart(request, reading), request, query)]) {
    for (const given in part) {
      const value = part[given];
      const name = nameFor(given);
      const key = name !== given && NESTED.exec(given)?.[2];
      if (!name) strays.push([given, value]);
      else if (key) fields[name] = merged(name, fields[name], readers[name]({ [key]: value }, given));
      else if (!isUnset(value)) fields[name] = merged(name, fields[name], readers[name](value, given));
    }
  }
  for (const name of ['title', 'content'] as const) {
    if (fields[name] !== undefined) continue;
    const index = strays.findIndex(([given, value]) => ALIASES[name].includes(given.toLowerCase()) && !isUnset(value));
    const [alias] = index < 0 ? [] : strays.splice(index, 1);
    if (alias) fields[name] = single(alias[1], alias[0]);
  }
  return { fields, strays, doubts };
}

function merged(name: string, earlier: unknown, later: unknown) {
  if (earlier === undefined || later === undefined || earlier === later) return earlier ?? later;
  if (Array.isArray(earlier)) return earlier.concat(later);
  if (isRecord(earlier) && isRecord(later)) return { ...earlier, ...later };
  throw invalidField(name, 'was given twice, with different values');
}
