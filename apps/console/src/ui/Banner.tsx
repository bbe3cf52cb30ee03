import { Button, Group, Text } from '@mantine/core';
import type { Tone } from '@multipush/client/theme';
import { CircleAlert, CircleCheck, Info, type LucideIcon, TriangleAlert } from 'lucide-react';

const icons = { neutral: Info, accent: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface Props {
  /** Without one there is no banner. */
  text: string | null | undefined;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => unknown };
  flush?: boolean;
  /** For a text that quotes a sender, who may go on at length. */
  lineClamp?: number;
}

export function Banner({ text, tone = 'warning', icon: Icon = icons[tone], action, flush, lineClamp }: Props) {
  if (!text) return null;
  return (
    <Group
      role={tone === 'danger' ? 'alert' : 'status'}
      wrap={action ? 'wrap' : 'nowrap'}
      px={flush ? 'lg' : 'md'}
      py="sm"
      c={tone}
      bg={`var(--${tone}Tint)`}
      bdrs={flush ? 0 : 'md'}
    >
      <Icon size={16} />
      <Text size="sm" flex="1 1 160px" lineClamp={lineClamp} style={{ whiteSpace: 'pre-line' }}>
        {text}
      </Text>
      {action && (
        <Button variant="subtle" color={tone} size="compact-sm" ms="auto" onClick={() => action.onPress()}>
          {action.label}
        </Button>
      )}
    </Group>
  );
}
