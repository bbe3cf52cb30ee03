import { answer, useQuestion } from '@multipush/client/forms/confirm';
import { useCommonWords } from '@multipush/client/i18n/common';
import { Button } from './Button.tsx';
import { Dialog } from './Dialog.tsx';
import { Stack } from './Stack.tsx';

export { confirm } from '@multipush/client/forms/confirm';

export function ConfirmHost() {
  const asked = useQuestion();
  const common = useCommonWords();
  if (!asked) return null;
  return (
    <Dialog title={asked.title} message={asked.message} onClose={() => answer(false)}>
      <Stack row gap="sm" align="stretch">
        <Button grow variant="neutral" label={asked.cancelLabel ?? common('cancel')} onPress={() => answer(false)} />
        <Button
          grow
          variant={asked.destructive ? 'danger' : 'primary'}
          label={asked.confirmLabel}
          onPress={() => answer(true)}
        />
      </Stack>
    </Dialog>
  );
}
