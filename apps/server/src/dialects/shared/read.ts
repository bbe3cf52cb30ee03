import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { DIALECT_JSON_VALUES } from '@multipush/contract/dialects/lenient';
import { holdsSendToken } from '../../features/tokens/tokens.ts';
import { ApiError } from '../../http/api-error.ts';
import { readBody, readQuery, readText, type Body, type Reading } from '../../http/body.ts';
import { isRecord, parseJson } from '../../http/decode.ts';
import { decodeUrlPart, type Fields } from '../../http/forms.ts';
import { namesAfterLinks, splitForm, wordsLosingPlus, type FormNames } from '../../http/split-form.ts';
import { LIFTED_NAMES } from '../hooks/json.ts';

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

const readingOf = (names: FormNames, onSplit?: (fields: string[]) => void) => ({
  ...LOSSY,
  split(this: void, form: string) {
    const fields = BARE_JSON_FIELD.test(form) ? [form] : splitForm(form, names);
    onSplit?.(fields);
    return fields;
  },
});

const ANY_FIELDS = readingOf({ isText: () => true, isKnown: (name) => LIFTED_NAMES.includes(name), takesAny: true });

function unwrap(body: Body, maxJsonValues?: number): unknown {
  if (body.kind === 'json') return body.value;
  if (body.kind === 'text') return jsonOrText(body.text, maxJsonValues);
  const { payload, data, ...others } = body.fields;
  const wrapped = payload ?? data;
  if (typeof wrapped === 'string' && Object.keys(others).length === 0) return jsonOrText(wrapped, maxJsonValues);
  return body.fields;
}

/** A webhook's JSON, however it is labelled or wrapped in a form. */
export const readPayload = async (request: FastifyRequest, maxJsonValues = DIALECT_JSON_VALUES, reading = ANY_FIELDS) =>
  unwrap(await readBody(request, { ...reading, maxJsonValues }), maxJsonValues);

/** Far more than any of these services takes: Slack, the most generous, stops at 100 attachments and 50 blocks. */
const VALUES_PER_MESSAGE = 20_000;
const ONE_TEXT = readingOf({ isText: (name) => LIFTED_NAMES.includes(name), isKnown: () => false });

/** The same, for a service that takes one message as an object. */
export async function readObject(request: FastifyRequest) {
  const payload = await readPayload(request, VALUES_PER_MESSAGE, ONE_TEXT);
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

/** A service's fields, in lower case. */
interface FieldRoles {
  /** Those that hold text or a link. */
  texts: string[];
  others: string[];
}

/** In a link's query, these are likelier the link's than the service's. */
const COMMON_IN_LINKS = /^(?:id|appid|openid|sid|channel|date|action|category|file|to|timestamp|\w)$/;
/** Credentials, and what only defeats caches. */
const NOT_FOR_READERS = /token|key|secret|sign|pass|auth|nonce|^(?:.|ts|timestamp)$/i;

/** How to read the form and the query of one request to a service, so that no part of a text is lost. */
export function formReader({ texts, others }: FieldRoles) {
  const isText = (name: string) => texts.includes(name);
  const isKnown = (name: string, isInQuery = false) =>
    (isText(name) || others.includes(name)) && !(isInQuery && COMMON_IN_LINKS.test(name));
  const names = { isText, isKnown };
  const afterLinks: string[] = [];
  const asTyped: Record<string, string> = {};
  const mayBeText = (name: string) => !(afterLinks.includes(name) ? isText : isKnown)(name.toLowerCase());
  return {
    reading: readingOf(names, (fields) => {
      afterLinks.push(...namesAfterLinks(fields, names));
      Object.assign(asTyped, wordsLosingPlus(fields, names));
    }),
    /** The fields that may be the rest of a text, as params, since their sender reads no warning. */
    straysIn: (fields: Fields) =>
      Object.fromEntries(
        Object.entries(fields)
          .map(([name, value]) => [name, value.toString()] as const)
          .filter(([name]) => mayBeText(name) && !NOT_FOR_READERS.test(name))
          .concat(Object.entries(asTyped))
          .filter(([, value]) => !holdsSendToken(value)),
      ),
  };
}

/** No field of JSON is the rest of another, but one may hold the text under some other service's name. */
const textsIn = (payload: unknown): Fields =>
  Object.fromEntries(
    LIFTED_NAMES.flatMap((name) =>
      isRecord(payload) && typeof payload[name] === 'string' ? [[name, payload[name]]] : [],
    ),
  );

/**
 * Reads the requests of a service that takes its fields in the query, in a form or as JSON. A body without fields is
 * the value of the first of `texts`, and `others` need only name what the schema leaves out.
 */
export function fieldReader<Schema extends z.ZodObject>(schema: Schema, { texts, others }: FieldRoles) {
  const names = [...Object.keys(schema.shape).map((name) => name.toLowerCase()), ...others];
  const roles = { texts, others: names };
  const [content = ''] = texts;

  async function readFieldsOrText(request: FastifyRequest, reading: Reading): Promise<Body> {
    const body = await readBody(request, reading);
    const isForm = body.kind === 'form' && unwrap(body) === body.fields;
    // `curl -d 'load=5 on db-1'` only looks like a form.
    const isText = isForm && !Object.keys(body.fields).some((name) => names.includes(name.toLowerCase()));
    return isText ? { kind: 'text', text: readText(request, LOSSY) } : body;
  }

  return {
    inQuery: (request: FastifyRequest) => pickFields(schema, readQuery(request, formReader(roles).reading)),

    async all(request: FastifyRequest) {
      const { reading, straysIn } = formReader(roles);
      const [query, body] = [readQuery(request, reading), await readFieldsOrText(request, reading)];
      const payload = unwrap(body);
      const inBody = body.kind === 'form' && payload === body.fields ? body.fields : textsIn(payload);
      return {
        /** The query's fields, then the body's. */
        sources: [query, isRecord(payload) ? payload : { [content]: payload }] as const,
        strays: straysIn({ ...query, ...inBody }),
      };
    },
  };
}
