// What an account's rules make of a draft.
import { isLouder, type Priority } from '@multipush/contract/message';
import type { Rule } from '@multipush/contract/rules';
import type { Alert, AppliedRule } from '../alerts/alert.ts';
import type { Account } from '../delivery/accounts.ts';
import type { Draft } from './draft.ts';
import { createMatcher, type Matcher } from './match.ts';
import { priorityOf, type Origin } from './plan.ts';

/** Each lasts as long as its version of the account is cached. */
const matchers = new WeakMap<Rule[], Matcher>();

function matcherOf(rules: Rule[]) {
  const matcher = matchers.get(rules) ?? createMatcher(rules.map(({ match }) => match));
  matchers.set(rules, matcher);
  return matcher;
}

const quieterOf = (a: Priority, b: Priority) => (isLouder(a, b) ? b : a);

/** Whatever the rules have come to say since, and whatever the resolving send asks for. */
function followAlert(draft: Draft, sentPriority: Priority, alert: Alert, rule: AppliedRule): Draft {
  const isAwaited = alert.state !== 'resolved' && Object.keys(alert.paged).length > 0;
  return {
    ...draft,
    priority: quieterOf(sentPriority, alert.priority),
    followsAlert: true,
    rule: { ...rule, sentPriority, inboxOnly: !isAwaited },
  };
}

/** Gives the draft itself if no rule applies. `last` is the alert that its key names, if there is one. */
export function applyRules(
  draft: Draft,
  origin: Origin,
  account: Account,
  last: Alert | undefined,
  time: number,
): Draft {
  const { rules, timeZone } = account;
  // A notice may be about the very channel that a rule would send it to.
  if ((rules.length === 0 && !last?.rule) || origin.isNotice) return draft;

  const sentPriority = priorityOf(draft, origin.token);
  if (draft.resolved && last?.rule) return followAlert(draft, sentPriority, last, last.rule);
  if (draft.resolved && last && last.state !== 'resolved') return draft;

  const index = matcherOf(rules)(draft, { sourceId: origin.sourceId, priority: sentPriority, time, timeZone });
  const rule = rules[index];
  if (!rule) return draft;

  const { inboxOnly, priority = sentPriority, ...routing } = rule.set;
  return {
    ...draft,
    ...routing,
    priority: draft.resolved ? quieterOf(priority, sentPriority) : priority,
    instanceCode: routing.channels ? undefined : draft.instanceCode,
    rule: { id: rule.id, name: rule.name, position: index + 1, sentPriority, inboxOnly },
  };
}
