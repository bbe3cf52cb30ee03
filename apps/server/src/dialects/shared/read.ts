import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { DIALECT_JSON_VALUES } from '@multipush/contract/dialects/lenient';
import { ApiError } from '../../http/api-error.ts';
import { readBody, readQuery, type Reading } from '../../http/body.ts';
import { isRecord, parseJson } from '../../http/decode.ts';
import { decodeUrlPart } from '../../http/forms.ts';
import { keepAmpersands } from './ampersands.ts';

/** These senders cannot adapt, so a bad byte costs them a character and not the alert. */
export const LOSSY = { isLossy: true };

/** A form of one field whose JSON was not escaped, as in `curl -d 'payload={"text":"R&D"}'`. */
const BARE_JSON_FIELD = /^(payload|data)=\s*\{.*\}\s*$/s;

/** For a field that may or may not hold JSON, such as "[ERROR] timeout". */
export function jsonOrText(text: string, maxValues?: number) {
  try {
    return /^\s*[[{]/.test(text) ? parseJson(text, maxValues) : text;
  } catch {
    return text;
  }
}

export const readPath = ({ params }: FastifyRequest) => params as Partial<Record<string, string>>;

/** Unlike the router, this reads a + as a space, as a form would. */
export function readPathAsForm({ url, routeOptions }: FastifyRequest) {
  const segments = url.replace(/[?#].*/, '').split('/');
  const named = (routeOptions.url ?? '')
    .split('/')
    .flatMap((name, index) =>
      name.startsWith(':') ? [[name.slice(1), decodeUrlPart(segments[index] ?? '', LOSSY)] as const] : [],
    );
  return Object.fromEntries(named);
}

export const readHeader = ({ headers }: FastifyRequest, name: string) => headers[name]?.toString() || undefined;

export const readParameter = (request: FastifyRequest, name: string) =>
  readQuery(request, LOSSY)[name]?.toString() || undefined;

async function unwrapBody(
  request: FastifyRequest,
  { maxJsonValues, mendForm = keepAmpersands }: Reading,
): Promise<unknown> {
  const body = await readBody(request, {
    ...LOSSY,
    maxJsonValues,
    mendForm: (form) => (BARE_JSON_FIELD.test(form) ? form.replaceAll('&', '%26') : mendForm(form)),
  });
  if (body.kind === 'json') return body.value;
  if (body.kind === 'text') return jsonOrText(body.text, maxJsonValues);
  const { payload, data, ...others } = body.fields;
  const wrapped = payload ?? data;
  if (typeof wrapped === 'string' && Object.keys(others).length === 0) return jsonOrText(wrapped, maxJsonValues);
  return body.fields;
}

/** A webhook's JSON, however it is labelled or wrapped in a form. */
export const readPayload = (request: FastifyRequest, maxJsonValues = DIALECT_JSON_VALUES) =>
  unwrapBody(request, { maxJsonValues });

/** Far more than any of these services takes: Slack, the most generous, stops at 100 attachments and 50 blocks. */
const VALUES_PER_MESSAGE = 20_000;

/** The same, for a service that takes one message as an object. */
export async function readObject(request: FastifyRequest) {
  const payload = await readPayload(request, VALUES_PER_MESSAGE);
  if (!isRecord(payload)) throw new ApiError('invalid_json', { message: 'the body must be a JSON object' });
  return payload;
}

/** Picks a schema's fields from several sources, under names in any case. A later source wins. */
export function pickFields<Schema extends z.ZodObject>(schema: Schema, ...sources: Record<string, unknown>[]) {
  const names = new Map(Object.keys(schema.shape).map((name) => [name.toLowerCase(), name]));
  const picked: Record<string, unknown> = {};
  for (const source of sources) {
    for (const given in source) {
      const name = names.get(given.toLowerCase());
      if (name && source[given] != null && source[given] !== '') picked[name] = source[given];
    }
  }
  return schema.parse(picked);
}

interface FieldRoles {
  /** The field that a body without fields is the value of. */
  content: string;
  /** The other fields that hold text or a link. */
  texts: string[];
  /** The service's fields that the schema leaves out, in lower case. */
  ignored?: string[];
}

/** Reads the requests of a service that takes its fields in the query, in a form or as JSON. */
export function fieldReader<Schema extends z.ZodObject>(schema: Schema, { content, texts, ignored = [] }: FieldRoles) {
  const others = [...Object.keys(schema.shape).map((name) => name.toLowerCase()), ...ignored];
  const names = { texts: [content, ...texts], others };
  const reading = { ...LOSSY, mendForm: (form: string) => keepAmpersands(form, names) };

  async function fieldsInBody(request: FastifyRequest) {
    const payload = await unwrapBody(request, reading);
    return isRecord(payload) ? payload : { [content]: payload };
  }

  return {
    inQuery: (request: FastifyRequest) => pickFields(schema, readQuery(request, reading)),
    /** The query's fields, then the body's. */
    sources: async (request: FastifyRequest) => [readQuery(request, reading), await fieldsInBody(request)] as const,
  };
}
