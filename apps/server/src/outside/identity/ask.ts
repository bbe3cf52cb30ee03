import type { Logger } from 'pino';
import type { z } from 'zod';
import type { Reason } from '@multipush/contract/reasons';
import { reasonSentence } from '@multipush/contract/reasons/word';
import { ApiError } from '../../http/api-error.ts';
import { SECOND, withDeadline } from '../clock.ts';
import type { HttpRequest } from '../http/http.ts';
import type { ProviderAccess } from '../http/provider-http.ts';
import { isTemporary, readJson, unusableReply } from '../http/replies.ts';

export type IdentityAccess = ProviderAccess & { log: Logger };

/** Someone is watching a spinner. */
const TIMEOUT = 8 * SECOND;

/** Whoever is signing in learns only the code. The reason is for the operator. */
export class ProviderError extends ApiError {
  readonly reason: Reason;

  constructor(reason: Reason, ...refusal: ConstructorParameters<typeof ApiError>) {
    super(...refusal);
    this.reason = reason;
  }
}

/** Calls to a sign-in provider. The log gets the cause of a failure, and never the address, which may hold a secret. */
export function askerOf(provider: string, { providerHttp, clock, log }: IdentityAccess) {
  function unreachable(reason: Reason) {
    log.warn({ reason: reasonSentence(reason) }, `${provider} sign-in could not be reached`);
    return new ProviderError(reason, 'provider_unreachable');
  }

  function misconfigured(settings: string) {
    log.warn(`${provider} refused this server's settings: correct ${settings}`);
    const reason: Reason = { code: 'setting_refused', provider, setting: settings };
    return new ProviderError(reason, 'method_unavailable', { message: `${provider} refused this server's settings` });
  }

  async function reach(request: Omit<HttpRequest, 'signal'>) {
    const reply = await withDeadline(clock, (signal) => providerHttp.request({ ...request, signal }), TIMEOUT);
    if (reply.kind !== 'answered') throw unreachable(reply.reason);
    if (isTemporary(reply)) throw unreachable(unusableReply(provider, reply, clock.now()).reason);
    return reply;
  }

  /** Gives the answer, whether it grants or refuses. An empty success reads as `{}`. */
  async function ask<Answer extends z.ZodType>(request: Omit<HttpRequest, 'signal'>, shape: Answer) {
    const reply = await reach(request);
    const answer = readJson(reply.ok && !reply.text ? { text: '{}' } : reply, shape);
    if (!answer) throw unreachable(unusableReply(provider, reply, clock.now()).reason);
    return answer;
  }

  return { reach, ask, unreachable, misconfigured };
}
