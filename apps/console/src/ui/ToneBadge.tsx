import { Badge } from '@mantine/core';
import type { Tone } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface Props {
  tone?: Tone;
  icon?: LucideIcon;
  /** For a name, which gives way to its neighbours in a tight row. */
  mayShrink?: boolean;
  children: ReactNode;
}

export function ToneBadge({ tone = 'neutral', icon: Icon, mayShrink, children }: Props) {
  return (
    <Badge component="span" color={tone} flex={mayShrink ? undefined : 'none'} leftSection={Icon && <Icon size={12} />}>
      {children}
    </Badge>
  );
}
