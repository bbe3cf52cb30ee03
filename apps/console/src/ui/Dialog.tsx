import { Modal, type ModalProps } from '@mantine/core';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useEffect, useState } from 'react';
import { useIsConfirming } from './confirm.tsx';

/** Open for as long as it is mounted, so that each opening starts afresh. */
export function Dialog(props: Omit<ModalProps, 'opened'>) {
  const common = useCommonWords();
  const [opener] = useState(document.activeElement);
  useEffect(() => () => (opener instanceof HTMLElement ? opener.focus() : undefined), [opener]);
  return (
    <Modal
      opened
      closeOnEscape={!useIsConfirming()}
      closeButtonProps={{ 'aria-label': common('close') }}
      size={520}
      {...props}
    />
  );
}
