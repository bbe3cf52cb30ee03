import { showsOpenAlerts } from '@multipush/client/alerting/use-open-alerts';
import { useUnreadCount } from '@multipush/client/inbox/context';
import { useMarkAllRead } from '@multipush/client/inbox/use-actions';
import { type InboxList, useInboxList } from '@multipush/client/inbox/use-inbox-list';
import { useTokenChoices } from '@multipush/client/inbox/use-token-choices';
import { useInboxWords } from '@multipush/client/inbox/words';
import { space } from '@multipush/client/theme';
import type { InboxFilter } from '@multipush/contract/inbox';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Rss from 'lucide-react-native/icons/rss';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import type { EmptyStateProps } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Segmented } from '../../ui/Segmented.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { WhileShown } from '../../ui/WhileShown.tsx';
import { OpenAlerts } from '../alerting/alerts/OpenAlerts.tsx';
import { PushBanner } from '../notifications/PushBanner.tsx';
import { MessageList } from './MessageList.tsx';
import { TokenFilter } from './TokenFilter.tsx';

const FILTERS = ['all', 'unread', 'topic'] as const;

export function InboxScreen() {
  const t = useInboxWords();
  const [filter, setFilter] = useState<InboxFilter['filter']>('all');
  const [search, setSearch] = useState('');
  const [tokenId, setTokenId] = useState<string>();
  const tokens = useTokenChoices(tokenId);
  const token = tokens.find(({ id }) => id === tokenId);
  const shown = { filter, search, tokenId };
  const list = useInboxList(shown);
  const empty = useEmptyState(list);
  const header = showsOpenAlerts(shown) ? <OpenAlerts /> : undefined;

  const actions = (
    <>
      <TokenFilter tokens={tokens} chosenId={tokenId} onChoose={setTokenId} />
      <MarkAllRead />
    </>
  );
  return (
    <Screen title={t('title')} actions={actions} scroll={false}>
      <Stack gap="sm" style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
        <SearchField label={t('search')} value={search} onChange={setSearch} />
        <Segmented
          label={t('show')}
          options={FILTERS.map((value) => ({ value, label: t(value) }))}
          value={filter}
          onChange={setFilter}
        />
      </Stack>
      <PushBanner />
      {token && (
        <Banner
          flush
          tone="neutral"
          icon={ListFilter}
          text={t('onlyToken', { name: token.name })}
          action={{ label: t('showAll'), onPress: () => setTokenId(undefined) }}
        />
      )}
      <QueryState flush query={list}>
        {(items) => (
          <WhileShown>
            <MessageList key={JSON.stringify(shown)} {...list} items={items} header={header} empty={empty} />
          </WhileShown>
        )}
      </QueryState>
    </Screen>
  );
}

function MarkAllRead() {
  const t = useInboxWords();
  const count = useUnreadCount();
  const markAllRead = useMarkAllRead(t('markRead'));
  return <IconButton icon={CheckCheck} label={t('markAllRead')} disabled={count === 0} onPress={markAllRead} />;
}

const emptyLooks = {
  empty: { icon: Inbox },
  noMatch: { icon: SearchX, tone: 'neutral' },
  noMatchHere: { icon: CloudOff, tone: 'neutral' },
  noUnread: { icon: CheckCheck, tone: 'success' },
  noTopic: { icon: Rss },
} as const;

function useEmptyState({ whyEmpty }: InboxList): EmptyStateProps {
  const t = useInboxWords();
  const navigation = useAppNavigation();
  const firstStep = { label: t('tokenAndDocs'), onPress: () => navigation.navigate('Tokens') };
  const action = whyEmpty === 'empty' ? firstStep : undefined;
  return { ...emptyLooks[whyEmpty], title: t(whyEmpty), hint: t(`${whyEmpty}Hint`), action };
}
