import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { Chip } from './Chip.tsx';
import { Fieldset } from './Fieldset.tsx';
import { Stack } from './Stack.tsx';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface ChoiceProps {
  label: string;
  hint?: string;
  error?: string;
  options: { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
}

/** One of several, as chips. */
export const Choice = ({ options, value: chosen, onChange, ...words }: ChoiceProps) => (
  <Fieldset {...words}>
    <Stack role="radiogroup" aria-label={words.label} row wrap gap="sm">
      {options.map(({ value, label }) => (
        <Chip key={value} role="radio" label={label} selected={value === chosen} onPress={() => onChange(value)} />
      ))}
    </Stack>
  </Fieldset>
);

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...choice
}: FieldProps<Values, Output> & Pick<ChoiceProps, 'options'>) {
  const { field, fieldState } = useController({ control, name });
  return <Choice {...choice} error={fieldState.error?.message} value={field.value} onChange={field.onChange} />;
}
