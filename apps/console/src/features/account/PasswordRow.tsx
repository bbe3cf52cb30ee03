import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { usePasswordForm, useRemovePassword } from '@multipush/client/account/use-password';
import { useUser } from '@multipush/client/account/user';
import { useAccountWords } from '@multipush/client/account/words';
import { LockKeyhole } from 'lucide-react';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { PasswordField } from '../../ui/PasswordField.tsx';
import { Row } from '../../ui/Row.tsx';

export function PasswordRow() {
  const t = useAccountWords();
  const user = useUser();
  const { hasPassword } = user;
  const remove = useRemovePassword(user);
  const [isEditing, editing] = useDisclosure();
  const title = t(hasPassword ? 'changePassword' : 'setPassword');
  return (
    <Row
      leading={<IconTile icon={LockKeyhole} tone={hasPassword ? 'accent' : 'neutral'} />}
      title={t('password')}
      subtitle={t(hasPassword ? 'passwordSet' : 'passwordNotSet')}
      trailing={
        <>
          {remove && (
            <Button variant="subtle" color="danger" aria-label={t('removePassword')} onClick={remove}>
              {t('remove')}
            </Button>
          )}
          <Button variant="default" aria-label={title} onClick={editing.open}>
            {t(hasPassword ? 'change' : 'set')}
          </Button>
          {isEditing && <PasswordDialog title={title} onClose={editing.close} />}
        </>
      }
    />
  );
}

function PasswordDialog({ title, onClose }: { title: string; onClose: () => void }) {
  const t = useAccountWords();
  const { hasPassword } = useUser();
  const { form, submit } = usePasswordForm(onClose);
  return (
    <FormDialog title={title} form={form} onSubmit={submit} onClose={onClose}>
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('currentPassword')}
          description={t('forgotPassword')}
          data-autofocus
        />
      )}
      <PasswordField isNew control={form.control} name="password" label={t('newPassword')} data-autofocus />
    </FormDialog>
  );
}
