import { ActionIcon, type ActionIconProps, Tooltip } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';

interface Props extends ActionIconProps {
  icon: LucideIcon;
  label: string;
  onClick: () => unknown;
}

export function IconButton({ icon: Icon, label, ...button }: Props) {
  return (
    <Tooltip label={label}>
      <ActionIcon variant="subtle" color="neutral" size={36} aria-label={label} {...button}>
        <Icon size={18} />
      </ActionIcon>
    </Tooltip>
  );
}
