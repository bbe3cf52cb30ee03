import { z } from 'zod';
import { actionLimits, Answer, RequestResult } from './actions.ts';
import { routesTagged } from './route.ts';
import { ById, line, paragraph } from './text.ts';

const route = routesTagged('Questions');

/** Proxies and MCP clients give up on a call after a minute. */
const LONGEST_WAIT = 30;

export const getAnswer = route({
  method: 'GET',
  path: '/api/messages/:id/answer',
  access: 'userOrToken',
  summary: 'Wait for the answer to a question',
  description: 'A send token sees only the questions that it asked. Call again while the state is scheduled or open.',
  params: ById,
  query: z.object({
    wait: z.coerce
      .number<number>()
      .min(0)
      .overwrite((seconds) => Math.min(seconds, LONGEST_WAIT))
      .optional()
      .describe(`Seconds to wait for an answer. No call waits longer than ${LONGEST_WAIT}.`),
  }),
  reply: z.object({ state: z.enum(['scheduled', 'open', 'answered', 'expired']), answer: Answer.nullable() }),
  errors: ['message_not_found', 'not_a_question'],
});

export const NewAnswer = z.object({
  action: line(actionLimits.id).nullish().meta({ description: 'The id of a button.', example: 'approve' }),
  text: paragraph(actionLimits.text).nullish().describe('If the question allows a reply.'),
});
export type NewAnswer = z.infer<typeof NewAnswer>;

export const answerQuestion = route({
  method: 'POST',
  path: getAnswer.path,
  access: 'user',
  summary: 'Answer a question',
  description: 'The first answer stands. It also reads the message, and acknowledges its alert.',
  params: ById,
  body: NewAnswer,
  reply: z.object({ answer: Answer }),
  errors: [...getAnswer.errors, 'already_answered', 'question_expired'],
});

export const callRequest = route({
  method: 'POST',
  path: '/api/messages/:id/request',
  access: 'user',
  summary: 'Press a button that calls an address',
  description: 'The server calls it once, under the same rules as a webhook.',
  params: ById,
  body: z.object({ index: z.int().min(0).describe("The button's place in `actions`, from 0.") }),
  reply: RequestResult,
  errors: ['message_not_found', 'too_many_presses'],
});
