import { useCancelDeletion } from '@multipush/client/account/use-account';
import { useUser } from '@multipush/client/account/user';
import { useAccountWords } from '@multipush/client/account/words';
import { useApi } from '@multipush/client/api/context';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useTimeText } from '@multipush/client/i18n/time';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import { signOut } from '../../state/session.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Group } from '../../ui/Group.tsx';
import { Masthead } from '../../ui/Masthead.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Identity } from './Identity.tsx';

/** Shown in place of the tabs while the account is being deleted. */
export function DeletionPendingScreen() {
  const t = useAccountWords();
  const time = useTimeText();
  const errorText = useErrorText();
  const { serverUrl } = useApi();
  const { purgeAt } = useUser();
  const cancel = useCancelDeletion();

  const choices = (
    <>
      <ErrorText>{cancel.error && errorText(cancel.error)}</ErrorText>
      <Button label={t('cancelDeletion')} busy={cancel.isPending} onPress={() => cancel.mutate()} />
      <Button variant="neutral" label={t('signOut')} onPress={() => signOut(serverUrl)} />
    </>
  );
  return (
    <Screen footer={choices}>
      <Masthead title={t('pendingTitle')} text={t('pendingHint', { date: purgeAt ? time.full(purgeAt) : '' })} />
      <Group padded>
        <Identity />
      </Group>
      <Group title={t('ifCancelled')}>
        <Row icon={Inbox} title={t('keptIfCancelled')} subtitle={t('keptIfCancelledHint')} />
        <Row icon={KeyRound} tone="warning" title={t('lostIfCancelled')} subtitle={t('lostIfCancelledHint')} />
      </Group>
    </Screen>
  );
}
