import { Text } from '@mantine/core';
import { useReviewWords } from '@multipush/client/review/words';
import { useReviewQueue } from '@multipush/client/review/use-review';
import { ShieldCheck } from 'lucide-react';
import { QueryState } from '../../ui/QueryState.tsx';
import { TopicCard } from './TopicCard.tsx';

export function Queue() {
  const t = useReviewWords();
  const { data, error, refetch } = useReviewQueue();
  const count = data ? data.pendingCount - data.items.length : 0;
  return (
    <>
      <QueryState
        query={{ data: data?.items, error, refetch }}
        empty={{ icon: ShieldCheck, tone: 'success', title: t('emptyQueue'), hint: t('emptyQueueHint') }}
      >
        {(topics) => topics.map((topic) => <TopicCard key={topic.id} topic={topic} />)}
      </QueryState>
      {count > 0 && (
        <Text size="sm" c="dimmed" ta="center">
          {t('moreWaiting', { count })}
        </Text>
      )}
    </>
  );
}
