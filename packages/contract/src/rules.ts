import { z } from 'zod';
import { QuietHours } from './alerting.ts';
import { idempotent } from './idempotency.ts';
import { limits } from './limits.ts';
import { Escalation, Priority, RuleName, stepsOf, TargetNames } from './message.ts';
import { routesTagged } from './route.ts';
import { Tag } from './tags.ts';
import { ById, Id, line, listOf, requiredLine, Timestamp, visibleLine } from './text.ts';
import { withWarnings } from './warnings.ts';

const route = routesTagged('Rules');

export const ruleLimits = {
  perAccount: 100,
  phrasesPerAccount: 300,
  alternatives: 10,
  phrase: 50,
  params: 10,
  paramValue: 200,
} as const;

export const Weekday = z.enum(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']);
export type Weekday = z.infer<typeof Weekday>;

const anyOf = <Item extends z.ZodType>(item: Item, what: string) =>
  z.union(
    [
      item,
      z
        .array(item)
        .min(1, 'must not be empty')
        .max(ruleLimits.alternatives, `must have at most ${ruleLimits.alternatives}`),
    ],
    `must be ${what}, or a list of them`,
  );

/** The alternatives of a condition, which may be one or a list. */
export const alternativesOf = <Item>(given: Item | Item[] | undefined) => [given ?? []].flat() as Item[];

// These are strict, since a misspelt condition that was ignored would make its rule catch everything.
export const RuleMatch = z
  .strictObject({
    sourceId: anyOf(Id, 'the id of a token or a heartbeat').describe('A token or a heartbeat.'),
    priority: anyOf(Priority, 'low, normal, high or urgent').describe('As the send or its token gave it.'),
    tag: anyOf(Tag, 'a tag'),
    words: anyOf(visibleLine(ruleLimits.phrase), 'text').describe('Text that the title or the body contains.'),
    params: z
      .record(requiredLine(limits.paramName), anyOf(requiredLine(ruleLimits.paramValue), 'text'))
      .refine((params) => Object.keys(params).length <= ruleLimits.params, `must have at most ${ruleLimits.params}`),
    days: anyOf(Weekday, 'a day such as mon').describe(
      'Hours that pass midnight belong to the day that they start on.',
    ),
    hours: QuietHours.describe("In the account's time zone. The end is not included."),
  })
  .partial()
  .meta({
    description: 'Every condition must hold. A list holds if any of it does. Case is ignored.',
    example: { params: { severity: 'info' } },
  });
export type RuleMatch = z.infer<typeof RuleMatch>;

export const RuleSet = z
  .strictObject({
    channels: TargetNames,
    priority: Priority,
    fallback: TargetNames.describe('Empty means none.'),
    escalate: Escalation.describe('Empty means none.'),
    inboxOnly: z.boolean().describe('Keeps the message, and delivers it nowhere.'),
  })
  .partial()
  .refine(
    ({ inboxOnly, channels, fallback, escalate }) =>
      !inboxOnly || !(channels?.length || fallback?.length || stepsOf(escalate).length),
    { path: ['inboxOnly'], error: 'cannot go with channels, a fallback or an escalation' },
  )
  .meta({
    description: 'What it leaves out stays as the send or its token had it.',
    example: { channels: ['webhook:log'], escalate: [] },
  });
export type RuleSet = z.infer<typeof RuleSet>;

export const NewRule = z.object({ name: line(limits.name).optional(), match: RuleMatch, set: RuleSet });
export type NewRule = z.infer<typeof NewRule>;

export const Rule = NewRule.extend({ id: Id, name: z.string() }).meta({ id: 'Rule' });
export type Rule = z.infer<typeof Rule>;

const Rules = listOf(Rule).extend({ timeZone: z.string().describe('In which days and hours are told.') });

const all = { path: '/api/rules', access: 'user', scope: 'manage', team: 'admin' } as const;
const one = { ...all, path: '/api/rules/:id', params: ById } as const;

export const listRules = route({
  ...all,
  team: 'member',
  method: 'GET',
  summary: 'List the rules, in order',
  reply: Rules,
});

export const replaceRules = route({
  ...all,
  method: 'PUT',
  summary: 'Replace all the rules',
  description: 'The first rule that matches a message wins over the send and its token.',
  body: z.object({
    items: z.array(NewRule.extend({ id: Id.optional().describe('Keeps the id of a rule that you have.') })),
  }),
  reply: withWarnings(Rules),
  errors: ['unknown_channel', 'too_many_rules'],
});

export const createRule = route({
  ...idempotent,
  ...all,
  method: 'POST',
  summary: 'Add a rule at the end',
  body: NewRule,
  reply: withWarnings(Rule),
  errors: ['unknown_channel', 'too_many_rules'],
});

export const updateRule = route({
  ...one,
  method: 'PATCH',
  summary: 'Edit or move a rule',
  description: '`match` and `set` are each replaced whole.',
  body: NewRule.extend({ position: z.int().min(1).describe('1 is the first.') }).partial(),
  reply: withWarnings(Rule),
  errors: ['rule_not_found', 'unknown_channel', 'too_many_rules'],
});

export const deleteRule = route({ ...one, method: 'DELETE', summary: 'Delete a rule', errors: ['rule_not_found'] });

export const previewRule = route({
  method: 'POST',
  path: '/api/rules/preview',
  access: 'user',
  team: 'member',
  summary: 'See which of the latest 200 messages a rule would have caught',
  body: z.object({ match: RuleMatch, id: Id.optional().describe('Whose place it takes. Without one, it comes last.') }),
  reply: listOf(
    z.object({
      id: Id,
      title: z.string(),
      source: z.string().nullable(),
      createdAt: Timestamp,
      takenBy: RuleName.nullable().describe('An earlier rule that would have won.'),
    }),
  ).extend({ checked: z.int().describe('How many messages were looked at.') }),
});
