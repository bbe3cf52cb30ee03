import { singleLine } from '@multipush/contract/text';
import type { z } from 'zod';
import { HOUR, SECOND } from '../clock.ts';
import type { HttpReply } from './http.ts';

const LONGEST_WAIT = HOUR;
const LONGEST_PROVIDER_TEXT = 200;

/** The body, if it is JSON of this shape. An integer that a number cannot hold exactly is given as a string. */
export function readJson<Schema extends z.ZodType>(reply: Pick<HttpReply, 'text'>, schema: Schema) {
  try {
    return schema.safeParse(JSON.parse(reply.text, keepLargeIntegers)).data;
  } catch {
    return undefined;
  }
}

function keepLargeIntegers(_key: string, value: unknown, { source = '' }: { source?: string } = {}) {
  return typeof value === 'number' && !Number.isSafeInteger(value) && /^-?\d+$/.test(source) ? source : value;
}

/** The wait that Retry-After asks for, in seconds or as a date, up to an hour. */
export function retryAfterMs(reply: Pick<HttpReply, 'headers'>, now: number) {
  const value = [reply.headers['retry-after']].flat()[0]?.trim() ?? '';
  const ms = /^\d+(\.\d+)?$/.test(value) ? Number(value) * SECOND : Date.parse(value) - now;
  return ms > 0 ? Math.min(Math.ceil(ms), LONGEST_WAIT) : undefined;
}

/** A provider's own words as one short line. URLs are left out, since they may echo a secret. */
export function providerText(text: string | undefined) {
  const line = singleLine((text ?? '').replace(/https?:\/\/\S+/gi, '[link]').replaceAll('\uFFFD', ''));
  const characters = Array.from(line.slice(0, 2 * LONGEST_PROVIDER_TEXT + 1));
  return characters.length > LONGEST_PROVIDER_TEXT
    ? `${characters.slice(0, LONGEST_PROVIDER_TEXT - 1).join('')}…`
    : line;
}
