import { Button, Group, NativeSelect, SegmentedControl } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useDiscover, useSubscribedTopics } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import { type DiscoverFilter, TopicCategory } from '@multipush/contract/topics';
import { Compass, Rss, SearchX, Ticket } from 'lucide-react';
import { z } from 'zod';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { SearchInput } from '../../ui/SearchInput.tsx';
import { Split } from '../../ui/Split.tsx';
import { useAddressFilter } from '../../ui/useAddressFilter.ts';
import { JoinDialog } from './JoinDialog.tsx';
import { TopicPane } from './TopicPane.tsx';
import { TopicRows } from './TopicRows.tsx';

const VIEWS = ['all', 'subscribed'] as const;
const Filter = z.object({ view: z.enum(VIEWS), search: z.string(), category: TopicCategory }).partial();

export function DiscoverPage() {
  const t = useTopicWords();
  const [asked, narrow] = useAddressFilter(Filter);
  const { view = 'all', search = '', category } = asked;
  const [isJoining, joining] = useDisclosure();

  const filters = (
    <>
      <SegmentedControl
        aria-label={t('show')}
        data={VIEWS.map((value) => ({ value, label: t(value) }))}
        value={view}
        onChange={(chosen) => narrow({ ...asked, view: chosen })}
      />
      {view === 'all' && (
        <Group wrap="nowrap">
          <SearchInput label={t('search')} value={search} onChange={(typed) => narrow({ ...asked, search: typed })} />
          <NativeSelect
            w={116}
            aria-label={t('category')}
            data={[
              { value: '', label: t(category ? 'all' : 'category') },
              ...TopicCategory.options.map((value) => ({ value, label: t(value) })),
            ]}
            value={category ?? ''}
            onChange={({ target }) => narrow({ ...asked, category: TopicCategory.safeParse(target.value).data })}
          />
        </Group>
      )}
    </>
  );

  return (
    <>
      <Split
        title={t('discover')}
        actions={
          <Button variant="light" px="md" leftSection={<Ticket size={16} />} onClick={joining.open}>
            {t('inviteCode')}
          </Button>
        }
        filters={filters}
        list={view === 'all' ? <Found filter={{ search, category }} /> : <Subscribed />}
      >
        <TopicPane />
      </Split>
      {isJoining && <JoinDialog onClose={joining.close} />}
    </>
  );
}

function Found({ filter }: { filter: DiscoverFilter }) {
  const t = useTopicWords();
  const query = useDiscover(filter);
  const empty =
    filter.search || filter.category
      ? { icon: SearchX, title: t('noMatch'), hint: t('noMatchHint') }
      : { icon: Compass, title: t('nothingToDiscover'), hint: t('nothingToDiscoverHint') };
  return (
    <>
      <QueryState query={query} empty={empty}>
        {(topics) => <TopicRows topics={topics} page="discover" />}
      </QueryState>
      <LoadMore query={query} />
    </>
  );
}

function Subscribed() {
  const t = useTopicWords();
  return (
    <QueryState
      query={useSubscribedTopics({ isInView: true })}
      empty={{ icon: Rss, title: t('noSubscriptions'), hint: t('noSubscriptionsHint') }}
    >
      {(topics) => <TopicRows topics={topics} page="discover" />}
    </QueryState>
  );
}
