import { Text } from '@mantine/core';
import {
  useScheduled,
  useScheduledSend,
  useScheduledSummary,
  useScheduledWords,
} from '@multipush/client/sending/use-scheduled';
import type { ScheduledSend } from '@multipush/contract/scheduled';
import { CalendarClock, Rss, X } from 'lucide-react';
import { useLocation } from 'react-router';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { Detail } from '../../ui/Split.tsx';

/** In place of a message's id in the log's address. */
export const SCHEDULED = 'scheduled';

export function ScheduledLink({ isCurrent }: { isCurrent: boolean }) {
  const { search } = useLocation();
  const summary = useScheduledSummary();
  if (!summary) return null;
  const { count, ...words } = summary;
  return (
    <Row
      {...words}
      to={`/log/${SCHEDULED}${search}`}
      isCurrent={isCurrent}
      leading={<IconTile icon={CalendarClock} />}
      trailing={<Text c="dimmed">{count}</Text>}
    />
  );
}

export function ScheduledPane() {
  const t = useScheduledWords();
  return (
    <Detail title={t('title')}>
      <QueryState query={useScheduled()} empty={{ icon: CalendarClock, title: t('empty'), hint: t('emptyHint') }}>
        {(sends) => (
          <Section flush>
            {sends.map((send) => (
              <ScheduledRow key={send.id} send={send} />
            ))}
          </Section>
        )}
      </QueryState>
    </Detail>
  );
}

function ScheduledRow({ send }: { send: ScheduledSend }) {
  const { subtitle, cancel, cancelLabel, isPending } = useScheduledSend(send);
  return (
    <Row
      leading={<IconTile icon={send.topicId ? Rss : CalendarClock} />}
      title={send.title}
      subtitle={subtitle}
      trailing={<IconButton icon={X} label={cancelLabel} disabled={isPending} onClick={cancel} />}
    />
  );
}
