import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { usePostWords } from '@multipush/client/topics/post-words';
import { useTopic } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import { canBroadcast, type Topic } from '@multipush/contract/topics';
import { useQueryClient } from '@tanstack/react-query';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { Group } from '../../../ui/Group.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { MuteButton } from '../../alerting/silence/MuteButton.tsx';
import { Found } from '../Found.tsx';
import { categoryIcons } from '../icons.ts';
import { InviteCode } from '../InviteCode.tsx';
import { ReportButton } from '../ReportButton.tsx';
import { SubscribeButton } from '../Subscribe.tsx';
import { TopicFacts, TopicNotice } from '../TopicFacts.tsx';
import { Broadcasts, RecentPosts } from './Posts.tsx';

export function TopicDetailScreen({ route }: ScreenProps<'TopicDetail'>) {
  const title = useTopicWords()('topic');
  const queryClient = useQueryClient();
  const refresh = () => queryClient.invalidateQueries({ queryKey: ['topics'] });
  return (
    <Found title={title} query={useTopic(route.params.topicId)}>
      {(topic) => (
        <Screen
          title={title}
          actions={<HeaderActions topic={topic} />}
          footer={topic.isOwner && <BroadcastButton topic={topic} />}
          onRefresh={refresh}
        >
          <TopicNotice topic={topic} />
          <Card topic={topic} />
          <InviteCode topic={topic} />
          {topic.isOwner ? <Broadcasts topic={topic} /> : topic.status !== 'suspended' && <RecentPosts topic={topic} />}
        </Screen>
      )}
    </Found>
  );
}

function Card({ topic }: { topic: Topic }) {
  const t = useTopicWords();
  const navigation = useAppNavigation();
  return (
    <Group padded>
      <Stack row gap="md">
        <IconTile large icon={categoryIcons[topic.category]} />
        <Stack grow>
          <Text role="heading" aria-level={2} variant="heading" selectable>
            {topic.name}
          </Text>
          <Text variant="secondary" color="muted">
            {t(topic.category)}
          </Text>
        </Stack>
      </Stack>
      <Stack gap="sm">
        {topic.description !== '' && <Text selectable>{topic.description}</Text>}
        <TopicFacts topic={topic} />
      </Stack>
      {(canBroadcast(topic) || topic.isSubscribed) && (
        <SubscribeButton topic={topic} onLeftForGood={() => navigation.goBack()} />
      )}
    </Group>
  );
}

function HeaderActions({ topic }: { topic: Topic }) {
  const { id: topicId, isOwner, isSubscribed } = topic;
  const edit = useOwnerWords()('editTopic');
  const { navigate } = useAppNavigation();
  return (
    <>
      {isSubscribed && <MuteButton source={topic} />}
      {isOwner ? (
        <IconButton icon={Pencil} label={edit} onPress={() => navigate('TopicEditor', { topicId })} />
      ) : (
        <ReportButton topicId={topicId} isReported={topic.isReported} />
      )}
    </>
  );
}

function BroadcastButton({ topic }: { topic: Topic }) {
  const t = usePostWords();
  const navigation = useAppNavigation();
  const compose = () => navigation.navigate('BroadcastComposer', { topicId: topic.id });
  return <Button icon={Megaphone} label={t('broadcast')} disabled={!canBroadcast(topic)} onPress={compose} />;
}
