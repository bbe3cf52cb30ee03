import type { ReactNode } from 'react';
import { ErrorText } from './ErrorText.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Labels chips, segments or several fields that together answer one question. */
export function Fieldset({ label, hint, error, children }: Props) {
  return (
    <Stack role="group" aria-label={label} gap="sm">
      <Stack>
        <Text variant="secondary" strong>
          {label}
        </Text>
        {hint ? (
          <Text variant="secondary" color="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
      <ErrorText>{error}</ErrorText>
    </Stack>
  );
}
