import { showsOpenAlerts } from '@multipush/client/alerting/use-open-alerts';
import { useUnreadCount } from '@multipush/client/inbox/context';
import { useFindingWords } from '@multipush/client/inbox/finding-words';
import { useMarkAllRead } from '@multipush/client/inbox/use-actions';
import { type InboxList, useInboxList } from '@multipush/client/inbox/use-inbox-list';
import { useSeveral } from '@multipush/client/inbox/use-several';
import { useInboxWords } from '@multipush/client/inbox/words';
import { chooseTeam } from '@multipush/client/teams/acting';
import { space } from '@multipush/client/theme';
import type { InboxFilter } from '@multipush/contract/inbox';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import Rss from 'lucide-react-native/icons/rss';
import SearchX from 'lucide-react-native/icons/search-x';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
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
import { FilterBanner, FilterButton } from './Filters.tsx';
import { MessageList } from './MessageList.tsx';
import { SelectionActions, SelectionControls } from './SelectionActions.tsx';

const FILTERS = ['all', 'unread', 'topic', 'starred'] as const;

export function InboxScreen() {
  const t = useInboxWords();
  const finding = useFindingWords();
  const [shown, show] = useState<InboxFilter>({ filter: 'all' });
  const list = useInboxList(shown);
  const several = useSeveral(list.data);
  const empty = useEmptyState(list);
  const header = showsOpenAlerts(shown) ? <OpenAlerts /> : undefined;

  const actions = several.ticked ? (
    <SelectionControls several={several} />
  ) : (
    <>
      <FilterButton value={shown} onChange={show} />
      <IconButton
        icon={SquareCheck}
        label={finding('selectSeveral')}
        disabled={!list.data?.length}
        onPress={several.start}
      />
      <MarkAllRead />
    </>
  );
  return (
    <Screen
      title={several.ticked ? several.title : t('title')}
      actions={actions}
      footer={several.ticked && <SelectionActions several={several} />}
      scroll={false}
    >
      <Stack gap="sm" style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
        <SearchField label={t('search')} value={shown.search ?? ''} onChange={(search) => show({ ...shown, search })} />
        <Segmented
          label={t('show')}
          options={FILTERS.map((value) => ({ value, label: t(value) }))}
          value={shown.filter}
          onChange={(filter) => show({ ...shown, filter })}
        />
      </Stack>
      <PushBanner />
      <FilterBanner value={shown} onChange={show} />
      <QueryState flush query={list}>
        {(items) => (
          <WhileShown>
            <MessageList
              key={JSON.stringify(shown)}
              {...list}
              items={items}
              search={shown.search}
              several={several}
              header={header}
              empty={empty}
            />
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
  noStarred: { icon: Star },
} as const;

function useEmptyState({ whyEmpty }: InboxList): EmptyStateProps {
  const t = useInboxWords();
  const navigation = useAppNavigation();

  function openOwnTokens() {
    chooseTeam();
    navigation.navigate('Tokens');
  }

  const firstStep = { label: t('tokenAndDocs'), onPress: openOwnTokens };
  const action = whyEmpty === 'empty' ? firstStep : undefined;
  return { ...emptyLooks[whyEmpty], title: t(whyEmpty), hint: t(`${whyEmpty}Hint`), action };
}
