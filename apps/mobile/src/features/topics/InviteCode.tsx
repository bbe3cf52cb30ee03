import { space } from '@multipush/client/theme';
import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useRemoveMembers, useReplaceInviteCode } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import type { Topic } from '@multipush/contract/topics';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Group } from '../../ui/Group.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/Row.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { useCopy } from '../../ui/useCopy.ts';

/** Draws nothing but for the owner of a private topic. */
export function InviteCode({ topic }: { topic: Topic }) {
  const { id, inviteCode } = topic;
  const t = useOwnerWords();
  const topicWords = useTopicWords();
  const copy = useCopy();
  const { replace } = useReplaceInviteCode(id);
  const { remove, hasMembers } = useRemoveMembers(topic);
  if (!inviteCode) return null;

  return (
    <Group title={topicWords('inviteCode')} footer={t('inviteHint')}>
      <Stack row style={{ padding: space.xs, paddingStart: space.lg }}>
        <Stack grow>
          <Text mono selectable>
            {inviteCode}
          </Text>
        </Stack>
        <IconButton icon={RefreshCw} color="muted" label={t('replaceInvite')} onPress={replace} />
        <IconButton icon={Copy} label={t('copyInvite')} onPress={() => copy(inviteCode)} />
      </Stack>
      {hasMembers && <Row destructive title={t('removeMembers')} onPress={remove} />}
    </Group>
  );
}
