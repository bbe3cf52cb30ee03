import { useUser } from '@multipush/client/account/user';
import { type FieldValues, useController } from 'react-hook-form';
import { Chip } from '../../ui/Chip.tsx';
import type { FieldProps } from '../../ui/ChoiceField.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { FormField } from '../../ui/TextField.tsx';

/** Any zone can be typed, and the likely ones take a tap. */
export function TimeZoneField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const likelyZones = [...new Set([useUser().timeZone, 'UTC'])];
  return (
    <Stack gap="sm">
      <FormField verbatim {...props} />
      <Stack role="radiogroup" aria-label={props.label} row wrap gap="sm">
        {likelyZones.map((zone) => (
          <Chip key={zone} role="radio" label={zone} selected={zone === value} onPress={() => onChange(zone)} />
        ))}
      </Stack>
    </Stack>
  );
}
