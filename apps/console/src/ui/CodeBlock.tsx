import { Code, Group } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  code: string;
  /** On a phone too, for what is read rather than only copied. */
  wraps?: boolean;
  /** Its buttons, such as a `CopyButton`. */
  children?: ReactNode;
}

export function CodeBlock({ code, wraps, children }: Props) {
  return (
    <Group gap={0} p="xs" align="start" wrap="nowrap" bg="var(--subtle)" bdrs="md">
      <Code
        block
        tabIndex={0}
        flex={1}
        mah={320}
        my="auto"
        p="sm"
        fz="sm"
        lh="20px"
        bg="none"
        style={wraps ? { whiteSpace: 'pre-wrap' } : undefined}
      >
        {code}
      </Code>
      {children}
    </Group>
  );
}
