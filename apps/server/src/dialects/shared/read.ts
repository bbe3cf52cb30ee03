import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { DIALECT_JSON_VALUES } from '@multipush/contract/dialects/lenient';
import { ApiError } from '../../http/api-error.ts';
import { readBody, readQuery } from '../../http/body.ts';
import { decodeUrlPart, isRecord, parseJson } from '../../http/decode.ts';

function withinLimit(json: unknown, maxValues = DIALECT_JSON_VALUES) {
  let count = 0;
  function visit(value: unknown) {
    if (++count > maxValues)
      throw new ApiError('request_too_large', { message: `JSON may have at most ${maxValues} values` });
    if (typeof value === 'object' && value !== null) Object.values(value).forEach(visit);
  }
  visit(json);
  return json;
}

/** For a field that may or may not hold JSON, such as "[ERROR] timeout". */
export function jsonOrText(text: string) {
  try {
    return /^\s*[[{]/.test(text) ? withinLimit(parseJson(text)) : text;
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
      name.startsWith(':') ? [[name.slice(1), decodeUrlPart(segments[index] ?? '')] as const] : [],
    );
  return Object.fromEntries(named);
}

export const readHeader = ({ headers }: FastifyRequest, name: string) => headers[name]?.toString() || undefined;

async function unwrapBody(request: FastifyRequest): Promise<unknown> {
  const body = await readBody(request);
  if (body.kind === 'json') return body.value;
  if (body.kind === 'text') return jsonOrText(body.text);
  const { payload, data, ...others } = body.fields;
  const wrapped = payload ?? data;
  if (typeof wrapped === 'string' && Object.keys(others).length === 0) return jsonOrText(wrapped);
  return body.fields;
}

/** A webhook's JSON, however it is labelled or wrapped in a form. */
export const readPayload = async (request: FastifyRequest, maxValues?: number) =>
  withinLimit(await unwrapBody(request), maxValues);

/** Picks a schema's fields from several sources, under names in any case. A later source wins. */
export function pickFields<Schema extends z.ZodObject>(schema: Schema, ...sources: object[]) {
  const given = new Map<string, unknown>();
  for (const [name, value] of sources.flatMap((source) => Object.entries(source))) {
    if (value != null && value !== '') given.set(name.toLowerCase(), value);
  }
  return schema.parse(
    Object.fromEntries(Object.keys(schema.shape).map((name) => [name, given.get(name.toLowerCase())])),
  );
}

/** The query's fields, then the body's. A body that has no fields is the value of `textField`. */
export async function readSources(request: FastifyRequest, textField: string) {
  const payload = await readPayload(request);
  return [readQuery(request), isRecord(payload) ? payload : { [textField]: payload }] as const;
}
