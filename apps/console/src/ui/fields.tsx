import {
  Input,
  NativeSelect,
  type NativeSelectProps,
  SegmentedControl,
  Switch,
  type SwitchProps,
  Textarea,
  type TextareaProps,
  TextInput,
  type TextInputProps,
} from '@mantine/core';
import { useId, type ChangeEvent } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { verbatim } from './inputKinds.ts';

/** Ties an input to one value of a form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  onValue?: (value: string) => void;
}

function useInput<Values extends FieldValues, Output, Rest>({
  control,
  name,
  onValue,
  ...rest
}: Bound<Values, Output> & Rest) {
  const { field, fieldState } = useController({ control, name });
  function onChange({ target }: ChangeEvent<HTMLInputElement | HTMLTextAreaElement | HTMLSelectElement>) {
    field.onChange(target.value);
    onValue?.(target.value);
  }
  return { ...field, ...rest, onChange, error: fieldState.error?.message };
}

export function TextField<Values extends FieldValues, Output>(props: Bound<Values, Output> & TextInputProps) {
  return <TextInput {...useInput<Values, Output, TextInputProps>(props)} />;
}

export function TimeZoneField<Values extends FieldValues, Output>(props: Bound<Values, Output> & TextInputProps) {
  const zones = useId();
  return (
    <>
      <TextField<Values, Output> {...verbatim} {...props} list={zones} />
      <datalist id={zones}>
        {[...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])].map((zone) => (
          <option key={zone}>{zone}</option>
        ))}
      </datalist>
    </>
  );
}

export function TextAreaField<Values extends FieldValues, Output>(props: Bound<Values, Output> & TextareaProps) {
  return <Textarea rows={3} resize="vertical" {...useInput<Values, Output, TextareaProps>(props)} />;
}

export function SelectField<Values extends FieldValues, Output>(props: Bound<Values, Output> & NativeSelectProps) {
  return <NativeSelect {...useInput<Values, Output, NativeSelectProps>(props)} />;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & SwitchProps) {
  const { value, ...field } = useController({ control, name }).field;
  return <Switch {...field} checked={value} {...rest} />;
}

interface Segments {
  label: string;
  description?: string;
  data: { value: string; label: string }[];
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  data,
  ...wrapper
}: Bound<Values, Output> & Segments) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Input.Wrapper labelElement="div" {...wrapper}>
      <SegmentedControl<string> fullWidth aria-label={wrapper.label} data={data} value={value} onChange={onChange} />
    </Input.Wrapper>
  );
}
