// A rule as it is typed in its editor, and back.
import { Priority } from '@multipush/contract/message';
import { alternativesOf, NewRule, type Rule, RuleMatch, RuleSet, Weekday } from '@multipush/contract/rules';
import { z } from 'zod';
import { stepOfRow, stepRowsOf } from '../alerting/ladder.ts';
import { Routing } from '../sending/routing.ts';

export const Condition = RuleMatch.keyof();
export type Condition = z.infer<typeof Condition>;
export const Action = RuleSet.keyof();
export type Action = z.infer<typeof Action>;

const TypedMatch = z.object({
  /** Those in use. What is typed for any other is kept, but not saved. */
  conditions: z.array(Condition),
  match: z.object({
    sourceId: z.array(z.string()),
    priority: z.array(Priority),
    tag: z.string(),
    words: z.string(),
    params: z.string(),
    days: z.array(Weekday),
    hours: z.object({ start: z.string(), end: z.string() }),
  }),
});
type TypedMatch = z.infer<typeof TypedMatch>;

const linesOf = (text: string) => text.split('\n').flatMap((line) => line.trim() || []);

/** Also as Prometheus writes a label, `severity="info"`, and as a message shows one, `severity: info`. */
const PARAM = /^(?:([^=＝]+?)\s*[=＝]|([^:：]+?)\s*[:：])\s*(?:["“](.*)["”]|(.*))$/;
const NOT_EQUALITY = /^[^=]*(!=|=~|!~)/;

function paramIn(line: string) {
  const [, byEquals, byColon, quoted, bare] = (!NOT_EQUALITY.test(line) && PARAM.exec(line)) || [];
  return { name: byEquals ?? byColon ?? '', value: quoted ?? bare ?? '' };
}

function paramsIn(text: string) {
  const params = linesOf(text).map(paramIn);
  const valuesOf = (wanted: string) => params.flatMap(({ name, value }) => (name === wanted ? value : []));
  return Object.fromEntries(params.map(({ name }) => [name, valuesOf(name)]));
}

const only = <Fields extends object>(names: (keyof Fields)[], fields: Fields) =>
  Object.fromEntries(Object.entries(fields).filter(([name]) => names.some((each) => each === name))) as Partial<Fields>;

export const matchOf = ({ conditions, match }: TypedMatch): RuleMatch =>
  only(conditions, { ...match, tag: linesOf(match.tag), words: linesOf(match.words), params: paramsIn(match.params) });

export function faultsInMatch(typed: TypedMatch) {
  const params = linesOf(typed.match.params).map(paramIn);
  const areParamsRead = params.length > 0 && params.every(({ name, value }) => name && value);
  const issues = RuleMatch.safeParse(matchOf(typed)).error?.issues ?? [];
  const faults = issues.map(({ path, message }) => ({ path: ['match', String(path[0])], message }));
  if (typed.conditions.includes('params') && !areParamsRead)
    faults.unshift({ path: ['match', 'params'], message: 'must look like severity=critical' });
  return faults;
}

export const RuleValues = Routing.omit({ mustAcknowledge: true })
  .extend({ ...TypedMatch.shape, name: NewRule.shape.name.unwrap(), actions: z.array(Action) })
  .superRefine((values, context) => {
    for (const fault of faultsInMatch(values)) context.addIssue({ code: 'custom', ...fault });
  });
export type RuleValues = z.infer<typeof RuleValues>;

// Hermes cannot parse `set = {}` in a pattern.
export const valuesOf = ({ name = '', match = {}, set: given = {} }: Partial<Rule> = {}): RuleValues => ({
  name,
  conditions: Condition.options.filter((condition) => match[condition]),
  match: {
    sourceId: alternativesOf(match.sourceId),
    priority: alternativesOf(match.priority),
    tag: alternativesOf(match.tag).join('\n'),
    words: alternativesOf(match.words).join('\n'),
    params: Object.entries(match.params ?? {})
      .flatMap(([param, values]) => alternativesOf(values).map((value) => `${param}=${value}`))
      .join('\n'),
    days: alternativesOf(match.days),
    hours: match.hours ?? { start: '09:00', end: '18:00' },
  },
  actions: Action.options.filter((action) => given[action]),
  channels: given.channels ?? [],
  priority: given.priority ?? 'normal',
  fallback: given.fallback ?? [],
  steps: stepRowsOf(given.escalate),
});

export const bodyOf = ({ name, actions, channels, priority, fallback, steps, ...typed }: RuleValues): NewRule => ({
  name,
  match: matchOf(typed),
  set: only(actions, { channels, priority, fallback, escalate: steps.map(stepOfRow), inboxOnly: true }),
});

/** Inbox only goes with nothing but a priority, so of two that conflict, the one chosen last stays. */
export const compatible = (actions: Action[]) =>
  actions.filter((action, index) => !actions.slice(index + 1).some((later) => conflict(action, later)));

const conflict = (...pair: Action[]) => pair.includes('inboxOnly') && !pair.includes('priority');
