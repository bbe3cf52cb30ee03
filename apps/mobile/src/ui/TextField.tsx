import { radius, size, space } from '@multipush/client/theme';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { Platform, TextInput, View } from 'react-native';
import { ErrorText } from './ErrorText.tsx';
import { Stack } from './Stack.tsx';
import { monoFont, Text } from './Text.tsx';
import { makeStyles, useColors, useScheme } from './theme.ts';

/** Safari zooms in on a field whose text is any smaller. */
export const INPUT_FONT_SIZE = 16;

interface Props extends ComponentProps<typeof TextInput> {
  label: string;
  hint?: string;
  error?: string;
  /** For codes, addresses and secrets: the keyboard corrects and capitalises nothing. */
  verbatim?: boolean;
  mono?: boolean;
  /** Inside the field's end, such as an IconButton. */
  trailing?: ReactNode;
}

function TextField({ label, hint, error, mono, verbatim = mono, trailing, onFocus, onBlur, style, ...input }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <Stack gap="xs">
      <Text variant="secondary" strong>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          {...(verbatim && { autoCapitalize: 'none', autoCorrect: false, spellCheck: false })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, mono && styles.mono, style]}
        />
        {trailing}
      </View>
      <ErrorText>{error}</ErrorText>
      {hint && !error ? (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends Props {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A TextField that belongs to a form from `useSchemaForm`. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      error={fieldState.error?.message}
      {...props}
      ref={ref}
      value={value ?? ''}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        props.onChangeText?.(text);
      }}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentTint}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 3px ${colors.dangerTint}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.md,
    fontSize: INPUT_FONT_SIZE,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...Platform.select({ web: { textOverflow: 'ellipsis' } }),
  },
  multiline: {
    minHeight: 120,
    paddingVertical: 10,
    lineHeight: 22,
    textAlignVertical: 'top',
    // A browser's field does not grow with its text unless asked to.
    ...Platform.select<object>({ web: { fieldSizing: 'content', maxHeight: 320 } }),
  },
  mono: { fontFamily: monoFont },
}));
