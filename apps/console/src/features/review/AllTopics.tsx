import { Group, NativeSelect } from '@mantine/core';
import { useDebounced } from '@multipush/client/forms/use-debounced';
import { useReviewWords } from '@multipush/client/review/words';
import { useReviewTopics, versionOf } from '@multipush/client/review/use-review';
import { useTopicWords } from '@multipush/client/topics/words';
import { TopicStatus } from '@multipush/contract/topics';
import { SearchX } from 'lucide-react';
import { z } from 'zod';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { SearchInput } from '../../ui/SearchInput.tsx';
import { useAddressFilter } from '../../ui/useAddressFilter.ts';
import { HeldList } from './HeldList.tsx';
import { TopicCard } from './TopicCard.tsx';

const Filter = z.object({ search: z.string(), status: TopicStatus }).partial();

export function AllTopics() {
  const t = useReviewWords();
  const topicText = useTopicWords();
  const [asked, narrow] = useAddressFilter(Filter);
  const { search = '', status } = asked;
  const filter = { status, search: useDebounced(search.trim()) };
  const query = useReviewTopics(filter);
  const listKey = JSON.stringify([filter, query.isPlaceholderData]);
  const empty = { icon: SearchX, title: topicText('noMatch'), hint: t('noTopicsHint') };
  return (
    <>
      <Group wrap="nowrap">
        <SearchInput
          label={topicText('search')}
          value={search}
          onChange={(typed) => narrow({ ...asked, search: typed })}
        />
        <NativeSelect
          maw="45%"
          aria-label={t('status')}
          data={[
            { value: '', label: t('anyStatus') },
            ...TopicStatus.options.map((value) => ({ value, label: topicText(value) })),
          ]}
          value={status ?? ''}
          onChange={({ target }) => narrow({ ...asked, status: TopicStatus.safeParse(target.value).data })}
        />
      </Group>
      <QueryState query={query}>
        {(items) => <HeldList key={listKey} items={items} versionOf={versionOf} card={TopicCard} empty={empty} />}
      </QueryState>
      <LoadMore query={query} />
    </>
  );
}
