import { useCommonWords } from '@multipush/client/i18n/common';
import { useTimeText } from '@multipush/client/i18n/time';
import { usePostWords } from '@multipush/client/topics/post-words';
import { postTones } from '@multipush/client/topics/status';
import { useCancelPost } from '@multipush/client/topics/use-posts';
import type { Broadcast } from '@multipush/contract/posts';
import type { Topic } from '@multipush/contract/topics';
import { Badge } from '../../../ui/Badge.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { statusIcons } from '../icons.ts';
import { PostRow } from './PostRow.tsx';

export function BroadcastRow({ post, topic, onPress }: { post: Broadcast; topic: Topic; onPress: () => void }) {
  const t = usePostWords();
  const time = useTimeText();
  const { status, sendAt, reached, read } = post;
  const wentOut = status === 'sending' || status === 'sent' || reached > 0;
  return (
    <Stack row>
      <PostRow post={post} time={wentOut ? time.short(sendAt) : undefined} onPress={onPress}>
        <Badge label={t(status)} tone={postTones[status]} icon={statusIcons[status]} />
        <Text variant="caption" color="muted" tabular>
          {wentOut ? t('counts', { reached, read }) : time.full(sendAt)}
        </Text>
        {post.isPrivate && topic.visibility === 'public' && (
          <Text variant="caption" color="warning">
            {t('membersOnly')}
          </Text>
        )}
      </PostRow>
      {status === 'scheduled' && <Cancel post={post} />}
    </Stack>
  );
}

function Cancel({ post: { id, title } }: { post: Broadcast }) {
  const t = usePostWords();
  const common = useCommonWords();
  const { cancel, isPending } = useCancelPost(id);
  const named = t('cancelNamed', { title });
  return <Button variant="plain" label={common('cancel')} aria-label={named} busy={isPending} onPress={cancel} />;
}
