import { asksQuestion, type Action, type NewAction, type Question } from '@multipush/contract/actions';
import { statement, type Connection } from '../db/database.ts';
import { SECOND } from '../outside/clock.ts';
import type { Vault } from '../vault.ts';
import type { Draft } from './draft.ts';

export const withoutSecrets = ({ request, ...action }: NewAction): Action => ({
  ...action,
  request: request && { method: request.method, host: new URL(request.url).host },
});

const questionOf = ({ allowReply = false, answerWithinSeconds }: Draft, now: number): Question => ({
  allowReply,
  expiresAt: answerWithinSeconds ? new Date(now + answerWithinSeconds * SECOND).toISOString() : null,
  answer: null,
});

const store = statement(`
  update messages m set
    actions = given.actions, sealed_requests = "sealedRequests", question = given.question, answer_to = "answerTo"
  from rows($1) as given (id uuid, actions jsonb, "sealedRequests" text, question jsonb, "answerTo" text[])
  where m.id = given.id`);

/** Gives messages their buttons and questions. Must follow the statement that stores them, in the same transaction. */
export function storeActions(vault: Vault, tx: Connection, now: number, messages: { id: string; draft: Draft }[]) {
  const rows = messages.map(({ id, draft }) => {
    const requests = draft.actions?.map(({ request }) => request);
    return {
      id,
      actions: draft.actions?.map(withoutSecrets),
      sealedRequests: requests?.some(Boolean) ? vault.seal(requests) : undefined,
      question: asksQuestion(draft) ? questionOf(draft, now) : undefined,
      answerTo: draft.answerTo && [draft.answerTo],
    };
  });
  return store(tx, rows);
}
