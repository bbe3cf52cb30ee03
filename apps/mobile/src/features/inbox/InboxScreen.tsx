import { useInbox, useUnreadCount } from '@multipush/client/inbox/context';
import { useInboxList } from '@multipush/client/inbox/use-inbox-list';
import { useInboxWords } from '@multipush/client/inbox/words';
import { space } from '@multipush/client/theme';
import type { InboxFilter } from '@multipush/contract/inbox';
import type { SendToken } from '@multipush/contract/tokens';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Rss from 'lucide-react-native/icons/rss';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { confirm } from '../../ui/confirm.tsx';
import type { EmptyStateProps } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Segmented } from '../../ui/Segmented.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { WhileShown } from '../../ui/WhileShown.tsx';
import { PushBanner } from '../notifications/PushBanner.tsx';
import { MessageList } from './MessageList.tsx';
import { TokenFilter } from './TokenFilter.tsx';

const FILTERS = ['all', 'unread', 'topic'] as const;

export function InboxScreen() {
  const t = useInboxWords();
  const [filter, setFilter] = useState<InboxFilter['filter']>('all');
  const [search, setSearch] = useState('');
  const [token, setToken] = useState<SendToken>();
  const shown = { filter, search, tokenId: token?.id };
  const list = useInboxList(shown);
  const empty = useEmptyState(shown);

  const actions = (
    <>
      <TokenFilter chosen={token} onChoose={setToken} />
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
          action={{ label: t('showAll'), onPress: () => setToken(undefined) }}
        />
      )}
      <QueryState flush query={list}>
        {(items) => (
          <WhileShown>
            <MessageList key={JSON.stringify(shown)} {...list} items={items} empty={empty} />
          </WhileShown>
        )}
      </QueryState>
    </Screen>
  );
}

function MarkAllRead() {
  const t = useInboxWords();
  const inbox = useInbox();
  const count = useUnreadCount();

  async function markAllRead() {
    const question = { title: t('markAllTitle', { count }), message: t('markAllHint'), confirmLabel: t('markRead') };
    if (await confirm(question)) await inbox.markAllRead();
  }

  return <IconButton icon={CheckCheck} label={t('markAllRead')} disabled={count === 0} onPress={markAllRead} />;
}

function useEmptyState({ filter, search, tokenId }: InboxFilter): EmptyStateProps {
  const t = useInboxWords();
  const navigation = useAppNavigation();
  if (search?.trim() || tokenId) return { icon: SearchX, tone: 'neutral', title: t('noMatch'), hint: t('noMatchHint') };
  if (filter === 'unread') return { icon: CheckCheck, tone: 'success', title: t('noUnread'), hint: t('noUnreadHint') };
  if (filter === 'topic') return { icon: Rss, title: t('noTopic'), hint: t('noTopicHint') };
  const action = { label: t('tokenAndDocs'), onPress: () => navigation.navigate('Tokens') };
  return { icon: Inbox, title: t('empty'), hint: t('emptyHint'), action };
}
