import { Group, Text, ThemeIcon, Timeline } from '@mantine/core';
import type { AlertStory, EventKind } from '@multipush/client/sending/timeline';
import { useTimeline } from '@multipush/client/sending/use-timeline';
import type { SendStory } from '@multipush/contract/deliveries';
import {
  BellOff,
  BellRing,
  Check,
  Clock,
  CornerDownRight,
  Eye,
  Hourglass,
  type LucideIcon,
  Send,
  Smartphone,
  X,
} from 'lucide-react';
import { alertIcons } from '../alerting/AlertBadge.tsx';
import { statusIcons } from './statusIcons.ts';

const icons: Record<EventKind, LucideIcon> = {
  ...statusIcons,
  ...alertIcons,
  fired: alertIcons.firing,
  reopened: alertIcons.firing,
  handed_over: alertIcons.acknowledged,
  sent: Send,
  delivered: Check,
  failed: X,
  due: Clock,
  fallback: CornerDownRight,
  escalationPending: Hourglass,
  escalated: BellRing,
  escalationCancelled: BellOff,
  shown: Smartphone,
  read: Eye,
};

export function StoryTimeline({ story }: { story: SendStory | AlertStory }) {
  return (
    <Timeline bulletSize={24} lineWidth={1} styles={{ itemBullet: { border: 0 } }}>
      {useTimeline(story).map(({ kind, tone, time, text, detail }, index) => {
        const Icon = icons[kind];
        return (
          <Timeline.Item
            key={index}
            mt={index > 0 ? 'lg' : 0}
            bullet={
              <ThemeIcon variant="light" color={tone} size={24} radius="xl">
                <Icon size={14} />
              </ThemeIcon>
            }
          >
            <Group justify="space-between" align="baseline" wrap="nowrap">
              <Text fz={14} lh="20px" py={2} fw={500}>
                {text}
              </Text>
              <Text component="time" size="xs" c="dimmed">
                {time}
              </Text>
            </Group>
            <Text size="sm" c="dimmed">
              {detail}
            </Text>
          </Timeline.Item>
        );
      })}
    </Timeline>
  );
}
