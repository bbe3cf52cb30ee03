import type { ChoicesField, ConditionField } from '@multipush/client/rules/use-rule-form';
import type { RuleValues } from '@multipush/client/rules/values';
import { useRuleWords } from '@multipush/client/rules/words';
import { useController, useFormContext } from 'react-hook-form';
import { Chip } from '../../ui/Chip.tsx';
import { Fieldset } from '../../ui/Fieldset.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { FormField } from '../../ui/TextField.tsx';
import { TimeOfDayPicker } from '../../ui/TimePickers';

export function RuleField({ field }: { field: ConditionField }) {
  const { control } = useFormContext<RuleValues>();
  if ('options' in field) return <Choices {...field} />;
  if (field.name === 'match.hours') return <Hours {...field} />;
  return <FormField control={control} {...field} multiline verbatim style={{ minHeight: 72 }} />;
}

function Choices({ name, label, hint, options, onChange }: ChoicesField) {
  const { field, fieldState } = useController<RuleValues, typeof name>({ name, rules: { onChange } });
  const chosen: string[] = field.value;
  const toggle = (value: string) =>
    field.onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return (
    <Fieldset label={label} hint={hint} error={fieldState.error?.message}>
      <Stack row wrap gap="sm">
        {options.map(({ value, ...chip }) => (
          <Chip key={value} {...chip} selected={chosen.includes(value)} onPress={() => toggle(value)} />
        ))}
      </Stack>
    </Fieldset>
  );
}

function Hours({ label, hint }: ConditionField) {
  const t = useRuleWords();
  const { field, fieldState } = useController<RuleValues, 'match.hours'>({ name: 'match.hours' });
  return (
    <Fieldset label={label} hint={hint} error={fieldState.error?.message}>
      {(['start', 'end'] as const).map((edge) => (
        <Stack key={edge} row style={{ justifyContent: 'space-between' }}>
          <Text>{t(edge)}</Text>
          <TimeOfDayPicker
            label={t(edge)}
            value={field.value[edge]}
            onChange={(time) => field.onChange({ ...field.value, [edge]: time })}
          />
        </Stack>
      ))}
    </Fieldset>
  );
}
