import { Group, Stack, Text } from '@mantine/core';
import { useTopicWords } from '@multipush/client/topics/words';
import type { TopicText } from '@multipush/contract/topics';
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
  const facts = [t(category), scheduleNote, count !== undefined && t('subscribers', { count })];
  return (
    <Group gap="md" align="start" wrap="nowrap">
      <IconTile icon={categoryIcons[category]} />
      <Stack gap="xs" miw={0}>
        <Group>
          <Text fw={600}>{name}</Text>
          {badges}
        </Group>
        {description && (
          <Text fz={14} style={{ whiteSpace: 'pre-line' }}>
            {description}
          </Text>
        )}
        <Text size="sm" c="dimmed">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Group>
  );
}
