import {
  useScheduled,
  useScheduledSend,
  useScheduledSummary,
  useScheduledWords,
} from '@multipush/client/sending/use-scheduled';
import type { ScheduledSend } from '@multipush/contract/scheduled';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Rss from 'lucide-react-native/icons/rss';
import X from 'lucide-react-native/icons/x';
import { FlatList } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Divider } from '../../ui/Divider.tsx';
import { Group } from '../../ui/Group.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';

export function ScheduledShortcut({ subscribed }: { subscribed: boolean }) {
  const navigation = useAppNavigation();
  const summary = useScheduledSummary({ subscribed });
  if (!summary) return null;
  const { count, ...words } = summary;
  return (
    <Group>
      <Row {...words} icon={CalendarClock} value={String(count)} onPress={() => navigation.navigate('Scheduled')} />
    </Group>
  );
}

export function ScheduledScreen() {
  const t = useScheduledWords();
  return (
    <Screen title={t('title')} background="surface" scroll={false}>
      <QueryState flush query={useScheduled()} empty={{ icon: CalendarClock, title: t('empty'), hint: t('emptyHint') }}>
        {(sends) => (
          <FlatList
            data={sends}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ScheduledRow send={item} />}
            ItemSeparatorComponent={Divider}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function ScheduledRow({ send }: { send: ScheduledSend }) {
  const { subtitle, cancel, cancelLabel, isPending } = useScheduledSend(send);
  return (
    <Row
      icon={send.topicId ? Rss : CalendarClock}
      title={send.title}
      subtitle={subtitle}
      trailing={<IconButton icon={X} label={cancelLabel} disabled={isPending} onPress={cancel} />}
    />
  );
}
