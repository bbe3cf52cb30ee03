import { Code, Group } from '@mantine/core';
import type { ReactNode } from 'react';

/** The children are its buttons, such as a `CopyButton`. */
export function CodeBlock({ code, children }: { code: string; children?: ReactNode }) {
  return (
    <Group gap={0} p="xs" align="start" wrap="nowrap" bg="var(--subtle)" bdrs="md">
      <Code block tabIndex={0} flex={1} mah={320} my="auto" p="sm" fz="sm" lh="20px" bg="none">
        {code}
      </Code>
      {children}
    </Group>
  );
}
