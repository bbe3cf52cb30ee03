import { Group, Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  title?: string;
  hint?: string;
  actions?: ReactNode;
  /** For rows, which run from edge to edge. */
  flush?: boolean;
  children: ReactNode;
}

export function Section({ title, hint, actions, flush, children }: Props) {
  return (
    <Stack component="section" aria-label={title} gap="sm" miw={0}>
      {title && (
        <Group justify="space-between">
          <Title order={2} size="h3">
            {title}
          </Title>
          {actions}
        </Group>
      )}
      <Paper withBorder style={{ overflow: 'hidden' }}>
        {flush ? (
          children
        ) : (
          <Stack gap="lg" p="lg">
            {children}
          </Stack>
        )}
      </Paper>
      {hint && (
        <Text size="sm" c="dimmed">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
