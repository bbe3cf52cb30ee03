import { ThemeIcon } from '@mantine/core';
import { size, type Tone } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react';

export function IconTile({ icon: Icon, tone = 'accent', large }: { icon: LucideIcon; tone?: Tone; large?: boolean }) {
  return (
    <ThemeIcon variant="light" color={tone} size={large ? 52 : size.tile} radius={large ? 'lg' : 'md'}>
      <Icon size={large ? 26 : size.icon} />
    </ThemeIcon>
  );
}
