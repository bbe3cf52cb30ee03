import { useErrorText } from '@multipush/client/i18n/errors';
import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useTopicToken } from '@multipush/client/topics/use-topic-token';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '../../../ui/Button.tsx';
import { CodeBlock } from '../../../ui/CodeBlock.tsx';
import { Group } from '../../../ui/Group.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { toast } from '../../../ui/toast.tsx';
import { useCopy } from '../../../ui/useCopy.ts';
import { useDestructive } from '../../../ui/useDestructive.ts';

export function TopicToken({ topicId }: { topicId: string }) {
  const t = useOwnerWords();
  const errorText = useErrorText();
  const copy = useCopy();
  const token = useTopicToken(topicId);

  const create = () => token.issue().catch((error) => toast(errorText(error), 'danger'));
  const replace = useDestructive({
    title: t('replaceTokenTitle'),
    message: t('tokenStopsHint'),
    confirmLabel: t('replace'),
    doneText: t('tokenReplaced'),
    act: token.issue,
  });
  const revoke = useDestructive({
    title: t('revokeTokenTitle'),
    message: t('tokenStopsHint'),
    confirmLabel: t('revoke'),
    doneText: t('tokenRevoked'),
    act: token.revoke,
  });
  const copier = (label: string, text: string) => <IconButton icon={Copy} label={label} onPress={() => copy(text)} />;

  return (
    <Group padded title={t('token')} footer={t('tokenHint')}>
      <QueryState query={token.query}>
        {(issued) =>
          issued ? (
            <Stack gap="sm">
              <CodeBlock wrap trailing={copier(t('copyToken'), issued.toCopy.token)}>
                {issued.shown.token}
              </CodeBlock>
              <CodeBlock trailing={copier(t('copyCurl'), issued.toCopy.curl)}>{issued.shown.curl}</CodeBlock>
              <Stack row gap="sm">
                <Button grow variant="neutral" label={t('replace')} onPress={replace} />
                <Button grow variant="neutral" label={t('revoke')} onPress={revoke} />
              </Stack>
            </Stack>
          ) : (
            <Button
              variant="secondary"
              icon={KeyRound}
              label={t('issueToken')}
              busy={token.isIssuing}
              onPress={create}
            />
          )
        }
      </QueryState>
    </Group>
  );
}
