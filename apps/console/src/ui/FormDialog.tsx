import { Button, Group, Stack } from '@mantine/core';
import { useCommonWords } from '@multipush/client/i18n/common';
import type { ReactNode, SyntheticEvent } from 'react';
import { Banner } from './Banner.tsx';
import { Dialog } from './Dialog.tsx';
import classes from './layout.module.css';
import { useDiscardGuard } from './useDiscardGuard.ts';

interface Props {
  title: string;
  form: { formState: { isDirty: boolean; isSubmitting: boolean; errors: { root?: { message?: string } } } };
  onSubmit: (event: SyntheticEvent) => void;
  onClose: () => void;
  submitLabel?: string;
  destructive?: boolean;
  /** At the start of the row of buttons. */
  otherActions?: ReactNode;
  wide?: boolean;
  children: ReactNode;
}

export function FormDialog({
  title,
  form,
  onSubmit,
  onClose,
  submitLabel,
  destructive,
  otherActions,
  wide,
  children,
}: Props) {
  const common = useCommonWords();
  const mayLeave = useDiscardGuard(form.formState);
  const close = async () => (await mayLeave()) && onClose();
  return (
    <Dialog title={title} onClose={close} size={wide ? 960 : 520}>
      <form noValidate onSubmit={onSubmit}>
        <Stack gap="lg">
          {children}
          <Stack className={classes.footer} gap="sm">
            <Banner tone="danger" text={form.formState.errors.root?.message} />
            <Group>
              {otherActions}
              <Group ms="auto">
                <Button variant="default" onClick={close}>
                  {common('cancel')}
                </Button>
                <Button type="submit" color={destructive ? 'danger' : 'accent'} loading={form.formState.isSubmitting}>
                  {submitLabel ?? common('save')}
                </Button>
              </Group>
            </Group>
          </Stack>
        </Stack>
      </form>
    </Dialog>
  );
}
