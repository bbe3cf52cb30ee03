import type { FastifyRequest } from 'fastify';
import type { ContentType } from '@multipush/contract/message';
import type { SendRequest } from '@multipush/contract/send';
import { ApiError, invalidField } from '../../http/api-error.ts';
import { readBody, readQuery, readText, type Body } from '../../http/body.ts';
import { isRecord, parseJson } from '../../http/decode.ts';

type FieldName = keyof SendRequest | 'token' | 'wait';
type Reader = (value: unknown, name: string) => unknown;

export const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value, null, 2));

/** A form can hold a list or a map only as JSON text. */
const unpacked = (value: unknown) => (typeof value === 'string' && /^\s*[[{]/.test(value) ? parseJson(value) : value);

function single(value: unknown, name: string) {
  if (Array.isArray(value)) throw invalidField(name, 'must be given once, and not as a list');
  return asText(value);
}

const trimmed = (value: unknown, name: string) => single(value, name).trim() || undefined;
const word: Reader = (value, name) => trimmed(value, name)?.toLowerCase();

const list: Reader = (value) =>
  [unpacked(value)]
    .flat()
    .flatMap((item) => asText(item ?? '').split(/[,，;]/))
    .filter((item) => item.trim());

const map: Reader = (value) => {
  const record = unpacked(value);
  // PHP and Lua write an empty map as [].
  if (Array.isArray(record) && record.length === 0) return undefined;
  if (!isRecord(record)) return record;
  return Object.fromEntries(Object.entries(record).map(([key, inner]) => [key, asText(inner ?? '')]));
};

const escalation: Reader = (value, name) => {
  const record = unpacked(value);
  return isRecord(record) && 'channels' in record ? { ...record, channels: list(record.channels, name) } : record;
};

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
  priority: word,
  key: trimmed,
  fallback: list,
  escalate: escalation,
};

/** `Title`, `content_type` and `channels[]` are spellings of our names. */
const spellingOf = (name: string) => name.toLowerCase().replace(/[\s_-]|\[\d*\]$/g, '');
const names = new Map(
  (Object.keys(readers) as FieldName[]).flatMap((name) => [[name, name] as const, [spellingOf(name), name] as const]),
);

/** As in params[host] or escalate.afterSeconds. */
const NESTED = /^(params|escalate)[.[](.+?)\]?$/i;

const TYPES_OF_TEXT: Partial<Record<string, ContentType>> = { 'text/html': 'html', 'text/markdown': 'markdown' };

const nameFor = (given: string) => names.get(given) ?? names.get(spellingOf(given.replace(NESTED, '$1')));
const has = (given: object, name: FieldName) => Object.keys(given).some((key) => nameFor(key) === name);

/** `fetch` labels a JSON string as plain text. */
function sendWrittenAsJson(text: string) {
  try {
    const value = /^\s*\{/.test(text) && parseJson(text);
    return isRecord(value) && (has(value, 'title') || has(value, 'content')) ? value : undefined;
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
    const isOurs = isRecord(given) && (has(given, 'content') || Object.keys(given).every(nameFor));
    if (!isOurs) return asContent(readText(request));
  }
  if (!isRecord(given)) throw new ApiError('invalid_json', { message: 'the body must be a JSON object' });
  return given;
}

/** Gathers a send's fields from the query and the body, in the shapes that the contract then checks. */
export async function readSendFields(request: FastifyRequest) {
  const fields: Partial<Record<FieldName, unknown>> = {};
  const strays: [name: string, value: unknown][] = [];
  const query = readQuery(request);

  for (const part of [query, givenIn(await readBody(request), request, query)]) {
    for (const given in part) {
      const value = part[given];
      const name = nameFor(given);
      const key = name !== given && NESTED.exec(given)?.[2];
      if (!name) strays.push([given, value]);
      else if (key) fields[name] = merged(name, fields[name], readers[name]({ [key]: value }, given));
      else if (value != null && value !== '') fields[name] = merged(name, fields[name], readers[name](value, given));
    }
  }
  return { fields, strays };
}

function merged(name: string, earlier: unknown, later: unknown) {
  if (earlier === undefined || later === undefined || earlier === later) return earlier ?? later;
  if (Array.isArray(earlier)) return earlier.concat(later);
  if (isRecord(earlier) && isRecord(later)) return { ...earlier, ...later };
  throw invalidField(name, 'was given twice, with different values');
}
