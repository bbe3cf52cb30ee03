import { usePostWords } from '@multipush/client/topics/post-words';
import { usePost } from '@multipush/client/topics/use-posts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Screen } from '../../../ui/Screen.tsx';
import { MessageParams } from '../../inbox/MessageParams.tsx';
import { Found } from '../Found.tsx';
import { PostView } from '../PostView.tsx';
import { ReportButton } from '../ReportButton.tsx';

export function PostScreen({ route }: ScreenProps<'Post'>) {
  const { messageId, isOwn } = route.params;
  const title = usePostWords()('post');
  return (
    <Found title={title} query={usePost(messageId)}>
      {(post) => (
        <Screen
          title={title}
          background="surface"
          actions={!isOwn && <ReportButton topicId={post.topicId} messageId={messageId} isReported={post.isReported} />}
        >
          <PostView {...post} />
          <MessageParams params={post.params} />
        </Screen>
      )}
    </Found>
  );
}
