import { Button } from '@mantine/core';
import { useRouteMutation, useRouteQuery } from '@multipush/client/api/queries';
import { useAtMostOnce } from '@multipush/client/api/use-at-most-once';
import { useDestructive, useOutcome } from '@multipush/client/forms/actions';
import { useTimeText } from '@multipush/client/i18n/time';
import { createInvite } from '@multipush/contract/links';
import { type Invite, listInvites, revokeInvite } from '@multipush/contract/operator';
import { Link2, UserRoundPlus } from 'lucide-react';
import { IconTile } from '../../ui/IconTile.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { LinkDialog } from './LinkDialog.tsx';
import { polled } from './polled.ts';
import { useNameOf, useWords } from './words.ts';

export function Invites() {
  const t = useWords();
  const tell = useOutcome();
  const once = useAtMostOnce();
  const invites = useRouteQuery('operator', listInvites, {}, polled);
  const creation = useRouteMutation(createInvite, { refreshes: ['operator'], gcTime: 0 });
  const invite = () => tell(once({}, (headers) => creation.mutateAsync({ headers, body: {} })));

  const action = (
    <Button leftSection={<UserRoundPlus size={16} />} loading={creation.isPending} onClick={invite}>
      {t('invite')}
    </Button>
  );
  return (
    <Section flush title={t('invites')} actions={action}>
      <QueryState query={invites}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((each) => <InviteRow key={each.id} {...each} />)
          ) : (
            <Row
              leading={<IconTile icon={Link2} tone="neutral" />}
              title={t('noInvites')}
              subtitle={t('invitesHint')}
            />
          )
        }
      </QueryState>
      {creation.data && <LinkDialog title={t('inviteLink')} link={creation.data} onClose={creation.reset} />}
    </Section>
  );
}

function InviteRow({ id, createdBy, createdAt, expiresAt }: Invite) {
  const t = useWords();
  const time = useTimeText();
  const made = { name: useNameOf()(createdBy), when: time.full(createdAt) };
  const { mutateAsync, isPending } = useRouteMutation(revokeInvite, { refreshes: ['operator'] });
  const revoke = useDestructive({
    title: t('revokeInviteTitle'),
    message: t('revokeInviteHint', made),
    confirmLabel: t('revoke'),
    doneText: t('revoke_inviteDone'),
    act: () => mutateAsync({ params: { id } }),
  });
  return (
    <Row
      leading={<IconTile icon={Link2} />}
      title={t('madeBy', made)}
      subtitle={t('goodUntil', { when: time.full(expiresAt) })}
      trailing={
        <Button variant="subtle" px="xs" loading={isPending} onClick={revoke}>
          {t('revoke')}
        </Button>
      }
    />
  );
}
