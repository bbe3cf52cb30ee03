import type { FastifyRequest } from 'fastify';
import type { ContentType } from '@multipush/contract/message';
import type { SendRequest } from '@multipush/contract/send';
import { ApiError, invalidField } from '../../http/api-error.ts';
import { readBody, readQuery } from '../../http/body.ts';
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

const TYPES_OF_TEXT: Partial<Record<string, ContentType>> = { 'text/html': 'html', 'text/markdown': 'markdown' };

async function givenIn(request: FastifyRequest): Promise<Record<string, unknown>> {
  const body = await readBody(request);
  if (body.kind === 'form') return body.fields;
  if (body.kind === 'text') return { content: body.text, contentType: TYPES_OF_TEXT[request.mediaType ?? ''] };
  if (!isRecord(body.value)) throw new ApiError('invalid_json', { message: 'the body must be a JSON object' });
  return body.value;
}

/** Gathers a send's fields from the query and the body, in the shapes that the contract then checks. */
export async function readSendFields(request: FastifyRequest) {
  const fields: Partial<Record<FieldName, unknown>> = {};
  const strays: string[] = [];

  for (const [given, value] of [...Object.entries(readQuery(request)), ...Object.entries(await givenIn(request))]) {
    // As in params[host] or escalate.afterSeconds.
    const [, head = given, key] = names.has(given) ? [] : (/^(params|escalate)[.[](.+?)\]?$/i.exec(given) ?? []);
    const name = names.get(head) ?? names.get(spellingOf(head));
    if (!name) strays.push(given);
    else if (key) fields[name] = merged(name, fields[name], readers[name]({ [key]: value }, given));
    else if (value != null && value !== '') fields[name] = merged(name, fields[name], readers[name](value, given));
  }
  return { fields, strays };
}

function merged(name: string, earlier: unknown, later: unknown) {
  if (earlier === undefined || later === undefined || earlier === later) return earlier ?? later;
  if (Array.isArray(earlier)) return earlier.concat(later);
  if (isRecord(earlier) && isRecord(later)) return { ...earlier, ...later };
  throw invalidField(name, 'was given twice, with different values');
}
