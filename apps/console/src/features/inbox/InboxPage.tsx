import { Button } from '@mantine/core';
import { useInbox, useUnreadCount } from '@multipush/client/inbox/context';
import { useInboxList } from '@multipush/client/inbox/use-inbox-list';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { InboxFilter } from '@multipush/contract/inbox';
import { CheckCheck, Inbox, MailOpen, Rss, SearchX } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { confirm } from '../../ui/confirm.tsx';
import { EmptyState, type EmptyStateProps } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Split } from '../../ui/Split.tsx';
import { InboxFilters } from './InboxFilters.tsx';
import { KeyHints, KeyList } from './KeyHints.tsx';
import { MessagePane } from './MessagePane.tsx';
import { MessageRows } from './MessageRows.tsx';
import { useShortcuts } from './shortcuts.ts';
import { useSelection } from './useSelection.ts';
import { useWords } from './words.ts';

export function InboxPage() {
  const t = useInboxWords();
  const own = useWords();
  const inbox = useInbox();
  const count = useUnreadCount();
  const [filter, setFilter] = useState<InboxFilter>({ filter: 'all' });
  const list = useInboxList(filter);
  const { id, rows, older, newer, open } = useSelection(list.data, filter);

  async function readAll() {
    const question = { title: t('markAllTitle', { count }), message: t('markAllHint'), confirmLabel: t('markAllRead') };
    if (count > 0 && (await confirm(question))) await inbox.markAllRead();
  }

  useShortcuts({
    older: () => older && open(older),
    newer: () => newer && open(newer),
    close: () => id && open(),
    readAll,
  });

  function emptyState(): EmptyStateProps {
    if (filter.search?.trim() || filter.tokenId) return { icon: SearchX, title: t('noMatch'), hint: t('noMatchHint') };
    if (filter.filter === 'unread')
      return { icon: CheckCheck, tone: 'success', title: t('noUnread'), hint: t('noUnreadHint') };
    if (filter.filter === 'topic') return { icon: Rss, title: t('noTopic'), hint: t('noTopicHint') };
    const action = (
      <Button component={Link} to="/tokens" variant="light">
        {t('tokenAndDocs')}
      </Button>
    );
    return { icon: Inbox, tone: 'accent', title: t('empty'), hint: t('emptyHint'), action };
  }

  return (
    <Split
      title={t('title')}
      actions={count > 0 && <IconButton icon={CheckCheck} label={t('markAllRead')} onClick={readAll} />}
      filters={<InboxFilters value={filter} onChange={setFilter} />}
      list={
        <>
          <QueryState query={{ ...list, data: rows }} empty={list.isLoadingMore ? undefined : emptyState()}>
            {(items) => <MessageRows items={items} currentId={id} />}
          </QueryState>
          <LoadMore
            query={{
              error: list.error,
              hasNextPage: list.hasMore,
              isFetchingNextPage: list.isLoadingMore,
              fetchNextPage: list.loadMore,
            }}
          />
        </>
      }
      footer={<KeyHints />}
    >
      {id ? (
        <MessagePane key={id} id={id} onDeleted={() => open(older ?? newer)} />
      ) : (
        <EmptyState icon={MailOpen} title={own(rows?.length ? 'pick' : 'keys')} action={<KeyList />} />
      )}
    </Split>
  );
}
