import type { Reason } from '@multipush/contract/reasons';
import { singleLine } from '@multipush/contract/text';
import { clip } from '@multipush/render';
import type { z } from 'zod';
import { HOUR, SECOND } from '../clock.ts';
import { rejected, retry } from '../outcome.ts';
import type { HttpReply } from './http.ts';

const LONGEST_WAIT = HOUR;
const LONGEST_PROVIDER_TEXT = 200;
const LARGE_INTEGER = /(?<!["\d])\d{16}/;

/** The body, if it is JSON of this shape. An integer that a number cannot hold exactly is given as a string. */
export function readJson<Schema extends z.ZodType>(reply: Pick<HttpReply, 'text'>, schema: Schema) {
  try {
    return schema.safeParse(JSON.parse(reply.text, LARGE_INTEGER.test(reply.text) ? keepLargeIntegers : undefined))
      .data;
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

/** A provider's own words as one short line, without the secrets or URLs that they may echo. */
export function providerText(text: string | undefined, secrets: string[] = []) {
  const masked = secrets.filter(Boolean).reduce((rest, secret) => rest.replaceAll(secret, '[hidden]'), text ?? '');
  const line = singleLine(masked.replace(/https?:\/\/\S+/gi, '[link]').replaceAll('\uFFFD', ''));
  return clip(line, { max: LONGEST_PROVIDER_TEXT, unit: 'characters' });
}

/** What a provider said, as the parameters of a reason. */
export const quote = (provider: string, code: string | number, text?: string, secrets: string[] = []) => ({
  provider,
  providerCode: providerText(String(code), secrets),
  providerText: providerText(text, secrets) || undefined,
});

/** For a reply that is not in the provider's format, such as a gateway's error page. */
export const unusableReply = (provider: string, reply: HttpReply, now: number) =>
  retry({ code: 'no_usable_answer', provider, providerCode: `HTTP ${reply.status}` }, retryAfterMs(reply, now));

/** Whether the status alone says that the same call may succeed later. */
export const isTemporary = ({ status }: HttpReply) => status === 429 || status >= 500;

/** For a refusal whose cause only its status tells. `afterMs` is the wait, should it be temporary. */
export function failureByStatus(reply: HttpReply, said: Omit<Reason, 'code'>, afterMs?: number) {
  if (!isTemporary(reply)) return rejected({ code: 'refused', ...said });
  return retry({ code: reply.status === 429 ? 'throttled' : 'provider_busy', ...said }, afterMs);
}
