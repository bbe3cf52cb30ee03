import { Button, Group } from '@mantine/core';
import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useRemoveMembers, useReplaceInviteCode } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import type { Topic } from '@multipush/contract/topics';
import { RefreshCw } from 'lucide-react';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Section } from '../../ui/Section.tsx';

export function InviteCode({ topic, code }: { topic: Topic; code: string }) {
  const t = useOwnerWords();
  const { replace, isPending } = useReplaceInviteCode(topic.id);
  const members = useRemoveMembers(topic);
  return (
    <Section title={useTopicWords()('inviteCode')} hint={t('inviteHint')}>
      <CodeBlock code={code}>
        <IconButton icon={RefreshCw} label={t('replaceInvite')} loading={isPending} onClick={replace} />
        <CopyButton label={t('copyInvite')} text={code} />
      </CodeBlock>
      {members.hasMembers && (
        <Group>
          <Button variant="light" color="danger" loading={members.isPending} onClick={members.remove}>
            {t('removeMembers')}
          </Button>
        </Group>
      )}
    </Section>
  );
}
