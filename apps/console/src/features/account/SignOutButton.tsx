import { Button } from '@mantine/core';
import { useAccountWords } from '@multipush/client/account/words';
import { useRouteMutation } from '@multipush/client/api/queries';
import { useOutcome } from '@multipush/client/forms/actions';
import { signOut } from '@multipush/contract/sign-in';
import { LogOut } from 'lucide-react';
import { changeUser } from '../../state/session.ts';

export function SignOutButton() {
  const t = useAccountWords();
  const tell = useOutcome();
  // Only the server can clear the cookie, so without its answer the browser is still signed in.
  const leaving = useRouteMutation(signOut, { onSuccess: () => changeUser(null) });
  return (
    <Button
      variant="default"
      leftSection={<LogOut size={15} />}
      loading={leaving.isPending}
      onClick={() => tell(leaving.mutateAsync())}
    >
      {t('signOut')}
    </Button>
  );
}
