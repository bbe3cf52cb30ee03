import { Group, Text } from '@mantine/core';
import { useReviewWords } from '@multipush/client/review/words';
import { useReviewLog } from '@multipush/client/review/use-review';
import type { ReviewLogEntry } from '@multipush/contract/review';
import { History } from 'lucide-react';
import { IconTile } from '../../ui/IconTile.tsx';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { Time } from '../../ui/Time.tsx';
import { outcomeLooks } from './Outcome.tsx';

export function DecisionLog() {
  const t = useReviewWords();
  const query = useReviewLog();
  const row = ({ id, action, reviewer, topicName, note, createdAt }: ReviewLogEntry) => (
    <Row
      key={id}
      leading={<IconTile {...outcomeLooks[action]} />}
      title={`${t(`${action}Done`)} · ${topicName ?? t('goneTopic')}`}
      subtitle={
        <Group justify="space-between" gap="0 12px">
          {reviewer ?? t('goneReviewer')}
          <Time at={createdAt} as="full" />
        </Group>
      }
    >
      {note && <Text size="sm">{note}</Text>}
    </Row>
  );
  return (
    <Section flush>
      <QueryState query={query} empty={{ icon: History, title: t('emptyLog'), hint: t('emptyLogHint') }}>
        {(entries) => entries.map(row)}
      </QueryState>
      <LoadMore query={query} />
    </Section>
  );
}
