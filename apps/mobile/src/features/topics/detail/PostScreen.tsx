import { usePostWords } from '@multipush/client/topics/post-words';
import { useReportWords } from '@multipush/client/topics/report-words';
import { usePost } from '@multipush/client/topics/use-posts';
import Flag from 'lucide-react-native/icons/flag';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { MessageParams } from '../../inbox/MessageParams.tsx';
import { Found } from '../Found.tsx';
import { PostView } from '../PostView.tsx';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
  const { messageId, isOwn } = route.params;
  const title = usePostWords()('post');
  const reportLabel = useReportWords()('report');
  const report = (topicId: string) => navigation.navigate('Report', { topicId, messageId });
  return (
    <Found title={title} query={usePost(messageId)}>
      {(post) => (
        <Screen
          title={title}
          background="surface"
          actions={!isOwn && <IconButton icon={Flag} label={reportLabel} onPress={() => report(post.topicId)} />}
        >
          <PostView {...post} />
          <MessageParams params={post.params} />
        </Screen>
      )}
    </Found>
  );
}
