import { Button, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { showsOpenAlerts } from '@multipush/client/alerting/use-open-alerts';
import { useUnreadCount } from '@multipush/client/inbox/context';
import { useFindingWords } from '@multipush/client/inbox/finding-words';
import { useMarkAllRead } from '@multipush/client/inbox/use-actions';
import { useInboxList } from '@multipush/client/inbox/use-inbox-list';
import { useSeveral } from '@multipush/client/inbox/use-several';
import { useInboxWords } from '@multipush/client/inbox/words';
import { chooseTeam } from '@multipush/client/teams/acting';
import { InboxFilter } from '@multipush/contract/inbox';
import { CheckCheck, CloudOff, Inbox, MailOpen, Rss, SearchX, SquareCheck, Star } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { Awaiting, FailureBanner } from '../../ui/QueryState.tsx';
import { Split } from '../../ui/Split.tsx';
import { useAddressFilter } from '../../ui/useAddressFilter.ts';
import { AllOpenAlerts, OpenAlerts } from '../alerting/OpenAlerts.tsx';
import { InboxFilters } from './InboxFilters.tsx';
import { KeyHints, KeyList } from './KeyHints.tsx';
import { MessagePane } from './MessagePane.tsx';
import { MessageRows } from './MessageRows.tsx';
import { SelectionActions } from './SelectionActions.tsx';
import classes from './inbox.module.css';
import { useShortcuts } from './shortcuts.ts';
import { useScrollPlace } from './useScrollPlace.ts';
import { useSelection } from './useSelection.ts';
import { useWords } from './words.ts';

const emptyLooks = {
  empty: { icon: Inbox, tone: 'accent' },
  noMatch: { icon: SearchX },
  noMatchHere: { icon: CloudOff },
  noUnread: { icon: CheckCheck, tone: 'success' },
  noTopic: { icon: Rss },
  noStarred: { icon: Star },
} as const;

export function InboxPage() {
  const t = useInboxWords();
  const own = useWords();
  const finding = useFindingWords();
  const count = useUnreadCount();
  const readAll = useMarkAllRead(t('markAllRead'));
  const [filter, setFilter] = useAddressFilter(InboxFilter);
  const list = useInboxList(filter);
  const { id, rows, open, openOlder, openNewer, openNeighbour } = useSelection(list, filter);
  const { ref, firstInSight } = useScrollPlace({ ...list, data: rows });
  const several = useSeveral(rows);
  const [showsAllAlerts, setShowsAllAlerts] = useState(false);
  const openAlerts = showsOpenAlerts(filter) && <OpenAlerts onShowAll={() => setShowsAllAlerts(true)} />;
  // In a short window they scroll with the list, which they would otherwise leave no room.
  const isShort = useMediaQuery('(height < 700px)', false, { getInitialValueInEffect: false });

  function openFirst() {
    const first = firstInSight();
    if (first) open(first.id);
  }

  async function removeSeveral() {
    if ((await several.remove()) && id && several.ids.includes(id)) open();
  }

  useShortcuts({
    older: id ? openOlder : openFirst,
    newer: openNewer,
    close: several.ticked ? several.stop : () => id && open(),
    select: () => (id ? several.toggle(id) : several.start()),
    remove: several.ticked && removeSeveral,
    readAll,
  });

  const actions = several.ticked ? (
    <SelectionActions several={several} onDelete={removeSeveral} />
  ) : (
    <>
      {Boolean(rows?.length) && (
        <IconButton icon={SquareCheck} label={finding('selectSeveral')} onClick={several.start} />
      )}
      {count > 0 && <IconButton icon={CheckCheck} label={t('markAllRead')} onClick={readAll} />}
    </>
  );

  const { whyEmpty, error, hasMore, isLoadingMore, loadMore } = list;
  const firstStep = whyEmpty === 'empty' && (
    <Button component={Link} to="/tokens" onClick={() => chooseTeam()} variant="light">
      {t('tokenAndDocs')}
    </Button>
  );

  return (
    <>
      {/* Above both panes, so that an outage shows wherever the reader has scrolled. */}
      {rows && <FailureBanner query={list} />}
      <Split
        title={several.ticked ? several.title : t('title')}
        actions={actions}
        filters={
          <>
            <InboxFilters value={filter} onChange={setFilter} />
            {!isShort && openAlerts}
          </>
        }
        list={
          <>
            {isShort && <div className={classes.scrollingAlerts}>{openAlerts}</div>}
            {rows ? (
              <MessageRows ref={ref} items={rows} currentId={id} search={filter.search} several={several} />
            ) : (
              <Awaiting query={list} />
            )}
            {rows?.length === 0 && !isLoadingMore && (
              <EmptyState
                {...emptyLooks[whyEmpty]}
                title={t(whyEmpty)}
                hint={t(`${whyEmpty}Hint`)}
                action={firstStep}
              />
            )}
            {list.isCutShort ? (
              Boolean(rows?.length) && (
                <Text size="sm" c="dimmed" ta="center" p="lg">
                  {t('cutShort')}
                </Text>
              )
            ) : (
              <LoadMore
                query={{ error, hasNextPage: hasMore, isFetchingNextPage: isLoadingMore, fetchNextPage: loadMore }}
              />
            )}
          </>
        }
        footer={<KeyHints />}
      >
        {id ? (
          <MessagePane key={id} id={id} isSelecting={Boolean(several.ticked)} onDeleted={openNeighbour} />
        ) : (
          <EmptyState icon={MailOpen} title={own(rows?.length ? 'pick' : 'keys')} action={<KeyList />} />
        )}
      </Split>
      {showsAllAlerts && <AllOpenAlerts onClose={() => setShowsAllAlerts(false)} />}
    </>
  );
}
