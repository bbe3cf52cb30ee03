import { Group, Stack, Text } from '@mantine/core';
import { useTopicWords } from '@multipush/client/topics/words';
import type { TopicText } from '@multipush/contract/topics';
import { CalendarClock } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { categoryIcons } from './categoryIcons.ts';

interface Props {
  topic: TopicText & { subscriberCount?: number };
  badges?: ReactNode;
}

/** All that a topic says of itself. */
export function TopicSummary({
  topic: { name, description, category, scheduleNote, subscriberCount: count },
  badges,
}: Props) {
  const t = useTopicWords();
  return (
    <Stack gap="sm">
      <Group gap="md" align="start" wrap="nowrap">
        <IconTile icon={categoryIcons[category]} />
        <Stack gap={0} miw={0} mt={-2}>
          <Group gap="2px 8px">
            <Text fw={600}>{name}</Text>
            {badges}
          </Group>
          <Text size="sm" c="dimmed">
            {t(category)}
            {count !== undefined && ` · ${t('subscribers', { count })}`}
          </Text>
        </Stack>
      </Group>
      {description && (
        <Text fz={14} style={{ whiteSpace: 'pre-line' }}>
          {description}
        </Text>
      )}
      {scheduleNote && (
        <Group gap={6} wrap="nowrap" c="dimmed">
          <CalendarClock size={14} />
          <Text size="sm" flex={1}>
            {scheduleNote}
          </Text>
        </Group>
      )}
    </Stack>
  );
}
