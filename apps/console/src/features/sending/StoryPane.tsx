import { Group, Text, Title } from '@mantine/core';
import { hasCode } from '@multipush/client/api/api-error';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useTimeText } from '@multipush/client/i18n/time';
import { priorityTones } from '@multipush/client/inbox/priority';
import { useInboxWords } from '@multipush/client/inbox/words';
import { useDeliveryWords } from '@multipush/client/sending/delivery-words';
import { useSendStory } from '@multipush/client/sending/use-sends';
import type { SendStory } from '@multipush/contract/deliveries';
import { MailOpen, MailX } from 'lucide-react';
import { useNavigate } from 'react-router';
import { Banner } from '../../ui/Banner.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { Detail } from '../../ui/Split.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { DeliveryRows } from './DeliveryRows.tsx';
import { MessageIdRow } from './MessageIdRow.tsx';
import { StoryTimeline } from './StoryTimeline.tsx';

export function StoryPane({ id }: { id: string }) {
  const t = useDeliveryWords();
  const inboxWords = useInboxWords();
  const errorText = useErrorText();
  const navigate = useNavigate();
  const query = useSendStory(id);

  if (hasCode(query.error, 'message_not_found')) {
    return (
      <Detail title={t('title')}>
        <EmptyState icon={MailX} title={inboxWords('gone')} hint={errorText(query.error)} />
      </Detail>
    );
  }

  const hasDeliveries = Boolean(query.data?.items.length);
  const openMessage = <IconButton icon={MailOpen} label={t('openMessage')} onClick={() => navigate(`/inbox/${id}`)} />;
  return (
    <Detail title={t('title')} actions={hasDeliveries && openMessage}>
      <QueryState query={query}>
        {(story) => (
          <>
            <Heading story={story} />
            {hasDeliveries ? (
              <Section flush>
                <DeliveryRows story={story} />
              </Section>
            ) : (
              <Banner tone="accent" text={t('ofBroadcast')} />
            )}
            <Section title={t('timeline')}>
              <StoryTimeline story={story} />
            </Section>
            <Section flush>
              <MessageIdRow id={id} />
            </Section>
          </>
        )}
      </QueryState>
    </Detail>
  );
}

function Heading({ story: { title, priority, createdAt } }: { story: SendStory }) {
  const priorityText = useInboxWords();
  const time = useTimeText();
  return (
    <div>
      <Title order={2}>{title}</Title>
      <Group mt="xs">
        <Text component="time" dateTime={createdAt} size="sm" c="dimmed">
          {time.full(createdAt)}
        </Text>
        {priority !== 'normal' && <ToneBadge tone={priorityTones[priority]}>{priorityText(priority)}</ToneBadge>}
      </Group>
    </div>
  );
}
