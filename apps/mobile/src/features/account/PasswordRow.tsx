import { usePasswordForm, useRemovePassword } from '@multipush/client/account/use-password';
import { useUser } from '@multipush/client/account/user';
import { useAccountWords } from '@multipush/client/account/words';
import { space } from '@multipush/client/theme';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Submit } from '../../ui/FormSheet.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { PasswordField } from '../../ui/PasswordField.tsx';
import { Row } from '../../ui/Row.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Stack } from '../../ui/Stack.tsx';

export function PasswordRow() {
  const t = useAccountWords();
  const user = useUser();
  const { hasPassword } = user;
  const remove = useRemovePassword(user);
  const [isEditing, setEditing] = useState(false);
  const title = t(hasPassword ? 'changePassword' : 'setPassword');

  const actions = hasPassword ? (
    <Stack row style={{ marginEnd: -space.sm }}>
      <IconButton icon={Pencil} label={title} onPress={() => setEditing(true)} />
      {remove && <IconButton icon={Trash} color="danger" label={t('removePassword')} onPress={remove} />}
    </Stack>
  ) : (
    <Button variant="secondary" label={t('set')} aria-label={title} onPress={() => setEditing(true)} />
  );

  return (
    <>
      <Row
        icon={LockKeyhole}
        tone={hasPassword ? 'accent' : 'neutral'}
        title={t('password')}
        subtitle={t(hasPassword ? 'passwordSet' : 'passwordNotSet')}
        trailing={actions}
      />
      {isEditing && (
        <Sheet padded title={title} onClose={() => setEditing(false)}>
          <PasswordForm onSaved={() => setEditing(false)} />
        </Sheet>
      )}
    </>
  );
}

function PasswordForm({ onSaved }: { onSaved: () => void }) {
  const t = useAccountWords();
  const { hasPassword } = useUser();
  const { form, submit } = usePasswordForm(onSaved);
  return (
    <>
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('currentPassword')}
          hint={t('forgotPassword')}
          autoFocus
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('newPassword')}
        autoFocus={!hasPassword}
        onSubmitEditing={submit}
      />
      <Submit form={form} onSubmit={submit} />
    </>
  );
}
