import { answerQuestion, callRequest, getAnswer } from '@multipush/contract/questions';
import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { recordAnswer } from './answer.ts';
import { makeRequest } from './request.ts';
import { awaitAnswer } from './wait.ts';

type Needs = Pick<Parts, 'db' | 'clock' | 'vault' | 'hub' | 'stopping' | 'worker' | 'channels' | 'accounts' | 'http'>;

export function addQuestions(api: Api, parts: Needs) {
  api.on(getAnswer, ({ params, query, ...caller }) => awaitAnswer(parts, caller, params.id, query.wait));
  api.on(answerQuestion, ({ userId, params, body }) => recordAnswer(parts, userId, params.id, body));
  api.on(callRequest, ({ userId, params, body }) => makeRequest(parts, userId, params.id, body.index));
}
