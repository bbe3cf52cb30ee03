import { Button, Group, Stack, Text } from '@mantine/core';
import { useUser } from '@multipush/client/account/user';
import { useNewcomerInvite, useReplaceInvite } from '@multipush/client/teams/use-team';
import { useTeamWords } from '@multipush/client/teams/words';
import type { Team } from '@multipush/contract/teams';
import { RefreshCw, UserRoundPlus } from 'lucide-react';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Section } from '../../ui/Section.tsx';

/** Draws nothing but for an admin. */
export function Invite({ team }: { team: Team }) {
  const t = useTeamWords();
  const { isOperator } = useUser();
  const replace = useReplaceInvite(team);
  const { inviteCode, inviteUrl } = team;
  if (!inviteCode || !inviteUrl) return null;
  return (
    <Section title={t('inviting')} hint={t('inviteHint')}>
      <Stack gap="sm">
        <CodeBlock code={inviteCode}>
          <IconButton icon={RefreshCw} label={t('replaceInvite')} onClick={replace} />
          <CopyButton label={t('copyCode')} text={inviteCode} />
        </CodeBlock>
        <CodeBlock code={inviteUrl}>
          <CopyButton label={t('copyLink')} text={inviteUrl} />
        </CodeBlock>
      </Stack>
      {isOperator && <NewcomerInvite team={team} />}
    </Section>
  );
}

function NewcomerInvite({ team }: { team: Team }) {
  const t = useTeamWords();
  const { url, create, isPending } = useNewcomerInvite(team);
  return (
    <Stack gap="sm">
      <Group>
        <Button variant="default" leftSection={<UserRoundPlus size={16} />} loading={isPending} onClick={create}>
          {t('inviteNewcomer')}
        </Button>
      </Group>
      {url && (
        <>
          <CodeBlock code={url}>
            <CopyButton text={url} />
          </CodeBlock>
          <Text size="sm" c="dimmed">
            {t('newcomerHint')}
          </Text>
        </>
      )}
    </Stack>
  );
}
