import { Button, Stack } from '@mantine/core';
import { useCancelDeletion } from '@multipush/client/account/use-account';
import { useIdentity } from '@multipush/client/account/use-methods';
import { useAccountWords } from '@multipush/client/account/words';
import { useOutcome } from '@multipush/client/forms/actions';
import { useTimeText } from '@multipush/client/i18n/time';
import type { User } from '@multipush/contract/account';
import { CircleUser, Inbox, KeyRound } from 'lucide-react';
import { Banner } from '../../ui/Banner.tsx';
import { Doorway } from '../../ui/Doorway.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { SignOutButton } from './SignOutButton.tsx';

export default function DeletionPendingPage({ user, purgeAt }: { user: User; purgeAt: string }) {
  const t = useAccountWords();
  const time = useTimeText();
  const tell = useOutcome();
  const cancel = useCancelDeletion();
  return (
    <Doorway title={t('pendingTitle')} hint={t('pendingHint', { date: time.full(purgeAt) })}>
      <Stack>
        <Banner tone="neutral" icon={CircleUser} text={useIdentity(user).name} />
        <Section flush title={t('ifCancelled')}>
          <Row leading={<IconTile icon={Inbox} />} title={t('keptIfCancelled')} subtitle={t('keptIfCancelledHint')} />
          <Row
            leading={<IconTile icon={KeyRound} tone="warning" />}
            title={t('lostIfCancelled')}
            subtitle={t('lostIfCancelledHint')}
          />
        </Section>
        <Button mt="sm" loading={cancel.isPending} onClick={() => tell(cancel.mutateAsync())}>
          {t('cancelDeletion')}
        </Button>
        <SignOutButton />
      </Stack>
    </Doorway>
  );
}
