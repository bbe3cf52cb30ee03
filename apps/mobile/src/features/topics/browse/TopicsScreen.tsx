import { space } from '@multipush/client/theme';
import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useOwnTopics, useSubscribedTopics } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import { useIsFocused } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import Rss from 'lucide-react-native/icons/rss';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes.ts';
import type { Action } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { Segmented } from '../../../ui/Segmented.tsx';
import { Discover } from './Discover.tsx';
import { JoinSheet } from './JoinSheet.tsx';
import { TopicList } from './TopicList.tsx';

const LISTS = ['discover', 'subscribed', 'mine'] as const;

export function TopicsScreen() {
  const t = useTopicWords();
  const owner = useOwnerWords();
  const navigation = useAppNavigation();
  const [list, setList] = useState<(typeof LISTS)[number]>('discover');
  const [isJoining, setJoining] = useState(false);
  const create = { label: owner('create'), onPress: () => navigation.navigate('TopicEditor') };

  const actions = (
    <>
      <Button
        variant="plain"
        icon={Ticket}
        label={t('join')}
        aria-label={t('joinWithCode')}
        onPress={() => setJoining(true)}
      />
      <IconButton icon={Plus} label={owner('newTopic')} onPress={create.onPress} />
    </>
  );
  return (
    <Screen title={t('title')} actions={actions} scroll={false}>
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
        <Segmented
          label={t('show')}
          options={LISTS.map((value) => ({ value, label: t(value) }))}
          value={list}
          onChange={setList}
        />
      </View>
      {list === 'discover' && <Discover create={create} />}
      {list === 'subscribed' && <Subscribed browse={{ label: t('browse'), onPress: () => setList('discover') }} />}
      {list === 'mine' && <MyTopics create={create} />}
      {isJoining && <JoinSheet onClose={() => setJoining(false)} />}
    </Screen>
  );
}

function Subscribed({ browse }: { browse: Action }) {
  const t = useTopicWords();
  const empty = { icon: Rss, title: t('noSubscriptions'), hint: t('noSubscriptionsHint'), action: browse };
  return <TopicList query={useSubscribedTopics({ isInView: useIsFocused() })} empty={empty} />;
}

function MyTopics({ create }: { create: Action }) {
  const t = useOwnerWords();
  const empty = { icon: Megaphone, title: t('noTopics'), hint: t('noTopicsHint'), action: create };
  return <TopicList query={useOwnTopics()} empty={empty} hasToggles={false} />;
}
