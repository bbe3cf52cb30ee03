import type { Logger } from 'pino';
import type { z } from 'zod';
import { reasonSentence } from '@multipush/contract/reasons/word';
import { ApiError } from '../../http/api-error.ts';
import { SECOND, withDeadline } from '../clock.ts';
import type { HttpRequest } from '../http/http.ts';
import type { ProviderAccess } from '../http/provider-http.ts';
import { isTemporary, readJson } from '../http/replies.ts';

export type IdentityAccess = ProviderAccess & { log: Logger };

/** Someone is watching a spinner. */
const TIMEOUT = 8 * SECOND;

/** Calls to a sign-in provider. The log gets the cause of a failure, and never the address, which may hold a secret. */
export function askerOf(provider: string, { providerHttp, clock, log }: IdentityAccess) {
  function unreachable(reason: string) {
    log.warn({ reason }, `${provider} sign-in could not be reached`);
    return new ApiError('provider_unreachable');
  }

  function misconfigured(settings: string) {
    log.warn(`${provider} refused this server's settings: correct ${settings}`);
    return new ApiError('method_unavailable', { message: `${provider} refused this server's settings` });
  }

  async function reach(request: Omit<HttpRequest, 'signal'>) {
    const reply = await withDeadline(clock, (signal) => providerHttp.request({ ...request, signal }), TIMEOUT);
    if (reply.kind !== 'answered') throw unreachable(reasonSentence(reply.reason));
    if (isTemporary(reply)) throw unreachable(`no usable answer (HTTP ${reply.status})`);
    return reply;
  }

  /** Gives the answer, whether it grants or refuses. An empty success reads as `{}`. */
  async function ask<Answer extends z.ZodType>(request: Omit<HttpRequest, 'signal'>, shape: Answer) {
    const reply = await reach(request);
    const answer = readJson(reply.ok && !reply.text ? { text: '{}' } : reply, shape);
    if (!answer) throw unreachable(`no usable answer (HTTP ${reply.status})`);
    return answer;
  }

  return { reach, ask, unreachable, misconfigured };
}
