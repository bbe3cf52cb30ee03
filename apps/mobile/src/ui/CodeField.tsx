import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField } from './TextField.tsx';

/** For digits that came by mail or SMS, which the keyboard may offer. */
export function CodeField<Values extends FieldValues, Parsed>(props: ComponentProps<typeof FormField<Values, Parsed>>) {
  return <FormField mono inputMode="numeric" autoComplete="one-time-code" style={{ letterSpacing: 4 }} {...props} />;
}
