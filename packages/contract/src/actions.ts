import { z } from 'zod';
import { Reason } from './reasons.ts';
import { Id, Link, paragraph, requiredLine, Timestamp, visibleLine } from './text.ts';

export const actionLimits = { buttons: 3, label: 40, id: 64, text: 2000, headers: 20, body: 4096 } as const;

const Request = z.object({
  url: Link.refine((url) => /^https?:/i.test(url) && URL.canParse(url), 'must be an http or https address'),
  method: z.enum(['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE']).default('POST'),
  headers: z
    .record(z.string().regex(/^[\w.-]{1,100}$/), z.string().max(actionLimits.body))
    .refine(
      (headers) => Object.keys(headers).length <= actionLimits.headers,
      `must have at most ${actionLimits.headers} keys`,
    )
    .optional(),
  body: z.string().max(actionLimits.body).optional(),
});

export const NewAction = z
  .object({
    label: visibleLine(actionLimits.label),
    id: requiredLine(actionLimits.id).optional().describe('Makes it an answer, which the sender gets as `action`.'),
    url: Link.optional().describe('Makes it open a link.'),
    copy: paragraph(actionLimits.text).min(1).optional().describe('Makes it copy this text.'),
    request: Request.optional().describe('Makes it have the server call an address.'),
  })
  .refine(
    ({ id, url, copy, request }) => [id, url, copy, request].filter(Boolean).length === 1,
    'must have exactly one of id, url, copy and request',
  );
export type NewAction = z.infer<typeof NewAction>;

export const NewActions = z
  .array(NewAction)
  .max(actionLimits.buttons, `must have at most ${actionLimits.buttons} buttons`)
  .refine(
    (actions) => actions.every(({ id }, index) => !id || actions.findIndex((other) => other.id === id) === index),
    'must not have the same answer twice',
  );

export const RequestResult = z.object({
  calledAt: Timestamp,
  ok: z.boolean(),
  status: z.int().optional().describe('Of the HTTP reply.'),
  reason: Reason.optional().describe('Why there was no reply.'),
});
export type RequestResult = z.infer<typeof RequestResult>;

export const Action = z
  .object({
    label: z.string(),
    id: z.string().optional(),
    url: z.string().optional(),
    copy: z.string().optional(),
    request: z.object({ method: z.string(), host: z.string() }).optional().describe('The rest of it is never shown.'),
    result: RequestResult.optional().describe("Of the request's latest call."),
  })
  .meta({ id: 'Action' });
export type Action = z.infer<typeof Action>;

export const Answer = z
  .object({
    action: z.string().nullable().meta({ description: 'The id of the button that was pressed.', example: 'approve' }),
    text: z.string().nullable().describe('The typed reply.'),
    answeredAt: Timestamp,
    userId: Id.describe('Who answered.'),
    name: z.string().optional().describe("Theirs in the team, for a team's question."),
  })
  .meta({ id: 'Answer' });
export type Answer = z.infer<typeof Answer>;

export const Question = z.object({
  allowReply: z.boolean(),
  expiresAt: Timestamp.nullable(),
  answer: Answer.nullable(),
});
export type Question = z.infer<typeof Question>;

export type QuestionState = 'open' | 'answered' | 'expired';

export function stateOfQuestion({ answer, expiresAt }: Question, now: number): QuestionState {
  if (answer) return 'answered';
  return expiresAt && Date.parse(expiresAt) <= now ? 'expired' : 'open';
}

export const asksQuestion = ({ actions, allowReply }: { actions?: { id?: string }[]; allowReply?: boolean }) =>
  allowReply === true || (actions?.some(({ id }) => id) ?? false);
