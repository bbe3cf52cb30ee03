import { Button, Stack, Text, Title } from '@mantine/core';
import { useCancelDeletion } from '@multipush/client/account/use-account';
import { useAccountWords } from '@multipush/client/account/words';
import { useTimeText } from '@multipush/client/i18n/time';
import { Doorway } from '../../ui/Doorway.tsx';
import { useOutcome } from '../../ui/toast.tsx';
import { SignOutButton } from './SignOutButton.tsx';

export default function DeletionPendingPage({ purgeAt }: { purgeAt: string }) {
  const t = useAccountWords();
  const time = useTimeText();
  const tell = useOutcome();
  const cancel = useCancelDeletion();
  return (
    <Doorway title={t('pendingTitle')} hint={t('pendingHint', { date: time.full(purgeAt) })}>
      <Stack>
        <Title order={2}>{t('ifCancelled')}</Title>
        {(['keptIfCancelled', 'lostIfCancelled'] as const).map((part) => (
          <div key={part}>
            <Text>{t(part)}</Text>
            <Text size="sm" c="dimmed">
              {t(`${part}Hint`)}
            </Text>
          </div>
        ))}
        <Button mt="sm" loading={cancel.isPending} onClick={() => tell(cancel.mutateAsync())}>
          {t('cancelDeletion')}
        </Button>
        <SignOutButton />
      </Stack>
    </Doorway>
  );
}
