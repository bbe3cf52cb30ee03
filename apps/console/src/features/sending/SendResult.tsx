import { Anchor } from '@mantine/core';
import { useSendStory } from '@multipush/client/sending/use-sends';
import { useSendingWords } from '@multipush/client/sending/words';
import { CalendarClock } from 'lucide-react';
import { Link, useNavigate } from 'react-router';
import { Banner } from '../../ui/Banner.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Revealed } from '../../ui/Revealed.tsx';
import { Section } from '../../ui/Section.tsx';
import { DeliveryRows } from './DeliveryRows.tsx';
import { MessageIdRow } from './MessageIdRow.tsx';
import { SCHEDULED } from './Scheduled.tsx';

export function ScheduledResult({ text }: { text: string }) {
  const navigate = useNavigate();
  const view = { label: useSendingWords()('viewScheduled'), onPress: () => navigate(`/log/${SCHEDULED}`) };
  return (
    <Revealed>
      <Banner tone="accent" icon={CalendarClock} text={text} action={view} />
    </Revealed>
  );
}

export function SendResult({ id, warning }: { id: string; warning?: string }) {
  const t = useSendingWords();
  return (
    <Revealed>
      <Section
        flush
        title={t('sent')}
        actions={
          <Anchor component={Link} to={`/log/${id}`} size="sm">
            {t('viewDeliveries')}
          </Anchor>
        }
      >
        <Banner flush text={warning} />
        <MessageIdRow id={id} />
        <QueryState query={useSendStory(id)}>{(story) => <DeliveryRows story={story} />}</QueryState>
      </Section>
    </Revealed>
  );
}
