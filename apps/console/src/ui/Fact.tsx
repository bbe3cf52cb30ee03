import { Group, Text } from '@mantine/core';
import type { Tone } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react';

/** Quieter than a badge. A success colours only its icon, which keeps colour for what needs attention. */
export function Fact({ icon: Icon, tone = 'neutral', text }: { icon: LucideIcon; tone?: Tone; text: string }) {
  return (
    <Group gap="xs" wrap="nowrap" miw={0}>
      <Icon size={12} color={`var(--${tone})`} />
      <Text size="xs" c={tone === 'success' ? 'neutral' : tone} truncate>
        {text}
      </Text>
    </Group>
  );
}
