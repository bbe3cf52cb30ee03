import { Text } from '@mantine/core';
import { useReviewWords } from '@multipush/client/review/words';
import { useReviewQueue, versionOf } from '@multipush/client/review/use-review';
import { ShieldCheck } from 'lucide-react';
import { QueryState } from '../../ui/QueryState.tsx';
import { HeldList } from './HeldList.tsx';
import { TopicCard } from './TopicCard.tsx';

export function Queue() {
  const t = useReviewWords();
  const query = useReviewQueue();
  const { data } = query;
  const empty = { icon: ShieldCheck, tone: 'success', title: t('emptyQueue'), hint: t('emptyQueueHint') } as const;
  const count = data ? data.pendingCount - data.items.length : 0;
  return (
    <>
      <QueryState query={query}>
        {({ items }) => <HeldList items={items} versionOf={versionOf} card={TopicCard} empty={empty} />}
      </QueryState>
      {count > 0 && (
        <Text size="sm" c="dimmed" ta="center">
          {t('moreWaiting', { count })}
        </Text>
      )}
    </>
  );
}
