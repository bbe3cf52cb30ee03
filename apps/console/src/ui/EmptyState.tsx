import { Stack, Text } from '@mantine/core';
import type { Tone } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconTile } from './IconTile.tsx';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  hint?: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone = 'neutral', title, hint, action }: EmptyStateProps) {
  return (
    <Stack align="center" m="auto" maw={400} px="lg" py={48} ta="center" style={{ textWrap: 'balance' }}>
      <IconTile icon={icon} tone={tone} large />
      <Stack gap="xs">
        <Text fw={600}>{title}</Text>
        {hint && (
          <Text size="sm" c="dimmed">
            {hint}
          </Text>
        )}
      </Stack>
      {action}
    </Stack>
  );
}
