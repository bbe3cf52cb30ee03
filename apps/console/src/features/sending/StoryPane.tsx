import { Group, Text, ThemeIcon, Timeline } from '@mantine/core';
import { useDeliveryWords } from '@multipush/client/sending/delivery-words';
import type { EventKind } from '@multipush/client/sending/timeline';
import { useSendStory } from '@multipush/client/sending/use-sends';
import { useTimeline } from '@multipush/client/sending/use-timeline';
import type { SendStory } from '@multipush/contract/deliveries';
import {
  AlarmClock,
  BellOff,
  Check,
  Clock,
  CornerDownRight,
  Eye,
  type LucideIcon,
  MailOpen,
  Send,
  Siren,
  X,
} from 'lucide-react';
import { useNavigate } from 'react-router';
import { Banner } from '../../ui/Banner.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { Detail } from '../../ui/Split.tsx';
import { DeliveryRows } from './DeliveryRows.tsx';

const icons: Record<EventKind, LucideIcon> = {
  sent: Send,
  delivered: Check,
  failed: X,
  due: Clock,
  fallback: CornerDownRight,
  escalationPending: AlarmClock,
  escalated: Siren,
  escalationCancelled: BellOff,
  read: Eye,
};

export function StoryPane({ id }: { id: string }) {
  const t = useDeliveryWords();
  const navigate = useNavigate();
  const query = useSendStory(id);
  const hasDeliveries = Boolean(query.data?.items.length);
  return (
    <Detail
      title={query.data?.title ?? t('title')}
      actions={
        hasDeliveries && (
          <IconButton icon={MailOpen} label={t('openMessage')} onClick={() => navigate(`/inbox/${id}`)} />
        )
      }
    >
      <QueryState query={query}>
        {(story) => (
          <>
            {hasDeliveries ? (
              <Section flush title={t('targets')}>
                <DeliveryRows story={story} />
              </Section>
            ) : (
              <Banner tone="accent" text={t('ofBroadcast')} />
            )}
            <Section title={t('timeline')}>
              <Events story={story} />
            </Section>
          </>
        )}
      </QueryState>
    </Detail>
  );
}

function Events({ story }: { story: SendStory }) {
  return (
    <Timeline bulletSize={24} lineWidth={1} styles={{ itemBullet: { border: 0 } }}>
      {useTimeline(story).map(({ kind, tone, time, text, remark, attempt }, index) => {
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
              <Text fz={14} lh="24px" fw={500}>
                {text}
              </Text>
              <Text component="time" size="xs" c="dimmed">
                {time}
              </Text>
            </Group>
            <Text size="sm" c="dimmed">
              {[attempt, remark].filter(Boolean).join(' · ')}
            </Text>
          </Timeline.Item>
        );
      })}
    </Timeline>
  );
}
