import { Badge } from '@mantine/core';
import type { Tone } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export function ToneBadge({
  tone = 'neutral',
  icon: Icon,
  children,
}: {
  tone?: Tone;
  icon?: LucideIcon;
  children: ReactNode;
}) {
  return (
    <Badge component="span" color={tone} leftSection={Icon && <Icon size={12} />}>
      {children}
    </Badge>
  );
}
