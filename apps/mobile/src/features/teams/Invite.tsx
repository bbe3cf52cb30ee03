import { useUser } from '@multipush/client/account/user';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useNewcomerInvite, useReplaceInvite } from '@multipush/client/teams/use-team';
import { useTeamWords } from '@multipush/client/teams/words';
import type { Team } from '@multipush/contract/teams';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Text } from '../../ui/Text.tsx';
import { useCopy } from '../../ui/useCopy.ts';

/** Draws nothing but for an admin. */
export function Invite({ team }: { team: Team }) {
  const t = useTeamWords();
  const common = useCommonWords();
  const copy = useCopy();
  const { isOperator } = useUser();
  const replace = useReplaceInvite(team);
  const { url, create, isPending } = useNewcomerInvite(team);
  const { inviteCode, inviteUrl } = team;
  if (!inviteCode || !inviteUrl) return null;
  return (
    <Group title={t('inviting')} footer={t('inviteHint')}>
      <Row icon={Copy} title={t('copyCode')} chevron={false} onPress={() => copy(inviteCode)}>
        <Text variant="secondary" color="muted" mono selectable>
          {inviteCode}
        </Text>
      </Row>
      <Row icon={Link} title={t('copyLink')} chevron={false} onPress={() => copy(inviteUrl)} />
      {isOperator && (
        <Row icon={UserRoundPlus} title={t('inviteNewcomer')} chevron={false} disabled={isPending} onPress={create} />
      )}
      {url && (
        <Row
          icon={Copy}
          tone="success"
          title={common('copy')}
          subtitle={t('newcomerHint')}
          chevron={false}
          onPress={() => copy(url)}
        >
          <Text variant="secondary" mono selectable>
            {url}
          </Text>
        </Row>
      )}
      <Row icon={RefreshCw} tone="neutral" title={t('replaceInvite')} chevron={false} onPress={replace} />
    </Group>
  );
}
