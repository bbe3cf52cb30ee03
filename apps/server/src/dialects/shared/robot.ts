// What the chat robots' dialects have in common.
import type { ApiError } from '../../http/api-error.ts';
import { describeJson } from '../hooks/json.ts';
import type { Incoming } from './fit.ts';

export const ERRCODE_OK = { errcode: 0, errmsg: 'ok' };

type RobotCodes = Record<'wrongToken' | 'tooFast' | 'invalid', number>;

/**
 * The real robots refuse under HTTP 200. We keep our status beside their code, since a sender that reads only the
 * status, as Grafana does, would otherwise take a lost alert for sent.
 */
export function robotCodeOf({ code, status }: ApiError, codes: RobotCodes) {
  if (code === 'invalid_token') return codes.wrongToken;
  if (code === 'rate_limited') return codes.tooFast;
  return status < 500 ? codes.invalid : -1;
}

export const errcodeRefusal = (codes: RobotCodes) => (error: ApiError) => ({
  body: { errcode: robotCodeOf(error, codes), errmsg: error.message },
});

/** Picks the type that the request names, or else any that has words. A request with none is shown as it came. */
export function chooseType(types: Record<string, Incoming | undefined>, named: string | undefined, payload: unknown) {
  const told = Object.entries(types).filter(([, message]) => message?.title || message?.content);
  return (told.find(([type]) => type === named) ?? told[0])?.[1] ?? describeJson(payload);
}

export const paragraphs = (...texts: (string | undefined)[]) => texts.filter(Boolean).join('\n\n');
