import { Priority } from '@multipush/contract/message';
import { createRule, listRules, type Rule, updateRule, Weekday } from '@multipush/contract/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useRouteQuery } from '../api/queries.ts';
import { useWarnOfUnready } from '../channels/use-targets.ts';
import { useEditor } from '../forms/use-editor.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useInboxWords } from '../inbox/words.ts';
import { useSourceChoices } from './use-rules.ts';
import { Action, bodyOf, compatible, Condition, RuleValues, valuesOf } from './values.ts';
import { useRuleWords } from './words.ts';

/** A field whose value is any number of its options. */
export interface ChoicesField {
  name: 'conditions' | 'actions' | `match.${'sourceId' | 'priority' | 'days'}`;
  label: string;
  hint?: string;
  options: { value: string; label: string }[];
  onChange?: () => void;
}

export type ConditionField =
  | ChoicesField
  | { name: `match.${'tag' | 'words' | 'params'}`; label: string; hint: string; placeholder: string }
  | { name: 'match.hours'; label: string; hint?: string };

export function useRuleForm(rule?: Rule) {
  const t = useRuleWords();
  const priorityText = useInboxWords();
  const [defaultValues] = useState(valuesOf(rule));
  const form = useSchemaForm(RuleValues, { defaultValues });
  const [conditions, actions] = useWatch({ control: form.control, name: ['conditions', 'actions'] });
  const store = useEditor({ create: createRule, update: updateRule, refreshes: ['rules'] });
  const warnOfUnready = useWarnOfUnready();
  const opened = rule && { id: rule.id, body: bodyOf(defaultValues) };

  const timeZone = useRouteQuery('rules', listRules, {}).data?.timeZone;
  const zoneHint = timeZone && t('zoneHint', { timeZone });
  const optionsOf = <Value extends string>(values: Value[], text: (value: Value) => string) =>
    values.map((value) => ({ value, label: text(value) }));
  const lines = (name: 'tag' | 'words' | 'params', placeholder: string) =>
    ({ name: `match.${name}`, label: t(`${name}Label`), hint: t(`${name}Hint`), placeholder }) as const;
  const fields: Record<Condition, ConditionField> = {
    sourceId: {
      name: 'match.sourceId',
      label: t('sourceIdLabel'),
      options: useSourceChoices(defaultValues.match.sourceId),
    },
    priority: { name: 'match.priority', label: t('priorityLabel'), options: optionsOf(Priority.options, priorityText) },
    tag: lines('tag', 'prod'),
    words: lines('words', 'timeout'),
    params: lines('params', 'severity=critical'),
    days: { name: 'match.days', label: t('daysLabel'), hint: zoneHint, options: optionsOf(Weekday.options, t) },
    hours: { name: 'match.hours', label: t('hoursLabel'), hint: zoneHint },
  };

  function settleActions() {
    const kept = compatible(form.getValues('actions'));
    form.setValue('actions', kept, { shouldDirty: true });
    // A half-typed step would otherwise hold up the save from out of sight.
    if (!kept.includes('escalate')) form.setValue('steps', defaultValues.steps, { shouldDirty: true });
  }

  const chooseConditions: ChoicesField = {
    name: 'conditions',
    label: t('when'),
    hint: t('whenHint'),
    options: optionsOf(Condition.options, t),
  };
  const chooseActions: ChoicesField = {
    name: 'actions',
    label: t('actions'),
    hint: t('actionsHint'),
    options: optionsOf(Action.options, t),
    onChange: settleActions,
  };

  return {
    form,
    conditionFields: [
      chooseConditions,
      ...Condition.options.flatMap((name) => (conditions.includes(name) ? fields[name] : [])),
    ],
    chooseActions,
    sets: (action: Action) => actions.includes(action),
    /** Makes the submit handler. */
    save: (onSaved: () => void) =>
      form.submit(async (values) => {
        const saved = await store(bodyOf(values), opened);
        onSaved();
        warnOfUnready(valuesOf(saved));
      }),
  };
}
