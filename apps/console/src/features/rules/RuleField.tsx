import { Chip, Group, Input, TextInput } from '@mantine/core';
import type { ChoicesField, ConditionField } from '@multipush/client/rules/use-rule-form';
import type { RuleValues } from '@multipush/client/rules/values';
import { useRuleWords } from '@multipush/client/rules/words';
import { useController, useFormContext } from 'react-hook-form';
import { TextAreaField } from '../../ui/fields.tsx';
import { verbatim } from '../../ui/inputKinds.ts';
import classes from '../sending/RoutingFields.module.css';

export function RuleField({ field }: { field: ConditionField }) {
  const { control } = useFormContext<RuleValues>();
  if ('options' in field) return <Choices {...field} />;
  if (field.name === 'match.hours') return <Hours {...field} />;
  const { hint, ...input } = field;
  return (
    <TextAreaField control={control} autosize minRows={2} resize="none" description={hint} {...input} {...verbatim} />
  );
}

const groupOf = (label: string, description?: string) =>
  ({ role: 'group', 'aria-label': label, label, labelElement: 'div', description }) as const;

function Choices({ name, label, hint, options, onChange }: ChoicesField) {
  const { field, fieldState } = useController<RuleValues, typeof name>({ name, rules: { onChange } });
  return (
    <Input.Wrapper {...groupOf(label, hint)} error={fieldState.error?.message}>
      <Chip.Group multiple value={field.value} onChange={field.onChange}>
        <Group gap={6}>
          {options.map((option) => (
            <Chip key={option.value} value={option.value} classNames={{ root: classes.chip, label: classes.label }}>
              {option.label}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
    </Input.Wrapper>
  );
}

function Hours({ label, hint }: ConditionField) {
  const t = useRuleWords();
  const { field, fieldState } = useController<RuleValues, 'match.hours'>({ name: 'match.hours' });
  const timeInput = (edge: 'start' | 'end') => (
    <TextInput
      type="time"
      aria-label={t(edge)}
      value={field.value[edge]}
      onChange={({ target }) => field.onChange({ ...field.value, [edge]: target.value })}
    />
  );
  return (
    <Input.Wrapper {...groupOf(label, hint)} error={fieldState.error?.message}>
      <Group>
        {timeInput('start')}–{timeInput('end')}
      </Group>
    </Input.Wrapper>
  );
}
