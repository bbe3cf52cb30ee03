import { NewPassword, removePassword, setPassword, type User } from '@multipush/contract/account';
import { useState } from 'react';
import { z } from 'zod';
import { hasCode, isUnreachable } from '../api/api-error.ts';
import { useRouteMutation } from '../api/queries.ts';
import { useDestructive } from '../forms/actions.ts';
import { toast } from '../forms/toast.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useMayRemove } from './use-methods.ts';
import { useAccountWords } from './words.ts';

const Entry = z.object({ currentPassword: z.string(), password: NewPassword });

export function usePasswordForm(onSaved: () => void) {
  const t = useAccountWords();
  const form = useSchemaForm(Entry, { defaultValues: { currentPassword: '', password: '' } });
  // A change that got no answer may have gone through, and its password is then the current one.
  const [unanswered, setUnanswered] = useState('');
  const { mutateAsync } = useRouteMutation(setPassword, {
    refreshes: ['account'],
    onError(error, { body }) {
      if (isUnreachable(error)) setUnanswered(body.password);
    },
  });

  async function save({ password, currentPassword }: z.infer<typeof Entry>) {
    try {
      await mutateAsync({ body: { password, currentPassword: currentPassword || undefined } });
    } catch (error) {
      if (!unanswered || !hasCode(error, 'wrong_current_password')) throw error;
      await mutateAsync({ body: { password, currentPassword: unanswered } });
    }
    toast(t('passwordSaved'));
    onSaved();
  }

  return { form, submit: form.submit(save) };
}

/** Gives nothing unless the account has a password, and a method that works without it. */
export function useRemovePassword(user: User) {
  const t = useAccountWords();
  const isRemovable = useMayRemove('password', user);
  const removal = useRouteMutation(removePassword, { refreshes: ['account'] });
  const remove = useDestructive({
    title: t('removePasswordTitle'),
    message: t('unlinkHint'),
    confirmLabel: t('remove'),
    doneText: t('passwordRemoved'),
    act: () => removal.mutateAsync(),
  });
  return user.hasPassword && isRemovable ? remove : undefined;
}
