import { type RuleName, stepsOf } from '@multipush/contract/message';
import { alternativesOf, deleteRule, listRules, type Rule, updateRule } from '@multipush/contract/rules';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useDestructive, useOutcome } from '../forms/actions.ts';
import { useCommonWords } from '../i18n/common.ts';
import { useInboxWords } from '../inbox/words.ts';
import { useTokenWords } from '../sending/token-words.ts';
import { useTargetsText } from '../sending/use-timeline.ts';
import { useSources } from '../teams/use-sources.ts';
import { useRuleWords } from './words.ts';

export type ListedRule = Rule & { position: number; isLast: boolean };

const listed = ({ items }: { items: Rule[] }) =>
  items.map((rule, index): ListedRule => ({ ...rule, position: index + 1, isLast: index === items.length - 1 }));

export const useRules = () => useRouteQuery('rules', listRules, {}, { select: listed });

export function useRuleLabel() {
  const t = useRuleWords();
  return ({ name, position }: RuleName) => name || t('numbered', { position });
}

/** The tokens and heartbeats. One that is `chosen` stays on offer after it is deleted, to be unticked. */
export function useSourceChoices(chosen: string[]) {
  const t = useRuleWords();
  const sources = useSources().data;
  const known = (sources ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const unknown = chosen.filter((id) => !known.some(({ value }) => value === id));
  return [...known, ...unknown.map((value) => ({ value, label: sources ? t('goneSource') : '…' }))];
}

/** A rule in two lines, such as `CI · severity=info` and `Inbox only`. */
export function useRuleSummary({ match, set }: Rule) {
  const t = useRuleWords();
  const tokenText = useTokenWords();
  const priorityText = useInboxWords();
  const targetsText = useTargetsText();
  const sourceIds = alternativesOf(match.sourceId);
  const sources = useSourceChoices(sourceIds).filter(({ value }) => sourceIds.includes(value));
  const anyOf = (texts: string[]) => texts.join(t('or'));
  const priorities = (given: typeof match.priority) =>
    given && tokenText('withPriority', { priority: anyOf(alternativesOf(given).map((each) => priorityText(each))) });
  const escalatesTo = [...new Set(stepsOf(set.escalate).flatMap(({ channels }) => channels))];

  const conditions = [
    match.sourceId && t('from', { source: anyOf(sources.map(({ label }) => label)) }),
    priorities(match.priority),
    anyOf(alternativesOf(match.tag).map((tag) => `#${tag}`)),
    anyOf(alternativesOf(match.words).map((text) => t('quoted', { text }))),
    ...Object.entries(match.params ?? {}).map(([name, values]) => `${name}=${anyOf(alternativesOf(values))}`),
    alternativesOf(match.days)
      .map((day) => t(day))
      .join(' '),
    match.hours && `${match.hours.start}–${match.hours.end}`,
  ];
  const actions = [
    set.inboxOnly && t('inboxOnly'),
    set.channels &&
      !set.inboxOnly &&
      tokenText('sendsTo', { target: targetsText(set.channels.length > 0 ? set.channels : ['app']) }),
    priorities(set.priority),
    set.fallback &&
      (set.fallback.length > 0 ? tokenText('fallsBack', { target: targetsText(set.fallback) }) : t('noFallback')),
    set.escalate &&
      (escalatesTo.length > 0 ? t('escalatesTo', { target: targetsText(escalatesTo) }) : t('noEscalation')),
  ];
  return {
    conditions: conditions.filter(Boolean).join(' · ') || t('everyMessage'),
    actions: actions.filter(Boolean).join(' · ') || t('unchanged'),
  };
}

export function useMoveRule(rule: ListedRule) {
  const t = useRuleWords();
  const name = useRuleLabel()(rule);
  const tell = useOutcome();
  const { mutateAsync, isPending } = useRouteMutation(updateRule, { refreshes: ['rules'] });
  const by = (places: number) => () => {
    if (!isPending) tell(mutateAsync({ params: { id: rule.id }, body: { position: rule.position + places } }));
  };
  return {
    up: { label: t('moveUp', { name }), disabled: rule.position === 1, move: by(-1) },
    down: { label: t('moveDown', { name }), disabled: rule.isLast, move: by(1) },
  };
}

export function useDeleteRule(rule: ListedRule, onDeleted: () => unknown) {
  const t = useRuleWords();
  const { mutateAsync, isPending } = useRouteMutation(deleteRule, { refreshes: ['rules'] });
  const remove = useDestructive({
    title: t('deleteTitle', { name: useRuleLabel()(rule) }),
    message: t('deleteHint'),
    confirmLabel: useCommonWords()('delete'),
    doneText: t('deleted'),
    act: () => mutateAsync({ params: { id: rule.id } }).then(onDeleted),
  });
  return { remove, isPending };
}
