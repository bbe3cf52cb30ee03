import { space } from '@multipush/client/theme';
import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { topicTones, useTopicNotice } from '@multipush/client/topics/status';
import { useTopicWords } from '@multipush/client/topics/words';
import type { Topic } from '@multipush/contract/topics';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/Badge.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { statusIcons } from './icons.ts';

/** A topic's status where that is news to the reader, its audience and its schedule. */
export function TopicFacts({ topic }: { topic: Topic }) {
  const t = useTopicWords();
  const owner = useOwnerWords();
  const { status, visibility, edit, isOwner, scheduleNote } = topic;
  const showsStatus = status !== 'approved' || (isOwner && visibility === 'public' && !edit);
  return (
    <Stack row wrap style={styles.facts}>
      {showsStatus && <Badge label={t(status)} tone={topicTones[status]} icon={statusIcons[status]} />}
      {edit && !showsStatus && (
        <Badge label={owner(`${edit.status}Edit`)} tone={topicTones[edit.status]} icon={statusIcons[edit.status]} />
      )}
      {!topic.isOwnerActive && <Badge label={t('inactive')} icon={UserX} />}
      {visibility === 'private' && <Badge label={t('private')} icon={Lock} />}
      <Fact icon={Users} text={t('subscribers', { count: topic.subscriberCount })} />
      {scheduleNote !== '' && <Fact icon={CalendarClock} text={scheduleNote} />}
    </Stack>
  );
}

function Fact({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Stack row gap="xs" style={styles.shrink}>
      <Icon icon={icon} size={12} />
      <Text variant="caption" color="muted" tabular style={styles.shrink}>
        {text}
      </Text>
    </Stack>
  );
}

export function TopicNotice({ topic }: { topic: Topic }) {
  const notice = useTopicNotice(topic);
  const status = topic.status === 'approved' ? topic.edit?.status : topic.status;
  return notice && <Banner {...notice} icon={status && statusIcons[status]} />;
}

const styles = StyleSheet.create({
  facts: { columnGap: space.md, rowGap: space.xs },
  shrink: { flexShrink: 1 },
});
