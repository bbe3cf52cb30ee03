import { localInputValue } from '@multipush/client/i18n/time';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { FieldProps } from '../../ui/ChoiceField.tsx';
import { Fieldset } from '../../ui/Fieldset.tsx';
import { MomentPicker } from '../../ui/TimePickers';

/** For a form's value such as `2027-01-04T09:00`, which has no zone. */
export function WallTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...words
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [year] = useState(() => new Date().getFullYear());
  return (
    <Fieldset {...words} error={fieldState.error?.message}>
      <MomentPicker
        label={words.label}
        value={new Date(field.value)}
        earliest={new Date(year - 1, 0)}
        latest={new Date(year + 3, 0)}
        onChange={(moment) => field.onChange(localInputValue(moment))}
      />
    </Fieldset>
  );
}
